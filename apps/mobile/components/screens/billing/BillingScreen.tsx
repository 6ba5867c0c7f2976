import { billsOfMonth, unpaidBills } from "@equine/domain/billing/invoices/bills";
import { unbilledWork } from "@equine/domain/billing/invoices/drafts";
import { debtorsByAge, isOverdue } from "@equine/domain/billing/payments/debtors";
import { byId, sortBy } from "@equine/domain/common/lists";
import { sumMoney } from "@equine/domain/common/money";
import { fold } from "@equine/domain/common/search";
import { monthOf } from "@equine/domain/common/time";
import { useState } from "react";
import { View } from "react-native";
import { Card } from "@/components/commons/Card";
import { Button } from "@/components/commons/controls/Button";
import { Segmented } from "@/components/commons/controls/Segmented";
import { MonthStepper } from "@/components/commons/dates/MonthStepper";
import { EmptyState } from "@/components/commons/EmptyState";
import { TotalTile } from "@/components/commons/figures/TotalTile";
import { SectionScreen } from "@/components/commons/layout/SectionScreen";
import { useSectionLinks } from "@/components/commons/layout/useSectionLinks";
import { Notice } from "@/components/commons/Notice";
import { TablePage } from "@/components/commons/table/TablePage";
import { Text } from "@/components/commons/Text";
import { useClinic } from "@/context/clinic";
import { useIsWide } from "@/hooks/useIsWide";
import { useLayout } from "@/hooks/useLayout";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { OpeningDebtsRow } from "../transfer/OpeningDebts";
import { TaxAlert } from "./agency/TaxAlert";
import { AgeingBar } from "./books/AgeingBar";
import { BillList } from "./overview/BillList";
import { UnbilledList } from "./overview/UnbilledList";
import { ExtraPayments } from "./payments/ExtraPayments";

const TEXTS = {
  unbilled: ["Sin facturar", "Unbilled"],
  unpaid: ["Por cobrar", "Unpaid"],
  overdue: ["Vencido", "Overdue"],
  all: ["Facturas", "Invoices"],
  owed: ["Te deben", "Owed to you"],
  unbilledEmpty: [
    "Todo el trabajo está facturado. Lo que anotes en una visita aparecerá aquí.",
    "All the work is invoiced. What you record in a visit will appear here.",
  ],
  unpaidEmpty: ["Nadie te debe nada.", "Nobody owes you anything."],
  onlyOpening: ["No hay ninguna factura por cobrar.", "No invoice is unpaid."],
  overdueEmpty: ["No hay ninguna factura vencida.", "No invoice is overdue."],
  allEmpty: ["No hay facturas en este mes.", "There are no invoices in this month."],
  clients_one: ["1 cliente", "1 client"],
  clients_other: ["{{count}} clientes", "{{count}} clients"],
  invoices_one: ["1 factura", "1 invoice"],
  invoices_other: ["{{count}} facturas", "{{count}} invoices"],
  invoiceAll: ["Facturar a todos", "Invoice everyone"],
  confirm: ["Confirmar", "Confirm"],
} as const;

const PHONE_VIEWS = ["unbilled", "unpaid", "all"] as const;
const VIEWS = ["unbilled", "unpaid", "overdue", "all"] as const;

const BillingAlerts = () => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { clinic } = useClinic();
  const { open } = useNavigate();
  const mayOpen = useMayOpen();
  return (
    <>
      {clinic.invoicingHeld && (
        <Notice tone="alarm" text={words.problem({ code: "invoicing_held" })}>
          {mayOpen("Numbering") && <Button kind="plain" label={t("confirm")} onPress={() => open("Numbering")} />}
        </Notice>
      )}
      <ExtraPayments />
      <TaxAlert />
    </>
  );
};

export const BillingScreen = () => {
  const t = useTexts(TEXTS);
  const { format, value } = useWords();
  const { open } = useNavigate();
  const today = useToday();
  const [isWide, isDesk] = [useIsWide(), useLayout() === "desk"];
  const [chosen, setView] = useState<(typeof VIEWS)[number]>("unbilled");
  const view = chosen === "overdue" && !isWide ? "unpaid" : chosen;
  const [month, setMonth] = useState(`${monthOf(today)}-01`);
  const clients = useRecords(async (read) => byId(await read.list("client")));
  const unbilled = useRecords(unbilledWork);
  const unpaid = useRecords(unpaidBills);
  const debt = useRecords((read) => debtorsByAge(read, today), [today]);
  const all = useRecords((read) => billsOfMonth(read, month), [month]);
  const bills = { unpaid, overdue: unpaid?.filter(({ invoice }) => invoice && isOverdue(invoice, today)), all };
  const sumOf = (rows: readonly { total: string }[] | undefined) => rows && sumMoney(rows.map(({ total }) => total));
  const totals = { unbilled: sumOf(unbilled), unpaid: debt?.total, overdue: debt?.overdue, all: sumOf(all) };
  const figureOf = (name: typeof chosen) => (totals[name] === undefined ? " " : format.money(totals[name]));
  const lateColour = debt?.overdue === "0.00" ? "ink" : "alarm-deep";

  const links = useSectionLinks("Billing");
  const invoiceAll = view === "unbilled" && (unbilled?.length ?? 0) > 1 && (
    <Button
      kind={isWide ? "outline" : "filled"}
      icon="file-multiple-outline"
      label={t("invoiceAll")}
      onPress={() => open("InvoiceRun", {})}
    />
  );
  const ageing = debt && debt.debtors.length > 0 && <AgeingBar bands={debt.bands} />;
  const months = view === "all" && <MonthStepper value={month} onChange={setMonth} />;
  const header = (
    <>
      <BillingAlerts />
      <Card>
        <View className="flex-row justify-between gap-2">
          <View>
            <Text variant="tiny" colour="muted">
              {t("owed")}
            </Text>
            <Text variant="title">{figureOf("unpaid")}</Text>
          </View>
          <View className="shrink items-end">
            <Text variant="tiny" colour="muted">
              {t("overdue")}
            </Text>
            <Text variant="figure" colour={lateColour}>
              {figureOf("overdue")}
            </Text>
          </View>
        </View>
        {ageing}
      </Card>
      <Segmented
        label={value("billing")}
        value={view}
        onChange={setView}
        options={PHONE_VIEWS.map((name) => ({ value: name, label: t(name) }))}
      />
      {months}
      {view === "unpaid" && <OpeningDebtsRow />}
    </>
  );
  const shared = {
    header,
    nameOf: ({ clientId }: { clientId: string }) => clients?.get(clientId)?.name ?? "",
    empty: (
      <EmptyState picture="billing" hint={t(view === "unpaid" && debt?.debtors[0] ? "onlyOpening" : `${view}Empty`)} />
    ),
  };
  const byName = unbilled && sortBy(unbilled, (row) => fold(shared.nameOf(row)));
  const list =
    view === "unbilled" ? <UnbilledList {...shared} rows={byName} /> : <BillList {...shared} rows={bills[view]} />;
  return (
    <SectionScreen list {...links} action={invoiceAll}>
      {isWide ? (
        <TablePage>
          <BillingAlerts />
          <View role="radiogroup" aria-label={value("billing")} className={`flex-row ${isDesk ? "gap-3" : "gap-2"}`}>
            {VIEWS.map((name) => (
              <TotalTile
                key={name}
                small={!isDesk}
                label={t(name)}
                figure={figureOf(name)}
                colour={name === "overdue" ? lateColour : "ink"}
                detail={
                  name === "all"
                    ? format.month(month)
                    : name === "unbilled"
                      ? t("clients", { count: unbilled?.length ?? 0 })
                      : t("invoices", { count: bills[name]?.length ?? 0 })
                }
                chosen={name === view}
                onPress={() => setView(name)}
              />
            ))}
          </View>
          {months || (ageing && <Card>{ageing}</Card>)}
          {(view === "unpaid" || view === "overdue") && <OpeningDebtsRow />}
          {list}
        </TablePage>
      ) : (
        list
      )}
    </SectionScreen>
  );
};
