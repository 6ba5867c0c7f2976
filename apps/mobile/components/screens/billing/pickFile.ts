import { refuse } from "@equine/domain/common/refusal";
import { getDocumentAsync } from "expo-document-picker";
import { readLocalFile } from "@/services/files/localFiles";

const LARGEST_MB = 10;

/** Any file, since phones know no type for a bank's report or a certificate. Nothing if the user backs out. */
export async function pickFile(): Promise<{ name: string; bytes: Uint8Array } | undefined> {
  const [file] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if ((file?.size ?? 0) > LARGEST_MB * 1024 * 1024) refuse("file_too_large", undefined, { limit: LARGEST_MB });
  return file && { name: file.name, bytes: await readLocalFile(file.uri) };
}
