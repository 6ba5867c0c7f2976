import { ApiError } from "@equine/sync/transport";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { Caller } from "@/api/http";
import { scratchFile } from "./localFiles";

/** Hands the user a zip from the server. It goes straight to disk, since it may not fit in memory. */
export async function saveArchive({ token, clinicId = "" }: Caller, path: string, name: string): Promise<void> {
  const headers = { Authorization: `Bearer ${token}`, "X-Clinic-Id": clinicId };
  const url = `${process.env.EXPO_PUBLIC_SERVER_URL ?? ""}${path}`;
  const file = await File.downloadFileAsync(url, scratchFile(name), { headers, idempotent: true }).catch(
    (cause: unknown) => {
      throw Object.assign(new ApiError(0, { code: "unreachable" }), { cause });
    },
  );
  await shareAsync(file.uri, { mimeType: "application/zip", dialogTitle: name });
}
