/** Phones decode codes themselves. */
export const prepareDecoder = (): Promise<void> => Promise.resolve();
