import { sumMoney } from "@equine/domain/common/money";
import type { Column } from "@/components/commons/table/columns";

export const moneyColumn = <T>(
  title: string,
  amountOf: (row: T) => string,
  write: (amount: string) => string,
): Column<T> => ({
  title,
  figure: true,
  share: 1.2,
  cell: (row) => write(amountOf(row)),
  sortKey: (row) => Number(amountOf(row)),
  total: (rows) => write(sumMoney(rows.map(amountOf))),
});
