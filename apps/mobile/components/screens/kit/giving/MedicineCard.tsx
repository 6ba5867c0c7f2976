import { groupBy } from "@equine/domain/common/lists";
import { wallClock } from "@equine/domain/common/time";
import { ANTIBIOTIC_USES, isAntimicrobial } from "@equine/domain/kit/choices";
import { priceOf } from "@equine/domain/kit/giving/dose";
import type { MedicineUse } from "@equine/domain/kit/giving/giving";
import { amountsIn } from "@equine/domain/kit/giving/medicineUse";
import { isProhibited, type Medicine, needsExclusion, needsJustification } from "@equine/domain/kit/products/medicine";
import { leastWithdrawal, proposedWithdrawal } from "@equine/domain/kit/products/withdrawal";
import { drawingFrom } from "@equine/domain/kit/stock/stock";
import { dotted } from "@equine/domain/language/formats";
import type { Stored } from "@equine/domain/model/entities";
import { useState } from "react";
import { View } from "react-native";
import { Card } from "@/components/commons/Card";
import { Button } from "@/components/commons/controls/Button";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { DayField } from "@/components/commons/forms/DayField";
import { StepperField } from "@/components/commons/forms/StepperField";
import { TextField } from "@/components/commons/forms/TextField";
import { TickField } from "@/components/commons/forms/TickField";
import { Notice } from "@/components/commons/Notice";
import { Row } from "@/components/commons/Row";
import { Text } from "@/components/commons/Text";
import { useClinic } from "@/context/clinic";
import { rightNow } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { formOverValues } from "../formOverValues";
import { useKitWording } from "../kitWording";
import { RouteField } from "../products/RouteField";
import { COUNT_TEXTS, CountSheet } from "../stock/CountSheet";
import { CompetitionWarning } from "./CompetitionWarning";
import { CourseFields } from "./CourseFields";
import { DoseHelper } from "./DoseHelper";
import { ExclusionField } from "./ExclusionField";

const TEXTS = {
  correct: COUNT_TEXTS.correct,
  remove: ["Quitar {{drug}}", "Remove {{drug}}"],
  left: ["quedan {{amount}}", "{{amount}} left"],
  qty: ["Cantidad ({{unit}})", "Quantity ({{unit}})"],
  qtyEach: ["Cantidad por caballo ({{unit}})", "Quantity per horse ({{unit}})"],
  dose: ["Cada dosis ({{unit}})", "Each dose ({{unit}})"],
  runsOn: ["Este lote no alcanza, así que se usa: {{batches}}.", "This batch is not enough, so it takes: {{batches}}."],
  foodUnchecked: [
    "Falta comprobar si {{drug}} se permite en animales de consumo. Mira el prospecto y anótalo en el producto.",
    "Nobody has checked whether {{drug}} is allowed in food animals. Read the label and note it on the product.",
  ],
  least: ["Mínimo legal en este uso: {{days}}.", "The legal minimum for this use is {{days}}."],
  short: ["Solo quedan {{amount}} en este lote.", "Only {{amount}} left in this batch."],
  more: ["Vía, pauta y plazos", "Route, course and periods"],
  noFigure: ["Déjalo vacío si no tienes el dato.", "Leave it empty if you have no figure."],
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
  /** The save was refused because a narcotic's receipt is dated after the dose. */
  asksReceipt: boolean;
  onChange(use: MedicineUse): void;
  onRemove(): void;
}

export const MedicineCard = ({
  use,
  item,
  medicine,
  batches,
  horses,
  asksReceipt,
  onChange,
  onRemove,
}: MedicineCardProps) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const wording = useKitWording();
  const [expanded, setExpanded] = useState(Boolean(use.everyHours));
  const [counting, setCounting] = useState(false);
  const form = formOverValues(use, onChange);
  const { day, time } = wallClock(rightNow(), useClinic().clinic.timeZone);
  const { qty, course } = amountsIn(use, time);
  const draw = drawingFrom(batches, day);
  const drawn = groupBy(horses, () => draw(item, qty));
  const shares = Array.from(
    drawn,
    ([from, { length }]) => `${wording.amount(qty * length, medicine.unit)} (${wording.batch({ batch: from?.batch })})`,
  );
  const least = leastWithdrawal(medicine, { offLabel: use.offLabel });
  const marking = formOverValues(use, ({ offLabel }) =>
    onChange({ ...use, offLabel, withdrawalDays: String(proposedWithdrawal(medicine, offLabel) ?? "") }),
  );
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
      {medicine.foodClass === "food_unchecked" && horses.some(({ foodChain }) => foodChain !== "excluded") && (
        <Text variant="caption">{t("foodUnchecked", { drug: medicine.name })}</Text>
      )}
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
        label={t(course ? "dose" : horses.length > 1 ? "qtyEach" : "qty", { unit: words.value(medicine.unit) })}
        hint={priceOf(medicine, qty, Boolean(course ?? use.handedOver)) ? undefined : t("noPrice")}
      />
      {!drawn.has(undefined) && [...drawn.keys()].some((from) => from !== item) && (
        <Notice text={t("runsOn", { batches: shares.join(", ") })} />
      )}
      {drawn.has(undefined) && (
        <>
          <Notice tone="watch" text={t("short", { amount: left })} />
          <Button kind="outline" label={t("correct")} onPress={() => setCounting(true)} />
        </>
      )}
      {horses.length === 1 && (
        <DoseHelper medicine={medicine} weightKg={horses[0]?.weightKg} onUse={(dose) => form.set("qty", dose)} />
      )}
      {medicine.narcotic && (asksReceipt || Boolean(use.receivedOn)) && <DayField form={form} name="receivedOn" />}
      <TextField form={form} name="indication" />
      {needsJustification(medicine) && (
        <TextField form={form} name="justification" hint={medicine.antibioticClass === "ema_c" ? "" : t("testHint")} />
      )}
      {toExclude.length > 0 && <ExclusionField form={form} horses={toExclude} />}
      {competes && <TextField form={form} name="clearanceDays" kind="digits" hint={t("noFigure")} />}
      {expanded ? (
        <>
          <RouteField form={form} />
          <CourseFields form={form} unit={medicine.unit} course={course} />
          <TextField
            form={form}
            name="withdrawalDays"
            kind="digits"
            hint={least === undefined ? t("noFigure") : t("least", { days: least })}
          />
          {isAntimicrobial(medicine) && <ChoiceField form={form} name="antibioticUse" options={ANTIBIOTIC_USES} />}
          <TickField form={marking} name="offLabel" />
        </>
      ) : (
        <Button kind="plain" icon="chevron-down" label={t("more")} onPress={() => setExpanded(true)} />
      )}
      {counting && <CountSheet item={item} onClose={() => setCounting(false)} />}
    </Card>
  );
};
