import { quantity } from "@equine/domain/common/fields";
import { doseFor, type Medicine } from "@equine/domain/kit/products/medicine";
import { useState } from "react";
import { Button } from "@/components/commons/controls/Button";
import { TextField } from "@/components/commons/forms/TextField";
import { Sheet } from "@/components/commons/layout/Sheet";
import { Text } from "@/components/commons/Text";
import { useTexts, useWords } from "@/hooks/useWords";
import { useKitWording } from "../kitWording";
import { formOverValues } from "../formOverValues";

const TEXTS = {
  title: ["Calcular la dosis", "Work out the dose"],
  use: ["Usar {{amount}}", "Use {{amount}}"],
  incomplete: ["Rellena los tres datos para ver la cuenta.", "Fill in all three to see the arithmetic."],
} as const;

interface DoseHelperProps {
  medicine: Medicine;
  weightKg: number | undefined;
  onUse(qty: string): void;
}

export const DoseHelper = ({ medicine, weightKg, onUse }: DoseHelperProps) => {
  const t = useTexts(TEXTS);
  const { format, value } = useWords();
  const { amount } = useKitWording();
  const typed = (figure: number | undefined) => (figure ? format.number(figure) : "");
  const known = { mgPerKg: typed(medicine.mgPerKg), weightKg: typed(weightKg), strength: typed(medicine.strength) };
  const [values, setValues] = useState<typeof known>();
  const button = <Button kind="plain" icon="calculator" label={t("title")} onPress={() => setValues(known)} />;
  if (!values) return button;

  const form = formOverValues(values, setValues);
  const [perKg, weight, strength] = Object.values(values).map((text) => quantity.safeParse(text).data);
  const dose = perKg && weight && strength ? doseFor(perKg, weight, strength) : undefined;
  const close = () => setValues(undefined);
  return (
    <>
      {button}
      <Sheet title={t("title")} onClose={close}>
        <TextField form={form} name="mgPerKg" kind="decimal" />
        <TextField form={form} name="weightKg" kind="decimal" />
        <TextField form={form} name="strength" kind="decimal" />
        {dose ? (
          <>
            <Text variant="figure">{`${typed(perKg)} mg/kg × ${typed(weight)} kg = ${typed(dose.mg)} mg`}</Text>
            <Text variant="figure">
              {`${typed(dose.mg)} mg ÷ ${typed(strength)} mg/${value(medicine.unit)} = ${amount(dose.qty, medicine.unit)}`}
            </Text>
            <Button
              label={t("use", { amount: amount(dose.qty, medicine.unit) })}
              onPress={() => {
                onUse(typed(dose.qty));
                close();
              }}
            />
          </>
        ) : (
          <Text colour="muted">{t("incomplete")}</Text>
        )}
      </Sheet>
    </>
  );
};
