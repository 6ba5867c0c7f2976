import type { Siblings } from "@equine/sync/deviceState";

/** Tells the other browser tabs that share a store when it changes. A phone runs one copy of the app, so it has none. */
export const otherTabsOf: (storeName: string) => Siblings | undefined = () => undefined;
