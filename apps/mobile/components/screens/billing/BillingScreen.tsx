import { type Bill, billsOfMonth, unpaidBills } from "@equine/domain/billing/invoices/bills";
import { type PayerBalance, unbilledWork } from "@equine/domain/billing/invoices/drafts";
import { quotesOpenOrOfMonth } from "@equine/domain/billing/queries";
import { byId } from "@equine/domain/common/lists";
import { monthOf } from "@equine/domain/common/time";
import type { Stored } from "@equine/domain/model/entities";
import type { Reader } from "@equine/domain/model/rules";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/commons/controls/Button";
import { Segmented } from "@/components/commons/controls/Segmented";
import { MonthStepper } from "@/components/commons/dates/MonthStepper";
import { EmptyState } from "@/components/commons/EmptyState";
import { SectionScreen } from "@/components/commons/layout/SectionScreen";
import { AddRow } from "@/components/commons/lists/AddRow";
import { ListRow } from "@/components/commons/lists/ListRow";
import { LongList } from "@/components/commons/lists/LongList";
import { Notice } from "@/components/commons/Notice";
import { useClinic } from "@/context/clinic";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { pastelOf } from "@/utils/pastel";
import { TaxAlert } from "./agency/TaxAlert";
import { BillingTools } from "./BillingTools";
import { BillRow } from "./invoices/BillRow";
import { ExtraPayments } from "./payments/ExtraPayments";
import { QuoteRow } from "./quotes/QuoteRow";

const TEXTS = {
  unbilled: ["Sin facturar", "Unbilled"],
  unpaid: ["Por cobrar", "Unpaid"],
  all: ["Facturas", "Invoices"],
  unbilledEmpty: [
    "Todo el trabajo está facturado. Lo que anotes en una visita aparecerá aquí.",
    "All the work is invoiced. What you record in a visit will appear here.",
  ],
  unpaidEmpty: ["Nadie te debe nada.", "Nobody owes you anything."],
  allEmpty: ["No hay facturas en este mes.", "There are no invoices in this month."],
  quotes: ["Presupuestos", "Quotes"],
  quotesEmpty: ["No hay presupuestos abiertos, ni de este mes.", "There are no open quotes, and none from this month."],
  newQuote: ["Nuevo presupuesto", "New quote"],
  invoiceAll: ["Facturar a todos", "Invoice everyone"],
  services_one: ["1 servicio", "1 service"],
  services_other: ["{{count}} servicios", "{{count}} services"],
  confirm: ["Confirmar", "Confirm"],
} as const;

const VIEWS = ["unbilled", "unpaid", "all", "quotes"] as const;
type Listing = (typeof VIEWS)[number];

async function rowsOf(read: Reader, view: Listing, month: string): Promise<(PayerBalance | Bill | Stored<"quote">)[]> {
  if (view === "unpaid") return unpaidBills(read);
  if (view === "all") return billsOfMonth(read, month);
  if (view === "quotes") return quotesOpenOrOfMonth(read, month);
  return unbilledWork(read);
}

export const BillingScreen = () => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { clinic } = useClinic();
  const { open } = useNavigate();
  const mayOpen = useMayOpen();
  const [view, setView] = useState<Listing>("unbilled");
  const [month, setMonth] = useState(`${monthOf(useToday())}-01`);
  const clients = useRecords(async (read) => byId(await read.list("client")));
  const rows = useRecords((read) => rowsOf(read, view, month), [view, month]);

  const header = (
    <>
      {clinic.invoicingHeld && (
        <Notice tone="alarm" text={words.problem({ code: "invoicing_held" })}>
          {mayOpen("Numbering") && <Button kind="plain" label={t("confirm")} onPress={() => open("Numbering")} />}
        </Notice>
      )}
      <ExtraPayments />
      <TaxAlert />
      <BillingTools />
      <Segmented
        label={words.value("billing")}
        value={view}
        onChange={setView}
        options={VIEWS.map((value) => ({ value, label: t(value) }))}
      />
      {view === "quotes" && (
        <AddRow icon="file-edit-outline" label={t("newQuote")} onPress={() => open("QuoteForm", {})} />
      )}
      {(view === "all" || view === "quotes") && <MonthStepper value={month} onChange={setMonth} />}
    </>
  );
  return (
    <SectionScreen list title={words.value("billing")}>
      <LongList
        header={header}
        items={rows}
        keyOf={(row) => ("id" in row ? row.id : row.clientId)}
        empty={<EmptyState picture="billing" hint={t(`${view}Empty`)} />}
        renderItem={(row) => {
          const { clientId } = row;
          const name = clients?.get(clientId)?.name ?? "";
          if ("lines" in row) return <QuoteRow quote={row} title={name} />;
          if ("id" in row) return <BillRow bill={row} clientName={name} />;
          const detail = t("services", { count: row.charges.length });
          return (
            <ListRow
              icon="account-outline"
              iconTint={pastelOf(clientId)}
              title={name}
              detail={detail}
              amount={words.format.money(row.total)}
              onPress={() => open("Unbilled", { clientId })}
            />
          );
        }}
      />
      {view === "unbilled" && (rows?.length ?? 0) > 1 && (
        <View className="px-4 py-2">
          <Button icon="file-multiple-outline" label={t("invoiceAll")} onPress={() => open("InvoiceRun")} />
        </View>
      )}
    </SectionScreen>
  );
};
