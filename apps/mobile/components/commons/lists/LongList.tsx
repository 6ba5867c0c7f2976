import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { createContext, type ReactElement, type ReactNode, use, useLayoutEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";
import { Heading } from "../Heading";
import { GroupPiece } from "./RowGroup";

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
  /** The items are cards of their own, set apart, and not the rows of one card. */
  cards?: boolean;
  /** Neighbours with the same heading share a card under it. */
  headingOf?(item: T): string;
}

const RowCount = createContext({ current: 0 });

/** A row's size is reported a moment late, and FlashList throws if the list has shrunk past that row meanwhile. */
const Cell = ({ index, onLayout, ...rest }: ViewProps & { index: number }) => {
  const count = use(RowCount);
  return <View {...rest} onLayout={(event) => index < count.current && onLayout?.(event)} />;
};

/** FlashList, as every long list and table here uses it. */
export const VirtualList = <T,>(props: FlashListProps<T>) => {
  const count = useRef(0);
  useLayoutEffect(() => void (count.current = props.data?.length ?? 0));
  const list = useRef<FlashListRef<T>>(null);
  const isEmpty = !props.data?.length;
  // The rows of a covered screen measure nothing. If they then all go, FlashList would expect the next row to have no
  // height either, and would never draw it.
  useLayoutEffect(() => void (isEmpty && list.current?.clearLayoutCacheOnUpdate()), [isEmpty]);
  return (
    <RowCount value={count}>
      <FlashList
        ref={list}
        CellRendererComponent={Cell}
        keyboardShouldPersistTaps="handled"
        // A new row at the top must come into view, not be scrolled past.
        maintainVisibleContentPosition={{ disabled: true }}
        {...props}
      />
    </RowCount>
  );
};

/** Grouped rows, of which only those in view are drawn, however many there are. */
export const LongList = <T,>({
  items,
  keyOf,
  renderItem,
  header,
  footer,
  empty,
  flush,
  cards,
  headingOf,
}: LongListProps<T>) => {
  const headingAt = (index: number) => {
    const item = items?.[index];
    return item === undefined ? undefined : (headingOf?.(item) ?? "");
  };
  const draw = ({ item, index }: { item: T; index: number }) => {
    const heading = headingAt(index);
    const [isFirst, isLast] = [heading !== headingAt(index - 1), heading !== headingAt(index + 1)];
    return (
      <View className={`gap-2 ${cards || isLast ? "pb-2.5" : ""}`}>
        {isFirst && heading ? <Heading title={heading} /> : null}
        {cards ? (
          renderItem(item)
        ) : (
          <GroupPiece isFirst={isFirst} isLast={isLast}>
            {renderItem(item)}
          </GroupPiece>
        )}
      </View>
    );
  };
  return (
    <VirtualList
      data={items ?? []}
      keyExtractor={keyOf}
      renderItem={draw}
      ListHeaderComponent={header ? <View className="gap-2.5 pb-2.5">{header}</View> : undefined}
      ListFooterComponent={<View className="gap-2.5 pb-24">{footer}</View>}
      ListEmptyComponent={items && empty}
      contentContainerStyle={{ paddingHorizontal: flush ? 0 : 16 }}
    />
  );
};
