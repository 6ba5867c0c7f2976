import { kindOfKey, PROTOCOL_KEYS, type ProtocolKey } from "@equine/domain/clinic/protocolKinds";
import { dotted } from "@equine/domain/language/formats";
import { setProtocolDefault } from "@equine/domain/schedule/protocols/protocolEntry";
import { timingOf } from "@equine/domain/schedule/protocols/protocols";
import { useState } from "react";
import { Button } from "@/components/commons/controls/Button";
import { StepperField } from "@/components/commons/forms/StepperField";
import { TextField } from "@/components/commons/forms/TextField";
import { Screen } from "@/components/commons/layout/Screen";
import { Sheet } from "@/components/commons/layout/Sheet";
import { ListRow } from "@/components/commons/lists/ListRow";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { Notice } from "@/components/commons/Notice";
import { useClinic } from "@/context/clinic";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useTexts, useWords } from "@/hooks/useWords";
import { PROTOCOL_ICONS } from "./DuePill";

const TEXTS = {
  notice: [
    "Son un punto de partida: mandan el prospecto y tu criterio. Cambiarlos no altera lo que ya tienen programado los caballos.",
    "These are a starting point: the label and your judgement come first. Changing them leaves what is already planned alone.",
  ],
  every: ["Cada {{days}} días", "Every {{days}} days"],
  lead: ["aviso {{days}} días antes", "{{days}} days' notice"],
  course: ["inicial: {{gaps}} días", "first course: {{gaps}} days"],
  courseHint: [
    "Por ejemplo, 28, 150. En blanco si basta una dosis.",
    "For example, 28, 150. Blank if one dose is enough.",
  ],
  save: ["Guardar", "Save"],
} as const;

const DefaultSheet = ({ subject, onClose }: { subject: ProtocolKey; onClose(): void }) => {
  const t = useTexts(TEXTS);
  const { clinic } = useClinic();
  const { intervalDays, leadDays, courseDays } = timingOf(clinic, subject);
  const form = useRecordForm({
    draft: `protocol-default/${subject}`,
    initial: { intervalDays: String(intervalDays), leadDays: String(leadDays), courseDays: courseDays.join(", ") },
    act: (values) => [setProtocolDefault(clinic, subject, values)],
    onSaved: onClose,
  });
  const words = useWords();
  return (
    <Sheet title={words.value(subject)} onClose={onClose}>
      <StepperField form={form} name="intervalDays" min={1} step={7} />
      <StepperField form={form} name="leadDays" />
      <TextField form={form} name="courseDays" kind="literal" hint={t("courseHint")} />
      {form.problem && <Notice tone="alarm" text={words.problemWithField(form.problem)} />}
      <Button label={t("save")} onPress={form.submit} />
    </Sheet>
  );
};

export const DefaultsScreen = () => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { clinic } = useClinic();
  const [editing, setEditing] = useState<ProtocolKey>();
  return (
    <Screen title={words.field("protocolDefaults")}>
      <Notice text={t("notice")} />
      <RowGroup>
        {PROTOCOL_KEYS.map((key) => {
          const { intervalDays, leadDays, courseDays } = timingOf(clinic, key);
          return (
            <ListRow
              key={key}
              icon={PROTOCOL_ICONS[kindOfKey(key).kind]}
              iconTint="mint"
              title={words.value(key)}
              detail={dotted(
                t("every", { days: intervalDays }),
                t("lead", { days: leadDays }),
                courseDays.length > 0 && t("course", { gaps: `+${courseDays.join(", +")}` }),
              )}
              onPress={() => setEditing(key)}
            />
          );
        })}
      </RowGroup>
      {editing && <DefaultSheet subject={editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
};
