import { isBlank } from "@equine/domain/model/writes";
import { analyteKey, type Panel, PANELS } from "@equine/domain/records/lab/analytes";
import { measuredValues, type Range, rangesOf, typedValue } from "@equine/domain/records/lab/lab";
import { useState } from "react";
import { Answers } from "@/components/commons/controls/Answers";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useWords } from "@/hooks/useWords";
import { EntryFields } from "../entries/EntryFields";
import { useEntryForm } from "../entries/useEntryForm";
import { type EntryParams, type Loaded, WithEntry } from "../entries/WithEntry";
import { AnalyteInput } from "./AnalyteInput";
import { FoalCaution } from "./FoalCaution";
import { RangeSheet } from "./RangeSheet";

const LabForm = (loaded: Loaded<"labResult">) => {
  const words = useWords();
  const today = useToday();
  const { horse, record } = loaded;
  const own = useRecords((read) => read.list("labRange")) ?? [];
  const [shown, setShown] = useState<Panel>(record?.panel ?? "cbc");
  const [editing, setEditing] = useState<Range>();
  const ranges = (panel: Panel) => rangesOf(panel, own, record);
  const isFilled = (panel: Panel, typed: Record<string, string>) =>
    ranges(panel).some(({ analyte }) => !isBlank(typed[analyte]));
  const typed: Record<string, string> = Object.fromEntries(
    (record?.values ?? []).map((value) => [analyteKey(value.analyte), typedValue(value, words.language)]),
  );
  const form = useEntryForm(loaded, {
    initial: { note: record?.note ?? "", values: typed },
    // One sample often fills several panels, and each becomes a result.
    fieldsOf({ values, note }) {
      const filled = record ? [] : PANELS.filter((panel) => isFilled(panel, values));
      return (filled.length > 0 ? filled : [shown]).map((panel) => ({
        panel,
        note,
        values: measuredValues(ranges(panel), values),
      }));
    },
  });
  const { values } = form.values;
  const problem = form.problemAt("values");
  // The value that was refused may be in a panel that is out of sight.
  const markOf = (panel: Panel) =>
    problem && ranges(panel).some(({ analyte }) => problem.field === `values.${analyte}`)
      ? " ⚠"
      : isFilled(panel, values)
        ? " ✓"
        : "";
  return (
    <FormScreen
      form={{ ...form, problem: form.problem ?? problem }}
      title={record ? words.value(record.panel) : words.entity("labResult")}
      subtitle={horse.name}
    >
      {!record && (
        <Answers
          label={words.field("panel")}
          options={PANELS.map((value) => ({
            value,
            name: words.value(value),
            label: words.value(value) + markOf(value),
          }))}
          value={shown}
          onChange={setShown}
        />
      )}
      <FoalCaution horse={horse} day={record?.at ?? today} />
      {ranges(shown).map((range) => (
        <AnalyteInput
          key={range.analyte}
          range={range}
          typed={values[range.analyte] ?? ""}
          strict={Boolean(problem)}
          onChange={(text) => form.set("values", { ...values, [range.analyte]: text })}
          onEditRange={record ? undefined : () => setEditing(range)}
        />
      ))}
      <EntryFields form={form} />
      {editing && <RangeSheet range={editing} onClose={() => setEditing(undefined)} />}
    </FormScreen>
  );
};

export const LabFormScreen = (params: EntryParams) => (
  <WithEntry entity="labResult" {...params}>
    {(loaded) => <LabForm {...loaded} />}
  </WithEntry>
);
