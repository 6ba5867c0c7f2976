import { reportError } from "@equine/sync/reporting";
import type * as phone from "./uncaught";

export const reportUncaughtErrors: typeof phone.reportUncaughtErrors = () => {
  // An event with no error is a notice from the browser, or comes from an extension's script.
  window.addEventListener("error", ({ error }) => error && reportError(error, "uncaught error"));
  window.addEventListener("unhandledrejection", ({ reason }) => reportError(reason, "uncaught rejection"));
};
