import type { Stored } from "@equine/domain/model/entities";
import { create, type Patch, update } from "@equine/domain/model/writes";
import { EMBRYO_AGES } from "@equine/domain/reproduction/details";
import { stallionValues } from "@equine/domain/reproduction/entries/breedingEntry";
import { findEmbryo } from "@equine/domain/reproduction/queries";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { StepperField } from "@/components/commons/forms/StepperField";
import { TickField } from "@/components/commons/forms/TickField";
import { Heading } from "@/components/commons/Heading";
import { WithRecord } from "@/components/commons/WithRecord";
import type { Form } from "@/hooks/useForm";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useRecords } from "@/hooks/useRecords";
import { useWords } from "@/hooks/useWords";
import { StallionFields } from "../entries/StallionFields";
import { Recipients } from "../mares/Synchrony";
import { EmbryoFields, type EmbryoValues, embryoValues } from "./EmbryoFields";

const EmbryoForm = ({ horseId, embryo }: { horseId: string; embryo?: Stored<"embryo"> }) => {
  const words = useWords();
  const donor = useRecords((read) => read.get("horse", horseId), [horseId]);
  const form = useRecordForm({
    draft: `embryo/${embryo?.id ?? horseId}`,
    initial: {
      ...stallionValues(embryo),
      ...embryoValues(embryo),
      embryoOrigin: embryo?.embryoOrigin ?? "icsi",
      embryoAgeDays: String(embryo?.embryoAgeDays ?? 6),
      embryoDiscarded: embryo?.embryoDiscarded ?? false,
    },
    act: (values, changed) => [
      embryo
        ? update("embryo", embryo, changed as Patch<"embryo">)
        : create("embryo", { ...(values as Patch<"embryo">), horseId }),
    ],
    onSaved: useNavigate().back,
  });
  const available = embryo && !embryo.transferId;
  return (
    <FormScreen form={form} title={words.entity("embryo")} subtitle={donor?.name}>
      {available && !embryo.embryoDiscarded && (
        <>
          <Recipients embryo={embryo} />
          <Heading title={words.entity("embryo")} />
        </>
      )}
      <StallionFields form={form} />
      <ChoiceField form={form} name="embryoOrigin" options={["flush", "icsi"]} />
      <StepperField form={form} name="embryoAgeDays" {...EMBRYO_AGES} />
      <EmbryoFields form={form as unknown as Form<EmbryoValues>} />
      {available && <TickField form={form} name="embryoDiscarded" />}
    </FormScreen>
  );
};

export const EmbryoFormScreen = ({ horseId, embryoId }: { horseId: string; embryoId?: string }) => (
  <WithRecord id={embryoId} query={(read, id) => findEmbryo(read, horseId, id)} keys={[horseId]}>
    {(embryo) => <EmbryoForm horseId={horseId} embryo={embryo} />}
  </WithRecord>
);
