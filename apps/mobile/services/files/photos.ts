import { refuse } from "@equine/domain/common/refusal";
import { typeOfFile } from "@equine/domain/records/fileKinds";
import { FILE_TYPES, LARGEST_FILE_MB } from "@equine/sync/protocol";
import { reportError } from "@equine/sync/reporting";
import type { FileContent } from "@equine/sync/transport";
import { getDocumentAsync } from "expo-document-picker";
import * as pictures from "expo-image-picker";
import { Platform } from "react-native";
import { readLocalFile } from "./localFiles";

/** A file that the user chose. It is read on demand, so that one bad file does not cost the others. */
export interface ChosenFile {
  name: string;
  read(): Promise<FileContent>;
}

const PICTURES = {
  mediaTypes: "images",
  quality: 0.85,
  // Otherwise an iPhone hands over HEIC, which neither the server nor most browsers can read.
  preferredAssetRepresentationMode: pictures.UIImagePickerPreferredAssetRepresentationMode.Compatible,
} as const;

function refuseAsUnreadable(error: unknown): never {
  reportError(error, "reading a chosen file");
  return refuse("unsupported_file");
}

const chosen = (uri: string, name: string | null | undefined, size = 0): ChosenFile => ({
  name: name?.slice(-200) || "foto.jpg",
  async read() {
    // Checked before reading, since a video would not fit in a phone's memory.
    if (size > LARGEST_FILE_MB * 1024 * 1024) refuse("file_too_large", undefined, { limit: LARGEST_FILE_MB });
    const bytes = await readLocalFile(uri).catch(refuseAsUnreadable);
    return { bytes, type: typeOfFile(bytes) };
  },
});

async function picturesOf(picking: Promise<pictures.ImagePickerResult>): Promise<ChosenFile[]> {
  const { assets } = await picking.catch((error: unknown) =>
    // In a browser the picker rejects whenever the chosen file is not a picture.
    Platform.OS === "web" ? refuse("unsupported_file") : refuseAsUnreadable(error),
  );
  return (assets ?? []).map(({ uri, fileName, fileSize }) => chosen(uri, fileName, fileSize));
}

/** A picture from the gallery, or nothing if the user backs out. */
export const pickPhoto = async (): Promise<FileContent | undefined> =>
  (await picturesOf(pictures.launchImageLibraryAsync(PICTURES)))[0]?.read();

export const pickPhotos = (): Promise<ChosenFile[]> =>
  picturesOf(pictures.launchImageLibraryAsync({ ...PICTURES, allowsMultipleSelection: true }));

export async function takePhoto(): Promise<ChosenFile[] | "denied"> {
  const { granted } = await pictures.requestCameraPermissionsAsync();
  return granted ? picturesOf(pictures.launchCameraAsync(PICTURES)) : "denied";
}

export async function pickDocuments({ multiple = true } = {}): Promise<ChosenFile[]> {
  const { assets } = await getDocumentAsync({ type: FILE_TYPES, multiple, base64: false });
  return (assets ?? []).map(({ uri, name, size }) => chosen(uri, name, size));
}
