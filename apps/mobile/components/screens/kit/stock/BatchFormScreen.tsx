import { readMedicine } from "@equine/domain/kit/products/medicine";
import { findBatch } from "@equine/domain/kit/queries";
import type { Stored } from "@equine/domain/model/entities";
import { create, update } from "@equine/domain/model/writes";
import { Button } from "@/components/commons/controls/Button";
import { DayField } from "@/components/commons/forms/DayField";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { StepperField } from "@/components/commons/forms/StepperField";
import { TextField } from "@/components/commons/forms/TextField";
import { WithRecord } from "@/components/commons/WithRecord";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";
import { useKitWording } from "../kitWording";
import { VehicleField } from "./VehicleField";

export const BATCH_ACTIONS = {
  waste: ["Desechar", "Waste"],
  transfer_out: ["Traspasar", "Transfer"],
  edit: ["Corregir lote o caducidad", "Correct batch or expiry"],
} as const;

const TEXTS = {
  ...BATCH_ACTIONS,
  to: ["A qué vehículo", "To which vehicle"],
  qty: ["Cantidad ({{unit}})", "Quantity ({{unit}})"],
  left: ["Quedan {{amount}}", "{{amount}} left"],
  usual: ["Vacío, el del producto.", "If empty, the product's."],
  all: ["Todo lo que queda", "All that is left"],
} as const;

export type BatchAction = keyof typeof BATCH_ACTIONS;

const BatchForm = ({ item, action }: { item: Stored<"kitItem">; action: BatchAction }) => {
  const t = useTexts(TEXTS);
  const { format, value, field } = useWords();
  const wording = useKitWording();
  const { back } = useNavigate();
  const { unit = "units" } = useRecords((read) => readMedicine(read, item), [item.id], [item]) ?? {};
  const form = useRecordForm({
    draft: `batch/${item.id}/${action}`,
    initial: {
      qty: "",
      vehicle: "",
      note: "",
      batch: item.batch ?? "",
      expiry: item.expiry ?? "",
      packSize: item.packSize ? format.number(item.packSize) : "",
      packCost: item.packCost ? format.number(item.packCost) : "",
    },
    act: ({ qty, vehicle, note }, changed) => [
      action === "edit"
        ? update("kitItem", item, changed)
        : create("kitMovement", { kitItemId: item.id, reason: action, qty, vehicle, note }),
    ],
    onSaved: back,
  });
  return (
    <FormScreen form={form} title={t(action)} subtitle={`${item.drug} · ${wording.batch(item)}`}>
      {action === "edit" ? (
        <>
          <TextField form={form} name="batch" kind="literal" />
          <DayField form={form} name="expiry" isExpiry />
          <TextField form={form} name="packSize" kind="decimal" hint={t("usual")} />
          <TextField form={form} name="packCost" kind="decimal" />
        </>
      ) : (
        <>
          <StepperField
            form={form}
            name="qty"
            max={item.qty}
            label={t("qty", { unit: value(unit) })}
            hint={t("left", { amount: wording.amount(item.qty, unit) })}
          />
          <Button kind="plain" label={t("all")} onPress={() => form.set("qty", format.number(item.qty))} />
          {action === "waste" ? (
            <TextField form={form} name="note" label={field("reason")} />
          ) : (
            <VehicleField form={form} label={t("to")} />
          )}
        </>
      )}
    </FormScreen>
  );
};

export const BatchFormScreen = ({ kitItemId, action }: { kitItemId: string; action: BatchAction }) => (
  <WithRecord id={kitItemId} query={findBatch}>
    {(item) => item && <BatchForm item={item} action={action} />}
  </WithRecord>
);
