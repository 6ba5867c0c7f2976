import { unique } from "@equine/domain/common/lists";
import { horseIdsAt } from "@equine/domain/schedule/booking";
import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import { Button } from "@/components/commons/controls/Button";
import { type FieldProps, useField } from "@/components/commons/forms/Field";
import { RecordField } from "@/components/commons/forms/RecordField";
import { PickerSheet } from "@/components/commons/lists/PickerSheet";
import { useClinic } from "@/context/clinic";
import { useRecordOptions } from "@/hooks/useRecordOptions";
import { useTexts } from "@/hooks/useWords";

const TEXTS = { yard: ["Toda una cuadra", "A whole yard"] } as const;

/** Picks horses one by one, or a yard's all at once. */
export const HorsesField = <Values extends FieldValues>(field: FieldProps<Values>) => {
  const t = useTexts(TEXTS);
  const { store } = useClinic();
  const { value, onChange } = useField<string[]>(field).control;
  const yards = useRecordOptions("yard").options;
  const [picking, setPicking] = useState(false);
  return (
    <>
      <RecordField {...field} entity="horse" />
      {Boolean(yards?.length) && (
        <Button kind="outline" icon="barn" label={t("yard")} onPress={() => setPicking(true)} />
      )}
      {picking && (
        <PickerSheet
          title={t("yard")}
          options={yards}
          onPick={async (yardId) => onChange(unique([...value, ...(await horseIdsAt(store, yardId))]))}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
};
