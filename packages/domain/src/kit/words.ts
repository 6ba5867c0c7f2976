import type { Words } from "../language/phrases";

export const kitWords = { entity: {}, field: {}, value: {}, refusal: {} } as const satisfies Words;
