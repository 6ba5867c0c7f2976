import { z } from "zod";
import * as field from "../common/fields";
import { LANGUAGES } from "../language/phrases";
import { clientAudience, declareEntity } from "../model/declaration";
import { horseGroup } from "../model/groups";
import { CLINICIANS, EVERY_ROLE, type Grant } from "../model/roles";
import { pin } from "./pins";

const FRONT_DESK: readonly Grant[] = [...CLINICIANS, "schedule", "billing"];

export const client = declareEntity(
  {
    fields: {
      name: field.text(),
      phone: field.phone.optional(),
      email: field.email.optional(),
      /** Further phones and emails, as text. Nothing is sent to them. */
      otherContacts: field.text(300).optional(),
      address: field.text(300).optional(),
      /** ISO 3166 alpha-2; Spain when absent. A foreign tax id is checked only when it is invoiced. */
      country: field.countryCode.optional(),
      taxId: field.text(30).optional(),
      iban: field.iban.optional(),
      sepaMandateId: field.text(35).optional(),
      language: z.enum(LANGUAGES).default("es"),
    },
  },
  {
    read: ["staff", "owner"],
    restricted: {
      taxId: ["billing", "documents", "owner"],
      iban: ["billing", "owner"],
      sepaMandateId: ["billing", "owner"],
    },
    write: FRONT_DESK,
    deletable: true,
    audience: ({ id }) => ({ clientId: id }),
  },
);

export const yard = declareEntity(
  {
    fields: {
      name: field.text(),
      address: field.text(300).optional(),
      town: field.text().optional(),
      pin: pin.optional(),
      contactName: field.text().optional(),
      phone: field.phone.optional(),
      regaCode: field.matching("invalid_rega", /^ES\d{12}$/).optional(),
    },
  },
  { read: ["staff"], write: FRONT_DESK, deletable: true },
);

export const horse = declareEntity(
  {
    fields: {
      name: field.text(),
      /** The main owner and default payer. Absent while the owner is unknown, or is not a client. */
      clientId: field.id.optional(),
      yardId: field.id.optional(),
      chipNo: field.chipNumber.optional(),
      ueln: field.matching("invalid_ueln", /^\d{3}[0-9A-Z]{12}$/).optional(),
      sex: z.enum(["mare", "stallion", "gelding"]).optional(),
      birthDate: field.day.optional(),
      breed: field.text().optional(),
      coat: field.text().optional(),
      weightKg: field.number(1, 5, 1600).optional(),
      competition: z.boolean().default(false),
      foodChain: z.enum(["unknown", "included", "excluded"]).default("unknown"),
      status: z.enum(["active", "sold", "dead", "inactive"]).default("active"),
      damId: field.id.optional(),
      sireId: field.id.optional(),
      carrierId: field.id.optional(),
      /** What anyone must know before going near it: allergies, "kicks". */
      warnings: field.text(600).optional(),
      photoUri: field.mediaUri.optional(),
    },
    derived: {
      /** For API clients, kept by the server. The app works the ring out from its sources. */
      statusRing: z.enum(["green", "yellow", "red"]),
      /** Set while only a dose keeps the horse out of the food chain: the status to which undoing that dose returns. */
      foodChainBeforeDose: z.enum(["unknown", "included"]).optional(),
      /** The horse that already had this one's chip when it reached the server. */
      duplicateOfId: field.id.optional(),
      /** How many times a user has written `clientId` itself. It tells such an edit from one that an event caused. */
      ownerEdits: z.number().optional(),
    },
  },
  {
    read: EVERY_ROLE,
    write: FRONT_DESK,
    deletable: true,
    references: { clientId: "client", yardId: "yard", damId: "horse", sireId: "horse", carrierId: "horse" },
    media: ["photoUri"],
    audience: ({ id }) => ({ horseId: id }),
  },
);

export const ownershipShare = declareEntity(
  {
    fields: {
      horseId: field.id,
      clientId: field.id,
      percent: field.number(2, 0.01, 100),
      from: field.day,
      /** The last day on which the share is held. */
      to: field.day.optional(),
    },
  },
  {
    read: ["staff", "owner"],
    write: ["records", "billing"],
    deletable: true,
    references: { horseId: "horse", clientId: "client" },
    audience: clientAudience,
  },
);

/** The horse's owners, shares, yard and status follow from these, and follow again when one is corrected or deleted. */
export const lifeEvent = declareEntity(
  {
    fields: {
      horseId: field.id,
      kind: z.enum(["horseSold", "ownersChanged", "horseMoved", "horseDied"]),
      date: field.day,
      /** The owners from that day. None for a sale to someone who is not a client. */
      owners: z
        .array(z.strictObject({ clientId: field.id, percent: field.number(2, 0.01, 100) }))
        .max(100)
        .default([]),
      yardId: field.id.optional(),
      note: field.longText.optional(),
      at: field.instant,
    },
    derived: {
      /** Where the horse was before this event moved it. */
      formerYardId: field.id.optional(),
      /** The members who lost the horse by it, and its owners until then. Undoing it gives them the horse again. */
      endedAccess: z.object({ ownerIds: z.array(field.id), membershipIds: z.array(field.id) }).optional(),
    },
  },
  {
    // Only staff read these events, because they name other clients, whom a buyer must not learn about.
    read: ["staff"],
    write: ["records", "billing"],
    editable: ["date", "owners", "yardId", "note"],
    deletable: true,
    rebuildsParts: true,
    audited: true,
    references: { horseId: "horse", yardId: "yard" },
    mentions: { "owners.clientId": "client", "endedAccess.ownerIds": "client", formerYardId: "yard" },
    groups: ({ horseId }) => [horseGroup(horseId)],
  },
);

/** Two records that were one horse, client, protocol or feeding board. It keeps the duplicate as it was. */
export const recordMerge = declareEntity(
  {
    fields: {
      entity: field.text().optional(),
      name: field.text(),
      keptId: field.id,
      mergedId: field.id,
      mergedRecord: z.record(z.string(), z.unknown()),
      /** The other ids that the merge retired, such as a twin protocol's, each with its successor. */
      formerIds: z.record(z.string(), field.id).optional(),
      at: field.instant,
    },
  },
  { read: ["vet"], write: "server", audited: true },
);
