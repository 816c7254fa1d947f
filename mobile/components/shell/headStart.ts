/** A phone has its fonts and texts on board. */
export {};
