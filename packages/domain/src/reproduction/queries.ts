import { sortBy } from "../common/lists";
import { horseGroup } from "../model/groups";
import type { Reader } from "../model/rules";
import { EMBRYO_BANK, isOpenOrder, OPEN_ORDERS, strawGroup } from "./groups";
import { inOrder } from "./mares/cycles";

export const findBreedingEvent = (read: Reader, horseId: string, id: string) =>
  read.get("reproEvent", id, horseGroup(horseId));

/** Oldest first, without those entered in error. */
export const eventsOfStallion = async (read: Reader, stallionId: string) =>
  inOrder(await read.list("reproEvent", horseGroup(stallionId)));

export const findEmbryo = (read: Reader, donorId: string, id: string) => read.get("embryo", id, horseGroup(donorId));

export const embryosOfDonor = (read: Reader, donorId: string) => read.list("embryo", horseGroup(donorId));

export const embryosInBank = (read: Reader) => read.list("embryo", EMBRYO_BANK);

export const openSemenOrders = (read: Reader) => read.list("semenOrder", OPEN_ORDERS);

export const semenOrdersOfMare = (read: Reader, mareId: string) => read.list("semenOrder", horseGroup(mareId));

export const openSemenOrdersOfMare = async (read: Reader, mareId: string) =>
  (await semenOrdersOfMare(read, mareId)).filter(isOpenOrder);

/** Newest first. */
export const strawMovementsOfLot = async (read: Reader, lotId: string) =>
  sortBy(await read.list("strawMovement", strawGroup(lotId)), ({ at }) => at, "desc");

export const findStudTest = (read: Reader, stallionId: string, id: string) =>
  read.get("studTest", id, horseGroup(stallionId));

export const studTestsOfStallion = (read: Reader, stallionId: string) => read.list("studTest", horseGroup(stallionId));
