import { z } from "zod";
import * as field from "../common/fields";
import { LANGUAGES } from "../language/phrases";
import { clientAudience, declareEntity, horseAudience } from "../model/declaration";
import { ALERTS, horseGroup } from "../model/groups";
import { CLINICAL_READERS, CLINICIANS, EVERY_ROLE, type Grant } from "../team/roles";
import { hasOpenAlert, isOpenSevereMark } from "./alerts";

const FRONT_DESK: readonly Grant[] = [...CLINICIANS, "schedule", "billing"];

export const client = declareEntity(
  {
    fields: {
      name: field.text(),
      phone: field.phone.optional(),
      email: field.email.optional(),
      address: field.text(300).optional(),
      /** ISO 3166 alpha-2; Spain when absent. A foreign tax id is stored unchecked. */
      country: field.matching("invalid_country", /^[A-Z]{2}$/).optional(),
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
      /** The main owner and default payer. Absent only while an emergency's owner is unknown. */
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
      photoUri: field.mediaUri.optional(),
    },
    derived: {
      /** For API clients, kept by the server. The app works the ring out from its sources. */
      statusRing: z.enum(["green", "yellow", "red"]),
      /** The horse that already had this one's chip when it reached the server. */
      duplicateOfId: field.id.optional(),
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

/** A note. The rest of a timeline is worked out from the records that it is about. */
export const timelineEntry = declareEntity(
  {
    fields: {
      horseId: field.id,
      kind: z.enum(["note", "service", "document", "treatment", "lab", "imaging", "repro"]).default("note"),
      refId: field.text().optional(),
      at: field.instant,
      text: field.longText.optional(),
      vetOnly: z.boolean().optional(),
      visitId: field.id.optional(),
    },
  },
  {
    read: CLINICAL_READERS,
    write: CLINICIANS,
    deletable: true,
    references: { horseId: "horse" },
    audience: ({ horseId, vetOnly }) => (vetOnly ? { vetOnly } : { horseId }),
    groups: ({ horseId }) => [horseGroup(horseId)],
  },
);

const labNumber = field.number(4, -1_000_000, 1_000_000);

export const labResult = declareEntity(
  {
    fields: {
      horseId: field.id,
      panel: z.enum(["cbc", "biochem", "saa"]),
      values: z
        .array(
          z.strictObject({
            analyte: field.text(),
            value: labNumber,
            unit: field.text(20).optional(),
            low: labNumber.optional(),
            high: labNumber.optional(),
          }),
        )
        .min(1)
        .max(100),
      at: field.instant,
      closedAt: field.instant.optional(),
    },
  },
  {
    read: CLINICAL_READERS,
    write: CLINICIANS,
    deletable: true,
    references: { horseId: "horse" },
    audience: horseAudience,
    groups: (result) => [horseGroup(result.horseId), hasOpenAlert(result) && ALERTS],
    urgent: hasOpenAlert,
  },
);

export const bodyMark = declareEntity(
  {
    fields: {
      horseId: field.id,
      view: z.enum(["left", "right", "front"]),
      zone: field.text(),
      severity: field.integer(1, 3),
      note: field.longText.optional(),
      at: field.instant,
      closedAt: field.instant.optional(),
    },
  },
  {
    read: CLINICAL_READERS,
    write: CLINICIANS,
    deletable: true,
    references: { horseId: "horse" },
    audience: horseAudience,
    groups: (mark) => [horseGroup(mark.horseId), isOpenSevereMark(mark) && ALERTS],
    urgent: isOpenSevereMark,
  },
);
