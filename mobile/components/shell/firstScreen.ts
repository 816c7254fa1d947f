/** A phone has all of the app's code on board. */
export {};
