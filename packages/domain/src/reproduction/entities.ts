import { z } from "zod";
import * as field from "../common/fields";
import { LANGUAGES } from "../language/phrases";
import { declareEntity, horseAudience } from "../model/declaration";
import { horseGroup } from "../model/groups";
import { CLINICAL_READERS, type Grant } from "../model/roles";
import * as details from "./details";
import {
  EMBRYO_BANK,
  isOpenOrder,
  LACKING_OUTCOME,
  lacksOutcome,
  OPEN_ORDERS,
  seasonGroup,
  strawGroup,
} from "./groups";
import type { MareSummary } from "./mares/status";

const BREEDERS: readonly Grant[] = ["breeding"];

/** A stallion is either a patient, with an id, or only the name of one that stands at another stud. */
const stallion = { stallionId: field.id.optional(), stallionName: field.text().optional() };

/** One fact. Cycles, pregnancies, bookings and foals are all worked out from a mare's events in order of time. */
export const reproEvent = declareEntity(
  {
    fields: {
      /** The recipient, in a transfer. Only a collection has none. */
      mareId: field.id.optional(),
      kind: z.enum(details.EVENT_KINDS),
      method: z.enum([...details.COVER_METHODS, ...details.TRANSFER_METHODS]).optional(),
      ...stallion,
      at: field.instant,
      /** When it was typed in. Steps that were already past by then are not put in the agenda. */
      enteredAt: field.instant.optional(),
      result: field.longText.optional(),
      /** The language of the bookings and the provisional foal's name that this event creates. */
      language: z.enum(LANGUAGES).optional(),
      /** A withdrawn event stays in the history and counts for nothing. */
      enteredInError: z.boolean().optional(),
      nextScanHours: field.integer(1, 2400).optional(),
      foalOwnerId: field.id.optional(),
      /** Who pays for a transfer and its pregnancy, in place of the recipient's owners. */
      payerId: field.id.optional(),
      scan: details.scanDetails.optional(),
      semen: details.semenDetails.optional(),
      /** The order of chilled semen that an insemination used up. */
      semenOrderId: field.id.optional(),
      embryosFound: field.integer(0, 6).optional(),
      embryoTransfer: details.transferDetails.optional(),
      pregnancyCheck: details.checkDetails.optional(),
      birth: details.birthDetails.optional(),
      ejaculate: details.collectionDetails.optional(),
    },
  },
  {
    read: CLINICAL_READERS,
    restricted: { foalOwnerId: ["staff"], payerId: ["staff"] },
    write: BREEDERS,
    deletable: true,
    // A foaling derives its id, so two offline phones make one foal.
    idempotent: "reviewed",
    references: { mareId: "horse", stallionId: "horse", foalOwnerId: "client", payerId: "client" },
    mentions: { "embryoTransfer.donorId": "horse" },
    audience: ({ mareId, stallionId }) => ({ horseId: mareId ?? stallionId }),
    groups: (event) => [
      event.mareId && horseGroup(event.mareId),
      event.stallionId && horseGroup(event.stallionId),
      seasonGroup(event.at),
      lacksOutcome(event) && LACKING_OUTCOME,
    ],
  },
);

/** Where a mare stands now. The board reads these alone, so it does not slow down as the seasons pass. */
export const mareStatus = declareEntity(
  { fields: { horseId: field.id }, derived: { summary: z.custom<MareSummary>() } },
  { read: CLINICAL_READERS, write: "server", audience: horseAudience },
);

export const embryo = declareEntity(
  {
    fields: {
      /** The donor. */
      horseId: field.id,
      ...stallion,
      flushId: field.id.optional(),
      at: field.instant,
      embryoOrigin: z.enum(["flush", "icsi"]).default("flush"),
      embryoAgeDays: details.embryoAge,
      embryoStage: z.enum(details.EMBRYO_STAGES).optional(),
      embryoGrade: field.integer(1, 4).optional(),
      sizeMicrons: field.integer(50, 5000).optional(),
      /** Only a vitrified embryo has one. */
      tankPlace: field.text().optional(),
      embryoDiscarded: z.boolean().optional(),
    },
    derived: { transferId: field.id.optional(), recipientId: field.id.optional() },
  },
  {
    read: CLINICAL_READERS,
    write: BREEDERS,
    deletable: true,
    references: { horseId: "horse", stallionId: "horse" },
    audience: horseAudience,
    groups: ({ horseId, transferId, embryoDiscarded }) => [
      horseGroup(horseId),
      !transferId && !embryoDiscarded && EMBRYO_BANK,
    ],
  },
);

export const semenOrder = declareEntity(
  {
    fields: {
      horseId: field.id,
      ...stallion,
      semenCentre: field.text(),
      orderBy: field.instant,
      arrivesOn: field.day,
      status: z.enum(details.ORDER_STATES).default("to_order"),
    },
  },
  {
    read: CLINICAL_READERS,
    write: BREEDERS,
    deletable: true,
    references: { horseId: "horse", stallionId: "horse" },
    audience: horseAudience,
    groups: (order) => [horseGroup(order.horseId), isOpenOrder(order) && OPEN_ORDERS],
  },
);

export const semenLot = declareEntity(
  {
    fields: {
      name: field.text(60),
      ...stallion,
      /** Who owns the semen, often not the stallion's owner. */
      clientId: field.id.optional(),
      date: field.day.optional(),
      semenCentre: field.text().optional(),
      strawsPerDose: field.integer(1, 40).default(1),
      postThawMotility: details.percentage.optional(),
      tankPlace: field.text().optional(),
    },
  },
  { read: BREEDERS, write: BREEDERS, references: { stallionId: "horse", clientId: "client" } },
);

export const strawMovement = declareEntity(
  {
    fields: {
      semenLotId: field.id,
      reason: z.enum(details.STRAW_REASONS),
      qty: field.integer(1, 10_000),
      at: field.instant,
      /** The insemination that took the straws or gave them back. */
      eventId: field.id.optional(),
      note: field.text(300).optional(),
    },
  },
  {
    read: BREEDERS,
    write: BREEDERS,
    editable: [],
    references: { semenLotId: "semenLot" },
    groups: ({ semenLotId }) => [strawGroup(semenLotId)],
  },
);

export const studTest = declareEntity(
  {
    fields: {
      horseId: field.id,
      studDisease: z.enum(details.STUD_DISEASES),
      date: field.day,
      testPositive: z.boolean().default(false),
    },
  },
  {
    read: CLINICAL_READERS,
    write: BREEDERS,
    deletable: true,
    references: { horseId: "horse" },
    audience: horseAudience,
    groups: ({ horseId }) => [horseGroup(horseId)],
  },
);
