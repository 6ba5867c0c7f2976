import { View } from "react-native";
import { Tappable } from "../controls/Tappable";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { cellStyle, type Column, type Sort } from "./columns";

interface HeaderCellProps<T> {
  column: Column<T>;
  /** When the table is sorted by this column. */
  order: Sort["order"] | undefined;
  onSort(): void;
}

export const HeaderCell = <T,>({ column, order, onSort }: HeaderCellProps<T>) => {
  const look = "min-h-target shrink flex-row items-center gap-1 rounded-xl px-2";
  const title = (
    <Text variant="label" colour={order ? "brand-deep" : "muted"} numberOfLines={2}>
      {column.title}
    </Text>
  );
  return (
    <View
      role="columnheader"
      aria-sort={order && (order === "asc" ? "ascending" : "descending")}
      style={cellStyle(column)}
    >
      {column.sortKey ? (
        <Tappable
          aria-label={column.title}
          onPress={onSort}
          className={`${look} ${column.figure ? "justify-end" : ""}`}
        >
          {title}
          {order && <Icon name={order === "asc" ? "arrow-up" : "arrow-down"} size={16} colour="brand-deep" />}
        </Tappable>
      ) : (
        <View className={look}>{title}</View>
      )}
    </View>
  );
};
