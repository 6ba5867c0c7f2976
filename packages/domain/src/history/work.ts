// Services and doses as acts: one for each service, with the doses that it brought, and one for each other dose.
import { byId, groupBy } from "../common/lists";
import type { Instant } from "../common/time";
import { lineIdOf } from "../kit/giving/dose";
import type { Stored } from "../model/entities";

type Line = Stored<"serviceLine">;
type Treatment = Stored<"treatment">;

export interface WorkParts {
  /** The doses that a service brought. */
  doses?: Treatment[];
  /** Every line that charges for the act: its own and its doses'. */
  lines?: Line[];
}

export type WorkItem = WorkParts & { at: Instant } & (
    { entity: "serviceLine"; record: Line } | { entity: "treatment"; record: Treatment }
  );

export function workAsActs(lines: readonly Line[], treatments: readonly Treatment[]): WorkItem[] {
  const linesById = byId(lines);
  const lineOf = new Map(
    treatments.map((dose) => [dose, dose.kitItemId ? linesById.get(lineIdOf(dose.id)) : undefined]),
  );
  const linesOf = (doses: readonly Treatment[]) => doses.flatMap((dose) => lineOf.get(dose) ?? []);
  const doseLines = new Set(linesOf(treatments));
  const byService = groupBy(treatments, ({ serviceLineId = "" }) => linesById.get(serviceLineId));
  const services = lines
    .filter((line) => !doseLines.has(line))
    .map((record): WorkItem => {
      const doses = byService.get(record) ?? [];
      return { entity: "serviceLine", record, at: record.at, doses, lines: [record, ...linesOf(doses)] };
    });
  const others = (byService.get(undefined) ?? []).map((record): WorkItem => {
    // Midnight in UTC is early the same day throughout Spain, and asking the time zone for each of hundreds is slow.
    const at = record.at ?? lineOf.get(record)?.at ?? `${record.startDate}T00:00:00.000Z`;
    return { entity: "treatment", record, at, lines: linesOf([record]) };
  });
  return [...services, ...others];
}
