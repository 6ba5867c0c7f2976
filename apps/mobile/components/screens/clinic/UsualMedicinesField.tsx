import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import { Card } from "@/components/commons/Card";
import { Button } from "@/components/commons/controls/Button";
import { Stepper } from "@/components/commons/controls/Stepper";
import { Field, type FieldProps, useField } from "@/components/commons/forms/Field";
import { AddRow } from "@/components/commons/lists/AddRow";
import { PickerSheet } from "@/components/commons/lists/PickerSheet";
import { Row } from "@/components/commons/Row";
import { Text } from "@/components/commons/Text";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";

const TEXTS = {
  add: ["Añadir medicamento", "Add a medicine"],
  remove: ["Quitar {{name}}", "Remove {{name}}"],
  hint: [
    "Por caballo. En la visita salen ya puestos, del lote que caduca antes.",
    "For each horse. A visit starts with them filled in, from the batch that expires first.",
  ],
} as const;

export const UsualMedicinesField = <Values extends FieldValues>(field: FieldProps<Values>) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { frame, control } = useField<{ productId: string; qty: string }[]>({ ...field, hint: t("hint") });
  const { value: usual, onChange } = control;
  const [picking, setPicking] = useState(false);
  const products = useRecords((read) => read.list("product")) ?? [];
  if (products.length === 0) return null;
  return (
    <Field {...frame}>
      {usual.map(({ productId, qty }, at) => {
        const product = products.find(({ id }) => id === productId);
        const label = product ? `${product.name} (${words.value(product.unit)})` : "";
        return (
          <Card key={productId}>
            <Row>
              <Text variant="strong" className="flex-1">
                {label}
              </Text>
              <Button
                iconOnly
                kind="plain"
                icon="close"
                label={t("remove", { name: label })}
                onPress={() => onChange(usual.filter((_, other) => other !== at))}
              />
            </Row>
            <Stepper
              label={label}
              value={qty}
              onChange={(typed) =>
                onChange(usual.map((each, other) => (other === at ? { productId, qty: typed } : each)))
              }
            />
          </Card>
        );
      })}
      <AddRow icon="pill" label={t("add")} onPress={() => setPicking(true)} />
      {picking && (
        <PickerSheet
          title={frame.label}
          options={products
            .filter(({ id, archived }) => !archived && !usual.some(({ productId }) => productId === id))
            .map(({ id, name }) => ({ id, title: name }))}
          onPick={(productId) => onChange([...usual, { productId, qty: "1" }])}
          onClose={() => setPicking(false)}
        />
      )}
    </Field>
  );
};
