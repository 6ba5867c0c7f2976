import { refuse } from "@equine/domain/common/refusal";
import { fold } from "@equine/domain/common/search";
import type { Stored } from "@equine/domain/model/entities";
import { create } from "@equine/domain/model/writes";
import { findRouteStartedAt } from "@equine/domain/sharing/queries";
import { gpxOf, LARGEST_GPX_MB, rideFromGpx } from "@equine/domain/sharing/rides/gpx";
import { summarise } from "@equine/domain/sharing/rides/summary";
import type { ClinicStore } from "@equine/sync/clinicStore";
import { getDocumentAsync } from "expo-document-picker";
import { readLocalFile, shareFile } from "@/services/files/localFiles";

export const exportGpx = (name: string, { points }: Stored<"route">): Promise<void> =>
  shareFile(
    { bytes: new TextEncoder().encode(gpxOf(name, points)), type: "application/gpx+xml" },
    `${fold(name).replace(/[^a-z0-9]+/g, "-")}.gpx`,
  );

/** Returns the route's id, unless no file was chosen. A ride that the horse already has is not added twice. */
export async function importGpx(store: ClinicStore, horseId: string): Promise<string | undefined> {
  // Phones have no media type for GPX, so filtering by type would hide the GPX files too.
  const [file] = (await getDocumentAsync({ type: "*/*", base64: false })).assets ?? [];
  if (!file) return undefined;
  if ((file.size ?? 0) > LARGEST_GPX_MB * 1024 * 1024) refuse("file_too_large", undefined, { limit: LARGEST_GPX_MB });
  const figures = summarise(rideFromGpx(new TextDecoder().decode(await readLocalFile(file.uri))));
  const same = await findRouteStartedAt(store, horseId, figures.at);
  if (same) return same.id;
  const write = create("route", { horseId, ...figures });
  await store.save([write]);
  return write.payload.id;
}
