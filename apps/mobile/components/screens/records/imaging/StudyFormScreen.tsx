import { unique } from "@equine/domain/common/lists";
import { instantAt, readDay } from "@equine/domain/common/time";
import { buyerAround } from "@equine/domain/records/examinations/buyersRecords";
import { studiesOf } from "@equine/domain/records/imaging";
import { zoneName } from "@equine/domain/records/zones";
import { Answers } from "@/components/commons/controls/Answers";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { DayField } from "@/components/commons/forms/DayField";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { TextField } from "@/components/commons/forms/TextField";
import { TickField } from "@/components/commons/forms/TickField";
import { Notice } from "@/components/commons/Notice";
import { useClinic } from "@/context/clinic";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";
import { FilesField } from "../entries/FilesField";
import { useEntryForm } from "../entries/useEntryForm";
import { type EntryParams, type Loaded, WithEntry } from "../entries/WithEntry";

const TEXTS = {
  buyers: [
    "Es parte del examen precompra de {{name}}. El vendedor no lo ve.",
    "It is part of {{name}}'s pre-purchase examination. The seller does not see it.",
  ],
  notBuyers: ["No es del examen precompra", "It is not part of that examination"],
} as const;

const USUAL_REGIONS = ["hoof", "fetlock", "tendons", "hock", "stifle", "back"];
const MOST_CHIPS = 6;

const StudyForm = (loaded: Loaded<"imagingStudy">) => {
  const words = useWords();
  const { horse, record } = loaded;
  const earlier = useRecords((read) => studiesOf(read, horse.id), [horse.id]) ?? [];
  const form = useEntryForm(loaded, {
    initial: {
      modality: record?.modality ?? "xray",
      region: record?.region ?? "",
      note: record?.note ?? "",
      forOwners: record?.forOwners ?? false,
    },
    fieldsOf: ({ modality, region, note, forOwners }) => [{ modality, region, note, forOwners: forOwners || null }],
  });
  const t = useTexts(TEXTS);
  const { clinic } = useClinic();
  const day = readDay(form.values.date);
  const knownBuyerId = record?.clientId;
  const buyer = useRecords(
    async (read) => {
      const at = day && instantAt(day, "12:00", clinic.timeZone);
      return read.get("client", knownBuyerId ?? (at && (await buyerAround(read, horse.id, at, clinic.timeZone))) ?? "");
    },
    [horse.id, day, knownBuyerId],
  );
  // A follow-up is of a region that was studied before.
  const regions = unique([
    ...earlier.map(({ study }) => study.region),
    ...USUAL_REGIONS.map((zone) => zoneName(zone, words.language)),
  ]);
  return (
    <FormScreen form={form} title={words.entity("imagingStudy")} subtitle={horse.name}>
      <ChoiceField form={form} name="modality" options={["xray", "ultrasound"]} />
      <TextField form={form} name="region" />
      <Answers
        label={words.field("region")}
        options={regions.slice(0, MOST_CHIPS).map((value) => ({ value, label: value }))}
        value={form.values.region}
        onChange={(region) => form.set("region", region)}
      />
      <FilesField picturesOnly form={form} name="files" label={words.field("imageUris")} />
      <TextField form={form} name="note" kind="long" />
      {buyer && !form.values.forOwners && <Notice text={t("buyers", { name: buyer.name })} />}
      {buyer && <TickField form={form} name="forOwners" label={t("notBuyers")} />}
      <DayField form={form} name="date" shortcuts={[-1, 0]} />
    </FormScreen>
  );
};

export const StudyFormScreen = (params: EntryParams) => (
  <WithEntry entity="imagingStudy" {...params}>
    {(loaded) => <StudyForm {...loaded} />}
  </WithEntry>
);
