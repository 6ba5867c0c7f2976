import type { Stored } from "@equine/domain/model/entities";
import { createOrUpdate } from "@equine/domain/model/writes";
import { STUD_DISEASES } from "@equine/domain/reproduction/details";
import { findStudTest } from "@equine/domain/reproduction/queries";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { DayField } from "@/components/commons/forms/DayField";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { TickField } from "@/components/commons/forms/TickField";
import { MenuAction } from "@/components/commons/menu/ScreenMenu";
import { WithRecord } from "@/components/commons/WithRecord";
import { useDelete } from "@/hooks/useDelete";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";

const TEXTS = {
  remove: ["Borrar esta prueba", "Delete this test"],
  removed: ["Prueba borrada.", "Test deleted."],
} as const;

const StudTestForm = ({ horseId, test }: { horseId: string; test?: Stored<"studTest"> }) => {
  const t = useTexts(TEXTS);
  const { back } = useNavigate();
  const deleteRecord = useDelete();
  const horse = useRecords((read) => read.get("horse", horseId), [horseId]);
  const today = useToday();
  const form = useRecordForm({
    draft: `studTest/${test?.id ?? horseId}`,
    initial: {
      studDisease: test?.studDisease ?? STUD_DISEASES[0],
      date: test?.date ?? today,
      testPositive: test?.testPositive ?? false,
    },
    act: (values) => [createOrUpdate("studTest", test, { ...values, horseId })],
    onSaved: back,
  });
  return (
    <FormScreen form={form} title={useWords().entity("studTest")} subtitle={horse?.name}>
      <ChoiceField form={form} name="studDisease" options={STUD_DISEASES} />
      <DayField form={form} name="date" shortcuts={[-1, 0]} />
      <TickField form={form} name="testPositive" />
      {test && (
        <MenuAction
          danger
          icon="delete-outline"
          label={t("remove")}
          onPress={() => deleteRecord("studTest", test, t("removed"))}
        />
      )}
    </FormScreen>
  );
};

export const StudTestFormScreen = ({ horseId, testId }: { horseId: string; testId?: string }) => (
  <WithRecord id={testId} query={(read, id) => findStudTest(read, horseId, id)} keys={[horseId]}>
    {(test) => <StudTestForm horseId={horseId} test={test} />}
  </WithRecord>
);
