import { priceAt, TIERS } from "@equine/domain/clinic/catalog";
import { extraCharges } from "@equine/domain/reproduction/entries/charging";
import type { Extra } from "@equine/domain/reproduction/ids";
import { Fact } from "@/components/commons/Fact";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { RecordField } from "@/components/commons/forms/RecordField";
import { TextField } from "@/components/commons/forms/TextField";
import { useTierName } from "@/components/screens/clinic/useTierName";
import type { Form } from "@/hooks/useForm";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";
import { type EntryProps, NO_CHARGE, type SharedValues } from "./useEntryForm";

const TEXTS = {
  charge: ["Cargo, sin IVA", "Charge, before VAT"],
  free: ["Sin cargo", "No charge"],
  charged: ["Cobrar", "Charge"],
  firstPrice: ["Precio sin IVA", "Price before VAT"],
  remembered: ["Se recordará para la próxima vez.", "It will be remembered for next time."],
  also: ["También: {{name}}", "Also: {{name}}"],
  unpriced: ["Sin precio: no se cobra", "No price: not charged"],
  payerHint: ["Si lo dejas vacío, el propietario de la receptora.", "The recipient's owner, if left empty."],
  ownerPays: ["Si lo dejas vacío, su propietario.", "The owner, if left empty."],
} as const;

interface ChargeFieldsProps {
  entry: EntryProps;
  form: Form<SharedValues>;
  extras: readonly Extra[];
}

export const ChargeFields = ({ entry: { kind, horse, usual, payerId, existing }, form, extras }: ChargeFieldsProps) => {
  const t = useTexts(TEXTS);
  const { format } = useWords();
  const tierName = useTierName();
  const others = useRecords((read) => extraCharges(read, horse, extras), [horse.id, ...extras], [horse]) ?? [];
  if (!usual) return null;
  const isRecipient = kind === "transfer" || Boolean(payerId);
  const { tier } = form.values;
  const tiers = TIERS.flatMap((value) => {
    const price = priceAt(usual.item, value);
    if (!price) return value === usual.tier ? [{ value, label: t("charged") }] : [];
    const [label, detail] = [tierName(value), format.money(price)];
    return [{ value, label, detail, name: `${label}, ${detail}` }];
  });
  return (
    <>
      <ChoiceField
        form={form}
        name="tier"
        label={t("charge")}
        options={[...tiers, { value: NO_CHARGE, label: t("free") }]}
      />
      {tier !== NO_CHARGE && (
        <>
          {!priceAt(usual.item, tier) && (
            <TextField form={form} name="unitPrice" kind="decimal" label={t("firstPrice")} hint={t("remembered")} />
          )}
          {others.map(({ item, price }) => (
            <Fact key={item.id} label={t("also", item)} value={price ? format.money(price) : t("unpriced")} />
          ))}
        </>
      )}
      {(isRecipient || (existing && tier !== NO_CHARGE)) && (
        <RecordField
          optional
          form={form}
          name="payerId"
          entity="client"
          hint={t(isRecipient ? "payerHint" : "ownerPays")}
        />
      )}
    </>
  );
};
