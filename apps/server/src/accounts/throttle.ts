import { refuse } from "@equine/domain/common/refusal";
import { MINUTE_MS } from "@equine/domain/common/time";
import { nowOf, type Services } from "../services";
import { fingerprint } from "./secrets";

const WINDOW_MS = 15 * MINUTE_MS;

/** The most attempts that each key may make in 15 minutes. The counts are in the database, so every server shares them. */
export type Limits = Record<string, number>;

/** Counts one attempt, and tells whether it is within every limit. */
export async function countAttempt(services: Services, limits: Limits): Promise<boolean> {
  const { db } = services;
  await db.deleteFrom("attempts").where("expires_at", "<=", nowOf(services)).execute();
  for (const [key, limit] of Object.entries(limits)) {
    const { count } = await db
      .insertInto("attempts")
      .values({ key: fingerprint(key), count: 1, expires_at: nowOf(services, WINDOW_MS) })
      .onConflict((conflict) =>
        conflict.column("key").doUpdateSet((column) => ({ count: column("attempts.count", "+", 1) })),
      )
      .returning("count")
      .executeTakeFirstOrThrow();
    if (count > limit) return false;
  }
  return true;
}

/** Limits failed guesses. Each is counted before it runs, so a burst of parallel ones cannot slip past the limit. */
export async function limitFailures<T>(services: Services, limits: Limits, guess: () => Promise<T>): Promise<T> {
  if (!(await countAttempt(services, limits))) refuse("too_many_requests");
  const result = await guess();
  for (const key of Object.keys(limits)) {
    await services.db
      .updateTable("attempts")
      .set((column) => ({ count: column("count", "-", 1) }))
      .where("key", "=", fingerprint(key))
      .execute();
  }
  return result;
}
