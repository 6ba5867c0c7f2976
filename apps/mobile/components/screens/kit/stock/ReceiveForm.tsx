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
import { rightNow, useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { useKitWording } from "../kitWording";
import { ProductField } from "../products/ProductField";
import { VehicleField } from "./VehicleField";

const TEXTS = {
  title: ["Entrada al botiquín", "Add to the kit"],
  save: ["Añadir al botiquín", "Add to the kit"],
  packs: ["Envases", "Packs"],
  size: ["Tamaño de este envase", "Size of this pack"],
  cost: ["Coste de este envase sin IVA", "Cost of this pack before VAT"],
  usual: ["Vacío, el habitual: {{value}}", "If empty, the usual: {{value}}"],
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

export type Pack = Partial<
  Record<"productId" | "gtin" | "batch" | "expiry" | "unread" | "packSize" | "packCost", string>
>;
/** What stays the same from one pack to the next. */
export type Delivery = Record<"supplier" | "deliveryNote" | "vehicle" | "date", string>;

interface ReceiveFormProps {
  pack: Pack;
  delivery: Delivery | undefined;
  onSaved(delivery: Delivery, pack: Pack): void;
}

export const ReceiveForm = ({ pack, delivery, onSaved }: ReceiveFormProps) => {
  const t = useTexts(TEXTS);
  const { amount } = useKitWording();
  const { format, field } = useWords();
  const today = useToday();
  const { productId = "", gtin, batch = "", expiry = "", unread, packSize = "", packCost = "" } = pack;
  const form = useRecordForm({
    draft: `receive/${gtin ?? productId}/${batch}`,
    initial: {
      productId,
      batch,
      expiry,
      qty: "1",
      packSize,
      packCost,
      date: today,
      supplier: "",
      deliveryNote: "",
      vehicle: "",
      ...delivery,
    },
    act: (values) => (read) => receivePacks(read, { ...values, gtin }, rightNow()),
    onSaved: ({ supplier, deliveryNote, vehicle, date, qty: _, ...same }) =>
      onSaved({ supplier, deliveryNote, vehicle, date }, { ...same, gtin }),
  });
  const product = useRecords((read) => read.get("product", form.values.productId), [form.values.productId]);
  const qty = quantity.safeParse(form.values.qty).data;
  const size = quantity.safeParse(form.values.packSize).data ?? product?.packSize;
  const usual = (value: string | undefined) => value && t("usual", { value });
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
        label={size ? t("packs") : undefined}
        hint={product && size && qty ? `= ${amount(unitsIn(qty, { packSize: size }), product.unit)}` : undefined}
      />
      <TextField
        form={form}
        name="packSize"
        kind="decimal"
        label={t("size")}
        hint={usual(product?.packSize ? amount(product.packSize, product.unit) : undefined)}
      />
      <TextField
        form={form}
        name="packCost"
        kind="decimal"
        label={t("cost")}
        hint={size === product?.packSize ? usual(product?.packCost && format.money(product.packCost)) : undefined}
      />
      <DayField form={form} name="date" label={field("receivedOn")} shortcuts={[-1, 0]} />
      <TextField form={form} name="supplier" kind="name" />
      <TextField form={form} name="deliveryNote" kind="code" />
      <VehicleField form={form} />
    </FormScreen>
  );
};
