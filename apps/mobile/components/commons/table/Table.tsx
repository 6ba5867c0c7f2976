import { type ReactElement, type ReactNode, useMemo, useState } from "react";
import { View } from "react-native";
import { useRoom } from "@/hooks/useRoom";
import { useTexts } from "@/hooks/useWords";
import { VirtualList } from "../lists/LongList";
import { Text } from "../Text";
import { cellStyle, type Column, type Sort, sortedRows } from "./columns";
import { HeaderCell } from "./HeaderCell";
import { TableRow } from "./TableRow";
import { TickBox } from "./TickBox";

const TEXTS = {
  tickAll: ["Marcar todo", "Tick all"],
  tick: ["Marcar {{name}}", "Tick {{name}}"],
  total: ["Total · {{count}}", "Total · {{count}}"],
  ticked_one: ["1 fila marcada", "1 row ticked"],
  ticked_other: ["{{count}} filas marcadas", "{{count}} rows ticked"],
} as const;

export interface TableProps<T> {
  label: string;
  /** Undefined while loading, which is not the same as empty. */
  rows: readonly T[] | undefined;
  keyOf(row: T): string;
  /** A long table should memoise them, since it is sorted and added up again when they change. */
  columns: readonly Column<T>[];
  /** Until the user sorts. Without it the rows keep their order. */
  sort?: Sort;
  onOpen?(row: T): unknown;
  /** The key of the row whose detail is open. */
  openKey?: string;
  /** Gives each row a tick box, and a bar with these actions while any is ticked. */
  bulk?: { nameOf(row: T): string; actions(ticked: readonly T[], clear: () => void): ReactNode };
  empty?: ReactElement;
}

/** For wide screens. It fills its place, and only the rows in view are drawn, between a header and totals that stay. */
export const Table = <T,>({ label, rows, keyOf, columns, onOpen, openKey, bulk, empty, ...props }: TableProps<T>) => {
  const t = useTexts(TEXTS);
  const { room, onLayout } = useRoom();
  const [sort, setSort] = useState(props.sort);
  const [tickedKeys, setTickedKeys] = useState<ReadonlySet<string>>(new Set());
  const sorted = useMemo(
    () => sortedRows(rows ?? [], sort && columns[sort.column]?.sortKey, sort?.order ?? "asc"),
    [rows, columns, sort],
  );
  const totals = useMemo(() => new Map(columns.map((column) => [column, column.total?.(rows ?? [])])), [rows, columns]);
  // A row that a filter or a colleague has taken away is no longer ticked.
  const ticked = tickedKeys.size > 0 ? sorted.filter((row) => tickedKeys.has(keyOf(row))) : [];
  const shown = columns.filter(({ from = 0 }) => room >= from);
  const areAllTicked = ticked.length > 0 && ticked.length === sorted.length;
  const clear = () => setTickedKeys(new Set());
  const toggle = (key: string) =>
    setTickedKeys((before) => {
      const after = new Set(before);
      if (!after.delete(key)) after.add(key);
      return after;
    });

  if (rows?.length === 0)
    return (
      <View className="flex-1 justify-center rounded-2xl bg-white" onLayout={onLayout}>
        {empty}
      </View>
    );
  return (
    <View className="flex-1 overflow-hidden rounded-2xl bg-white" onLayout={onLayout}>
      <View role="table" aria-label={label} className="flex-1">
        <View role="row" className="flex-row border-b border-rule px-1.5">
          {bulk && (
            <View role="columnheader">
              <TickBox
                label={t("tickAll")}
                checked={areAllTicked || (ticked.length > 0 && "mixed")}
                onPress={() => setTickedKeys(new Set(areAllTicked ? [] : sorted.map(keyOf)))}
              />
            </View>
          )}
          {shown.map((column) => {
            const at = columns.indexOf(column);
            const order = sort?.column === at ? sort.order : undefined;
            const next = (order ? order === "asc" : column.figure) ? "desc" : "asc";
            return (
              <HeaderCell key={at} column={column} order={order} onSort={() => setSort({ column: at, order: next })} />
            );
          })}
        </View>
        <VirtualList
          // Recycled rows keep their old place in the page, where Tab and screen readers would find them unsorted.
          key={`${sort?.column} ${sort?.order}`}
          data={sorted}
          keyExtractor={keyOf}
          renderItem={({ item: row }) => {
            const key = keyOf(row);
            return (
              <TableRow
                row={row}
                columns={shown}
                isMarked={tickedKeys.has(key) || key === openKey}
                onOpen={onOpen && (() => onOpen(row))}
                tickBox={
                  bulk && (
                    <TickBox
                      label={t("tick", { name: bulk.nameOf(row) })}
                      checked={tickedKeys.has(key)}
                      onPress={() => toggle(key)}
                    />
                  )
                }
              />
            );
          }}
        />
        {rows && ticked.length === 0 && shown.some((column) => column.total) && (
          <View role="row" className="min-h-target flex-row border-t border-rule px-1.5">
            {bulk && <View className="w-target" />}
            {shown.map((column, at) => (
              <View key={at} role="cell" style={cellStyle(column)}>
                <Text variant={column.total ? "figure" : "label"} className="px-2">
                  {totals.get(column) ?? (at === 0 ? t("total", { count: rows.length }) : "")}
                </Text>
              </View>
            ))}
          </View>
        )}
      </View>
      {bulk && ticked.length > 0 && (
        <View className="flex-row flex-wrap items-center gap-2 border-t border-rule py-2 pl-4 pr-2">
          <View role="status" className="grow flex-row items-baseline gap-3">
            <Text variant="label">{t("ticked", { count: ticked.length })}</Text>
            <Text variant="heading">{shown.findLast((column) => column.total)?.total?.(ticked)}</Text>
          </View>
          {bulk.actions(ticked, clear)}
        </View>
      )}
    </View>
  );
};
