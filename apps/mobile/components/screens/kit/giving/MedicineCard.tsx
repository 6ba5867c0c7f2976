import { quantity } from "@equine/domain/common/fields";
import { ANTIBIOTIC_USES, isAntibiotic } from "@equine/domain/kit/choices";
import { priceOf } from "@equine/domain/kit/giving/dose";
import type { MedicineUse } from "@equine/domain/kit/giving/giving";
import { isProhibited, type Medicine, needsExclusion, needsJustification } from "@equine/domain/kit/products/medicine";
import { shortage, sumQty } from "@equine/domain/kit/stock/stock";
import { dotted } from "@equine/domain/language/formats";
import type { Stored } from "@equine/domain/model/entities";
import { useState } from "react";
import { View } from "react-native";
import { Card } from "@/components/commons/Card";
import { Button } from "@/components/commons/controls/Button";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { StepperField } from "@/components/commons/forms/StepperField";
import { TextField } from "@/components/commons/forms/TextField";
import { TickField } from "@/components/commons/forms/TickField";
import { Notice } from "@/components/commons/Notice";
import { Row } from "@/components/commons/Row";
import { Text } from "@/components/commons/Text";
import { useTexts, useWords } from "@/hooks/useWords";
import { useKitWording } from "../kitWording";
import { formOverValues } from "../formOverValues";
import { RouteField } from "../products/RouteField";
import { COUNT_TEXTS, CountSheet } from "../stock/CountSheet";
import { CompetitionWarning } from "./CompetitionWarning";
import { DoseHelper } from "./DoseHelper";
import { ExclusionField } from "./ExclusionField";

const TEXTS = {
  correct: COUNT_TEXTS.correct,
  remove: ["Quitar {{drug}}", "Remove {{drug}}"],
  left: ["quedan {{amount}}", "{{amount}} left"],
  qty: ["Cantidad ({{unit}})", "Quantity ({{unit}})"],
  qtyEach: ["Cantidad por caballo ({{unit}})", "Quantity per horse ({{unit}})"],
  short: ["Solo quedan {{amount}} en este lote.", "Only {{amount}} left in this batch."],
  more: ["Vía, duración y plazos", "Route, duration and periods"],
  regimen: ["Pauta, si no es una sola dosis", "Regimen, if not a single dose"],
  noFigure: ["Déjalo vacío si no tienes el dato.", "Leave it empty if you have no figure."],
  handedOver: ["Cedido al propietario", "Handed over to the owner"],
  atCost: ["Para acabar el tratamiento. Se cobra a precio de coste.", "To finish the course. Billed at cost."],
  noPrice: [
    "El producto no tiene este precio, así que no se cobrará.",
    "The product has no such price, so nothing is billed.",
  ],
  testHint: ["Incluye el antibiograma, o por qué no lo hay.", "Include the susceptibility test, or why there is none."],
} as const;

interface MedicineCardProps {
  use: MedicineUse;
  item: Stored<"kitItem">;
  medicine: Medicine;
  /** The product's batches in stock. */
  batches: readonly Stored<"kitItem">[];
  horses: readonly Stored<"horse">[];
  onChange(use: MedicineUse): void;
  onRemove(): void;
}

export const MedicineCard = ({ use, item, medicine, batches, horses, onChange, onRemove }: MedicineCardProps) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const wording = useKitWording();
  const [expanded, setExpanded] = useState(false);
  const [counting, setCounting] = useState(false);
  const form = formOverValues(use, onChange);
  const qty = quantity.safeParse(use.qty).data ?? 0;
  const left = wording.amount(item.qty, medicine.unit);
  const toExclude = horses.filter((horse) => needsExclusion(medicine, horse));
  const competes = isProhibited(medicine) && horses.some(({ competition }) => competition);
  return (
    <Card>
      <Row>
        <View className="flex-1">
          <Text variant="strong">{medicine.name}</Text>
          <Text variant="caption">{dotted(wording.batch(item), t("left", { amount: left }))}</Text>
        </View>
        <Button iconOnly kind="plain" icon="close" label={t("remove", { drug: medicine.name })} onPress={onRemove} />
      </Row>
      <CompetitionWarning medicine={medicine} horses={horses} />
      {batches.length > 1 && (
        <ChoiceField
          form={form}
          name="kitItemId"
          options={batches.map((batch) => ({ value: batch.id, label: wording.batch(batch) }))}
        />
      )}
      <StepperField
        form={form}
        name="qty"
        label={t(horses.length > 1 ? "qtyEach" : "qty", { unit: words.value(medicine.unit) })}
        hint={priceOf(medicine, qty, Boolean(use.handedOver)) ? undefined : t("noPrice")}
      />
      {shortage(item, sumQty(horses.map(() => qty))) && (
        <>
          <Notice tone="watch" text={t("short", { amount: left })} />
          <Button kind="outline" label={t("correct")} onPress={() => setCounting(true)} />
        </>
      )}
      {horses.length === 1 && (
        <DoseHelper medicine={medicine} weightKg={horses[0]?.weightKg} onUse={(dose) => form.set("qty", dose)} />
      )}
      <TextField form={form} name="indication" />
      {needsJustification(medicine) && (
        <TextField form={form} name="justification" hint={medicine.antibioticClass === "ema_c" ? "" : t("testHint")} />
      )}
      {toExclude.length > 0 && <ExclusionField form={form} horses={toExclude} />}
      {competes && <TextField form={form} name="clearanceDays" kind="digits" hint={t("noFigure")} />}
      {expanded ? (
        <>
          <RouteField form={form} />
          <StepperField form={form} name="days" min={1} />
          <TextField form={form} name="dose" label={t("regimen")} />
          <TextField form={form} name="withdrawalDays" kind="digits" hint={t("noFigure")} />
          {isAntibiotic(medicine) && <ChoiceField form={form} name="antibioticUse" options={ANTIBIOTIC_USES} />}
          <TickField form={form} name="offLabel" />
          <TickField form={form} name="handedOver" label={t("handedOver")} hint={t("atCost")} />
        </>
      ) : (
        <Button kind="plain" icon="chevron-down" label={t("more")} onPress={() => setExpanded(true)} />
      )}
      {counting && <CountSheet item={item} onClose={() => setCounting(false)} />}
    </Card>
  );
};
