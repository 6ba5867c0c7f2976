// Which consequences a change has, in which order, and the limits within which they run.
import { remembered } from "../common/lists";
import type { Consequence } from "../model/consequences";
import type { EntityName } from "../model/entities";
import type { RuleBook, RuleContext } from "../model/rules";
import type { Write } from "../model/writes";
import type { StagedChange } from "./staging";

/** How many consequences may lead one to another. Real chains are far shorter, so one this long is a loop. */
export const LONGEST_CHAIN = 32;

export interface NamedConsequence extends Consequence<StagedChange> {
  trigger: EntityName;
  name: string;
}

/** A fault in the rules, and not in what the user entered. The same write would meet it again, so no retry helps. */
export class ConsequenceError extends Error {
  override name = "ConsequenceError";

  constructor(fault: string, chain: readonly NamedConsequence[]) {
    super(`${fault}: ${chain.map(({ trigger, name }) => `${trigger}.${name}`).join(" → ")}`);
  }
}

const listed = new WeakMap<readonly RuleBook[], Map<EntityName, NamedConsequence[]>>();

/** In the order in which they run: by rule book, and within a book as it lists them. Every write asks, so it is kept. */
export function consequencesOf(books: readonly RuleBook[], trigger: EntityName): readonly NamedConsequence[] {
  const byTrigger = remembered(listed, books, () => new Map<EntityName, NamedConsequence[]>());
  return remembered(byTrigger, trigger, () =>
    books
      .flatMap((book) => Object.entries(book[trigger]?.consequences ?? {}))
      .map(([name, declared]) => ({ ...(declared as Consequence<StagedChange>), trigger, name })),
  );
}

/** The writes of one consequence. `causes` are the consequences that led to this change, the earliest first. */
export async function writesOf(
  consequence: NamedConsequence,
  causes: readonly NamedConsequence[],
  change: StagedChange,
  context: RuleContext,
): Promise<Write[]> {
  const writes = await consequence.run(change, context);
  const stray = writes.find(({ entity }) => !consequence.writes.includes(entity));
  if (stray) throw new ConsequenceError(`Undeclared write to ${stray.entity}`, [...causes, consequence]);
  if (writes.length > 0 && causes.length >= LONGEST_CHAIN)
    throw new ConsequenceError(`More than ${LONGEST_CHAIN} consequences in a chain`, [...causes, consequence]);
  return writes;
}
