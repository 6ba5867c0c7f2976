import type * as phone from "./offlineShell";

/** Stores the app's own files, so that it opens with no network. Browsers allow this on HTTPS and on localhost. */
export const installOfflineShell: typeof phone.installOfflineShell = () => {
  if (!__DEV__) void navigator.serviceWorker?.register("/sw.js").catch(() => undefined);
};
