import { requireRate } from "@equine/domain/billing/agency/issuable";
import { grossWhenRepriced, pricingOf, repriceLine } from "@equine/domain/billing/charges/repricing";
import { findServiceLine } from "@equine/domain/billing/queries";
import type { Stored } from "@equine/domain/model/entities";
import { Fact } from "@/components/commons/Fact";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { RecordField } from "@/components/commons/forms/RecordField";
import { TextField } from "@/components/commons/forms/TextField";
import { TickField } from "@/components/commons/forms/TickField";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { WithRecord } from "@/components/commons/WithRecord";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useTexts, useWords } from "@/hooks/useWords";
import { amountAsInputText } from "../amountAsInputText";

const TEXTS = {
  title: ["Precio y quién paga", "Price and payer"],
  total: ["Total con IVA", "Total with VAT"],
  discount: ["Descuento (%)", "Discount (%)"],
  free: ["Sin cargo", "No charge"],
  shared: [
    "Ahora se reparte entre varios. Si eliges a alguien, lo paga entero.",
    "Several people share it now. Whoever you choose pays all of it.",
  ],
} as const;

const LinePriceForm = ({ line }: { line: Stored<"serviceLine"> }) => {
  const t = useTexts(TEXTS);
  const { format, language, field } = useWords();
  const { percentOff, ...chosen } = pricingOf(line);
  const form = useRecordForm({
    draft: `linePrice/${line.id}`,
    initial: {
      ...chosen,
      unitPrice: amountAsInputText(line.unitPrice, language),
      discount: percentOff === 0 ? "" : format.number(percentOff),
      vatPercent: format.number(Number(line.vatRate) * 100),
    },
    act: (pricing) => async (read) => {
      await requireRate(read, pricing.vatPercent);
      return [repriceLine(line, pricing)];
    },
    onSaved: useNavigate().back,
  });
  const gross = grossWhenRepriced(line, form.values);
  return (
    <FormScreen
      form={form}
      title={t("title")}
      subtitle={line.qty === 1 ? line.name : `${format.number(line.qty)} × ${line.name}`}
      summary={<Fact label={t("total")} value={gross && format.money(gross)} />}
    >
      <TextField form={form} name="unitPrice" kind="decimal" />
      {!form.values.isFree && <TextField form={form} name="discount" kind="decimal" label={t("discount")} />}
      <TextField form={form} name="vatPercent" kind="decimal" />
      <RowGroup>
        <TickField form={form} name="isFree" label={t("free")} />
      </RowGroup>
      <RecordField
        form={form}
        name="payerId"
        entity="client"
        label={field("payers")}
        hint={line.payers.length > 1 ? t("shared") : undefined}
      />
    </FormScreen>
  );
};

export const LinePriceScreen = ({ horseId, lineId }: { horseId: string; lineId: string }) => (
  <WithRecord id={lineId} query={(read, id) => findServiceLine(read, horseId, id)} keys={[horseId]}>
    {(line) => line && <LinePriceForm line={line} />}
  </WithRecord>
);
