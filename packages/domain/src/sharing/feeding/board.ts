import { dequal } from "dequal";
import { derivedId } from "../../common/ids";
import { sortBy } from "../../common/lists";
import { parseOrRefuse } from "../../common/refusal";
import type { Stored } from "../../model/entities";
import type { Reader } from "../../model/rules";
import { create, update, type Write } from "../../model/writes";
import { type FeedRow, feedRow } from "./rows";

export type Board = Stored<"feedingBoard">;

/** By horse. A script or a merge can leave a horse with two boards, and then the one changed last stands. */
export const boardsByHorse = async (read: Reader): Promise<Map<string, Board>> =>
  new Map(sortBy(await read.list("feedingBoard"), ({ updatedAt }) => updatedAt).map((board) => [board.horseId, board]));

/**
 * Adds, replaces or removes one row. The row is found by its content in the board as it now stands, so that what
 * someone else changed while the form was open is kept.
 */
export async function changeRow(
  read: Reader,
  horseId: string,
  { from, to }: { from?: FeedRow; to?: FeedRow },
): Promise<Write[]> {
  const board = (await boardsByHorse(read)).get(horseId);
  const rows = [...(board?.rows ?? [])];
  const at = rows.findIndex((row) => dequal(row, from));
  rows.splice(at < 0 ? rows.length : at, 1, ...(to ? [parseOrRefuse(feedRow, to)] : []));
  if (board) return [update("feedingBoard", board, { rows })];
  // The id is derived, so if two offline phones each start a board, the second goes to review instead of making a
  // duplicate.
  return [create("feedingBoard", { id: derivedId("feedingBoard", horseId), horseId, rows })];
}
