import type { Stored } from "@equine/domain/model/entities";
import { create, isBlank, update } from "@equine/domain/model/writes";
import { stallionValues } from "@equine/domain/reproduction/entries/breedingEntry";
import { DayField } from "@/components/commons/forms/DayField";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { RecordField } from "@/components/commons/forms/RecordField";
import { StepperField } from "@/components/commons/forms/StepperField";
import { TextField } from "@/components/commons/forms/TextField";
import { WithRecord } from "@/components/commons/WithRecord";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useTexts, useWords } from "@/hooks/useWords";
import { textsOf } from "@/utils/formValues";
import { StallionFields } from "../entries/StallionFields";

const TEXTS = {
  name: ["Lote", "Lot"],
  qty: ["Pajuelas que entran", "Straws received"],
  owner: ["Propietario del semen", "Owner of the semen"],
  date: ["Fecha de recogida", "Date of collection"],
} as const;

const SemenLotForm = ({ lot, stallionId }: { lot?: Stored<"semenLot">; stallionId?: string }) => {
  const t = useTexts(TEXTS);
  const form = useRecordForm({
    draft: `semenLot/${lot?.id ?? stallionId}`,
    initial: {
      ...stallionValues(lot ?? { stallionId }),
      ...textsOf(lot, ["name", "clientId", "date", "semenCentre", "postThawMotility", "tankPlace"]),
      strawsPerDose: String(lot?.strawsPerDose ?? 4),
      qty: "",
    },
    act({ qty, ...values }, { qty: _, ...changed }) {
      if (lot) return [update("semenLot", lot, changed)];
      const made = create("semenLot", values);
      return isBlank(qty)
        ? [made]
        : [made, create("strawMovement", { semenLotId: made.payload.id, reason: "straws_in", qty })];
    },
    onSaved: useNavigate().back,
  });
  return (
    <FormScreen form={form} title={useWords().entity("semenLot")}>
      <TextField form={form} name="name" kind="code" label={t("name")} />
      <StallionFields form={form} />
      {!lot && <StepperField form={form} name="qty" label={t("qty")} min={1} />}
      <StepperField form={form} name="strawsPerDose" min={1} />
      <TextField form={form} name="tankPlace" />
      <RecordField optional form={form} name="clientId" entity="client" label={t("owner")} />
      <DayField form={form} name="date" label={t("date")} />
      <TextField form={form} name="semenCentre" kind="name" />
      <StepperField form={form} name="postThawMotility" step={5} max={100} />
    </FormScreen>
  );
};

export const SemenLotFormScreen = ({ lotId, stallionId }: { lotId?: string; stallionId?: string }) => (
  <WithRecord id={lotId} query={(read, id) => read.get("semenLot", id)}>
    {(lot) => <SemenLotForm lot={lot} stallionId={stallionId} />}
  </WithRecord>
);
