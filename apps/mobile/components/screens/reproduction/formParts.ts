import type { FieldValues } from "react-hook-form";
import type { Form } from "@/hooks/useForm";

/** One item of a list that a form holds, as a form of its own. */
export function itemForm<Name extends string, Item extends FieldValues, Values extends Record<Name, Item[]>>(
  form: Form<Values>,
  name: Name,
  item: Item,
  index: number,
): Form<Item> {
  const problem = form.problemAt(name);
  return {
    ...form,
    values: item,
    set: (field, value) =>
      form.set(
        name,
        form.values[name].map((old, at) => (at === index ? { ...old, [field]: value } : old)) as Values[Name],
      ),
    problemAt: (field) => (problem?.field === `${name}.${index}.${field}` ? problem : undefined),
  };
}
