/** It changes nothing, and stays because databases list it as run. */
export const up = (): Promise<void> => Promise.resolve();
