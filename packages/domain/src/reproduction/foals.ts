import { derivedId } from "../common/ids";
import { type Day, dayOf } from "../common/time";
import type { Stored } from "../model/entities";
import { type Cycle, type ReproEvent, siringOf } from "./cycles";

export const liveFoalsOf = (foaling: ReproEvent) =>
  (foaling.birth?.foals ?? [])
    .map((foal, index) => ({ ...foal, id: derivedId("foal", foaling.id, String(index)) }))
    .filter(({ alive }) => alive);

export type FoalFacts = Partial<Stored<"horse">> & { id: string; birthDate: Day };

/** What the mare's events say about each of her live foals. */
export function foalsOf(mareId: string, cycles: readonly Cycle[], timeZone: string): FoalFacts[] {
  return cycles.flatMap((cycle) => {
    const foaling = cycle.outcome === "foaled" && cycle.end;
    if (!foaling) return [];
    const transfer = cycle.breedings.findLast(({ kind }) => kind === "transfer");
    const parents = {
      damId: transfer ? transfer.embryoTransfer?.donorId : mareId,
      carrierId: transfer && mareId,
      sireId: foaling.stallionId ?? (foaling.stallionName ? undefined : siringOf(cycle)?.stallionId),
      clientId: foaling.foalOwnerId ?? transfer?.foalOwnerId,
      birthDate: dayOf(foaling.at, timeZone),
    };
    return liveFoalsOf(foaling).map(({ id, name, sex, coat, weightKg }) => ({
      id,
      name,
      sex,
      coat,
      weightKg,
      ...parents,
    }));
  });
}

/** From a reading in mg/dL. */
export const iggVerdict = (igg: number) => (igg > 800 ? "iggAdequate" : igg >= 400 ? "iggPartial" : "iggFailure");

export const GOOD_COLOSTRUM_BRIX = 23;
