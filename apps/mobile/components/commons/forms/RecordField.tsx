import type { FieldValues } from "react-hook-form";
import { type Nameable, useRecordOptions } from "@/hooks/useRecordOptions";
import type { FieldProps } from "./Field";
import { PickerField } from "./PickerField";

/** Picks among the clinic's horses, clients or yards. A client or a yard can be added by its name on the spot. */
export const RecordField = <Values extends FieldValues>({
  entity,
  ...field
}: FieldProps<Values> & { entity: Nameable; optional?: boolean }) => (
  <PickerField {...field} {...useRecordOptions(entity)} />
);
