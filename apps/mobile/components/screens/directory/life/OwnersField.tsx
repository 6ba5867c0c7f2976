import { toggled } from "@equine/domain/common/lists";
import { splitMoney } from "@equine/domain/common/money";
import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import { View } from "react-native";
import { Button } from "@/components/commons/controls/Button";
import { NumberInput } from "@/components/commons/controls/NumberInput";
import { Field, type FieldProps, useField } from "@/components/commons/forms/Field";
import { AddRow } from "@/components/commons/lists/AddRow";
import { PickerSheet } from "@/components/commons/lists/PickerSheet";
import { Row } from "@/components/commons/Row";
import { Text } from "@/components/commons/Text";
import { useRecordOptions } from "@/hooks/useRecordOptions";
import { useTexts, useWords } from "@/hooks/useWords";

const TEXTS = {
  add: ["Añadir propietario", "Add an owner"],
  share: ["Parte de {{name}} (%)", "{{name}}'s share (%)"],
  remove: ["Quitar a {{name}}", "Remove {{name}}"],
} as const;

export interface TypedShare {
  clientId: string;
  percent: string;
}

/** Owners and their shares. Adding or removing one divides the horse evenly again. */
export const OwnersField = <Values extends FieldValues>(field: FieldProps<Values>) => {
  const t = useTexts(TEXTS);
  const { format } = useWords();
  const clients = useRecordOptions("client");
  const { frame, control } = useField<TypedShare[]>(field);
  const { value: owners, onChange, invalid } = control;
  const [isAdding, setAdding] = useState(false);
  const ids = owners.map(({ clientId }) => clientId);
  const toggle = (id: string) => {
    const next = toggled(ids, id);
    const percents =
      next.length > 0
        ? splitMoney(
            "100.00",
            next.map(() => 1),
          )
        : [];
    onChange(next.map((clientId, index) => ({ clientId, percent: format.number(percents[index] ?? 0) })));
  };
  return (
    <Field {...frame}>
      {owners.map(({ clientId, percent }) => {
        const name = clients.options?.find(({ id }) => id === clientId)?.title;
        return (
          <NumberInput
            key={clientId}
            selectTextOnFocus
            label={t("share", { name })}
            value={percent}
            invalid={invalid}
            after={<Text className="pr-3">%</Text>}
            onChangeText={(typed) =>
              onChange(owners.map((owner) => (owner.clientId === clientId ? { clientId, percent: typed } : owner)))
            }
            around={(input) => (
              <Row>
                <Text variant="strong" className="flex-1">
                  {name}
                </Text>
                <View className="w-28">{input}</View>
                <Button
                  iconOnly
                  kind="plain"
                  icon="close"
                  label={t("remove", { name })}
                  onPress={() => toggle(clientId)}
                />
              </Row>
            )}
          />
        );
      })}
      <AddRow icon="account-outline" label={t("add")} onPress={() => setAdding(true)} />
      {isAdding && (
        <PickerSheet title={t("add")} {...clients} selected={ids} onPick={toggle} onClose={() => setAdding(false)} />
      )}
    </Field>
  );
};
