import { sortBy } from "@equine/domain/common/lists";
import { fold } from "@equine/domain/common/search";
import type { ReactNode } from "react";
import type { ViewStyle } from "react-native";

export interface Column<T> {
  title: string;
  /** A text is set in the table's own type. */
  cell(row: T): ReactNode;
  /** A second line. */
  detail?(row: T): string | undefined;
  /** An avatar or an icon before the text. */
  start?(row: T): ReactNode;
  /** Lets the header sort by this column. Rows with no value come last either way. */
  sortKey?(row: T): string | number | undefined;
  /** Money or a count, set to the right in equal-width digits. */
  figure?: boolean;
  /** Written under the column, for all the rows or for the ticked ones. */
  total?(rows: readonly T[]): string;
  /** Its share of the width, 1 unless said. */
  share?: number;
  /** The column is left out of a table narrower than this. */
  from?: number;
}

export interface Sort {
  /** The column's place among those given. */
  column: number;
  order: "asc" | "desc";
}

export const cellStyle = <T>({ share = 1, figure }: Column<T>): ViewStyle => ({
  flexGrow: share,
  flexBasis: 0,
  minWidth: 0,
  flexDirection: "row",
  alignItems: "center",
  justifyContent: figure ? "flex-end" : "flex-start",
});

/** So that "Álvaro" comes before "beatriz". */
const comparable = (key: string | number) => (typeof key === "string" ? fold(key) : key);

export function sortedRows<T>(rows: readonly T[], sortKey: Column<T>["sortKey"], order: Sort["order"]): readonly T[] {
  if (!sortKey) return rows;
  const keyed = rows.map((row) => ({ row, key: sortKey(row) ?? "" }));
  const known = sortBy(
    keyed.filter(({ key }) => key !== ""),
    ({ key }) => comparable(key),
    order,
  );
  return [...known, ...keyed.filter(({ key }) => key === "")].map(({ row }) => row);
}
