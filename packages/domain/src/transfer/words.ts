import type { Words } from "../language/phrases";

export const transferWords = { entity: {}, field: {}, value: {}, refusal: {} } as const satisfies Words;
