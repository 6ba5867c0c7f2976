import { byId } from "@equine/domain/common/lists";
import { stockByProduct } from "@equine/domain/kit/stock/stock";
import { dotted } from "@equine/domain/language/formats";
import type { Stored } from "@equine/domain/model/entities";
import { PickerField } from "@/components/commons/forms/PickerField";
import type { Form } from "@/hooks/useForm";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts } from "@/hooks/useWords";
import { useKitWording } from "../kitWording";
import type { TreatmentValues } from "./treatmentView";

const TEXTS = {
  batch: ["Medicamento y lote", "Medicine and batch"],
  left: ["quedan {{amount}}", "{{amount}} left"],
} as const;

interface BatchFieldProps {
  form: Form<TreatmentValues>;
  /** The dose's own batch, which is offered even if it has run out. */
  item: Stored<"kitItem">;
  /** An invoice names the product but not the batch, so an invoiced dose can still take another batch of it. */
  isProductFixed?: boolean;
}

export const BatchField = ({ form, item, isProductFixed }: BatchFieldProps) => {
  const t = useTexts(TEXTS);
  const wording = useKitWording();
  const today = useToday();
  const stocks = useRecords((read) => stockByProduct(read, today), [today]) ?? [];
  const stocked = stocks
    .filter(({ key }) => !isProductFixed || key === item.productId)
    .flatMap(({ medicine: { unit }, batches }) =>
      batches.map((batch) => ({ ...batch, left: t("left", { amount: wording.amount(batch.qty, unit) }) })),
    );
  return (
    <PickerField
      form={form}
      name="kitItemId"
      label={t("batch")}
      options={Array.from(byId([{ ...item, left: "" }, ...stocked]).values(), (batch) => ({
        id: batch.id,
        title: dotted(batch.drug, wording.batch({ batch: batch.batch, vehicle: batch.vehicle })),
        detail: batch.left,
      }))}
    />
  );
};
