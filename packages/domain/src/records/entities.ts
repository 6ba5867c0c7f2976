import { z } from "zod";
import * as field from "../common/fields";
import { type Audience, declareEntity, horseAudience } from "../model/declaration";
import { ALERTS, horseGroup, keptPapersGroup } from "../model/groups";
import { CLINICAL_READERS, CLINICIANS } from "../model/roles";
import { hasOpenAlert, isOpenSevereMark } from "./alerts";
import { isTooth, MOUTH_FINDINGS, TOOTH_FINDINGS } from "./dental/teeth";
import * as lists from "./examinations/examLists";

const inHistory = {
  read: CLINICAL_READERS,
  write: CLINICIANS,
  deletable: true,
  references: { horseId: "horse" },
  audience: horseAudience,
  groups: ({ horseId }: { horseId: string }) => [horseGroup(horseId)],
} as const;

/** A vet-only note is for vets, a pre-purchase examination for its buyer, and the rest for whoever shares the horse. */
const narrowest = ({
  horseId,
  vetOnly,
  clientId,
}: {
  horseId: string;
  vetOnly?: boolean;
  clientId?: string;
}): Audience => (vetOnly ? { vetOnly } : clientId ? { clientId } : { horseId });

/** A buyer finds what is theirs without the horse, which is not shared with them until they have bought it. */
const alsoKeptByBuyer = ({ horseId, clientId }: { horseId: string; clientId?: string }) =>
  [horseGroup(horseId), clientId && keptPapersGroup(clientId)] as const;

const entry = { horseId: field.id, at: field.instant };
const closable = { closedBy: field.id.optional() };

/** A note. The rest of a timeline is worked out from the records that it is about. */
export const timelineEntry = declareEntity(
  {
    fields: {
      ...entry,
      kind: z.enum(["note", "service", "document", "treatment", "lab", "imaging", "repro"]).default("note"),
      refId: field.text().optional(),
      text: field.longText.optional(),
      vetOnly: z.boolean().optional(),
      visitId: field.id.optional(),
    },
  },
  { ...inHistory, audience: narrowest },
);

/** A file on an entry. Each is a record, so that two people can add to one entry with no signal. */
export const attachment = declareEntity(
  {
    fields: { ...entry, entryId: field.id, fileUri: field.mediaUri, name: field.text(200), fileType: field.text(60) },
    derived: { vetOnly: z.boolean().optional(), clientId: field.id.optional() },
  },
  { ...inHistory, editable: [], mentions: { clientId: "client" }, media: ["fileUri"], audience: narrowest },
);

/** What an entry's text said before an edit. */
export const textRevision = declareEntity(
  { fields: { ...entry, entryId: field.id, text: field.longText, vetOnly: z.boolean().optional() } },
  { ...inHistory, read: CLINICIANS, write: "server", idempotent: true, audience: narrowest },
);

const labNumber = field.number(4, -1_000_000, 1_000_000);
const range = { unit: field.text(20).optional(), low: labNumber.optional(), high: labNumber.optional() };

export const labResult = declareEntity(
  {
    fields: {
      ...entry,
      panel: z.enum(["cbc", "biochem", "saa"]),
      values: z
        .array(
          z.strictObject({
            analyte: field.text(),
            value: labNumber,
            qualifier: z.enum(["<", ">"]).optional(),
            ...range,
          }),
        )
        .min(1)
        .max(100),
      note: field.longText.optional(),
      closedAt: field.instant.optional(),
    },
    derived: closable,
  },
  {
    ...inHistory,
    groups: (result) => [horseGroup(result.horseId), hasOpenAlert(result) && ALERTS],
    urgent: hasOpenAlert,
  },
);

/** The clinic's own range for an analyte, in place of the built-in one. */
export const labRange = declareEntity(
  { fields: { analyte: field.text(), ...range } },
  { read: CLINICIANS, write: CLINICIANS, idempotent: true },
);

export const bodyMark = declareEntity(
  {
    fields: {
      ...entry,
      view: z.enum(["left", "right", "front"]),
      zone: field.text(),
      severity: field.integer(1, 3),
      note: field.longText.optional(),
      closedAt: field.instant.optional(),
    },
    derived: closable,
  },
  {
    ...inHistory,
    groups: (mark) => [horseGroup(mark.horseId), isOpenSevereMark(mark) && ALERTS],
    urgent: isOpenSevereMark,
  },
);

export const dentalExam = declareEntity(
  {
    fields: {
      ...entry,
      mouthFindings: z.array(z.enum(MOUTH_FINDINGS)).max(MOUTH_FINDINGS.length).default([]),
      note: field.longText.optional(),
    },
  },
  inHistory,
);

export const dentalFinding = declareEntity(
  {
    fields: {
      ...entry,
      /** The findings of one day that have no examination are shown as one. */
      entryId: field.id.optional(),
      tooth: field.integer(101, 811).refine(isTooth, "invalid_tooth"),
      finding: z.enum(TOOTH_FINDINGS),
      note: field.longText.optional(),
    },
  },
  inHistory,
);

export const imagingStudy = declareEntity(
  {
    fields: {
      ...entry,
      modality: z.enum(["xray", "ultrasound"]),
      region: field.text(),
      /** For API clients. The app adds each image as an attachment, and shows both. */
      imageUris: z.array(field.mediaUri).max(200).default([]),
      note: field.longText.optional(),
      /** It is no part of a pre-purchase examination of those days, so the horse's owners see it. */
      forOwners: z.boolean().optional(),
    },
    derived: { clientId: field.id.optional() },
  },
  {
    ...inHistory,
    media: ["imageUris"],
    mentions: { clientId: "client" },
    audience: narrowest,
    groups: alsoKeptByBuyer,
  },
);

export const examination = declareEntity(
  {
    fields: {
      ...entry,
      kind: z.enum(lists.EXAM_KINDS),
      /** The buyer of a pre-purchase examination. */
      clientId: field.id.optional(),
      temperature: field.number(1, 30, 45).optional(),
      pulse: field.integer(10, 250).optional(),
      breaths: field.integer(2, 150).optional(),
      bodyCondition: field.integer(1, 9).optional(),
      mucosa: z.enum(lists.MUCOSA).optional(),
      gutSounds: z.enum(lists.GUT_SOUNDS).optional(),
      limbs: z.array(z.enum(lists.LIMBS)).max(4).default([]),
      lamenessGrade: field.integer(0, 5).optional(),
      flexions: z.partialRecord(z.enum(lists.FLEXIONS), z.enum(lists.FLEXION_RESPONSES)).default({}),
      nerveBlocks: z.partialRecord(z.enum(lists.NERVE_BLOCKS), z.enum(lists.BLOCK_RESPONSES)).default({}),
      systems: z.partialRecord(z.enum(lists.SYSTEMS), z.enum(lists.SYSTEM_VERDICTS)).default({}),
      intendedUse: field.text().optional(),
      opinion: z.enum(lists.OPINIONS).optional(),
      note: field.longText.optional(),
    },
    derived: {
      /** The horse's name and identity on a buyer's report, since they cannot read its record. */
      examined: z.record(z.string(), z.unknown()).optional(),
    },
  },
  { ...inHistory, references: { horseId: "horse", clientId: "client" }, audience: narrowest, groups: alsoKeptByBuyer },
);

/** One timed reading. An emergency has several. */
export const vitalSigns = declareEntity(
  {
    fields: {
      horseId: field.id,
      visitId: field.id.optional(),
      at: field.instant,
      heartRate: field.integer(1, 260).optional(),
      breathRate: field.integer(1, 160).optional(),
      temperatureC: field.number(1, 30, 44).optional(),
      refillSeconds: field.number(1, 0, 10).optional(),
      mucosa: z.enum(lists.MUCOSA).optional(),
      gutSounds: z.enum(lists.GUT_SOUNDS).optional(),
    },
  },
  {
    read: CLINICAL_READERS,
    write: CLINICIANS,
    deletable: true,
    references: { horseId: "horse" },
    audience: horseAudience,
    groups: ({ horseId }) => [horseGroup(horseId)],
  },
);
