import { numberOrZero } from "@equine/domain/common/typedNumbers";
import { DOSE_TARGETS, dosesOf, strawsPerDose } from "@equine/domain/reproduction/bank/semen";
import { collectionDetails } from "@equine/domain/reproduction/details";
import { parseBreedingForm } from "@equine/domain/reproduction/entries/parseBreedingForm";
import { useState } from "react";
import { Card } from "@/components/commons/Card";
import { Stepper } from "@/components/commons/controls/Stepper";
import { Fact } from "@/components/commons/Fact";
import { Field } from "@/components/commons/forms/Field";
import { StepperField } from "@/components/commons/forms/StepperField";
import { TextField } from "@/components/commons/forms/TextField";
import { useTexts, useWords } from "@/hooks/useWords";
import { textsOf } from "@/utils/formValues";
import { EntryFrame } from "./EntryFrame";
import { type EntryProps, useEntryForm } from "./useEntryForm";

const TEXTS = {
  volumeMl: ["Volumen sin gel (mL)", "Gel-free volume (mL)"],
  concentration: ["Concentración (millones/mL)", "Concentration (million/mL)"],
  totalMotility: ["Motilidad total (%)", "Total motility (%)"],
  progressive: ["Motilidad progresiva (%)", "Progressive motility (%)"],
  morphology: ["Morfología normal (%)", "Normal morphology (%)"],
  mounts: ["Saltos", "Mounts"],
  extender: ["Diluyente y dilución", "Extender and dilution"],
  destination: ["Destino de las dosis", "Where the doses go"],
  total: ["Espermatozoides", "Total sperm"],
  motile: ["Progresivos", "Progressively motile"],
  millions: ["{{amount}} millones", "{{amount}} million"],
  doses: ["{{doses}} dosis de {{ml}} mL", "{{doses}} × {{ml}} mL"],
  freezing: ["Para congelar", "For freezing"],
  packed: ["Concentración en la pajuela (millones/mL)", "Concentration in the straw (million/mL)"],
} as const;

const MEASURES = [
  ["volumeMl", 5],
  ["concentration", 10],
  ["totalMotility", 5],
  ["progressive", 5],
] as const;

const StrawSums = () => {
  const t = useTexts(TEXTS);
  const { field } = useWords();
  const [packed, setPacked] = useState("200");
  const [postThaw, setPostThaw] = useState("35");
  const [concentration, motility] = [numberOrZero(packed), numberOrZero(postThaw)];
  return (
    <Card>
      <Field label={t("packed")}>
        <Stepper label={t("packed")} value={packed} onChange={setPacked} step={25} />
      </Field>
      <Field label={field("postThawMotility")}>
        <Stepper label={field("postThawMotility")} value={postThaw} onChange={setPostThaw} step={5} max={100} />
      </Field>
      <Fact
        label={field("strawsPerDose")}
        value={concentration > 0 && motility > 0 ? String(strawsPerDose(concentration, motility)) : "—"}
      />
    </Card>
  );
};

export const CollectionForm = (entry: EntryProps) => {
  const t = useTexts(TEXTS);
  const { format, value } = useWords();
  const { form } = useEntryForm(entry, {
    initial: textsOf(entry.existing?.ejaculate, [
      ...MEASURES.map(([name]) => name),
      "morphology",
      "mounts",
      "extender",
      "destination",
    ]),
    read: (values) => ({ ejaculate: parseBreedingForm(collectionDetails, values) }),
  });
  const { volumeMl, concentration, progressive } = form.values;
  const sample = collectionDetails.safeParse({ volumeMl, concentration, progressive }).data;
  const more = (
    <>
      <StepperField form={form} name="morphology" label={t("morphology")} step={5} max={100} />
      <StepperField form={form} name="mounts" label={t("mounts")} min={1} />
      <TextField form={form} name="extender" label={t("extender")} />
      <TextField form={form} name="destination" label={t("destination")} />
      <Field label={t("freezing")}>
        <StrawSums />
      </Field>
    </>
  );
  return (
    <EntryFrame entry={entry} form={form} more={more}>
      {MEASURES.map(([name, step]) => (
        <StepperField key={name} form={form} name={name} label={t(name)} step={step} />
      ))}
      {sample && (
        <Card tint="ice">
          {(["total", "motile"] as const).map((name) => (
            <Fact
              key={name}
              label={t(name)}
              value={t("millions", { amount: format.number(Math.round(dosesOf(sample, 1)[name])) })}
            />
          ))}
          {(["ai_fresh", "ai_chilled"] as const).map((method) => {
            const { doses, mlPerDose = 0 } = dosesOf(sample, DOSE_TARGETS[method]);
            return (
              <Fact key={method} label={value(method)} value={t("doses", { doses, ml: format.number(mlPerDose) })} />
            );
          })}
        </Card>
      )}
    </EntryFrame>
  );
};
