import type { ReproEvent } from "@equine/domain/reproduction/cycles";
import { holdersOf } from "@/utils/access";
import { route } from "@/utils/route";

export interface BreedingEntryParams {
  horseId: string;
  kind: ReproEvent["kind"];
  /** The event being corrected. */
  eventId?: string;
  /** The embryo to transfer. */
  embryoId?: string;
}

const breeders = holdersOf("breeding");

export const reproductionRoutes = {
  BreedingEntry: route<BreedingEntryParams>(
    "horses/:horseId/breeding/:kind",
    async () => (await import("./EntryScreen")).EntryScreen,
    breeders,
  ),
  Birth: route<{ horseId: string; eventId: string }>(
    "horses/:horseId/birth/:eventId",
    async () => (await import("./BirthScreen")).BirthScreen,
    breeders,
  ),
  SeasonFigures: route("breeding-figures", async () => (await import("./FiguresScreen")).FiguresScreen, breeders),
  Tank: route("breeding-tank", async () => (await import("./TankScreen")).TankScreen, breeders),
  SemenLot: route<{ lotId: string }>(
    "semen-lots/:lotId",
    async () => (await import("./SemenLotScreen")).SemenLotScreen,
    breeders,
  ),
  SemenLotForm: route<{ lotId?: string; stallionId?: string }>(
    "semen-lot-form",
    async () => (await import("./SemenLotFormScreen")).SemenLotFormScreen,
    breeders,
  ),
  SemenOrderForm: route<{ horseId: string; orderId?: string }>(
    "horses/:horseId/semen-order",
    async () => (await import("./SemenOrderFormScreen")).SemenOrderFormScreen,
    breeders,
  ),
  EmbryoForm: route<{ horseId: string; embryoId?: string }>(
    "horses/:horseId/embryo",
    async () => (await import("./EmbryoFormScreen")).EmbryoFormScreen,
    breeders,
  ),
  StudTestForm: route<{ horseId: string; testId?: string }>(
    "horses/:horseId/stud-test",
    async () => (await import("./StudTestFormScreen")).StudTestFormScreen,
    breeders,
  ),
};
