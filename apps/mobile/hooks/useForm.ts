import type { Problem } from "@equine/domain/common/refusal";
import { problemsOf } from "@equine/sync/reporting";
import { dequal } from "dequal";
import { useRef, useState } from "react";
import { type DefaultValues, type FieldValues, type Path, useForm as useHookForm, useWatch } from "react-hook-form";
import { feelSaved } from "@/services/feelSaves";
import { haptic } from "@/services/haptics";

export interface Form<Values extends FieldValues> {
  values: Values;
  set<Name extends keyof Values & string>(name: Name, value: Values[Name]): void;
  problemAt(name: keyof Values & string): Problem | undefined;
  /** To show by the button: a problem that belongs to none of the fields, or to one that may be out of sight. */
  problem: Problem | undefined;
  busy: boolean;
  submit(): Promise<void>;
  /** Set while the form shows something typed earlier and not saved. */
  discardDraft?: () => void;
}

const FIELDS_IN_SIGHT = 4;

/** The values that the user changed. An edit saves only these, so it cannot undo what a colleague changed meanwhile. */
export const changedValues = <Values extends FieldValues>(initial: Values, values: Values) =>
  Object.fromEntries(
    Object.entries(values).filter(([name, value]) => !dequal(value, initial[name])),
  ) as Partial<Values>;

/** The rules do the checking. When `onSubmit` throws a `Refusal`, each problem shows beside its field and the input stays. */
export function useForm<Values extends FieldValues>(
  initial: Values,
  onSubmit: (values: Values, changed: Partial<Values>) => Promise<unknown>,
): Form<Values> & { initial: Values } {
  const [first] = useState(initial);
  const form = useHookForm<Values>({ defaultValues: first as DefaultValues<Values> });
  const values = useWatch({ control: form.control }) as Values;
  const [problems, setProblems] = useState<Problem[]>([]);
  const [busy, setBusy] = useState(false);
  const submitting = useRef(false);
  const fieldOf = ({ field }: Problem) => field?.split(".")[0] ?? "";
  const fieldIndexOf = (problem: Problem) => Object.keys(first).indexOf(fieldOf(problem));

  return {
    initial: first,
    values,
    busy,
    set(name, value) {
      form.setValue(name as string as Path<Values>, value);
      // Any field may be the one that mends a problem of the whole form.
      setProblems((shown) => shown.filter((problem) => fieldIndexOf(problem) >= 0 && fieldOf(problem) !== name));
    },
    problemAt: (name) => problems.find((problem) => fieldOf(problem) === name),
    problem:
      problems.find((problem) => fieldIndexOf(problem) < 0) ??
      problems.find((problem) => fieldIndexOf(problem) >= FIELDS_IN_SIGHT),
    async submit() {
      if (submitting.current) return;
      submitting.current = true;
      setBusy(true);
      setProblems([]);
      try {
        await onSubmit(form.getValues(), changedValues(first, form.getValues()));
        feelSaved();
      } catch (error) {
        haptic("refused");
        setProblems(problemsOf(error, "saving a form"));
      } finally {
        submitting.current = false;
        setBusy(false);
      }
    },
  };
}
