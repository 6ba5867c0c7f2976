import { ORDINARY_RATE, VAT_RATES } from "@equine/domain/billing/fields";
import { ANTIBIOTIC_CLASSES, COMPETITION_CLASSES, FOOD_CLASSES, UNITS } from "@equine/domain/kit/choices";
import { classesBySubstance, STARTER_PRODUCTS } from "@equine/domain/kit/products/starterProducts";
import { say } from "@equine/domain/language/phrases";
import type { Stored } from "@equine/domain/model/entities";
import { create, update } from "@equine/domain/model/writes";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { TextField } from "@/components/commons/forms/TextField";
import { TickField } from "@/components/commons/forms/TickField";
import { Heading } from "@/components/commons/Heading";
import { Notice } from "@/components/commons/Notice";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";
import { fieldsAsInputText } from "../fieldsAsInputText";
import { RouteField } from "./RouteField";

const TEXTS = {
  save: ["Guardar el producto", "Save the product"],
  check: [
    "Los datos de la lista inicial no están verificados. Compáralos con el prospecto y con la lista vigente de la federación.",
    "The starter list is not verified. Compare it with the label and with the federation's current list.",
  ],
  label: ["Del prospecto", "From the label"],
  rules: ["Restricciones", "Restrictions"],
  prices: ["Precio y existencias", "Price and stock"],
  unitPrice: ["Precio sin IVA por unidad", "Price per unit before VAT"],
  otherUnit: [
    "Si no va en miligramos. Por ejemplo: 300.000 UI/ml.",
    "If it is not in milligrams. For example: 300.000 UI/ml.",
  ],
  antimicrobial: [
    "Contra protozoos, hongos o virus. Su receta vale cinco días.",
    "Against protozoa, fungi or viruses. Its prescription lasts five days.",
  ],
  zero: [
    "Escribe 0 si el prospecto dice cero. Vacío si es de uso humano o para mascotas.",
    "Enter 0 if the label says zero. Leave it empty if it is for people or pets.",
  ],
  clearance: [
    "Tu criterio: el tiempo de detección más un margen. Vacío si no tienes el dato.",
    "Your judgement: the detection time plus a margin. Empty if you have no figure.",
  ],
  vat: [
    "Lo que administras o cedes lleva el IVA del servicio, no el reducido de la farmacia.",
    "What you give or hand over carries the service's VAT, not the pharmacy's reduced rate.",
  ],
  cost: [
    "Para cobrar a precio de coste lo que cedas. Cada lote conserva el coste con el que entró.",
    "For billing at cost what you hand over. Each batch keeps the cost at which it came in.",
  ],
} as const;

const TYPED = [
  "substance",
  "pharmaForm",
  "packSize",
  "strength",
  "labelledStrength",
  "mgPerKg",
  "route",
  "withdrawalDays",
  "clearanceDays",
  "unitPrice",
  "packCost",
  "minStock",
] as const;

interface ProductParams {
  productId: string;
  /** The Spanish name of a starter substance. */
  starter?: string;
  name?: string;
}

const ProductForm = ({ product, productId, starter, name }: ProductParams & { product?: Stored<"product"> }) => {
  const t = useTexts(TEXTS);
  const { language, format, entity } = useWords();
  const { back } = useNavigate();
  const from = STARTER_PRODUCTS.find((each) => each.name[0] === starter);
  const known: Partial<Stored<"product">> = product ?? {
    name: from ? say(from.name, language) : name,
    substance: from?.name[0],
    ...(from?.classes ?? classesBySubstance({ name: name ?? "" })),
  };
  const usual = classesBySubstance({ ...known, name: known.name ?? "" });
  const form = useRecordForm({
    draft: `product/${product?.id ?? starter ?? name}`,
    initial: {
      name: known.name ?? "",
      ...fieldsAsInputText(known, TYPED, language),
      unit: known.unit ?? "millilitres",
      antibioticClass: known.antibioticClass ?? "not_antibiotic",
      competitionClass: known.competitionClass ?? "fei_unchecked",
      foodClass: known.foodClass ?? "food_unchecked",
      narcotic: known.narcotic ?? false,
      psychotropic: known.psychotropic ?? usual.psychotropic ?? false,
      antimicrobial: known.antimicrobial ?? usual.antimicrobial ?? false,
      vatRate: known.vatRate ?? ORDINARY_RATE,
      archived: known.archived ?? false,
    },
    act: (values, changed) => [
      product ? update("product", product, changed) : create("product", { ...values, id: productId }),
    ],
    onSaved: back,
  });
  return (
    <FormScreen form={form} title={entity("product")} subtitle={product?.name} submitLabel={t("save")}>
      {from && <Notice tone="watch" text={t("check")} />}
      <TextField form={form} name="name" />
      <ChoiceField form={form} name="unit" options={UNITS} />
      <TextField form={form} name="packSize" kind="decimal" />
      <Heading title={t("label")} />
      <TextField form={form} name="substance" />
      <TextField form={form} name="pharmaForm" />
      <TextField form={form} name="strength" kind="decimal" />
      <TextField form={form} name="labelledStrength" hint={t("otherUnit")} />
      <TextField form={form} name="mgPerKg" kind="decimal" />
      <RouteField form={form} />
      <TextField form={form} name="withdrawalDays" kind="digits" hint={t("zero")} />
      <Heading title={t("rules")} />
      <ChoiceField form={form} name="antibioticClass" options={ANTIBIOTIC_CLASSES} />
      <ChoiceField form={form} name="foodClass" options={FOOD_CLASSES} />
      <ChoiceField form={form} name="competitionClass" options={COMPETITION_CLASSES} />
      <TextField form={form} name="clearanceDays" kind="digits" hint={t("clearance")} />
      <TickField form={form} name="narcotic" />
      <TickField form={form} name="psychotropic" />
      <TickField form={form} name="antimicrobial" hint={t("antimicrobial")} />
      <Heading title={t("prices")} />
      <TextField form={form} name="unitPrice" kind="decimal" label={t("unitPrice")} />
      <TextField form={form} name="packCost" kind="decimal" hint={t("cost")} />
      <ChoiceField
        form={form}
        name="vatRate"
        hint={t("vat")}
        options={VAT_RATES.map((value) => ({ value, label: format.percent(value) }))}
      />
      <TextField form={form} name="minStock" kind="decimal" />
      {product && <TickField form={form} name="archived" />}
    </FormScreen>
  );
};

/** An id that no product has yet creates one, so the screen that opened this knows it beforehand. */
export const ProductFormScreen = (params: ProductParams) => {
  const found = useRecords(
    async (read) => ({ product: await read.get("product", params.productId) }),
    [params.productId],
  );
  return found ? <ProductForm {...params} {...found} /> : null;
};
