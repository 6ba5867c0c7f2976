import { quotesOpenOrOfMonth } from "@equine/domain/billing/queries";
import { byId } from "@equine/domain/common/lists";
import { monthOf } from "@equine/domain/common/time";
import { useState } from "react";
import { Button } from "@/components/commons/controls/Button";
import { MonthStepper } from "@/components/commons/dates/MonthStepper";
import { EmptyState } from "@/components/commons/EmptyState";
import { Screen } from "@/components/commons/layout/Screen";
import { LongList } from "@/components/commons/lists/LongList";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts } from "@/hooks/useWords";
import { QuoteRow } from "./QuoteRow";

const TEXTS = {
  title: ["Presupuestos", "Quotes"],
  empty: ["No hay presupuestos abiertos, ni de este mes.", "There are no open quotes, and none from this month."],
  add: ["Nuevo presupuesto", "New quote"],
} as const;

export const QuotesScreen = () => {
  const t = useTexts(TEXTS);
  const { open } = useNavigate();
  const [month, setMonth] = useState(`${monthOf(useToday())}-01`);
  const clients = useRecords(async (read) => byId(await read.list("client")));
  const quotes = useRecords((read) => quotesOpenOrOfMonth(read, month), [month]);
  return (
    <Screen
      list
      title={t("title")}
      footer={<Button icon="plus" label={t("add")} onPress={() => open("QuoteForm", {})} />}
    >
      <LongList
        header={<MonthStepper value={month} onChange={setMonth} />}
        items={quotes}
        keyOf={({ id }) => id}
        renderItem={(quote) => <QuoteRow quote={quote} title={clients?.get(quote.clientId)?.name} />}
        empty={<EmptyState picture="billing" hint={t("empty")} />}
      />
    </Screen>
  );
};
