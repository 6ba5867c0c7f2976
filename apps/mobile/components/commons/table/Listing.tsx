import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useIsWide } from "@/hooks/useIsWide";
import { LongList } from "../lists/LongList";
import { Table, type TableProps } from "./Table";
import { TablePage } from "./TablePage";

interface ListingProps<T> extends TableProps<T> {
  /** A phone's row. */
  renderRow(row: T): ReactElement;
  /** Side by side above the table, and one under the other above a phone's rows. */
  controls?: ReactNode;
}

/** A screen's whole content: grouped rows on a phone, and a table on a wide screen. */
export const Listing = <T,>({ renderRow, controls, ...table }: ListingProps<T>) =>
  useIsWide() ? (
    <TablePage>
      {controls ? <View className="flex-row items-center justify-between gap-3">{controls}</View> : null}
      <Table {...table} />
    </TablePage>
  ) : (
    <LongList header={controls} items={table.rows} keyOf={table.keyOf} renderItem={renderRow} empty={table.empty} />
  );
