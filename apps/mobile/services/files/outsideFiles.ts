import type { FileContent } from "@equine/sync/transport";
import { pickDocuments, takePhoto } from "./photos";

export type NamedFile = FileContent & { name?: string };

/** A PDF or a picture from the device's files, or nothing if the user backs out. */
export async function pickOutsideFile(): Promise<NamedFile | undefined> {
  const [file] = await pickDocuments({ multiple: false });
  return file && { ...(await file.read()), name: file.name.replace(/\.\w+$/, "") };
}

export async function photographPaper(): Promise<NamedFile | "denied" | undefined> {
  const taken = await takePhoto();
  return taken === "denied" ? taken : taken[0]?.read();
}
