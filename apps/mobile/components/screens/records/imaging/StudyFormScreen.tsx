import { unique } from "@equine/domain/common/lists";
import { studiesOf } from "@equine/domain/records/imaging";
import { zoneName } from "@equine/domain/records/zones";
import { Answers } from "@/components/commons/controls/Answers";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { DayField } from "@/components/commons/forms/DayField";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { TextField } from "@/components/commons/forms/TextField";
import { useRecords } from "@/hooks/useRecords";
import { useWords } from "@/hooks/useWords";
import { FilesField } from "../entries/FilesField";
import { useEntryForm } from "../entries/useEntryForm";
import { type EntryParams, type Loaded, WithEntry } from "../entries/WithEntry";

const USUAL_REGIONS = ["hoof", "fetlock", "tendons", "hock", "stifle", "back"];
const MOST_CHIPS = 6;

const StudyForm = (loaded: Loaded<"imagingStudy">) => {
  const words = useWords();
  const { horse, record } = loaded;
  const earlier = useRecords((read) => studiesOf(read, horse.id), [horse.id]) ?? [];
  const form = useEntryForm(loaded, {
    initial: { modality: record?.modality ?? "xray", region: record?.region ?? "", note: record?.note ?? "" },
    fieldsOf: ({ modality, region, note }) => [{ modality, region, note }],
  });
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
      <DayField form={form} name="date" shortcuts={[-1, 0]} />
    </FormScreen>
  );
};

export const StudyFormScreen = (params: EntryParams) => (
  <WithEntry entity="imagingStudy" {...params}>
    {(loaded) => <StudyForm {...loaded} />}
  </WithEntry>
);
