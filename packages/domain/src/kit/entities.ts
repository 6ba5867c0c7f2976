import { z } from "zod";
import { ORDINARY_RATE } from "../billing/fields";
import * as field from "../common/fields";
import { monthsSpanning } from "../common/time";
import { clientAudience, declareEntity, horseAudience } from "../model/declaration";
import { horseGroup, treatingGroup } from "../model/groups";
import { CLINICAL_READERS, CLINICIANS } from "../model/roles";
import * as choices from "./choices";
import { batchGroup, prescribedGroup, STOCKED, UNISSUED, UNREPORTED } from "./groups";
import { amount, course, days, label, prescribedMedicine } from "./medicineFields";

const { KIT_USERS } = choices;

export const product = declareEntity(
  {
    fields: {
      name: field.text(90),
      ...label,
      mgPerKg: field.quantity.optional(),
      competitionClass: z.enum(choices.COMPETITION_CLASSES).default("fei_unchecked"),
      clearanceDays: field.integer(1, 3650).optional(),
      foodClass: z.enum(choices.FOOD_CLASSES).default("food_unchecked"),
      unitPrice: field.money.optional(),
      packCost: field.money.optional(),
      /** A medicine that the vet gives or hands over is taxed as the service is, not at the reduced rate. */
      vatRate: field.fraction.default(ORDINARY_RATE),
      minStock: amount.optional(),
      archived: z.boolean().optional(),
    },
    derived: {
      /** It was made for a batch that came with only a name, so nobody has said what its unit is. */
      unitAssumed: z.boolean().optional(),
    },
  },
  { read: KIT_USERS, write: KIT_USERS },
);

/** One batch of one product in one place. */
export const kitItem = declareEntity(
  {
    fields: {
      productId: field.id.optional(),
      drug: field.text(),
      gtin: field.text(22).optional(),
      batch: field.text(40).optional(),
      expiry: field.expiry.optional(),
      /** The sum of its movements, kept by their rule. Given with a new batch, it becomes the opening movement. */
      qty: amount.default(0),
      antibiotic: z.boolean().default(false),
      fedProhibited: z.boolean().default(false),
      /** The main kit, when absent. */
      vehicle: field.text(40).optional(),
      /** The product's, when absent. */
      packSize: field.quantity.optional(),
      /** What one pack cost when it arrived. */
      packCost: field.money.optional(),
    },
    derived: {
      /** The latest of its movements, by which a report skips the batches that ran out before its period. */
      movedAt: field.instant.optional(),
      timesCounted: z.number().optional(),
      /** When it was last counted. That count already includes any movement dated earlier. */
      countedAt: field.instant.optional(),
    },
  },
  {
    read: KIT_USERS,
    write: KIT_USERS,
    editable: ["productId", "drug", "gtin", "batch", "expiry", "antibiotic", "fedProhibited", "packSize", "packCost"],
    idempotent: true,
    references: { productId: "product" },
    groups: ({ qty }) => ["kitItem", qty > 0 && STOCKED],
    urgent: ({ qty }) => qty > 0,
  },
);

export const kitMovement = declareEntity(
  {
    fields: {
      kitItemId: field.id,
      horseId: field.id.optional(),
      qty: field.quantity,
      reason: z.enum(choices.MOVEMENT_REASONS),
      at: field.instant,
      supplier: field.text().optional(),
      deliveryNote: field.text(60).optional(),
      /** The other end of a transfer. The main kit, when absent. */
      vehicle: field.text(40).optional(),
      reversesId: field.id.optional(),
      /**
       * On a difference that its sender worked out, how many earlier counts they knew of.
       * It stops two phones that find the same difference
       * from both applying it.
       */
      timesCounted: field.integer(0, 1_000_000).optional(),
      treatmentId: field.id.optional(),
      note: field.text(300).optional(),
    },
    derived: {
      userId: field.id,
      /** It was made because its dose was corrected or undone, so the dose need not follow it. */
      followsDose: z.boolean().optional(),
    },
  },
  {
    read: KIT_USERS,
    write: KIT_USERS,
    editable: [],
    audited: true,
    references: { kitItemId: "kitItem", horseId: "horse" },
    groups: ({ kitItemId, horseId }) => [batchGroup(kitItemId), horseId && horseGroup(horseId)],
  },
);

/** What was really in a batch at one moment. The movement that brings the batch to it follows by rule. */
export const kitCount = declareEntity(
  { fields: { kitItemId: field.id, qty: amount, at: field.instant } },
  {
    read: KIT_USERS,
    write: KIT_USERS,
    editable: [],
    audited: true,
    references: { kitItemId: "kitItem" },
    groups: ({ kitItemId }) => [batchGroup(kitItemId)],
  },
);

/** The fact at the head of a dose. Its movement, charge and prescription line follow it. */
export const treatment = declareEntity(
  {
    fields: {
      horseId: field.id,
      drug: field.text(),
      dose: field.text(),
      route: field.text(40).optional(),
      frequency: field.text().optional(),
      ...course,
      startDate: field.day,
      endDate: field.day,
      withdrawalDays: days.optional(),
      competitionClass: z.enum(choices.COMPETITION_CLASSES).optional(),
      /** The days before the horse may compete, counted from the last dose. Absent when nobody has given a figure. */
      clearanceDays: field.integer(1, 3650).optional(),
      /** Why a restricted antibiotic was chosen. */
      justification: field.text(300).optional(),
      productId: field.id.optional(),
      kitItemId: field.id.optional(),
      batch: field.text(40).optional(),
      /** What left the kit. */
      qty: field.quantity.optional(),
      unit: z.enum(choices.UNITS).optional(),
      /** The holding at the time, for its treatment register. */
      yardId: field.id.optional(),
      visitId: field.id.optional(),
      prescriptionId: field.id.optional(),
      /** When a dose from the kit was given. */
      at: field.instant.optional(),
      /** Left with the owner to finish a course, and so billed at cost. */
      handedOver: z.boolean().optional(),
      /** It is not charged for. */
      waived: z.boolean().optional(),
      offLabel: z.boolean().optional(),
      antibioticUse: z.enum(choices.ANTIBIOTIC_USES).optional(),
      /** The vet signed the horse's exclusion from the food chain in order to give it. */
      exclusionSigned: z.boolean().optional(),
      /** The service that it was given as part of. */
      serviceLineId: field.id.optional(),
      /** The breeding record that it was given as part of. */
      eventId: field.id.optional(),
    },
  },
  {
    read: [...CLINICAL_READERS, "kit"],
    restricted: { yardId: ["staff"] },
    write: CLINICIANS,
    deletable: true,
    references: { horseId: "horse" },
    mentions: { yardId: "yard" },
    audience: horseAudience,
    groups: ({ horseId, startDate, endDate, kitItemId }) => [
      horseGroup(horseId),
      ...monthsSpanning(startDate, endDate).map(treatingGroup),
      kitItemId && batchGroup(kitItemId),
    ],
  },
);

const known = z.string().optional();

export const prescription = declareEntity(
  {
    fields: {
      horseId: field.id,
      treatmentId: field.id.optional(),
      clientId: field.id.optional(),
      /** The holding at the time, which a horse may leave before the prescription is issued or reported. */
      yardId: field.id.optional(),
      status: z.enum(["draft", "sent", "issued", "failed"]).default("draft"),
      /** The number given by a prescription platform, or printed on the official narcotics pad. */
      externalRef: field.text().optional(),
      /** The series of the device that drafted it. */
      series: field.matching("invalid_value", /^[0-9A-Z]{2,12}$/),
      number: field.text(40),
      date: field.day,
      at: field.instant,
      supply: z.enum(choices.SUPPLIES).default("from_pharmacy"),
      longTerm: z.boolean().default(false),
      indication: field.text(300).optional(),
      warnings: field.text(600).optional(),
      medicines: z.array(prescribedMedicine).max(20),
      issuedOn: field.day.optional(),
      reportedOn: field.day.optional(),
      /** It was issued with a mistake. It keeps its number and its text, and its doses go on a new draft. */
      voidedOn: field.day.optional(),
      voidReason: field.text(300).optional(),
    },
    derived: {
      /** The details of the vet, the owner and the holding, as they were when it was sent or issued. */
      parties: z
        .object({
          ownerName: known,
          ownerPhone: known,
          ownerEmail: known,
          regaCode: known,
          horseName: known,
          animalCode: known,
          vetName: known,
          vetPhone: known,
          vetEmail: known,
          vetId: known,
          licenceNo: known,
        })
        .optional(),
      /** Why the last attempt to send it failed. */
      failure: z.object({ refused: z.boolean(), reason: known }).optional(),
    },
  },
  {
    read: [...KIT_USERS, "owner"],
    // Whoever gives a dose drafts its prescription. Issuing it takes the prescribing permission.
    write: CLINICIANS,
    editable: [
      "status",
      "externalRef",
      "treatmentId",
      "yardId",
      "supply",
      "longTerm",
      "indication",
      "warnings",
      "medicines",
      "issuedOn",
      "reportedOn",
      "voidedOn",
      "voidReason",
    ],
    deletable: true,
    audited: true,
    references: { horseId: "horse", clientId: "client" },
    mentions: { yardId: "yard" },
    audience: clientAudience,
    groups: ({ horseId, date, medicines, reportedOn, voidedOn, status }) => [
      horseGroup(horseId),
      prescribedGroup(date),
      choices.isUnissued({ status }) && UNISSUED,
      !reportedOn && !voidedOn && medicines.some(choices.isAntibiotic) && UNREPORTED,
    ],
  },
);

/** A vet's own details, where they differ from the clinic's. */
export const prescriber = declareEntity(
  {
    fields: {
      userId: field.id,
      displayName: field.text().optional(),
      taxId: field.spanishTaxId.optional(),
      licenceNo: field.text(40).optional(),
      phone: field.phone.optional(),
      email: field.email.optional(),
    },
  },
  { read: KIT_USERS, write: ["prescribing"] },
);
