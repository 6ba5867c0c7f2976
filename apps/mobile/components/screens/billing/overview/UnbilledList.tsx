import type { PayerBalance } from "@equine/domain/billing/invoices/drafts";
import { sumMoney } from "@equine/domain/common/money";
import { dayOf } from "@equine/domain/common/time";
import { Button } from "@/components/commons/controls/Button";
import { ListRow } from "@/components/commons/lists/ListRow";
import { LongList } from "@/components/commons/lists/LongList";
import type { Column } from "@/components/commons/table/columns";
import { Table } from "@/components/commons/table/Table";
import { useClinic } from "@/context/clinic";
import { useDayName } from "@/hooks/useDayName";
import { useIsWide } from "@/hooks/useIsWide";
import { useNavigate } from "@/hooks/useNavigate";
import { useTexts, useWords } from "@/hooks/useWords";
import type { BillingListProps } from "./BillList";
import { clientColumn, ClientInitials } from "./clientColumn";

const TEXTS = {
  unbilled: ["Sin facturar", "Unbilled"],
  work: ["Trabajo", "Work"],
  since: ["Desde", "Since"],
  total: ["Total", "Total"],
  services_one: ["1 servicio", "1 service"],
  services_other: ["{{count}} servicios", "{{count}} services"],
  invoice: ["Facturar a los marcados", "Invoice the ticked clients"],
} as const;

/** Each client's work that is still to be invoiced: rows on a phone, and a table on a wide screen. */
export const UnbilledList = ({ rows, nameOf, header, empty }: BillingListProps<PayerBalance>) => {
  const t = useTexts(TEXTS);
  const { entity, format } = useWords();
  const { timeZone } = useClinic().clinic;
  const { open } = useNavigate();
  const dayName = useDayName();
  const keyOf = ({ clientId }: PayerBalance) => clientId;
  const openWork = ({ clientId }: PayerBalance) => open("Unbilled", { clientId });
  const servicesOf = ({ charges }: PayerBalance) => t("services", { count: charges.length });
  if (!useIsWide())
    return (
      <LongList
        header={header}
        items={rows}
        keyOf={keyOf}
        empty={empty}
        renderItem={(row) => (
          <ListRow
            start={<ClientInitials clientId={row.clientId} name={nameOf(row)} />}
            title={nameOf(row)}
            detail={servicesOf(row)}
            amount={format.money(row.total)}
            onPress={() => openWork(row)}
          />
        )}
      />
    );

  const columns: Column<PayerBalance>[] = [
    clientColumn<PayerBalance>(entity("client"), nameOf),
    {
      title: t("work"),
      share: 2,
      cell: servicesOf,
      detail: ({ charges }) => [...new Set(charges.map(({ name }) => name))].join(", "),
      sortKey: ({ charges }) => charges.length,
    },
    {
      title: t("since"),
      from: 800,
      cell: ({ charges: [first] }) => first && dayName(dayOf(first.at, timeZone)),
      sortKey: ({ charges }) => charges[0]?.at,
    },
    {
      title: t("total"),
      figure: true,
      share: 1.2,
      cell: ({ total }) => format.money(total),
      sortKey: ({ total }) => Number(total),
      total: (all) => format.money(sumMoney(all.map(({ total }) => total))),
    },
  ];
  const actions = (ticked: readonly PayerBalance[]) => (
    <Button label={t("invoice")} onPress={() => open("InvoiceRun", { clientIds: ticked.map(keyOf).join() })} />
  );
  return (
    <Table
      label={t("unbilled")}
      rows={rows}
      keyOf={keyOf}
      columns={columns}
      onOpen={openWork}
      bulk={{ nameOf, actions }}
      empty={empty}
    />
  );
};
