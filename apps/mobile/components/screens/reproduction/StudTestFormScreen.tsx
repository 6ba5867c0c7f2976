import type { Stored } from "@equine/domain/model/entities";
import { horseGroup } from "@equine/domain/model/groups";
import { createOrUpdate } from "@equine/domain/model/writes";
import { DISEASES } from "@equine/domain/reproduction/details";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { DayField } from "@/components/commons/forms/DayField";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { TickField } from "@/components/commons/forms/TickField";
import { WithRecord } from "@/components/commons/WithRecord";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useToday } from "@/hooks/useToday";
import { useWords } from "@/hooks/useWords";

const StudTestForm = ({ horseId, test }: { horseId: string; test?: Stored<"studTest"> }) => {
  const today = useToday();
  const form = useRecordForm({
    draft: `studTest/${test?.id ?? horseId}`,
    initial: {
      studDisease: test?.studDisease ?? DISEASES[0],
      date: test?.date ?? today,
      testPositive: test?.testPositive ?? false,
    },
    act: (values) => [createOrUpdate("studTest", test, { ...values, horseId })],
    onSaved: useNavigate().back,
  });
  return (
    <FormScreen form={form} title={useWords().entity("studTest")}>
      <ChoiceField form={form} name="studDisease" options={DISEASES} />
      <DayField form={form} name="date" shortcuts={[-1, 0]} />
      <TickField form={form} name="testPositive" />
    </FormScreen>
  );
};

export const StudTestFormScreen = ({ horseId, testId }: { horseId: string; testId?: string }) => (
  <WithRecord entity="studTest" id={testId} group={horseGroup(horseId)}>
    {(test) => <StudTestForm horseId={horseId} test={test} />}
  </WithRecord>
);
