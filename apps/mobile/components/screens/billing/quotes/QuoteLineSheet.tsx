import { type QuotedLine, typedQuoteLine } from "@equine/domain/billing/quotes/quotes";
import { priceAt, TIERS } from "@equine/domain/clinic/catalog";
import type { Stored } from "@equine/domain/model/entities";
import { Button } from "@/components/commons/controls/Button";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { StepperField } from "@/components/commons/forms/StepperField";
import { SubmitButton } from "@/components/commons/forms/SubmitButton";
import { TextField } from "@/components/commons/forms/TextField";
import { Sheet } from "@/components/commons/layout/Sheet";
import { useTierName } from "@/components/screens/clinic/useTierName";
import { useForm } from "@/hooks/useForm";
import { useTexts, useWords } from "@/hooks/useWords";
import { amountAsInputText } from "../amountAsInputText";

const TEXTS = {
  none: ["Ninguno", "None"],
  done: ["Listo", "Done"],
  remove: ["Quitar", "Remove"],
} as const;
const DISCOUNTS = ["0.05", "0.1", "0.15", "0.2", "0.25", "0.5", "1"];

interface Props {
  line: QuotedLine;
  item: Stored<"catalogItem"> | undefined;
  /** With nothing, the line goes. */
  onDone(line?: QuotedLine): void;
  onClose(): void;
}

export const QuoteLineSheet = ({ line, item, onDone, onClose }: Props) => {
  const t = useTexts(TEXTS);
  const { format, language } = useWords();
  const tierName = useTierName();
  const { tier, qty, unitPrice, discount = "0" } = line;
  const form = useForm(
    { tier, qty: format.number(qty), unitPrice: amountAsInputText(unitPrice, language), discount },
    async (values) => onDone(typedQuoteLine(line, values)),
  );
  const withPrice: typeof form = {
    ...form,
    set(name, value) {
      form.set(name, value);
      form.set("unitPrice", amountAsInputText((item && priceAt(item, Number(value))) ?? "", language));
    },
  };
  const discounts = DISCOUNTS.map((value) => ({ value, label: format.percent(value) }));
  return (
    <Sheet title={line.name} onClose={onClose}>
      <ChoiceField form={withPrice} name="tier" options={TIERS.map((value) => ({ value, label: tierName(value) }))} />
      <TextField form={form} name="unitPrice" kind="decimal" />
      <StepperField form={form} name="qty" min={1} />
      <ChoiceField form={form} name="discount" options={[{ value: "0", label: t("none") }, ...discounts]} />
      <SubmitButton form={form} label={t("done")} />
      <Button kind="danger" label={t("remove")} onPress={() => onDone()} />
    </Sheet>
  );
};
