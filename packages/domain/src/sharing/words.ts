import type { Words } from "../language/phrases";

export const sharingWords = { entity: {}, field: {}, value: {}, refusal: {} } as const satisfies Words;
