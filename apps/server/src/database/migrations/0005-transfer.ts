import type { Kysely } from "kysely";

export const up = (_db: Kysely<unknown>): Promise<void> => Promise.resolve();
