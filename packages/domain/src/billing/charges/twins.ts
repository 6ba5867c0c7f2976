// Two offline phones may each add the same service by hand. Only a person can say whether it was done once or twice.
import type { Problem } from "../../common/refusal";
import { dayOf } from "../../common/time";
import { consequence, type Transition } from "../../model/consequences";
import type { Stored } from "../../model/entities";
import { horseGroup } from "../../model/groups";
import type { Reader, RuleBook, RuleContext } from "../../model/rules";
import { update, type Write } from "../../model/writes";
import { TWINS } from "../fields";

type Line = Stored<"serviceLine">;

async function sameServiceThatDay(line: Partial<Line>, { read, clinic, now }: RuleContext): Promise<Line[]> {
  const dayOfWork = ({ at = now }: Partial<Line>) => dayOf(at, clinic.timeZone);
  return (await read.list("serviceLine", horseGroup(line.horseId ?? ""))).filter(
    (other) =>
      other.catalogItemId === line.catalogItemId && other.id !== line.id && dayOfWork(other) === dayOfWork(line),
  );
}

const problemOf = async (read: Reader, { name, horseId }: Line): Promise<Problem> => ({
  code: "twin_service",
  params: { service: name, horse: (await read.get("horse", horseId))?.name ?? "" },
});

/** Why some work cannot be invoiced yet. A service's doses have its horse and its moment, so they wait with it. */
export async function twinProblem(read: Reader, charges: readonly Stored<"charge">[]): Promise<Problem | undefined> {
  const twin = (await read.list("serviceLine", TWINS)).find((line) =>
    charges.some(({ horseId, at }) => horseId === line.horseId && at === line.at),
  );
  return twin && problemOf(read, twin);
}

/** Each unsettled service, with its horse and the one that was recorded first. */
export async function unsettledTwins(read: Reader) {
  const pairs = (await read.list("serviceLine", TWINS)).map(async (twin) => {
    const first = await read.get("serviceLine", twin.twinOfId ?? "", horseGroup(twin.horseId));
    const horse = await read.get("horse", twin.horseId);
    return first && horse ? [{ twin, first, horse }] : [];
  });
  return (await Promise.all(pairs)).flat();
}

/** Says that the service really was done twice. One that was done once is settled by undoing either line. */
export const keepBothServices = (twin: Line): Write[] => [update("serviceLine", twin, { twinOfId: null })];

/** Two lines stop being twins when either is removed or moved to another horse or day. A third copy stays flagged. */
const settleTwins = consequence({
  writes: ["serviceLine"],
  async run({ id, previous, next }: Transition<"serviceLine">, { read, clinic }) {
    const placeOf = (line?: Line) => line && `${line.horseId} ${dayOf(line.at, clinic.timeZone)}`;
    if (!previous || placeOf(previous) === placeOf(next)) return [];
    const copies = (await read.list("serviceLine", TWINS)).filter(({ twinOfId }) => twinOfId === id);
    const keptId = previous.twinOfId ?? copies[0]?.id;
    return [
      ...(next?.twinOfId ? [update("serviceLine", next, { twinOfId: null })] : []),
      ...copies.map((copy) => update("serviceLine", copy, { twinOfId: copy.id === keptId ? null : keptId })),
    ];
  },
});

export const twinRules: RuleBook = {
  serviceLine: {
    async defaults(given, context) {
      if (context.moment !== "entry" || !given.catalogItemId || given.fee) return {};
      return { knownLineIds: (await sameServiceThatDay(given, context)).map(({ id }) => id) };
    },
    async check(next, previous, context) {
      const { knownLineIds } = next;
      if (previous || !knownLineIds || (context.isRestoring && !next.twinOfId)) return;
      const unseen = (await sameServiceThatDay(next, context)).find(
        (other) => !knownLineIds.includes(other.id) && !other.knownLineIds?.includes(next.id),
      );
      if (unseen) context.flag(await problemOf(context.read, next));
      return { twinOfId: unseen?.id ?? null };
    },
    consequences: { settleTwins },
  },
};
