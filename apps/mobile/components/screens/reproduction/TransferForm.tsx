import { byId } from "@equine/domain/common/lists";
import { refuse } from "@equine/domain/common/refusal";
import { dayOf, daysBetween, instantAt, readDay } from "@equine/domain/common/time";
import { TRANSFER_METHODS, transferDetails } from "@equine/domain/reproduction/details";
import { EMBRYO_BANK } from "@equine/domain/reproduction/groups";
import { readTyped, synchronyFor } from "@equine/domain/reproduction/recording";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { PickerField } from "@/components/commons/forms/PickerField";
import { RecordField } from "@/components/commons/forms/RecordField";
import { StepperField } from "@/components/commons/forms/StepperField";
import { Notice } from "@/components/commons/Notice";
import { useClinic } from "@/context/clinic";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { textsOf } from "@/utils/formValues";
import { EntryFrame } from "./EntryFrame";
import { StallionFields, stallionValues, useHorseOptions } from "./StallionFields";
import { SynchronyNotice } from "./Synchrony";
import { useBreedingWords } from "./useBreeding";
import { type EntryProps, NO_CHARGE, useEntryForm } from "./useEntryForm";

const TEXTS = {
  embryo: ["Embrión", "Embryo"],
  embryoHint: ["Déjalo vacío si viene de fuera.", "Leave it empty if it comes from elsewhere."],
  donor: ["Donante", "Donor"],
  method: ["Método", "Method"],
  payer: ["Quién paga", "Who pays"],
  payerHint: ["Si lo dejas vacío, el propietario de la receptora.", "The recipient's owner, if left empty."],
  unseen: ["No consta la ovulación de la receptora.", "The recipient's ovulation is not on record."],
} as const;

export const TransferForm = (entry: EntryProps) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const breeding = useBreedingWords();
  const { timeZone } = useClinic().clinic;
  const today = useToday();
  const { existing, horse } = entry;
  const mares = useHorseOptions("mare")?.filter(({ id }) => id !== horse.id);
  const bank = useRecords(async (read) => {
    const horses = byId(await read.list("horse"));
    return (await read.list("embryo", EMBRYO_BANK)).map((embryo) => ({ embryo, donor: horses.get(embryo.horseId) }));
  });
  const { form } = useEntryForm(entry, {
    initial: {
      method: existing?.method ?? "et_fresh",
      ...stallionValues(existing),
      ...textsOf(existing?.embryoTransfer, ["donorId", "embryoId"]),
      ageDays: String(existing?.embryoTransfer?.ageDays ?? 8),
      foalOwnerId: existing?.foalOwnerId ?? "",
    },
    read: ({ method, stallionId, stallionName, foalOwnerId, ...embryo }) => ({
      method,
      stallionId,
      stallionName,
      foalOwnerId: foalOwnerId || refuse("required", "foalOwnerId"),
      embryoTransfer: readTyped(transferDetails, embryo),
    }),
  });
  const { embryoId, ageDays, day, tier } = form.values;
  const pickEmbryo: typeof form.set = (_, id) => {
    const { embryo, donor } = bank?.find((each) => each.embryo.id === id) ?? {};
    form.set("embryoId", embryo?.id ?? "");
    if (!embryo) return;
    const waited = daysBetween(dayOf(embryo.at, timeZone), today);
    form.set("method", embryo.tankPlace ? "et_frozen" : waited > 0 ? "et_chilled" : "et_fresh");
    form.set("donorId", embryo.horseId);
    form.set("ageDays", String(embryo.embryoAgeDays));
    form.set("stallionId", embryo.stallionId ?? "");
    form.set("stallionName", embryo.stallionName ?? "");
    form.set("foalOwnerId", donor?.clientId ?? "");
    form.set("payerId", donor?.clientId ?? "");
  };
  const embryos = bank
    ?.filter(({ embryo }) => embryo.horseId !== horse.id)
    .map(({ embryo, donor }) => ({ id: embryo.id, title: donor?.name ?? "", detail: breeding.embryo(embryo) }));
  const at = instantAt(readDay(day) ?? today, "23:59", timeZone);
  const synchrony = synchronyFor(entry.earlier, at, Math.trunc(Number(ageDays)) % 100 || 0, timeZone);
  return (
    <EntryFrame entry={entry} form={form}>
      {!existing && (
        <PickerField
          optional
          form={{ ...form, set: pickEmbryo }}
          name="embryoId"
          label={t("embryo")}
          hint={t("embryoHint")}
          options={embryos}
        />
      )}
      {!embryoId && (
        <>
          <PickerField optional form={form} name="donorId" label={t("donor")} options={mares} />
          <StallionFields form={form} />
        </>
      )}
      <ChoiceField form={form} name="method" label={t("method")} options={TRANSFER_METHODS} />
      <StepperField form={form} name="ageDays" label={words.field("embryoAgeDays")} min={5} max={12} />
      {synchrony ? <SynchronyNotice {...synchrony} /> : <Notice tone="watch" text={t("unseen")} />}
      <RecordField form={form} name="foalOwnerId" entity="client" />
      {!existing && tier !== NO_CHARGE && (
        <RecordField optional form={form} name="payerId" entity="client" label={t("payer")} hint={t("payerHint")} />
      )}
    </EntryFrame>
  );
};
