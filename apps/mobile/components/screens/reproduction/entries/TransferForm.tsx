import { instantAt, readDay } from "@equine/domain/common/time";
import { EMBRYO_AGES, embryoAge, TRANSFER_METHODS } from "@equine/domain/reproduction/details";
import { embryoChoice, readTransfer, stallionValues } from "@equine/domain/reproduction/entries/breedingEntry";
import { synchronyFor } from "@equine/domain/reproduction/entries/unusualFindings";
import { USUAL_EMBRYO_AGE_DAYS } from "@equine/domain/reproduction/mares/timings";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { PickerField } from "@/components/commons/forms/PickerField";
import { RecordField } from "@/components/commons/forms/RecordField";
import { StepperField } from "@/components/commons/forms/StepperField";
import { TextField } from "@/components/commons/forms/TextField";
import { Notice } from "@/components/commons/Notice";
import { useClinic } from "@/context/clinic";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { textsOf } from "@/utils/formValues";
import { SynchronyNotice } from "../mares/Synchrony";
import { useBreedingWords } from "../useBreeding";
import { EntryFrame } from "./EntryFrame";
import { formFilledByPicker } from "./formFilledByPicker";
import { StallionFields, useHorseOptions } from "./StallionFields";
import { type EntryProps, useEntryForm } from "./useEntryForm";

const TEXTS = {
  embryo: ["Embrión", "Embryo"],
  embryoHint: ["Déjalo vacío si viene de fuera.", "Leave it empty if it comes from elsewhere."],
  donor: ["Donante", "Donor"],
  outsideDonor: ["O una donante de fuera", "Or an outside donor"],
  method: ["Método", "Method"],
  unseen: ["No consta la ovulación de la receptora.", "The recipient's ovulation is not on record."],
} as const;

export const TransferForm = (entry: EntryProps) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const breeding = useBreedingWords();
  const { timeZone } = useClinic().clinic;
  const today = useToday();
  const { existing, horse, bank } = entry;
  const mares = useHorseOptions("mare")?.filter(({ id }) => id !== horse.id);
  const choiceOf = (id: string | undefined) => {
    const banked = bank.find(({ embryo }) => embryo.id === id);
    return banked && embryoChoice(banked, today, timeZone);
  };
  const { form } = useEntryForm(entry, {
    initial: choiceOf(entry.embryoId) ?? {
      method: existing?.method ?? "et_fresh",
      ...stallionValues(existing),
      ...textsOf(existing, ["foalOwnerId", "payerId"]),
      ...textsOf(existing?.embryoTransfer, ["donorId", "donorName", "embryoId"]),
      ageDays: String(existing?.embryoTransfer?.ageDays ?? USUAL_EMBRYO_AGE_DAYS),
    },
    read: readTransfer,
  });
  const { embryoId, donorId, ageDays, day } = form.values;
  const embryos = bank
    .filter(({ embryo }) => embryo.horseId !== horse.id)
    .map(({ embryo, donor }) => ({ id: embryo.id, title: donor?.name ?? "", detail: breeding.embryo(embryo) }));
  const pickingDonor = formFilledByPicker(form, (id) => ({
    donorId: id,
    donorName: mares?.find((mare) => mare.id === id)?.title ?? "",
  }));
  const age = embryoAge.safeParse(ageDays).data ?? USUAL_EMBRYO_AGE_DAYS;
  const synchrony = synchronyFor(entry.earlier, instantAt(readDay(day) ?? today, "23:59", timeZone), age, timeZone);
  return (
    <EntryFrame entry={entry} form={form}>
      {synchrony ? <SynchronyNotice {...synchrony} /> : <Notice tone="watch" text={t("unseen")} />}
      {!existing && (
        <PickerField
          optional
          form={formFilledByPicker(form, (id) => choiceOf(id) ?? { embryoId: "" })}
          name="embryoId"
          label={t("embryo")}
          hint={embryoId ? undefined : t("embryoHint")}
          options={embryos}
        />
      )}
      {!embryoId && (
        <>
          <PickerField optional form={pickingDonor} name="donorId" label={t("donor")} options={mares} />
          {!donorId && <TextField form={form} name="donorName" kind="name" label={t("outsideDonor")} />}
          <StallionFields form={form} />
        </>
      )}
      <ChoiceField form={form} name="method" label={t("method")} options={TRANSFER_METHODS} />
      <StepperField form={form} name="ageDays" label={words.field("embryoAgeDays")} {...EMBRYO_AGES} />
      <RecordField form={form} name="foalOwnerId" entity="client" />
    </EntryFrame>
  );
};
