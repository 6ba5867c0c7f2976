import { send } from "@/api/http";
import type * as phone from "./archives";

const DOWNLOAD_GRACE_MS = 600_000;

export const saveArchive: typeof phone.saveArchive = async (caller, path, name) => {
  // Browsers keep a large Blob on disk.
  const href = URL.createObjectURL(
    await send<Blob>("GET", path, caller, undefined, { responseType: "blob", timeout: 0 }),
  );
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
};
