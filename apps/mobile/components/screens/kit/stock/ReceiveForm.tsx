import { quantity } from "@equine/domain/common/fields";
import { readDay } from "@equine/domain/common/time";
import { receivePacks, unitsIn } from "@equine/domain/kit/stock/receiving";
import { isExpired } from "@equine/domain/kit/stock/stock";
import { DayField } from "@/components/commons/forms/DayField";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { StepperField } from "@/components/commons/forms/StepperField";
import { TextField } from "@/components/commons/forms/TextField";
import { Notice } from "@/components/commons/Notice";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts } from "@/hooks/useWords";
import { useKitWording } from "../kitWording";
import { ProductField } from "../products/ProductField";
import { VehicleField } from "./VehicleField";

const TEXTS = {
  title: ["Entrada al botiquín", "Add to the kit"],
  save: ["Añadir al botiquín", "Add to the kit"],
  packs: ["Envases", "Packs"],
  unknown: [
    "Es la primera vez que escaneas este producto. Dinos cuál es y se recordará.",
    "This product is new to the kit. Name it and it will be remembered.",
  ],
  partly: [
    "El código no trae el lote o la caducidad por separado. Compara con la caja y completa lo que falte.",
    "The code does not give both batch and expiry. Compare with the box and fill in what is missing.",
  ],
  unread: [
    "No se ha entendido esta parte del código: {{unread}}. Compara con la caja.",
    "This part of the code was not understood: {{unread}}. Compare with the box.",
  ],
  expired: [
    "Este lote está caducado: se guardará, pero no se podrá usar.",
    "This batch has expired: it will be stored, but cannot be used.",
  ],
} as const;

export type Pack = Partial<Record<"productId" | "gtin" | "batch" | "expiry" | "unread", string>>;
/** What stays the same from one pack to the next. */
export type Delivery = Record<"supplier" | "deliveryNote" | "vehicle", string>;

interface ReceiveFormProps {
  pack: Pack;
  delivery: Delivery | undefined;
  onSaved(delivery: Delivery, pack: Pack): void;
}

export const ReceiveForm = ({ pack, delivery, onSaved }: ReceiveFormProps) => {
  const t = useTexts(TEXTS);
  const { amount } = useKitWording();
  const today = useToday();
  const { productId = "", gtin, batch = "", expiry = "", unread } = pack;
  const form = useRecordForm({
    draft: `receive/${gtin ?? productId}/${batch}`,
    initial: { productId, batch, expiry, qty: "1", supplier: "", deliveryNote: "", vehicle: "", ...delivery },
    act: (values) => (read) => receivePacks(read, { ...values, gtin }),
    onSaved: ({ supplier, deliveryNote, vehicle, qty: _, ...same }) =>
      onSaved({ supplier, deliveryNote, vehicle }, { ...same, gtin }),
  });
  const product = useRecords((read) => read.get("product", form.values.productId), [form.values.productId]);
  const qty = quantity.safeParse(form.values.qty).data;
  return (
    <FormScreen form={form} title={t("title")} submitLabel={t("save")}>
      {gtin && !form.values.productId ? <Notice text={t("unknown")} /> : null}
      {unread ? <Notice tone="watch" text={t("unread", { unread })} /> : null}
      {gtin && !unread && !(batch && expiry) ? <Notice tone="watch" text={t("partly")} /> : null}
      <ProductField form={form} />
      <TextField form={form} name="batch" kind="literal" />
      <DayField form={form} name="expiry" isExpiry />
      {isExpired({ expiry: readDay(form.values.expiry) }, today) && <Notice tone="alarm" text={t("expired")} />}
      <StepperField
        form={form}
        name="qty"
        min={1}
        label={product?.packSize ? t("packs") : undefined}
        hint={product?.packSize && qty ? `= ${amount(unitsIn(qty, product), product.unit)}` : undefined}
      />
      <TextField form={form} name="supplier" kind="name" />
      <TextField form={form} name="deliveryNote" kind="code" />
      <VehicleField form={form} />
    </FormScreen>
  );
};
