import { type Problem, Refusal } from "@equine/domain/common/refusal";
import { explainWithField } from "@equine/domain/describing/problems";
import { ConsequenceError } from "@equine/domain/engine/consequences";
import type { EntityName } from "@equine/domain/model/entities";
import type { Op, Verdict } from "@equine/sync/protocol";

export type KnownOp = Op & { entity: EntityName };
export type Ruling = Omit<Verdict, "id">;
export type Report = (error: unknown) => void;

export const conflict = (problems: Problem[]): Ruling => ({
  state: "conflict",
  reason: problems[0] && explainWithField(problems[0], "en"),
  problems,
});

/**
 * Turns an error that the op itself caused into its verdict, so that the rest of the batch goes on. Any other error,
 * such as a database failure, is thrown again: the whole call then fails, and the device retries it.
 */
export function rulingOn(error: unknown, report: Report): Ruling {
  if (error instanceof Refusal) return conflict(error.problems);
  if (!(error instanceof ConsequenceError || error instanceof TypeError || error instanceof RangeError)) throw error;
  report(error);
  return conflict([{ code: "unexpected" }]);
}
