import { type Bill, billsIn } from "@equine/domain/billing/bills";
import { type PayerBalance, unbilledWork } from "@equine/domain/billing/drafts";
import { byId } from "@equine/domain/common/lists";
import { monthOf } from "@equine/domain/common/time";
import { booksGroup, UNPAID } from "@equine/domain/model/groups";
import { useState } from "react";
import { Button } from "@/components/commons/Button";
import { Choice } from "@/components/commons/Choice";
import { EmptyState } from "@/components/commons/EmptyState";
import { ListRow } from "@/components/commons/ListRow";
import { LongList } from "@/components/commons/LongList";
import { MonthStepper } from "@/components/commons/MonthStepper";
import { Notice } from "@/components/commons/Notice";
import { SectionScreen } from "@/components/commons/SectionScreen";
import { useClinic } from "@/context/clinic";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { pastelOf } from "@/utils/pastel";
import { BillRow } from "./BillRow";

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
  services_one: ["1 servicio", "1 service"],
  services_other: ["{{count}} servicios", "{{count}} services"],
  confirm: ["Confirmar", "Confirm"],
} as const;

const VIEWS = ["unbilled", "unpaid", "all"] as const;

export const BillingScreen = () => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { clinic } = useClinic();
  const { open } = useNavigate();
  const mayOpen = useMayOpen();
  const [view, setView] = useState<(typeof VIEWS)[number]>("unbilled");
  const [month, setMonth] = useState(`${monthOf(useToday())}-01`);
  const clients = useRecords(async (read) => byId(await read.list("client")));
  const rows = useRecords<(PayerBalance | Bill)[]>(
    (read) =>
      view === "unbilled" ? unbilledWork(read) : billsIn(read, view === "unpaid" ? UNPAID : booksGroup(month)),
    [view, month],
  );

  const header = (
    <>
      {clinic.invoicingHeld && (
        <Notice tone="alarm" text={words.problem({ code: "invoicing_held" })}>
          {mayOpen("Numbering") && <Button kind="plain" label={t("confirm")} onPress={() => open("Numbering")} />}
        </Notice>
      )}
      <Choice
        label={words.value("billing")}
        value={view}
        onChange={setView}
        options={VIEWS.map((value) => ({ value, label: t(value) }))}
      />
      {view === "all" && <MonthStepper value={month} onChange={setMonth} />}
    </>
  );
  return (
    <SectionScreen list title={words.value("billing")}>
      <LongList
        header={header}
        items={rows}
        keyOf={(row) => ("id" in row ? row.id : row.clientId)}
        empty={<EmptyState hint={t(`${view}Empty`)} />}
        renderItem={(row) => {
          const { clientId } = row;
          const name = clients?.get(clientId)?.name ?? "";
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
    </SectionScreen>
  );
};
