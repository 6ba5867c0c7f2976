import { unique } from "@equine/domain/common/lists";
import { vehiclesOfBatches } from "@equine/domain/kit/queries";
import type { FieldValues } from "react-hook-form";
import { PickerField } from "@/components/commons/forms/PickerField";
import type { Form } from "@/hooks/useForm";
import { useRecords } from "@/hooks/useRecords";
import { useTexts } from "@/hooks/useWords";

const TEXTS = { main: ["Botiquín principal", "Main kit"] } as const;

/** A vehicle is only a name on its batches, so typing a new one is all it takes to add it. */
export const VehicleField = <Values extends FieldValues>({ form, label }: { form: Form<Values>; label?: string }) => {
  const t = useTexts(TEXTS);
  const known = useRecords(vehiclesOfBatches);
  const names = unique(["", ...(known ?? []), form.values.vehicle as string]);
  return (
    <PickerField
      form={form}
      name="vehicle"
      label={label}
      options={names.map((name) => ({ id: name, title: name || t("main") }))}
      onCreate={(name) => Promise.resolve(name)}
    />
  );
};
