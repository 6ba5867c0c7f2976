import { reportError } from "@equine/sync/reporting";
import type * as phone from "./offlineShell";

/** Registering rejects with a TypeError when the script cannot be fetched, and the next start tries again. */
const reportUnlessOffline = (error: unknown) => error instanceof TypeError || reportError(error, "installing the app");

/** Stores the app's own files, so that it opens with no network. Browsers allow this on HTTPS and on localhost. */
export const installOfflineShell: typeof phone.installOfflineShell = () => {
  if (!__DEV__) void navigator.serviceWorker?.register("/sw.js").catch(reportUnlessOffline);
};
