import { PROTOCOL_KEYS, type ProtocolKey } from "@equine/domain/clinic/protocolKinds";
import { horseIdsAt } from "@equine/domain/schedule/booking";
import { applyProtocol } from "@equine/domain/schedule/protocols/protocolEntry";
import { timingOf } from "@equine/domain/schedule/protocols/protocols";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { DayField } from "@/components/commons/forms/DayField";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { TextField } from "@/components/commons/forms/TextField";
import { HorsesField } from "@/components/screens/directory/HorsesField";
import { useClinic } from "@/context/clinic";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts } from "@/hooks/useWords";
import { showDone } from "@/services/toasts";

const TEXTS = {
  title: ["Programar prevención", "Plan preventive care"],
  stage: ["Situación", "So far"],
  upToDate: ["Ya la tenía", "Has had it"],
  firstCourse: ["Empieza de cero", "Starts afresh"],
  upToDateDay: ["Última vez", "Last done"],
  firstCourseDay: ["Primera dosis", "First dose"],
  usual: [
    "En blanco: {{count}} días, o menos si la edad o la competición lo piden.",
    "Left blank: {{count}} days, or fewer where age or competition calls for it.",
  ],
  applied_one: ["Prevención programada.", "Preventive care planned."],
  applied_other: ["Prevención programada para {{count}} caballos.", "Preventive care planned for {{count}} horses."],
} as const;

const STAGES = ["upToDate", "firstCourse"] as const;

const ApplyForm = ({ draft, horseIds }: { draft: string; horseIds: string[] }) => {
  const t = useTexts(TEXTS);
  const { clinic } = useClinic();
  const { back } = useNavigate();
  const today = useToday();
  const form = useRecordForm({
    draft,
    initial: {
      horseIds,
      protocolKey: "influenza" as ProtocolKey,
      stage: "upToDate" as (typeof STAGES)[number],
      day: today,
      intervalDays: "",
    },
    act: (values) => (read) => applyProtocol(read, clinic, values, today),
    onSaved: (values) => (showDone(t("applied", { count: values.horseIds.length })), back()),
  });
  const { stage, protocolKey } = form.values;
  return (
    <FormScreen form={form} title={t("title")}>
      <HorsesField form={form} name="horseIds" />
      <ChoiceField form={form} name="protocolKey" options={PROTOCOL_KEYS} />
      <ChoiceField
        form={form}
        name="stage"
        label={t("stage")}
        options={STAGES.map((value) => ({ value, label: t(value) }))}
      />
      <DayField
        form={form}
        name="day"
        label={t(`${stage}Day`)}
        shortcuts={stage === "upToDate" ? [-1, 0] : [0, 1, 7]}
      />
      <TextField
        form={form}
        name="intervalDays"
        kind="digits"
        hint={t("usual", { count: timingOf(clinic, protocolKey).intervalDays })}
      />
    </FormScreen>
  );
};

export const ApplyScreen = ({ horseId, yardId }: { horseId?: string; yardId?: string }) => {
  const horseIds = useRecords(
    async (read) => (horseId ? [horseId] : await horseIdsAt(read, yardId)),
    [horseId, yardId],
  );
  return horseIds ? <ApplyForm draft={`apply-protocol/${horseId ?? yardId}`} horseIds={horseIds} /> : null;
};
