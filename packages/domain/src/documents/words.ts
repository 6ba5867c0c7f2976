import type { Words } from "../language/phrases";

export const documentsWords = {
  entity: {},
  field: { signature: ["Firma", "Signature"] },
  value: {},
  refusal: {
    signature_required: [
      "Falta la firma. Un punto o un trazo mínimo no valen.",
      "The signature is missing. A dot or a tiny stroke does not count.",
    ],
  },
} as const satisfies Words;
