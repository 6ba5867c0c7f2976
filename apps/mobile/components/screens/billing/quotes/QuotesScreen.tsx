import { SubsectionScreen } from "@/components/commons/layout/SubsectionScreen";
import { Listing } from "@/components/commons/table/Listing";
import type { Column } from "@/components/commons/table/columns";
import { Pill } from "@/components/commons/Pill";
import { moneyColumn } from "../overview/moneyColumn";
import { quoteReference } from "@equine/domain/billing/quotes/quotes";
import type { Stored } from "@equine/domain/model/entities";
import { useClinic } from "@/context/clinic";
import { clientColumn } from "../overview/clientColumn";
import { quotesOpenOrOfMonth } from "@equine/domain/billing/queries";
import { byId } from "@equine/domain/common/lists";
import { dayOf, monthOf } from "@equine/domain/common/time";
import { useState } from "react";
import { Button } from "@/components/commons/controls/Button";
import { MonthStepper } from "@/components/commons/dates/MonthStepper";
import { EmptyState } from "@/components/commons/EmptyState";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { QUOTE_STATUSES, QuoteRow } from "./QuoteRow";

const TEXTS = {
  title: ["Presupuestos", "Quotes"],
  empty: ["No hay presupuestos abiertos, ni de este mes.", "There are no open quotes, and none from this month."],
  add: ["Nuevo presupuesto", "New quote"],
} as const;

const TONES = { draft: "info", sent: "watch", approved: "good", rejected: "alarm", invoiced: "info" } as const;

type Quote = Stored<"quote">;

export const QuotesScreen = () => {
  const t = useTexts(TEXTS);
  const { open } = useNavigate();
  const [month, setMonth] = useState(`${monthOf(useToday())}-01`);
  const clients = useRecords(async (read) => byId(await read.list("client")));
  const quotes = useRecords((read) => quotesOpenOrOfMonth(read, month), [month]);
  const { entity, field, format } = useWords();
  const statusName = useTexts(QUOTE_STATUSES);
  const { timeZone } = useClinic().clinic;
  const nameOf = ({ clientId }: Quote) => clients?.get(clientId)?.name ?? "";
  const columns: Column<Quote>[] = [
    clientColumn(entity("client"), nameOf),
    { title: entity("quote"), cell: quoteReference },
    { title: field("date"), cell: ({ at }) => format.day(dayOf(at, timeZone)), sortKey: ({ at }) => at },
    {
      title: field("status"),
      cell: ({ status }) => <Pill tone={TONES[status]} label={statusName(status)} />,
      sortKey: ({ status }) => statusName(status),
    },
    moneyColumn(field("total"), ({ total }) => total, format.money),
  ];
  return (
    <SubsectionScreen
      list
      title={t("title")}
      action={<Button icon="plus" label={t("add")} onPress={() => open("QuoteForm", {})} />}
    >
      <Listing
        label={t("title")}
        controls={<MonthStepper value={month} onChange={setMonth} />}
        rows={quotes}
        keyOf={({ id }) => id}
        columns={columns}
        onOpen={({ id, clientId }) => open("Quote", { clientId, quoteId: id })}
        renderRow={(quote) => <QuoteRow quote={quote} title={clients?.get(quote.clientId)?.name} />}
        empty={<EmptyState picture="billing" hint={t("empty")} />}
      />
    </SubsectionScreen>
  );
};
