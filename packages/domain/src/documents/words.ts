import type { Words } from "../language/phrases";

export const documentsWords = { entity: {}, field: {}, value: {}, refusal: {} } as const satisfies Words;
