import { newId } from "@equine/domain/common/ids";
import { filterKeys } from "@equine/domain/common/lists";
import { refuse } from "@equine/domain/common/refusal";
import { ANTIBIOTIC_USES, isAntimicrobial } from "@equine/domain/kit/choices";
import { amendMedicine, prescribe } from "@equine/domain/kit/prescriptions/prescribing";
import type { Prescription } from "@equine/domain/kit/prescriptions/prescriptions";
import { labelOf } from "@equine/domain/kit/products/label";
import { needsExclusion, needsJustification } from "@equine/domain/kit/products/medicine";
import { proposedWithdrawal } from "@equine/domain/kit/products/withdrawal";
import { findPrescription, findTreatment } from "@equine/domain/kit/queries";
import type { Stored } from "@equine/domain/model/entities";
import { isBlank } from "@equine/domain/model/writes";
import { useState } from "react";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { StepperField } from "@/components/commons/forms/StepperField";
import { TextField } from "@/components/commons/forms/TextField";
import { TickField } from "@/components/commons/forms/TickField";
import { Missing } from "@/components/commons/Missing";
import { Notice } from "@/components/commons/Notice";
import { useClinic } from "@/context/clinic";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { prescriptionSeries } from "@/services/prescriptionSeries";
import { fieldsAsInputText } from "../fieldsAsInputText";
import { CompetitionWarning } from "../giving/CompetitionWarning";
import { DoseHelper } from "../giving/DoseHelper";
import { ExclusionField } from "../giving/ExclusionField";
import { FoodChainNotice } from "../giving/FoodChainNotice";
import { TreatmentScreen } from "../giving/TreatmentScreen";
import { ProductField } from "../products/ProductField";
import { RouteField } from "../products/RouteField";

const TEXTS = {
  title: ["Recetar", "Prescribe"],
  start: [
    "Elige el producto que el propietario comprará o ya tiene. Para lo que sale de tu botiquín, usa «Administrar».",
    "Choose the product that the owner will buy or already has. For what comes from your kit, use “Give a medicine”.",
  ],
  dose: ["Por ejemplo: 10 ml cada 12 horas.", "For example: 10 ml cada 12 horas. It is printed as written."],
  total: ["Cantidad total ({{unit}})", "Total quantity ({{unit}})"],
  label: [
    "Vacío, se usa {{days}}. Escribe otro si no es el caso.",
    "If empty, {{days}} is used. Enter another if it differs.",
  ],
} as const;

const TYPED = [
  "dose",
  "days",
  "qty",
  "route",
  "withdrawalDays",
  "substance",
  "pharmaForm",
  "labelledStrength",
  "packSize",
  "justification",
] as const;

interface PrescribeFormProps {
  horse: Stored<"horse">;
  draft: Prescription | undefined;
  /** The medicine to change. Without it, one is added. */
  index: number | undefined;
}

const PrescribeForm = ({ horse, draft, index }: PrescribeFormProps) => {
  const t = useTexts(TEXTS);
  const { language, value } = useWords();
  const { userId } = useClinic().viewer;
  const { back, replace } = useNavigate();
  const today = useToday();
  const [prescriptionId] = useState(() => draft?.id ?? newId());
  const existing = index === undefined ? undefined : draft?.medicines[index];
  const form = useRecordForm({
    draft: `prescribe/${draft?.id ?? horse.id}/${index ?? ""}`,
    initial: {
      productId: "",
      ...fieldsAsInputText(existing ?? { days: 1 }, TYPED, language),
      offLabel: existing?.offLabel ?? false,
      antibioticUse: existing?.antibioticUse ?? "therapeutic",
      exclusionSigned: false,
    },
    act:
      ({ productId, exclusionSigned, ...typed }) =>
      async (read) => {
        if (draft && index !== undefined) return amendMedicine(read, draft, index, typed);
        const product = (await read.get("product", productId)) ?? refuse("required", "productId");
        const series = await prescriptionSeries(userId);
        // What is left empty is taken from the product.
        const given = filterKeys<unknown>(typed, (_, each) => !isBlank(each));
        return prescribe(read, { horse, prescriptionId, series, today, product, exclusionSigned, typed: given });
      },
    onSaved: () => (draft ? back() : replace("Prescription", { horseId: horse.id, prescriptionId })),
  });
  const product = useRecords((read) => read.get("product", form.values.productId), [form.values.productId]);
  const label = existing ?? (product && labelOf(product));
  const proposed = product && proposedWithdrawal(product, form.values.offLabel);
  const shown = { ...form, values: { ...form.values, route: form.values.route || (label?.route ?? "") } };
  return (
    <FormScreen form={form} title={existing?.drug ?? t("title")} subtitle={horse.name}>
      {!existing && <ProductField form={form} />}
      {!label && <Notice text={t("start")} />}
      {product && <CompetitionWarning medicine={product} horses={[horse]} />}
      {product && <FoodChainNotice horses={[horse]} />}
      {product && needsExclusion(product, horse) && <ExclusionField form={form} horses={[horse]} />}
      {label && (
        <>
          <TextField form={form} name="dose" hint={t("dose")} />
          {product && (
            <DoseHelper
              medicine={product}
              weightKg={horse.weightKg}
              onUse={(qty) => form.set("dose", `${qty} ${value(label.unit)}`)}
            />
          )}
          <StepperField form={form} name="days" min={1} />
          {!existing?.batch && (
            <TextField form={form} name="qty" kind="decimal" label={t("total", { unit: value(label.unit) })} />
          )}
          <RouteField form={shown} />
          <TextField
            form={form}
            name="withdrawalDays"
            kind="digits"
            hint={proposed === undefined ? undefined : t("label", { days: proposed })}
          />
          {needsJustification(label) && <TextField form={form} name="justification" />}
          {isAntimicrobial(label) && <ChoiceField form={form} name="antibioticUse" options={ANTIBIOTIC_USES} />}
          <TickField form={form} name="offLabel" />
        </>
      )}
      {existing && (
        <>
          <TextField form={form} name="substance" />
          <TextField form={form} name="pharmaForm" />
          {!existing.strength && <TextField form={form} name="labelledStrength" />}
          <TextField form={form} name="packSize" kind="decimal" />
        </>
      )}
    </FormScreen>
  );
};

export const PrescribeScreen = ({
  horseId,
  prescriptionId,
  index,
}: {
  horseId: string;
  prescriptionId?: string;
  index?: string;
}) => {
  const found = useRecords(
    async (read) => {
      const draft = await findPrescription(read, horseId, prescriptionId ?? "");
      const line = index ? draft?.medicines[Number(index)] : undefined;
      const treatment = await findTreatment(read, horseId, line?.treatmentId ?? "");
      return { draft, treatment, horse: await read.get("horse", horseId) };
    },
    [horseId, prescriptionId, index],
  );
  // A line that has a treatment is a part of it, and is corrected with it.
  if (found?.treatment) return <TreatmentScreen horseId={horseId} treatmentId={found.treatment.id} />;
  if (!found?.horse || (prescriptionId && !found.draft)) return <Missing loaded={found} />;
  return <PrescribeForm horse={found.horse} draft={found.draft} index={index ? Number(index) : undefined} />;
};
