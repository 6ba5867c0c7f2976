import type { ReactNode } from "react";
import { View } from "react-native";
import { Tappable } from "../controls/Tappable";
import { Text } from "../Text";
import { cellStyle, type Column } from "./columns";

interface TableRowProps<T> {
  row: T;
  columns: readonly Column<T>[];
  isMarked: boolean;
  tickBox: ReactNode;
  onOpen: (() => unknown) | undefined;
}

/** A click anywhere opens the row. For the keyboard and screen readers, its first cell is the button that does. */
export const TableRow = <T,>({ row, columns, isMarked, tickBox, onOpen }: TableRowProps<T>) => (
  <Tappable
    role="row"
    accessible={false}
    tabIndex={-1}
    onPress={onOpen}
    className={`flex-row border-b border-rule px-1.5 ${isMarked ? "bg-blush/60" : "bg-white"}`}
  >
    {tickBox ? (
      <View role="cell" className="justify-center">
        {tickBox}
      </View>
    ) : null}
    {columns.map((column, at) => {
      const [value, detail] = [column.cell(row), column.detail?.(row)];
      const content = (
        <View className="shrink flex-row items-center gap-2.5 px-2 py-1.5">
          {column.start?.(row)}
          <View className={`shrink ${column.figure ? "items-end" : "items-start"}`}>
            {typeof value === "string" ? (
              <Text variant={column.figure ? "figure" : at === 0 ? "strong" : "body"} numberOfLines={2}>
                {value}
              </Text>
            ) : (
              value
            )}
            {detail ? (
              <Text variant="caption" numberOfLines={1} className="max-w-full">
                {detail}
              </Text>
            ) : null}
          </View>
        </View>
      );
      return (
        <View key={at} role="cell" style={cellStyle(column)}>
          {at === 0 && onOpen ? (
            <Tappable onPress={onOpen} className="flex-1 flex-row items-center rounded-xl">
              {content}
            </Tappable>
          ) : (
            content
          )}
        </View>
      );
    })}
  </Tappable>
);
