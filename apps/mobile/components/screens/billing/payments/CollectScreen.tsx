import { unpaidBills } from "@equine/domain/billing/invoices/bills";
import { byId } from "@equine/domain/common/lists";
import { matcher } from "@equine/domain/common/search";
import { useState } from "react";
import { SearchBox } from "@/components/commons/controls/SearchBox";
import { EmptyState } from "@/components/commons/EmptyState";
import { Screen } from "@/components/commons/layout/Screen";
import { LongList } from "@/components/commons/lists/LongList";
import { useRecords } from "@/hooks/useRecords";
import { useTexts } from "@/hooks/useWords";
import { BillRow } from "../invoices/BillRow";

const TEXTS = {
  title: ["Cobrar", "Take a payment"],
  search: ["Cliente o factura", "Client or invoice"],
  empty: [
    "No hay facturas por cobrar. Un anticipo se cobra en la cuenta de su cliente.",
    "There are no unpaid invoices. An advance is taken in its client's account.",
  ],
} as const;

/** The unpaid invoices, each one tap from its payment. */
export const CollectScreen = () => {
  const t = useTexts(TEXTS);
  const [query, setQuery] = useState("");
  const rows = useRecords(async (read) => {
    const clients = byId(await read.list("client"));
    return (await unpaidBills(read)).map((bill) => ({ bill, clientName: clients.get(bill.clientId)?.name }));
  });
  const matches = matcher(query);
  return (
    <Screen list title={t("title")}>
      <LongList
        header={<SearchBox label={t("search")} value={query} onChange={setQuery} />}
        items={rows?.filter(({ bill, clientName }) =>
          matches([clientName, bill.invoice?.number].join(" "), [bill.invoice?.number]),
        )}
        keyOf={({ bill }) => bill.id}
        empty={<EmptyState picture="success" hint={t("empty")} />}
        renderItem={(row) => <BillRow {...row} opens="Payment" />}
      />
    </Screen>
  );
};
