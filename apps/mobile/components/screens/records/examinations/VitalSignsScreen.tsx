import type { Stored } from "@equine/domain/model/entities";
import { createOrUpdate, type Patch } from "@equine/domain/model/writes";
import { GUT_SOUNDS, MUCOSA } from "@equine/domain/records/examinations/examLists";
import { VITAL_SIGNS } from "@equine/domain/records/examinations/vitalSigns";
import { vitalSignsContext } from "@equine/domain/records/queries";
import { Stepper } from "@/components/commons/controls/Stepper";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { Field } from "@/components/commons/forms/Field";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { MenuAction } from "@/components/commons/menu/ScreenMenu";
import { Missing } from "@/components/commons/Missing";
import { useDelete } from "@/hooks/useDelete";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useRecords } from "@/hooks/useRecords";
import { rightNow } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";

const TEXTS = {
  before: ["Antes: {{value}}", "Before: {{value}}"],
  normal: ["Adulto en reposo: {{low}}–{{high}}", "Adult at rest: {{low}}–{{high}}"],
  remove: ["Quitar esta toma", "Remove this reading"],
  removed: ["Toma quitada.", "Reading removed."],
} as const;

type Signs = Stored<"vitalSigns">;

interface SignsFormProps {
  horse: Stored<"horse">;
  visitId: string | undefined;
  signs: Signs | undefined;
  previous: Signs | undefined;
}

const SignsForm = ({ horse, visitId, signs, previous }: SignsFormProps) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { back } = useNavigate();
  const deleteRecord = useDelete();
  const { number } = words.format;
  const typed = (value: number | undefined) => (value === undefined ? "" : number(value));
  const form = useRecordForm({
    draft: `vitalSigns/${signs?.id ?? horse.id}`,
    initial: {
      heartRate: typed(signs?.heartRate),
      breathRate: typed(signs?.breathRate),
      temperatureC: typed(signs?.temperatureC),
      refillSeconds: typed(signs?.refillSeconds),
      mucosa: signs?.mucosa ?? "",
      gutSounds: signs?.gutSounds ?? "",
    },
    act: (_, changed) => [
      createOrUpdate("vitalSigns", signs, {
        ...(changed as Patch<"vitalSigns">),
        ...(!signs && { horseId: horse.id, visitId }),
      }),
    ],
    onSaved: back,
  });
  return (
    <FormScreen form={form} title={words.entity("vitalSigns")} subtitle={horse.name}>
      {VITAL_SIGNS.map(({ name, resting: [low, high], usual, step }) => {
        const [label, value, before] = [words.field(name), form.values[name], previous?.[name]];
        const hint =
          before === undefined
            ? t("normal", { low: number(low), high: number(high) })
            : t("before", { value: number(before) });
        return (
          <Field key={name} label={label} hint={hint} problem={form.problemAt(name)}>
            {/* A sign stays blank until it is touched, so that nothing unmeasured is recorded. */}
            <Stepper
              label={label}
              value={value}
              step={step}
              start={before ?? usual}
              onChange={(text) => form.set(name, text)}
            />
          </Field>
        );
      })}
      <ChoiceField form={form} name="mucosa" options={MUCOSA} />
      <ChoiceField form={form} name="gutSounds" options={GUT_SOUNDS} />
      {signs && (
        <MenuAction
          danger
          icon="delete-outline"
          label={t("remove")}
          onPress={() => deleteRecord("vitalSigns", signs, t("removed"))}
        />
      )}
    </FormScreen>
  );
};

export const VitalSignsScreen = ({
  horseId,
  visitId,
  signsId,
}: {
  horseId: string;
  visitId?: string;
  signsId?: string;
}) => {
  const found = useRecords(
    async (read) => ({
      horse: await read.get("horse", horseId),
      ...(await vitalSignsContext(read, { horseId, visitId, signsId }, rightNow())),
    }),
    [horseId, visitId, signsId],
  );
  if (!found?.horse || (signsId && !found.signs)) return <Missing loaded={found} />;
  return <SignsForm {...found} horse={found.horse} />;
};
