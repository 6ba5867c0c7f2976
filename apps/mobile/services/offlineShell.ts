/** A phone app is already installed. */
export const installOfflineShell = (): void => undefined;
