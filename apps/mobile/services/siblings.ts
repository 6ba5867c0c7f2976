import type { Siblings } from "@equine/sync/deviceState";

/** A phone runs one copy of the app. */
export const siblingsOf: (storeName: string) => Siblings | undefined = () => undefined;
