import { nowOf, type Services } from "../services";
import type { CleanFile } from "./cleaning";

export const fileKey = (clinicId: string, id: string, isThumbnail = false): string =>
  `${clinicId}/${id}${isThumbnail ? ".thumbnail" : ""}`;

/** The row comes last, so that a file which has one can always be read. */
export async function storeFile(
  services: Services,
  { clinicId, id, userId }: { clinicId: string; id: string; userId: string },
  { type, bytes, thumbnail }: CleanFile,
): Promise<void> {
  await services.files.put(fileKey(clinicId, id), bytes);
  if (thumbnail) await services.files.put(fileKey(clinicId, id, true), thumbnail);
  await services.db
    .insertInto("media")
    .values({ clinic_id: clinicId, id, type, size: bytes.length, uploaded_by: userId, created_at: nowOf(services) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
