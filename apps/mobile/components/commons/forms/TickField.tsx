import type { FieldValues } from "react-hook-form";
import { Icon } from "../Icon";
import { ListRow } from "../lists/ListRow";
import { type FieldProps, useField } from "./Field";

export const TickField = <Values extends FieldValues>(field: FieldProps<Values>) => {
  const { label, value, onChange } = useField<boolean>(field).control;
  const box = (
    <Icon name={value ? "checkbox-marked" : "checkbox-blank-outline"} colour={value ? "brand" : "edge"} size={30} />
  );
  return <ListRow title={label} detail={field.hint} checked={value} end={box} onPress={() => onChange(!value)} />;
};
