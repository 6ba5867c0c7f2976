import { findQuote } from "@equine/domain/billing/queries";
import { type QuotedLine, quotedLines } from "@equine/domain/billing/quotes/quotes";
import { amountsOf, termsFor } from "@equine/domain/billing/taxes";
import { priceAt } from "@equine/domain/clinic/catalog";
import { newId } from "@equine/domain/common/ids";
import { byId } from "@equine/domain/common/lists";
import { dotted } from "@equine/domain/language/formats";
import type { Stored } from "@equine/domain/model/entities";
import { createOrUpdate } from "@equine/domain/model/writes";
import { useState } from "react";
import { Fact } from "@/components/commons/Fact";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { RecordField } from "@/components/commons/forms/RecordField";
import { TextField } from "@/components/commons/forms/TextField";
import { AddRow } from "@/components/commons/lists/AddRow";
import { ListRow } from "@/components/commons/lists/ListRow";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { Missing } from "@/components/commons/Missing";
import { Notice } from "@/components/commons/Notice";
import { CatalogSheet } from "@/components/screens/visits/CatalogSheet";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";
import { QuoteLineSheet } from "./QuoteLineSheet";

const TEXTS = {
  horseHint: ["Para varios caballos, cámbialo y sigue añadiendo.", "For several horses, change it and keep adding."],
  add: ["Añadir servicio", "Add service"],
} as const;

interface Params {
  clientId?: string;
  horseId?: string;
  /** A draft is edited, and any other quote is copied. */
  quoteId?: string;
}

interface Directory {
  horses: Map<string, Stored<"horse">>;
  items: Map<string, Stored<"catalogItem">>;
  source: Stored<"quote"> | undefined;
}

const QuoteForm = ({ horses, items, source, ...params }: Params & Directory) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { format } = words;
  const { back, replace } = useNavigate();
  const edited = source?.status === "draft" ? source : undefined;
  const [id] = useState(edited?.id ?? newId);
  const [isPicking, setPicking] = useState(false);
  const [editing, setEditing] = useState<{ line: QuotedLine; index: number }>();
  const theirs = params.clientId
    ? [...horses.values()].find(({ clientId }) => clientId === params.clientId)
    : undefined;
  const firstHorseId = params.horseId ?? source?.lines[0]?.horseId ?? theirs?.id ?? "";
  const payerOf = (values: { clientId: string; horseId: string; lines: QuotedLine[] }) =>
    values.clientId || (horses.get(values.lines[0]?.horseId ?? values.horseId)?.clientId ?? "");

  const form = useRecordForm({
    draft: `quote/${params.quoteId ?? params.horseId ?? params.clientId ?? "new"}`,
    initial: {
      horseId: firstHorseId,
      clientId: params.clientId ?? "",
      lines: (source?.lines ?? []) as QuotedLine[],
      note: source?.note ?? "",
    },
    act: (values) => [
      createOrUpdate("quote", edited, { id, clientId: payerOf(values), lines: values.lines, note: values.note }),
    ],
    onSaved: (values) =>
      edited?.clientId === payerOf(values) ? back() : replace("Quote", { clientId: payerOf(values), quoteId: id }),
  });
  const { horseId, lines } = form.values;
  const clientId = payerOf(form.values);
  const terms = useRecords((read) => termsFor(read, clientId), [clientId]);
  const priced = quotedLines({ lines });
  const problem = form.problemAt("lines");

  function pick(catalogItemId: string) {
    const item = items.get(catalogItemId);
    setPicking(false);
    if (!item) return;
    const { name, vatRate } = item;
    const line = { horseId, catalogItemId, name, vatRate, tier: 1, qty: 1, unitPrice: priceAt(item, 1) ?? "" };
    setEditing({ line, index: lines.length });
  }
  function put(index: number, line?: QuotedLine) {
    form.set("lines", [...lines.slice(0, index), ...(line ? [line] : []), ...lines.slice(index + 1)]);
    setEditing(undefined);
  }

  return (
    <FormScreen
      form={form}
      title={words.entity("quote")}
      summary={<Fact strong label={words.field("total")} value={format.money(amountsOf(priced, terms).total)} />}
    >
      <RecordField form={form} name="horseId" entity="horse" hint={t("horseHint")} />
      <RecordField
        form={{ ...form, values: { ...form.values, clientId } }}
        name="clientId"
        entity="client"
        label={words.field("payers")}
      />
      <RowGroup>
        {priced.map(({ net, ...line }, index) => (
          <ListRow
            key={index}
            title={line.name}
            detail={dotted(
              horses.get(line.horseId)?.name,
              `${format.number(line.qty)} × ${format.money(line.unitPrice)}`,
              line.discount && `−${format.percent(line.discount)}`,
            )}
            amount={format.money(net)}
            onPress={() => setEditing({ line, index })}
          />
        ))}
        {horseId !== "" && <AddRow icon="stethoscope" label={t("add")} onPress={() => setPicking(true)} />}
      </RowGroup>
      {problem && <Notice tone="alarm" text={words.problem(problem)} />}
      <TextField form={form} name="note" kind="long" />
      {isPicking && <CatalogSheet onPick={pick} onClose={() => setPicking(false)} />}
      {editing && (
        <QuoteLineSheet
          line={editing.line}
          item={items.get(editing.line.catalogItemId ?? "")}
          onDone={(line) => put(editing.index, line)}
          onClose={() => setEditing(undefined)}
        />
      )}
    </FormScreen>
  );
};

export const QuoteFormScreen = (params: Params) => {
  const { clientId, quoteId } = params;
  const directory = useRecords(
    async (read) => ({
      horses: byId(await read.list("horse")),
      items: byId(await read.list("catalogItem")),
      source: clientId && quoteId ? await findQuote(read, clientId, quoteId) : undefined,
    }),
    [clientId, quoteId],
  );
  return directory ? <QuoteForm {...params} {...directory} /> : <Missing loaded={directory} />;
};
