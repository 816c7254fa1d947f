/** Phones bring their own decoder. */
export const prepareQrDecoder = (): Promise<void> => Promise.resolve();
