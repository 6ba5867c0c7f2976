import type { ReproEvent } from "@equine/domain/reproduction/mares/cycles";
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
    async () => (await import("./entries/EntryScreen")).EntryScreen,
    breeders,
  ),
  Birth: route<{ horseId: string; eventId: string }>(
    "horses/:horseId/birth/:eventId",
    async () => (await import("./foals/BirthScreen")).BirthScreen,
    breeders,
  ),
  SeasonFigures: route(
    "breeding-figures",
    async () => (await import("./reports/FiguresScreen")).FiguresScreen,
    breeders,
  ),
  Tank: route("breeding-tank", async () => (await import("./bank/TankScreen")).TankScreen, breeders),
  SemenLot: route<{ lotId: string }>(
    "semen-lots/:lotId",
    async () => (await import("./bank/SemenLotScreen")).SemenLotScreen,
    breeders,
  ),
  SemenLotForm: route<{ lotId?: string; stallionId?: string }>(
    "semen-lot-form",
    async () => (await import("./bank/SemenLotFormScreen")).SemenLotFormScreen,
    breeders,
  ),
  SemenOrderForm: route<{ horseId: string; orderId?: string }>(
    "horses/:horseId/semen-order",
    async () => (await import("./bank/SemenOrderFormScreen")).SemenOrderFormScreen,
    breeders,
  ),
  EmbryoForm: route<{ horseId: string; embryoId?: string }>(
    "horses/:horseId/embryo",
    async () => (await import("./bank/EmbryoFormScreen")).EmbryoFormScreen,
    breeders,
  ),
  StudTestForm: route<{ horseId: string; testId?: string }>(
    "horses/:horseId/stud-test",
    async () => (await import("./bank/StudTestFormScreen")).StudTestFormScreen,
    breeders,
  ),
};
