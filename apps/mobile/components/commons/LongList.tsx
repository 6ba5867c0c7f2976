import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

interface LongListProps<T> {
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

/** Draws only the rows in view, however many there are. */
export const LongList = <T,>({ items, keyOf, renderItem, header, footer, empty, flush }: LongListProps<T>) => (
  <FlashList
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
);
