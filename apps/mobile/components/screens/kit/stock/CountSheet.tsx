import { number } from "@equine/domain/common/fields";
import { parseOrRefuse } from "@equine/domain/common/refusal";
import { findBatch } from "@equine/domain/kit/queries";
import { correctCount } from "@equine/domain/kit/stock/stock";
import type { Stored } from "@equine/domain/model/entities";
import { z } from "zod";
import { StepperField } from "@/components/commons/forms/StepperField";
import { SubmitButton } from "@/components/commons/forms/SubmitButton";
import { Sheet } from "@/components/commons/layout/Sheet";
import { useClinic } from "@/context/clinic";
import { useForm } from "@/hooks/useForm";
import { useTexts, useWords } from "@/hooks/useWords";

export const COUNT_TEXTS = {
  correct: ["Corregir el recuento", "Correct the count"],
  counted: ["Lo que hay en realidad", "What is really there"],
  save: ["Guardar el recuento", "Save the count"],
} as const;

const count = z.object({ qty: number(4, 0, 1_000_000) });

export const CountSheet = ({ item, onClose }: { item: Stored<"kitItem">; onClose(): void }) => {
  const t = useTexts(COUNT_TEXTS);
  const { store } = useClinic();
  const form = useForm({ qty: useWords().format.number(item.qty) }, async (values) => {
    const { qty } = parseOrRefuse(count, values);
    await store.save(async (read) => correctCount((await findBatch(read, item.id)) ?? item, qty));
    onClose();
  });
  return (
    <Sheet title={t("correct")} onClose={onClose}>
      <StepperField form={form} name="qty" label={t("counted")} hint={item.drug} />
      <SubmitButton form={form} label={t("save")} />
    </Sheet>
  );
};
