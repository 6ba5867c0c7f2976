import { unique } from "@equine/domain/common/lists";
import type { Stored } from "@equine/domain/model/entities";
import type { Reader } from "@equine/domain/model/rules";
import type { Stop } from "@equine/domain/schedule/stops";

export interface StopSummary extends Stop {
  horses: Stored<"horse">[];
  /** The horse's name, or the yard's when there are several horses. */
  title: string;
  yard?: Stored<"yard">;
  owner?: Stored<"client">;
}

export async function summarise(read: Reader, stop: Stop): Promise<StopSummary> {
  const found = await Promise.all(
    unique(stop.appointments.map(({ horseId }) => horseId)).map((id) => read.get("horse", id)),
  );
  const horses = found.filter((horse) => horse !== undefined);
  const shared = (ids: (string | undefined)[]) => (unique(ids).length === 1 && ids[0]) || "";
  const yard = await read.get("yard", shared(horses.map(({ yardId }) => yardId)));
  const owner = await read.get("client", shared(horses.map(({ clientId }) => clientId)));
  return {
    ...stop,
    horses,
    yard,
    owner,
    title: (horses.length > 1 && yard?.name) || horses.map(({ name }) => name).join(", "),
  };
}
