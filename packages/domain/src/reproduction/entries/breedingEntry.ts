// The values of the insemination and transfer forms: what they open with, and how they are read.
import { refuse } from "../../common/refusal";
import { type Day, dayOf } from "../../common/time";
import type { Stored } from "../../model/entities";
import type { BankedEmbryo } from "../bank/embryos";
import { semenDetails, transferDetails } from "../details";
import type { ReproEvent } from "../mares/cycles";
import { parseBreedingForm } from "./parseBreedingForm";

type Method = NonNullable<ReproEvent["method"]>;
export type StallionValues = { stallionId: string; stallionName: string };

export const stallionValues = (record: Partial<StallionValues> | undefined): StallionValues => ({
  stallionId: record?.stallionId ?? "",
  stallionName: record?.stallionName ?? "",
});

/** The semen that is waiting for her or, failing that, what she was last given. */
export const expectedSemen = (earlier: readonly ReproEvent[], order: Stored<"semenOrder"> | undefined) => {
  const last = earlier.findLast(({ kind }) => kind === "insemination");
  return {
    method: (order ? undefined : last?.method) ?? "ai_chilled",
    ...stallionValues(order ?? last),
    forFlush: last?.semen?.forFlush ?? false,
  };
};

export const lotValues = (lot: Stored<"semenLot"> | undefined) => ({
  lotId: lot?.id ?? "",
  batch: lot?.name ?? "",
  straws: String(lot?.strawsPerDose ?? ""),
  ...stallionValues(lot),
});

type InseminationValues = StallionValues & { method: Method; lotId: string; straws: string; forFlush: boolean };

/** A dose typed for one method is dropped when another is chosen. */
export function readInsemination({ method, stallionId, stallionName, ...dose }: InseminationValues) {
  if (!stallionId && !stallionName.trim()) refuse("required", "stallionName");
  if (method === "ai_frozen" && dose.lotId && !dose.straws) refuse("required", "straws");
  const unused = method === "ai_frozen" ? { volumeMl: "" } : { lotId: "", straws: "" };
  const given = method === "natural" ? { forFlush: dose.forFlush } : { ...dose, ...unused };
  return { method, stallionId, stallionName, semen: parseBreedingForm(semenDetails, given) };
}

/** The donor's owner gets the foal and the bill, until the vet says otherwise. */
export function embryoChoice({ embryo, donor }: BankedEmbryo, today: Day, timeZone: string) {
  const waited = dayOf(embryo.at, timeZone) < today;
  return {
    embryoId: embryo.id,
    method: (embryo.tankPlace ? "et_frozen" : waited ? "et_chilled" : "et_fresh") as Method,
    donorId: embryo.horseId,
    donorName: donor?.name ?? "",
    ageDays: String(embryo.embryoAgeDays),
    ...stallionValues(embryo),
    foalOwnerId: donor?.clientId ?? "",
    payerId: donor?.clientId ?? "",
  };
}

export function readTransfer(values: ReturnType<typeof embryoChoice>) {
  const { method, stallionId, stallionName, foalOwnerId, payerId, donorId, donorName } = values;
  if (!donorId && !donorName.trim()) refuse("required", "donorName");
  if (!foalOwnerId) refuse("required", "foalOwnerId");
  return {
    method,
    stallionId,
    stallionName,
    foalOwnerId,
    payerId,
    embryoTransfer: parseBreedingForm(transferDetails, values),
  };
}
