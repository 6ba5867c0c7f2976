import { groupBy } from "../common/lists";
import type { Day } from "../common/time";
import type { Stored } from "../model/entities";
import { ALERTS, treatingGroup } from "../model/groups";
import type { Reader } from "../model/rules";
import { dueDate, protocolsOf } from "../schedule/protocols/protocols";

export type Ring = Stored<"horse">["statusRing"];

type Reason<E extends "labResult" | "bodyMark" | "protocol" | "treatment"> = { entity: E; record: Stored<E> };
export type RingReason = Reason<"labResult"> | Reason<"bodyMark"> | Reason<"protocol"> | Reason<"treatment">;

export const RING_SOURCES = ["labResult", "bodyMark", "protocol", "treatment"] as const;

/** Why each horse is not green. It reads small groups, never a history. Given `some`, it answers only for those. */
export async function ringReasons(
  read: Reader,
  today: Day,
  some?: readonly Stored<"horse">[],
): Promise<Map<string, RingReason[]>> {
  const [results, marks, protocols, treatments, horses] = await Promise.all([
    read.list("labResult", ALERTS),
    read.list("bodyMark", ALERTS),
    some
      ? Promise.all(some.map(({ id }) => protocolsOf(read, id))).then((lists) => lists.flat())
      : read.list("protocol"),
    read.list("treatment", treatingGroup(today)),
    some ?? read.list("horse"),
  ]);
  // Nothing falls due for a horse that has died or left the clinic.
  const gone = new Set(horses.filter(({ status }) => status !== "active").map(({ id }) => id));
  const reasons: RingReason[] = [
    ...results.map((record) => ({ entity: "labResult" as const, record })),
    ...marks.map((record) => ({ entity: "bodyMark" as const, record })),
    ...protocols
      .filter((protocol) => !gone.has(protocol.horseId) && dueDate(protocol) < today)
      .map((record) => ({ entity: "protocol" as const, record })),
    ...treatments
      .filter(({ startDate, endDate }) => startDate <= today && today <= endDate)
      .map((record) => ({ entity: "treatment" as const, record })),
  ];
  return groupBy(reasons, ({ record }) => record.horseId);
}

export function ringOf(reasons: readonly RingReason[] = []): Ring {
  if (reasons.some(({ entity }) => entity === "labResult" || entity === "bodyMark")) return "red";
  return reasons.length > 0 ? "yellow" : "green";
}
