import type { Problem } from "@equine/domain/common/refusal";
import type { FieldValues } from "react-hook-form";
import type { Form } from "@/hooks/useForm";

/** Turns a problem at `list.index.field` into one at `field`, which is the name that the entry's own form uses. */
export const problemWithinEntry = (problem: Problem): Problem => ({
  ...problem,
  field: problem.field?.split(".").slice(2).join(".") || undefined,
});

/** One entry of a list in a form, as a form of its own, so that the usual fields can edit it. */
export function listEntryForm<Values extends FieldValues, List extends keyof Values & string>(
  form: Form<Values>,
  list: List,
  index: number,
): Form<Values[List][number]> & { remove(): void } {
  const entries = form.values[list] as Values[List][number][];
  const setAll = (next: unknown[]) => form.set(list, next as Values[List]);
  const problem = form.problemAt(list);
  return {
    ...form,
    values: entries[index],
    set: (name, value) => setAll(entries.map((entry, at) => (at === index ? { ...entry, [name]: value } : entry))),
    problemAt: (name) =>
      `${problem?.field}.`.startsWith(`${list}.${index}.${name}.`) ? problem && problemWithinEntry(problem) : undefined,
    // Enter in one entry's field must not finish the whole visit.
    submit: () => Promise.resolve(),
    remove: () => setAll(entries.filter((_, at) => at !== index)),
  };
}
