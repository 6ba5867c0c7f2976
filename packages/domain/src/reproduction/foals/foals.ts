import { derivedId } from "../../common/ids";
import { type Day, dayOf } from "../../common/time";
import type { Stored } from "../../model/entities";
import type { Reader } from "../../model/rules";
import { type Cycle, type ReproEvent, siringOf } from "../mares/cycles";

/** Until the vet says how a foaling went, it has one foal, so that a newborn's first checks are never missed. */
export const birthOf = ({ kind, birth }: ReproEvent): ReproEvent["birth"] =>
  birth ?? (kind === "foaling" ? { foals: [{ alive: true }] } : undefined);

export const liveFoalsOf = (foaling: ReproEvent) =>
  (birthOf(foaling)?.foals ?? [])
    .map((foal, index) => ({ ...foal, id: derivedId("foal", foaling.id, String(index)) }))
    .filter(({ alive }) => alive);

export async function foalRecordsOf(read: Reader, foaling: ReproEvent): Promise<Stored<"horse">[]> {
  const foals = await Promise.all(liveFoalsOf(foaling).map(({ id }) => read.get("horse", id)));
  return foals.filter((foal) => foal !== undefined);
}

export type FoalFacts = Partial<Stored<"horse">> & { id: string; birthDate: Day; outsideDam?: string };

/** The name of a donor who is not a patient. */
export function outsideDonorOf({ breedings }: Cycle): string | undefined {
  const { donorId, donorName } = breedings.at(-1)?.embryoTransfer ?? {};
  return donorId ? undefined : donorName;
}

/** What the mare's events say about each of her live foals. */
export function foalsOf(mareId: string, cycles: readonly Cycle[], timeZone: string): FoalFacts[] {
  return cycles.flatMap((cycle) => {
    const foaling = cycle.outcome === "foaled" && cycle.end;
    if (!foaling) return [];
    const transfer = cycle.breedings.findLast(({ kind }) => kind === "transfer");
    const parents = {
      damId: transfer ? transfer.embryoTransfer?.donorId : mareId,
      outsideDam: outsideDonorOf(cycle),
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
