import { refuse } from "@equine/domain/common/refusal";
import { FILE_TYPES } from "@equine/sync/protocol";
import type { FileContent } from "@equine/sync/transport";
import { getDocumentAsync } from "expo-document-picker";
import { launchCameraAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { readLocalFile } from "./localFiles";

export type NamedFile = FileContent & { name?: string };

/** A PDF or a picture from the device's files, or nothing if the user backs out. */
export async function pickOutsideFile(): Promise<NamedFile | undefined> {
  const [asset] = (await getDocumentAsync({ type: [...FILE_TYPES] })).assets ?? [];
  if (!asset) return undefined;
  const type = asset.mimeType ?? refuse("unsupported_file");
  return { bytes: await readLocalFile(asset.uri), type, name: asset.name.replace(/\.\w+$/, "") };
}

export async function photographPaper(): Promise<NamedFile | "denied" | undefined> {
  if (!(await requestCameraPermissionsAsync()).granted) return "denied";
  const [asset] = (await launchCameraAsync({ mediaTypes: "images", quality: 0.8 })).assets ?? [];
  return asset && { bytes: await readLocalFile(asset.uri), type: asset.mimeType ?? "image/jpeg" };
}
