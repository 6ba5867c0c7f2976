import { z } from "zod";
import * as field from "../common/fields";
import { LANGUAGES } from "../language/phrases";
import { clientAudience, declareEntity } from "../model/declaration";
import { horseGroup, keptPapersGroup } from "../model/groups";
import { signatureField } from "../paper/signature";
import { papersGroup, UNSIGNED } from "./groups";

const LONGEST_JSON = 200_000;
const fitsARecord = (value: unknown) => JSON.stringify(value).length <= LONGEST_JSON;
const line = z.string().max(400);

/** The blocks of a paper that a document's wording is made of. */
const wordingBlock = z.discriminatedUnion("type", [
  z.strictObject({ type: z.literal("heading"), text: line }),
  z.strictObject({ type: z.literal("paragraph"), text: z.string() }),
  z.strictObject({
    type: z.literal("facts"),
    facts: z
      .array(z.strictObject({ label: line, lines: z.array(line).max(12) }))
      .min(1)
      .max(3),
  }),
  z
    .strictObject({
      type: z.literal("table"),
      columns: z
        .array(z.strictObject({ title: line, grow: z.boolean().optional() }))
        .min(1)
        .max(4),
      sections: z.array(z.strictObject({ rows: z.array(z.array(z.string())).max(200) })).length(1),
    })
    .refine(
      ({ columns, sections }) => sections.every(({ rows }) => rows.every((row) => row.length === columns.length)),
      "invalid_value",
    ),
]);

export const document = declareEntity(
  {
    fields: {
      horseId: field.id,
      /** Whose paper it is: the horse's main owner when it was drawn up. */
      clientId: field.id.optional(),
      template: z.enum([
        "die",
        "tme",
        "health_cert",
        "consent",
        "insemination_cert",
        "foaling_cert",
        "breeding_report",
      ]),
      /** The built-in template's key, or the id of the clinic's own. */
      templateKey: field.text(40).optional(),
      name: field.text().optional(),
      language: z.enum(LANGUAGES).default("es"),
      fields: z.record(z.string().max(120), z.unknown()).refine(fitsARecord, "request_too_large").default({}),
      /** The whole text as it is read and signed. Later changes to the horse or the template do not reach it. */
      wording: z.array(wordingBlock).max(400).refine(fitsARecord, "request_too_large").optional(),
      signers: z.enum(["owner", "vet", "owner_and_vet"]).default("owner"),
      status: z.enum(["draft", "to_sign", "signed", "revoked"]),
      at: field.instant,
      visitId: field.id.optional(),
      replacesId: field.id.optional(),
      signature: signatureField.optional(),
      /** For API clients: an uploaded picture in place of the strokes. */
      signatureUri: field.mediaUri.optional(),
      signerName: field.text().optional(),
      signerTaxId: field.text(30).optional(),
      signerCapacity: z.enum(["owner", "representative"]).optional(),
      vetSignature: signatureField.optional(),
      /** The hash of the wording that the signer had on screen. */
      wordingHash: field.text(64).optional(),
      signedAt: field.instant.optional(),
      verifyCode: field.matching("invalid_verify_code", /^[0-9A-Z]{16}$/).optional(),
      revocationReason: field.text(500).optional(),
    },
    derived: {
      /** The letterhead at the time of signing. */
      issuedBy: z.object({ name: z.string(), lines: z.array(z.string()) }).optional(),
      vetSignerName: z.string().optional(),
      /** The account that finalised it, and when that reached the server. */
      finalisedBy: field.id.optional(),
      receivedAt: field.instant.optional(),
      revokedAt: field.instant.optional(),
      /** The stored PDF, its hash and the address in its QR code. */
      pdfUri: z.string().optional(),
      pdfSha256: z.string().optional(),
      pdfVerifyUrl: z.string().optional(),
    },
  },
  {
    read: ["documents", "owner"],
    // The rules let an owner do one thing: sign what was sent to them.
    write: ["documents", "owner"],
    deletable: true,
    audited: true,
    references: { horseId: "horse", clientId: "client", replacesId: "document" },
    audience: ({ status, clientId }) => (status === "draft" ? {} : { clientId }),
    groups: ({ horseId, status, at, clientId }) => [
      horseGroup(horseId),
      status === "draft" || status === "to_sign" ? UNSIGNED : papersGroup(at),
      (status === "signed" || status === "revoked") && clientId && keptPapersGroup(clientId),
    ],
    urgent: ({ status }) => status === "draft" || status === "to_sign",
  },
);

/** Its id is derived from a verification code, which is how the server finds a document knowing only the code. */
export const documentCode = declareEntity(
  { fields: { documentId: field.id, horseId: field.id, at: field.instant } },
  { read: ["vet"], write: "server", groups: ({ horseId }) => [horseGroup(horseId)] },
);

/** A clinic's own consent, or its rewording of a built-in template. */
export const documentTemplate = declareEntity(
  {
    fields: {
      /** The built-in template that it stands in for. */
      templateKey: field.text(40).optional(),
      name: field.text(),
      wordingEs: field.longText,
      nameEn: field.text().optional(),
      wordingEn: field.longText.optional(),
      vetSignsToo: z.boolean().default(false),
    },
  },
  { read: ["documents", "settings"], write: ["settings"], deletable: true, audited: true },
);

/** A scan or an outside file, kept with a horse or with one of its documents. */
export const documentFile = declareEntity(
  {
    fields: {
      horseId: field.id,
      documentId: field.id.optional(),
      /** The owner who may see it. The clinic's alone when absent. */
      clientId: field.id.optional(),
      name: field.text(),
      fileUri: field.mediaUri,
      at: field.instant,
    },
  },
  {
    read: ["documents", "owner"],
    write: ["documents"],
    editable: ["name", "clientId"],
    deletable: true,
    references: { horseId: "horse", clientId: "client", documentId: "document" },
    media: ["fileUri"],
    audience: clientAudience,
    groups: ({ horseId, clientId }) => [horseGroup(horseId), clientId && keptPapersGroup(clientId)],
  },
);
