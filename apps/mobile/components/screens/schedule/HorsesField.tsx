import { unique } from "@equine/domain/common/lists";
import type { Reader } from "@equine/domain/model/rules";
import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import { Button } from "@/components/commons/Button";
import { type FieldProps, useField } from "@/components/commons/forms/Field";
import { RecordField } from "@/components/commons/forms/RecordField";
import { PickerSheet } from "@/components/commons/PickerSheet";
import { useClinic } from "@/context/clinic";
import { useRecordOptions } from "@/hooks/useRecordOptions";
import { useTexts } from "@/hooks/useWords";

const TEXTS = { yard: ["Toda una cuadra", "A whole yard"] } as const;

export async function horsesAt(read: Reader, yardId: string | undefined): Promise<string[]> {
  const horses = yardId ? await read.list("horse") : [];
  return horses.filter((horse) => horse.yardId === yardId && horse.status === "active").map(({ id }) => id);
}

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
          onPick={async (yardId) => onChange(unique([...value, ...(await horsesAt(store, yardId))]))}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
};
