import { FlashList } from "@shopify/flash-list";
import { createContext, type ReactElement, type ReactNode, use, useLayoutEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";

export interface LongListProps<T> {
  /** Undefined while loading, which is not the same as empty. */
  items: readonly T[] | undefined;
  keyOf(item: T): string;
  renderItem(item: T): ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactElement;
  /** No side margins, for a sheet, which has its own. */
  flush?: boolean;
}

const RowCount = createContext({ current: 0 });

/** A row's size is reported a moment late, and FlashList throws if the list has shrunk past that row meanwhile. */
const Cell = ({ index, onLayout, ...rest }: ViewProps & { index: number }) => {
  const count = use(RowCount);
  return <View {...rest} onLayout={(event) => index < count.current && onLayout?.(event)} />;
};

/** Draws only the rows in view, however many there are. */
export const LongList = <T,>({ items, keyOf, renderItem, header, footer, empty, flush }: LongListProps<T>) => {
  const count = useRef(0);
  useLayoutEffect(() => void (count.current = items?.length ?? 0));
  return (
    <RowCount value={count}>
      <FlashList
        CellRendererComponent={Cell}
        data={items ?? []}
        keyExtractor={keyOf}
        renderItem={({ item }) => <View className="pb-2.5">{renderItem(item)}</View>}
        ListHeaderComponent={header ? <View className="gap-2.5 pb-2.5">{header}</View> : undefined}
        ListFooterComponent={<View className="gap-2.5 pb-24">{footer}</View>}
        ListEmptyComponent={items && empty}
        contentContainerStyle={{ paddingHorizontal: flush ? 0 : 16 }}
        keyboardShouldPersistTaps="handled"
        // A new row at the top must come into view, not be scrolled past.
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </RowCount>
  );
};
