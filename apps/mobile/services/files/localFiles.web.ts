import type { FileContent } from "@equine/sync/transport";
import type * as phone from "./localFiles";

const DOWNLOAD_GRACE_MS = 60_000;

export const formPartOf = ({ bytes, type }: FileContent): Blob => new Blob([bytes as BlobPart], { type });

/** A page keeps no copies. */
export const eraseCopies: typeof phone.eraseCopies = () => Promise.resolve();

export const readLocalFile: typeof phone.readLocalFile = async (uri) =>
  new Uint8Array(await (await fetch(uri)).arrayBuffer());

export const addressOf: typeof phone.addressOf = (file) => {
  const uri = URL.createObjectURL(formPartOf(file));
  return { uri, release: () => URL.revokeObjectURL(uri) };
};

export const shareFile: typeof phone.shareFile = (file, name) => {
  const { uri, release } = addressOf(file, name);
  Object.assign(document.createElement("a"), { href: uri, download: name }).click();
  setTimeout(release, DOWNLOAD_GRACE_MS);
  return Promise.resolve();
};

// expo-print ignores its HTML in a browser and prints the page that is open.
export const sharePage: typeof phone.sharePage = (html, name) =>
  new Promise((resolve) => {
    document.getElementById("printed-page")?.remove();
    const frame = Object.assign(document.createElement("iframe"), {
      id: "printed-page",
      title: name,
      srcdoc: html,
      hidden: true,
    });
    frame.onload = () => resolve(frame.contentWindow?.print());
    document.body.append(frame);
  });
