import { newId } from "@equine/domain/common/ids";
import { sortBy } from "@equine/domain/common/lists";
import { fold } from "@equine/domain/common/search";
import { STARTER_PRODUCTS } from "@equine/domain/kit/products/starterProducts";
import { say } from "@equine/domain/language/phrases";
import type { FieldValues } from "react-hook-form";
import { PickerField } from "@/components/commons/forms/PickerField";
import type { Form } from "@/hooks/useForm";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useLanguage, useTexts } from "@/hooks/useWords";

const TEXTS = {
  starter: ["Lista inicial · compruébalo en el prospecto", "Starter list · check it against the label"],
} as const;
const STARTER = "starter:";

/** Picks a product. A starter substance or a new name opens the product's form first, to be checked against the label. */
export const ProductField = <Values extends FieldValues>({ form }: { form: Form<Values> }) => {
  const t = useTexts(TEXTS);
  const language = useLanguage();
  const { open } = useNavigate();
  const products = useRecords(async (read) => (await read.list("product")).filter(({ archived }) => !archived));
  const startProduct = (from: { starter?: string; name?: string }) => {
    const productId = newId();
    open("ProductForm", { productId, ...from });
    return productId;
  };
  const options = products && [
    ...sortBy(products, ({ name }) => fold(name)).map(({ id, name, substance }) => ({
      id,
      title: name,
      detail: substance,
    })),
    ...sortBy(STARTER_PRODUCTS, ({ name }) => fold(say(name, language)))
      .filter(({ name }) => !products.some((product) => product.name === say(name, language)))
      .map(({ name }) => ({ id: STARTER + name[0], title: say(name, language), detail: t("starter") })),
  ];
  const set = (name: string, id: string) =>
    form.set(
      name,
      (id.startsWith(STARTER) ? startProduct({ starter: id.slice(STARTER.length) }) : id) as Values[string],
    );
  return (
    <PickerField
      form={{ ...form, set }}
      name="productId"
      options={options}
      onCreate={(name) => Promise.resolve(startProduct({ name }))}
    />
  );
};
