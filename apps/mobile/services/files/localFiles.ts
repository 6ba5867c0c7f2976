import type { FileContent } from "@equine/sync/transport";
import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

export interface LocalAddress {
  uri: string;
  release(): void;
}

const OWN_FOLDER = "Shared";
/** Where this app, the pickers and the printer leave copies of a clinic's files. */
const FOLDERS_OF_COPIES = [OWN_FOLDER, "DocumentPicker", "ImagePicker", "Print"];

/** An empty file in the cache. The app that it is shared with may read it much later, so it stays until sign-out. */
export function scratchFile(name: string): File {
  const file = new File(Paths.cache, OWN_FOLDER, name);
  file.create({ overwrite: true, intermediates: true });
  return file;
}

export async function eraseCopies(): Promise<void> {
  for (const folder of FOLDERS_OF_COPIES.map((name) => new Directory(Paths.cache, name)))
    if (folder.exists) folder.delete();
  await Image.clearDiskCache();
}

export const readLocalFile = (uri: string): Promise<Uint8Array> => new File(uri).bytes();

/** An address from which the system can read these bytes, until it is released. */
export function addressOf({ bytes }: FileContent, name: string): LocalAddress {
  const file = scratchFile(name);
  file.write(bytes);
  return { uri: file.uri, release: () => file.exists && file.delete() };
}

/** Hands a file to the user: the share sheet on a phone, a download in a browser. */
export async function shareFile(file: FileContent, name: string): Promise<void> {
  await shareAsync(addressOf(file, name).uri, { mimeType: file.type, dialogTitle: name });
}

/** Turns a page into a PDF with no network: shared on a phone, sent to the print dialog in a browser. */
export async function sharePage(html: string, name: string): Promise<void> {
  const { uri } = await printToFileAsync({
    html,
    width: 595,
    height: 842,
    margins: { top: 45, right: 45, bottom: 45, left: 45 },
  });
  await shareFile({ bytes: await readLocalFile(uri), type: "application/pdf" }, name);
}

/** What a multipart request takes as a file. */
export const formPartOf = (file: FileContent, address: LocalAddress, name = "file"): Blob =>
  // React Native sends files by address and has no Blob made of bytes. It ignores the name given to `append`.
  ({ uri: address.uri, name, type: file.type }) as unknown as Blob;
