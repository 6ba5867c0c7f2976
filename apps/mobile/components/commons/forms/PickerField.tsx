import { toggled } from "@equine/domain/common/lists";
import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import { useTexts } from "@/hooks/useWords";
import { Tappable } from "../controls/Tappable";
import { Icon } from "../Icon";
import { PickerSheet, type PickerSheetProps } from "../lists/PickerSheet";
import { Text } from "../Text";
import { Field, type FieldProps, useField } from "./Field";

const TEXTS = { choose: ["Elegir", "Choose"] } as const;

type PickerFieldProps<Values extends FieldValues> = FieldProps<Values> &
  Pick<PickerSheetProps, "options" | "onCreate"> & { optional?: boolean };

/** Picks one id, or several when the field holds a list. An optional one is cleared by picking it again. */
export const PickerField = <Values extends FieldValues>({
  options,
  onCreate,
  optional,
  ...field
}: PickerFieldProps<Values>) => {
  const t = useTexts(TEXTS);
  const { frame, control } = useField<string | string[]>(field);
  const { label, value, onChange, invalid } = control;
  const [open, setOpen] = useState(false);
  const many = Array.isArray(value);
  const selected = many ? value : [value];
  const shown = options?.flatMap(({ id, title }) => (selected.includes(id) ? title : [])).join(", ");
  return (
    <Field {...frame}>
      <Tappable
        aria-label={`${label}: ${shown || t("choose")}`}
        onPress={() => setOpen(true)}
        className={`flex-row items-center gap-2 rounded-xl border bg-white px-3.5 py-2 ${invalid ? "border-alarm" : "border-edge"}`}
      >
        <Text colour={shown ? "ink" : "muted"} numberOfLines={3} className="flex-1">
          {shown || t("choose")}
        </Text>
        <Icon name="chevron-down" />
      </Tappable>
      {open && (
        <PickerSheet
          title={label}
          options={options}
          selected={selected}
          many={many}
          onCreate={onCreate}
          onPick={(id) => onChange(many ? toggled(value, id) : optional && id === value ? "" : id)}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
};
