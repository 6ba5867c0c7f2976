import { dotted } from "@equine/domain/language/formats";
import { lotsInStock } from "@equine/domain/reproduction/bank/semen";
import { COVER_METHODS } from "@equine/domain/reproduction/details";
import { expectedSemen, lotValues, readInsemination } from "@equine/domain/reproduction/entries/breedingEntry";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { PickerField } from "@/components/commons/forms/PickerField";
import { StepperField } from "@/components/commons/forms/StepperField";
import { TextField } from "@/components/commons/forms/TextField";
import { TickField } from "@/components/commons/forms/TickField";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";
import { textsOf } from "@/utils/formValues";
import { useBreedingWords } from "../useBreeding";
import { BreedingActions } from "./BreedingActions";
import { EntryFrame } from "./EntryFrame";
import { formFilledByPicker } from "./formFilledByPicker";
import { NextScanField } from "./NextScanField";
import { StallionFields } from "./StallionFields";
import { type EntryProps, useEntryForm } from "./useEntryForm";

const TEXTS = {
  method: ["Método", "Method"],
  fromTank: ["Lote del tanque", "Lot from the tank"],
  batch: ["Lote", "Lot"],
  straws: ["Pajuelas", "Straws"],
  volumeMl: ["Dosis (mL)", "Dose (mL)"],
  progressive: ["Motilidad progresiva (%)", "Progressive motility (%)"],
  forFlush: ["Es donante: citar el lavado", "She is a donor: book the flush"],
  none: ["Sin cambios", "No change"],
} as const;

export const InseminationForm = (entry: EntryProps) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const breeding = useBreedingWords();
  const { existing } = entry;
  const lots = useRecords(lotsInStock);
  const { form, next } = useEntryForm(entry, {
    initial: {
      ...(existing ? expectedSemen([existing], undefined) : expectedSemen(entry.earlier, entry.order)),
      ...textsOf(existing?.semen, ["lotId", "batch", "straws", "volumeMl", "progressive"]),
      deepHorn: existing?.semen?.deepHorn ?? false,
      nextScanHours: existing ? (existing.nextScanHours ?? 0) : 24,
    },
    read: (values) => ({ ...readInsemination(values), nextScanHours: values.nextScanHours || undefined }),
  });
  const { method, lotId, nextScanHours } = form.values;
  const fromTank = method === "ai_frozen" && lotId !== "";
  const pickingLot = formFilledByPicker(form, (id) => lotValues(lots?.find(({ lot }) => lot.id === id)?.lot));
  const inStock = lots
    ?.filter(({ lot, left }) => left > 0 || lot.id === lotId)
    .map(({ lot, left }) => ({
      id: lot.id,
      title: dotted(lot.stallionName, lot.name),
      detail: dotted(breeding.t("straws", { count: left }), breeding.place(lot.tankPlace)),
    }));
  return (
    <EntryFrame entry={entry} form={form} next={next}>
      <ChoiceField form={form} name="method" label={t("method")} options={COVER_METHODS} />
      {method === "ai_frozen" && (
        <PickerField optional form={pickingLot} name="lotId" label={t("fromTank")} options={inStock} />
      )}
      {!fromTank && <StallionFields form={form} />}
      {method !== "natural" && (
        <>
          {!fromTank && <TextField form={form} name="batch" kind="code" label={t("batch")} />}
          {method === "ai_frozen" ? (
            <StepperField form={form} name="straws" label={t("straws")} min={1} />
          ) : (
            <StepperField form={form} name="volumeMl" label={t("volumeMl")} step={5} />
          )}
          <StepperField form={form} name="progressive" label={t("progressive")} step={5} max={100} />
          <TickField form={form} name="deepHorn" label={breeding.t("deepHorn")} />
        </>
      )}
      <TickField form={form} name="forFlush" label={t("forFlush")} />
      <NextScanField
        value={nextScanHours}
        offered={[6, 12, 24, 48]}
        noneLabel={t("none")}
        onChange={(hours) => form.set("nextScanHours", hours)}
      />
      {existing && (
        <BreedingActions
          actions={[
            [
              words.value("insemination_cert"),
              ["DocumentForm", { horseId: entry.horse.id, template: "insemination_cert", refId: existing.id }],
            ],
          ]}
        />
      )}
    </EntryFrame>
  );
};
