import type { FileContent } from "@equine/sync/transport";
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from "expo-image-picker";
import { readLocalFile } from "./localFiles";

/** A picture from the gallery, or nothing if the user backs out. */
export async function pickPhoto(): Promise<FileContent | undefined> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: "images",
    quality: 0.85,
    // Otherwise an iPhone hands over HEIC, which neither the server nor most browsers can read.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  const [asset] = assets ?? [];
  return asset && { bytes: await readLocalFile(asset.uri), type: asset.mimeType ?? "image/jpeg" };
}
