import { priceAt, TIERS } from "@equine/domain/clinic/catalog";
import type { Stored } from "@equine/domain/model/entities";
import { Answers } from "@/components/commons/controls/Answers";
import { TextField } from "@/components/commons/forms/TextField";
import { useTierName } from "@/components/screens/clinic/useTierName";
import type { Form } from "@/hooks/useForm";
import { useTexts, useWords } from "@/hooks/useWords";

const TEXTS = {
  firstPrice: [
    "Esta tarifa aún no tiene precio. Escríbelo y se recordará.",
    "This tier has no price yet. Type one and it will be remembered.",
  ],
} as const;

interface PriceFieldsProps<Values extends { tier: number; unitPrice: string }> {
  form: Form<Values>;
  item: Stored<"catalogItem">;
  /** A recorded line keeps its own price in its own tier. */
  line?: Stored<"serviceLine">;
}

export const PriceFields = <Values extends { tier: number; unitPrice: string }>({
  form,
  item,
  line,
}: PriceFieldsProps<Values>) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const tierName = useTierName();
  const priceOf = (tier: number) => (line?.tier === tier ? line.unitPrice : priceAt(item, tier));
  const tiers = TIERS.map((tier) => {
    const [price, name] = [priceOf(tier), tierName(tier)];
    const shown = price && words.format.money(price);
    return { value: tier as number, label: name, detail: shown, name: shown ? `${name}, ${shown}` : name };
  });
  return (
    <>
      <Answers
        label={words.field("tier")}
        options={tiers}
        value={form.values.tier as number}
        onChange={(tier) => form.set("tier", tier)}
      />
      {!priceOf(form.values.tier) && <TextField form={form} name="unitPrice" kind="decimal" hint={t("firstPrice")} />}
    </>
  );
};
