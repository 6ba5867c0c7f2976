import { dequal } from "dequal";
import { type Problem, Refusal, refuse } from "../common/refusal";
import { isFreeRole } from "../model/roles";
import type { RuleBook, RuleContext } from "../model/rules";
import { changedFields, type Patch } from "../model/writes";
import { letterheadOf } from "../paper/paper";
import { passUnsignedToOwner, requirePresentOwner } from "./newSigner";
import { unknownPlaceholderIn } from "./placeholders";
import { type ClinicDocument, isFinalised, ownerSigns, vetSigns, wordingHashOf } from "./signing";
import { signersOf } from "./templates";
import { newVerifyCode } from "./verifyCode";

type Corrections = Patch<"document">;

const SIGNING_FIELDS = [
  "signature",
  "signerName",
  "signerTaxId",
  "signerCapacity",
  "wordingHash",
  "signedAt",
  "verifyCode",
];
const REVOKING_FIELDS = ["status", "revocationReason"];
const UNSIGNED_VALUES = Object.fromEntries(
  [...SIGNING_FIELDS, "signatureUri", "revocationReason"].map((name) => [name, null]),
) as Corrections;

function checkRevocation(next: ClinicDocument, previous: ClinicDocument, changed: string[], { now }: RuleContext) {
  const isRevoking = previous.status === "signed" && next.status === "revoked";
  if (!isRevoking || changed.some((name) => !REVOKING_FIELDS.includes(name))) refuse("document_frozen");
  if (!next.revocationReason) refuse("required", "revocationReason");
  return { revokedAt: now };
}

function requireSignatures(document: ClinicDocument): void {
  // An uploaded picture counts as all the signatures. The server has already checked that it is not blank.
  if (document.signatureUri) return;
  const problems: Problem[] = [];
  if (ownerSigns(document)) {
    if (!document.signature) problems.push({ code: "signature_required", field: "signature" });
    for (const field of ["signerName", "signerTaxId", "signerCapacity"] as const) {
      if (!document[field]) problems.push({ code: "required", field });
    }
  }
  if (vetSigns(document) && !document.vetSignature)
    problems.push({ code: "signature_required", field: "vetSignature" });
  if (problems[0]) throw new Refusal(problems[0], ...problems.slice(1));
}

function finalised(next: ClinicDocument, { clinic, viewer, now }: RuleContext): Corrections {
  requireSignatures(next);
  // Someone with no signal may have signed a text that the clinic has since reworded. That signature is refused.
  if (next.wordingHash && next.wordingHash !== wordingHashOf(next)) refuse("wording_changed");
  const signedAt = next.signedAt && next.signedAt < now ? next.signedAt : now;
  const { name, lines } = letterheadOf(clinic, next.language);
  return {
    signedAt,
    verifyCode: next.verifyCode ?? newVerifyCode(),
    revocationReason: null,
    issuedBy: { name, lines },
    finalisedBy: viewer.userId,
    receivedAt: now,
  };
}

/** The name under the vet's signature is that of the account that gave it, whatever the text says. */
async function vetSigner(next: ClinicDocument, previous: ClinicDocument | undefined, { read, viewer }: RuleContext) {
  if (!next.vetSignature || dequal(next.vetSignature, previous?.vetSignature)) return {};
  if (viewer.role !== "vet") refuse("only_a_vet_signs", "vetSignature");
  const member = (await read.list("membership")).find(({ userId }) => userId === viewer.userId);
  return { vetSignerName: member?.displayName };
}

async function checkDocument(
  next: ClinicDocument,
  previous: ClinicDocument | undefined,
  context: RuleContext,
): Promise<Corrections> {
  const changed = Object.keys(changedFields(previous ?? {}, next));
  // A restored document keeps the signatures that it had, whoever restores it.
  if (changed.length === 0 || context.isRestoring) return {};
  const isOwner = isFreeRole(context.viewer.role);
  if (previous && isFinalised(previous)) {
    return isOwner ? refuse("document_frozen") : checkRevocation(next, previous, changed, context);
  }
  const onlySigns = next.status === "signed" && changed.every((name) => ["status", ...SIGNING_FIELDS].includes(name));
  if (isOwner && !(previous?.status === "to_sign" && onlySigns)) refuse("forbidden");
  if (previous?.status === "to_sign" && next.status !== "draft" && !onlySigns) refuse("document_out_for_signing");
  if (next.signatureUri && vetSigns(next) && context.viewer.role !== "vet") refuse("only_a_vet_signs", "signatureUri");
  if (next.status !== "draft") await requirePresentOwner(next, context);

  switch (next.status) {
    case "draft":
      return { ...UNSIGNED_VALUES, vetSignature: null, vetSignerName: null };
    case "to_sign":
      if (!ownerSigns(next)) refuse("invalid_value", "status");
      if (!next.clientId) refuse("required", "clientId");
      if (vetSigns(next) && !next.vetSignature) refuse("signature_required", "vetSignature");
      return { ...UNSIGNED_VALUES, ...(await vetSigner(next, previous, context)) };
    case "signed":
      return { ...finalised(next, context), ...(await vetSigner(next, previous, context)) };
    case "revoked":
      return refuse("document_not_signed");
  }
}

export const documentsRules: RuleBook = {
  document: {
    defaults: async ({ horseId, signedAt, signature, signatureUri }, { read, now }) => ({
      at: signedAt ?? now,
      status: (signedAt ?? signature ?? signatureUri) ? "signed" : "draft",
      clientId: horseId && (await read.get("horse", horseId))?.clientId,
    }),
    async check(next, previous, context) {
      const signers = previous && isFinalised(previous) ? next.signers : await signersOf(next, previous, context.read);
      return { signers, ...(await checkDocument({ ...next, signers }, previous, context)) };
    },
    checkDelete(document, { viewer }) {
      if (isFreeRole(viewer.role)) refuse("forbidden");
      if (isFinalised(document)) refuse("document_frozen");
    },
  },
  lifeEvent: { consequences: { passUnsignedToOwner } },
  documentTemplate: {
    check(template) {
      for (const field of ["wordingEs", "wordingEn"] as const) {
        const placeholder = unknownPlaceholderIn(template[field] ?? "");
        if (placeholder) refuse("unknown_placeholder", field, { placeholder });
      }
    },
  },
  documentFile: { defaults: (_, { now }) => ({ at: now }) },
};
