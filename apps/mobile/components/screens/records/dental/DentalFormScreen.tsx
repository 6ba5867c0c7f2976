import { toggled } from "@equine/domain/common/lists";
import {
  type Chart,
  chartOf,
  type DentalSession,
  findingWrites,
  teethGoneBefore,
  type ToothState,
} from "@equine/domain/records/dental/dental";
import { cycled, MOUTH_FINDINGS, type Quadrant, TOOTH_FINDINGS } from "@equine/domain/records/dental/teeth";
import { toothName } from "@equine/domain/records/dental/toothWords";
import { useState } from "react";
import { Answers } from "@/components/commons/controls/Answers";
import { Button } from "@/components/commons/controls/Button";
import { Input } from "@/components/commons/controls/Input";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { Icon } from "@/components/commons/Icon";
import { Sheet } from "@/components/commons/layout/Sheet";
import { ListRow } from "@/components/commons/lists/ListRow";
import { Text } from "@/components/commons/Text";
import { useTexts, useWords } from "@/hooks/useWords";
import { EntryFields } from "../entries/EntryFields";
import { useEntryForm } from "../entries/useEntryForm";
import { type EntryParams, type Loaded, WithEntry } from "../entries/WithEntry";
import { DentalChart } from "./DentalChart";
import { QuadrantTeeth } from "./QuadrantTeeth";
import { useDentalSessions } from "./useDentalSessions";

const TEXTS = {
  how: [
    "Elige un cuadrante en el dibujo. Cada toque en un diente pasa al siguiente hallazgo.",
    "Pick a quadrant on the drawing. Each tap on a tooth steps to the next finding.",
  ],
  sound: ["Sin hallazgos", "Nothing found"],
  wasGone: ["Ausente desde una exploración anterior", "Missing since an earlier examination"],
  more: ["Más hallazgos y nota", "More findings and a note"],
  toothNote: ["Nota del diente", "Note on the tooth"],
  done: ["Listo", "Done"],
} as const;

const SOUND: ToothState = { findings: [], note: "" };

const DentalForm = ({ sessions, ...loaded }: Loaded<"dentalExam"> & { sessions: DentalSession[] }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { horse, record } = loaded;
  const [stored] = useState(sessions.find(({ id }) => id === record?.id)?.findings ?? []);
  const [quadrant, setQuadrant] = useState<Quadrant>(1);
  const [current, setCurrent] = useState<number>();
  const [isDetailed, setDetailed] = useState(false);
  const form = useEntryForm(loaded, {
    initial: { chart: chartOf(stored), mouthFindings: record?.mouthFindings ?? [], note: record?.note ?? "" },
    fieldsOf: ({ mouthFindings, note }) => [{ mouthFindings, note }],
    alongWith: (exam, { chart }) => findingWrites(exam, stored, chart),
  });
  const chart: Chart = form.values.chart;
  const gone = teethGoneBefore(sessions, record?.at);
  const stateOf = (tooth: number) => chart[tooth] ?? SOUND;
  const change = (tooth: number, state: Partial<ToothState>) =>
    form.set("chart", { ...chart, [tooth]: { ...stateOf(tooth), ...state } });
  const tap = (tooth: number) => {
    setCurrent(tooth);
    if (!gone.includes(tooth)) change(tooth, { findings: cycled(tooth, stateOf(tooth).findings) });
  };
  const describe = (tooth: number) =>
    gone.includes(tooth) ? t("wasGone") : stateOf(tooth).findings.map(words.value).join(", ") || t("sound");

  return (
    <FormScreen form={form} title={words.entity("dentalExam")} subtitle={horse.name}>
      <DentalChart
        chart={chart}
        gone={gone}
        selected={quadrant}
        onSelect={(picked) => (setQuadrant(picked), setCurrent(undefined))}
      />
      <QuadrantTeeth quadrant={quadrant} chart={chart} gone={gone} current={current} onTap={tap} />
      {current ? (
        <ListRow
          title={`${current}: ${describe(current)}`}
          detail={stateOf(current).note || t("more")}
          end={<Icon name="chevron-right" />}
          onPress={() => setDetailed(true)}
        />
      ) : (
        <Text variant="caption">{t("how")}</Text>
      )}
      <ChoiceField form={form} name="mouthFindings" options={MOUTH_FINDINGS} />
      <EntryFields form={form} />
      {current && isDetailed && (
        <Sheet title={toothName(current, words.language)} onClose={() => setDetailed(false)}>
          <Input
            label={t("toothNote")}
            placeholder={t("toothNote")}
            value={stateOf(current).note}
            onChangeText={(note) => change(current, { note })}
          />
          <Answers
            label={words.field("finding")}
            options={TOOTH_FINDINGS.map((value) => ({ value, label: words.value(value) }))}
            value={stateOf(current).findings}
            onChange={(finding) => change(current, { findings: toggled(stateOf(current).findings, finding) })}
          />
          <Button label={t("done")} onPress={() => setDetailed(false)} />
        </Sheet>
      )}
    </FormScreen>
  );
};

export const DentalFormScreen = (params: EntryParams) => {
  const sessions = useDentalSessions(params.horseId);
  return (
    <WithEntry entity="dentalExam" {...params}>
      {(loaded) => sessions && <DentalForm {...loaded} sessions={sessions} />}
    </WithEntry>
  );
};
