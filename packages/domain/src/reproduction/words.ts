import type { Words } from "../language/phrases";

export const reproductionWords = { entity: {}, field: {}, value: {}, refusal: {} } as const satisfies Words;
