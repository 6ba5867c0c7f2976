import { derivedId } from "../../common/ids";
import { sortBy } from "../../common/lists";
import { parseOrRefuse } from "../../common/refusal";
import type { Stored } from "../../model/entities";
import type { Reader } from "../../model/rules";
import { create, update, type Write } from "../../model/writes";
import { placeOfRow } from "./rowMerging";
import { type FeedRow, feedRow } from "./rows";

export type Board = Stored<"feedingBoard">;

/** Two offline phones that each start a board give it the same id, and the server merges their rows. */
export const boardId = (horseId: string): string => derivedId("feedingBoard", horseId);

/** By horse. The server joins a second board to the first, and until it has, the one changed last is shown. */
export const boardsByHorse = async (read: Reader): Promise<Map<string, Board>> =>
  new Map(sortBy(await read.list("feedingBoard"), ({ updatedAt }) => updatedAt).map((board) => [board.horseId, board]));

/**
 * Adds, replaces or removes one row of the board as it now stands, so that what someone else changed while the form
 * was open is kept. If they changed this very row, the write says that it saw `from`, and the clash is reviewed.
 */
export async function changeRow(
  read: Reader,
  horseId: string,
  { from, to }: { from?: FeedRow; to?: FeedRow },
): Promise<Write[]> {
  const board = (await boardsByHorse(read)).get(horseId);
  const standing = board?.rows ?? [];
  const place = from ? placeOfRow(from, standing) : -1;
  const withRow = (row: FeedRow | undefined) => {
    const rows = [...standing];
    rows.splice(place < 0 ? rows.length : place, 1, ...(row ? [row] : []));
    return rows;
  };
  const rows = withRow(to && parseOrRefuse(feedRow, to));
  if (!board) return [create("feedingBoard", { id: boardId(horseId), horseId, rows })];
  return [{ ...update("feedingBoard", board, { rows }), shown: { rows: withRow(from) } }];
}
