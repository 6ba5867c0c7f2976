import { refuse } from "@equine/domain/common/refusal";
import { dotted } from "@equine/domain/language/formats";
import { COVER_METHODS, semenDetails } from "@equine/domain/reproduction/details";
import { readTyped } from "@equine/domain/reproduction/recording";
import { lotsInStock } from "@equine/domain/reproduction/semen";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { PickerField } from "@/components/commons/forms/PickerField";
import { StepperField } from "@/components/commons/forms/StepperField";
import { TextField } from "@/components/commons/forms/TextField";
import { TickField } from "@/components/commons/forms/TickField";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";
import { textsOf } from "@/utils/formValues";
import { ActionChips } from "./ActionChips";
import { EntryFrame } from "./EntryFrame";
import { StallionFields, stallionValues } from "./StallionFields";
import { numbered, useBreedingWords } from "./useBreeding";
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
  const model = existing ?? entry.earlier.findLast(({ kind }) => kind === "insemination");
  const lots = useRecords(lotsInStock);
  const { form } = useEntryForm(entry, {
    initial: {
      method: model?.method ?? "ai_chilled",
      ...stallionValues(model),
      ...textsOf(existing?.semen, ["lotId", "batch", "straws", "volumeMl", "progressive"]),
      deepHorn: existing?.semen?.deepHorn ?? false,
      forFlush: model?.semen?.forFlush ?? false,
      nextScanHours: existing ? (existing.nextScanHours ?? 0) : 24,
    },
    read({ method, stallionId, stallionName, nextScanHours, ...dose }) {
      if (!stallionId && !stallionName.trim()) refuse("required", "stallionName");
      if (method === "ai_frozen" && dose.lotId && !dose.straws) refuse("required", "straws");
      const { forFlush } = dose;
      const given =
        method === "natural"
          ? { forFlush }
          : { ...dose, ...(method === "ai_frozen" ? { volumeMl: "" } : { lotId: "", straws: "" }) };
      return {
        method,
        stallionId,
        stallionName,
        nextScanHours: nextScanHours || undefined,
        semen: readTyped(semenDetails, given),
      };
    },
  });
  const { method, lotId } = form.values;
  const fromTank = method === "ai_frozen" && lotId !== "";
  const pickLot: typeof form.set = (_, id) => {
    const lot = lots?.find((each) => each.lot.id === id)?.lot;
    form.set("lotId", lot?.id ?? "");
    form.set("batch", lot?.name ?? "");
    form.set("straws", String(lot?.strawsPerDose ?? ""));
    form.set("stallionId", lot?.stallionId ?? "");
    form.set("stallionName", lot?.stallionName ?? "");
  };
  const inStock = lots
    ?.filter(({ lot, left }) => left > 0 || lot.id === lotId)
    .map(({ lot, left }) => ({
      id: lot.id,
      title: dotted(lot.stallionName, lot.name),
      detail: dotted(breeding.t("straws", { count: left }), lot.tankPlace),
    }));
  return (
    <EntryFrame entry={entry} form={form}>
      <ChoiceField form={form} name="method" label={t("method")} options={COVER_METHODS} />
      {method === "ai_frozen" && (
        <PickerField optional form={{ ...form, set: pickLot }} name="lotId" label={t("fromTank")} options={inStock} />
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
      <ChoiceField
        form={form}
        name="nextScanHours"
        label={words.field("nextScanHours")}
        options={[...numbered([6, 12, 24, 48], " h"), { value: 0, label: t("none") }]}
      />
      {existing && (
        <ActionChips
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
