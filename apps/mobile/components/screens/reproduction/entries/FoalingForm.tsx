import { filterKeys } from "@equine/domain/common/lists";
import { birthDetails, EASES, HOUR_CHECKS } from "@equine/domain/reproduction/details";
import { stallionValues } from "@equine/domain/reproduction/entries/breedingEntry";
import { parseBreedingForm } from "@equine/domain/reproduction/entries/parseBreedingForm";
import { cyclesOf, type ReproEvent, siringOf } from "@equine/domain/reproduction/mares/cycles";
import { Card } from "@/components/commons/Card";
import { Button } from "@/components/commons/controls/Button";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { RecordField } from "@/components/commons/forms/RecordField";
import { StepperField } from "@/components/commons/forms/StepperField";
import { TextField } from "@/components/commons/forms/TextField";
import { TickField } from "@/components/commons/forms/TickField";
import { AddRow } from "@/components/commons/lists/AddRow";
import { listEntryForm } from "@/components/screens/visits/listEntryForm";
import type { Form } from "@/hooks/useForm";
import { useTexts } from "@/hooks/useWords";
import { textsOf } from "@/utils/formValues";
import { useBreedingWords } from "../useBreeding";
import { EntryFrame } from "./EntryFrame";
import { StallionFields } from "./StallionFields";
import { type EntryProps, useEntryForm } from "./useEntryForm";

const TEXTS = {
  ease: ["Cómo fue", "How it went"],
  state: ["Al nacer", "At birth"],
  nameHint: ["Puede esperar: llevará el de su madre.", "It can wait: the dam's is used until then."],
  twin: ["Añadir un gemelo", "Add a twin"],
  noTwin: ["Quitar el gemelo", "Remove the twin"],
  igg: ["IgG (mg/dL)", "IgG (mg/dL)"],
  iggHint: ["Entre las 12 y las 24 horas de vida.", "At 12 to 24 hours old."],
  inTime: ["Ya se ha visto", "Already seen"],
  stood: ["Minutos hasta ponerse en pie", "Minutes to stand"],
  suckled: ["Minutos hasta mamar", "Minutes to suckle"],
  placenta: ["Minutos hasta expulsar la placenta", "Minutes to pass the placenta"],
  placentaIncomplete: ["Placenta incompleta", "Placenta incomplete"],
  meconium: ["Meconio expulsado", "Meconium passed"],
  navel: ["Ombligo tratado", "Navel treated"],
  brix: ["Calostro (% Brix)", "Colostrum (% Brix)"],
  ownerHint: [
    "Si lo dejas vacío, el de la madre o el de la transferencia.",
    "If left empty, the dam's owner or the one named at the transfer.",
  ],
} as const;

const TICKS = ["placentaIncomplete", "meconium", "navel"] as const;

const foalValues = (foal?: NonNullable<ReproEvent["birth"]>["foals"][number]) => ({
  alive: foal?.alive ?? true,
  ...textsOf(foal, ["name", "sex", "coat", "weightKg", "igg"]),
});

const FoalFields = ({ form }: { form: Form<ReturnType<typeof foalValues>> }) => {
  const t = useTexts(TEXTS);
  const { t: term } = useBreedingWords();
  const states = [
    { value: true, label: term("liveborn") },
    { value: false, label: term("stillbirth") },
  ];
  const sexes = [
    { value: "mare", label: term("filly") },
    { value: "stallion", label: term("colt") },
  ];
  return (
    <Card>
      <ChoiceField form={form} name="alive" label={t("state")} options={states} />
      <ChoiceField form={form} name="sex" options={sexes} />
      {form.values.alive && (
        <>
          <TextField form={form} name="name" kind="name" hint={t("nameHint")} />
          <TextField form={form} name="coat" />
          <TextField form={form} name="weightKg" kind="decimal" />
          <TextField form={form} name="igg" kind="digits" label={t("igg")} hint={t("iggHint")} />
        </>
      )}
    </Card>
  );
};

export const FoalingForm = (entry: EntryProps) => {
  const t = useTexts(TEXTS);
  const breeding = useBreedingWords();
  const { existing, horse } = entry;
  const birth = existing?.birth;
  const cycle = cyclesOf(entry.earlier).at(-1);
  const knowsSire = cycle && !cycle.end && siringOf(cycle)?.stallionName;
  const { form } = useEntryForm(entry, {
    initial: {
      ease: birth?.ease ?? "normal",
      ...stallionValues(existing),
      foalOwnerId: existing?.foalOwnerId ?? "",
      ...textsOf(birth, [...HOUR_CHECKS, "brix"]),
      foals: (birth?.foals ?? [undefined]).map(foalValues),
      inTime: birth?.inTime ?? [],
      placentaIncomplete: birth?.placentaIncomplete ?? false,
      meconium: birth?.meconium ?? false,
      navel: birth?.navel ?? false,
    },
    read: ({ stallionId, stallionName, foalOwnerId, foals, ...rest }) => ({
      stallionId,
      stallionName,
      foalOwnerId,
      birth: parseBreedingForm(birthDetails, {
        ...rest,
        foals: foals.map((foal) => filterKeys(foal, (_, value) => value !== "")),
      }),
    }),
    then: (_, eventId) => (existing ? undefined : ["Birth", { horseId: horse.id, eventId }]),
  });
  const { foals } = form.values;
  return (
    <EntryFrame entry={entry} form={form}>
      <ChoiceField form={form} name="ease" label={t("ease")} options={breeding.options(EASES)} />
      {foals.map((_, index) => (
        <FoalFields key={index} form={listEntryForm(form, "foals", index)} />
      ))}
      {foals.length === 1 ? (
        <AddRow icon="horse-variant" label={t("twin")} onPress={() => form.set("foals", [...foals, foalValues()])} />
      ) : (
        <Button kind="plain" label={t("noTwin")} onPress={() => form.set("foals", foals.slice(0, 1))} />
      )}
      {(!knowsSire || existing) && <StallionFields form={form} />}
      <RecordField optional form={form} name="foalOwnerId" entity="client" hint={t("ownerHint")} />
      <ChoiceField form={form} name="inTime" label={t("inTime")} options={breeding.options(HOUR_CHECKS)} />
      {existing &&
        HOUR_CHECKS.map((name) => <StepperField key={name} form={form} name={name} label={t(name)} step={15} />)}
      {TICKS.map((name) => (
        <TickField key={name} form={form} name={name} label={t(name)} />
      ))}
      <TextField form={form} name="brix" kind="decimal" label={t("brix")} />
    </EntryFrame>
  );
};
