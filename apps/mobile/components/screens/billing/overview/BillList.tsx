import { moneyColumn } from "./moneyColumn";
import { isUnpaid } from "@equine/domain/billing/fields";
import type { Bill } from "@equine/domain/billing/invoices/bills";
import { dayOf } from "@equine/domain/common/time";
import type { ReactElement, ReactNode } from "react";
import { LongList } from "@/components/commons/lists/LongList";
import { Pill } from "@/components/commons/Pill";
import type { Column } from "@/components/commons/table/columns";
import { Table } from "@/components/commons/table/Table";
import { useClinic } from "@/context/clinic";
import { useDayName } from "@/hooks/useDayName";
import { useIsWide } from "@/hooks/useIsWide";
import { useNavigate } from "@/hooks/useNavigate";
import { useTexts, useWords } from "@/hooks/useWords";
import { BillRow, useBillFacts } from "../invoices/BillRow";
import { clientColumn } from "./clientColumn";

const TEXTS = {
  invoices: ["Facturas", "Invoices"],
  due: ["Vence", "Due"],
  owed: ["Pendiente", "Owed"],
  total: ["Total", "Total"],
} as const;

export interface BillingListProps<T> {
  rows: readonly T[] | undefined;
  nameOf(row: { clientId: string }): string;
  /** Scrolls with a phone's rows. */
  header: ReactNode;
  empty: ReactElement;
}

/** Rows on a phone, and a table on a wide screen. */
export const BillList = ({ rows, nameOf, header, empty }: BillingListProps<Bill>) => {
  const t = useTexts(TEXTS);
  const { entity, field, format } = useWords();
  const { timeZone } = useClinic().clinic;
  const { open } = useNavigate();
  const dayName = useDayName();
  const factsOf = useBillFacts();
  if (!useIsWide())
    return (
      <LongList
        header={header}
        items={rows}
        keyOf={({ id }) => id}
        empty={empty}
        renderItem={(bill) => <BillRow bill={bill} clientName={nameOf(bill)} />}
      />
    );

  const money = (title: string, amountOf: (bill: Bill) => string): Column<Bill> =>
    moneyColumn(title, amountOf, format.money);
  const state = (bill: Bill) => {
    const { tone, icon, stateName, name } = factsOf(bill);
    return <Pill tone={tone} icon={icon} label={stateName ?? name} />;
  };
  const columns: Column<Bill>[] = [
    clientColumn<Bill>(entity("client"), nameOf),
    {
      title: entity("invoice"),
      share: 1.3,
      cell: ({ invoice }) => invoice?.number,
      detail: ({ at }) => dayName(dayOf(at, timeZone)),
      sortKey: ({ at, invoice }) => at + (invoice?.number ?? ""),
    },
    {
      title: t("due"),
      from: 900,
      cell: ({ invoice }) => invoice?.dueDate && dayName(invoice.dueDate),
      sortKey: ({ invoice }) => invoice?.dueDate,
    },
    { title: field("status"), share: 1.8, cell: state, sortKey: (bill) => factsOf(bill).tone },
    { ...money(t("total"), ({ total }) => total), from: 900 },
    money(t("owed"), (bill) => (!bill.invoice || isUnpaid(bill.invoice) ? factsOf(bill).owed : "0.00")),
  ];
  return (
    <Table
      label={t("invoices")}
      rows={rows}
      keyOf={({ id }) => id}
      columns={columns}
      onOpen={({ id, clientId }) => open("Invoice", { clientId, invoiceId: id })}
      empty={empty}
    />
  );
};
