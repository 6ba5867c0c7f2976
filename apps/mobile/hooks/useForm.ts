import { type Problem, Refusal } from "@equine/domain/common/refusal";
import { dequal } from "dequal";
import { useRef, useState } from "react";
import { type DefaultValues, type FieldValues, type Path, useForm as useHookForm, useWatch } from "react-hook-form";
import { showProblem } from "@/services/toasts";

export interface Form<Values extends FieldValues> {
  values: Values;
  set<Name extends keyof Values & string>(name: Name, value: Values[Name]): void;
  problemAt(name: keyof Values & string): Problem | undefined;
  /** A problem that belongs to none of the fields. */
  problem: Problem | undefined;
  busy: boolean;
  submit(): Promise<void>;
  /** Set while the form shows something typed earlier and not saved. */
  discardDraft?: () => void;
}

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

  return {
    initial: first,
    values,
    busy,
    set(name, value) {
      form.setValue(name as string as Path<Values>, value);
      setProblems((shown) => shown.filter((problem) => fieldOf(problem) !== name));
    },
    problemAt: (name) => problems.find((problem) => fieldOf(problem) === name),
    problem: problems.find((problem) => !(fieldOf(problem) in first)),
    async submit() {
      if (submitting.current) return;
      submitting.current = true;
      setBusy(true);
      setProblems([]);
      try {
        await onSubmit(form.getValues(), changedValues(first, form.getValues()));
      } catch (error) {
        const found: Problem[] = error instanceof Refusal ? error.problems : [{ code: "unexpected" }];
        setProblems(found);
        // In a long form the field may be out of sight.
        if (found[0] && Object.keys(first).indexOf(fieldOf(found[0])) > 3) showProblem(found[0]);
      } finally {
        submitting.current = false;
        setBusy(false);
      }
    },
  };
}
