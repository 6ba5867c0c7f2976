import { filterKeys } from "@equine/domain/common/lists";
import type { ListedValue } from "@equine/domain/registry/vocabulary";
import type { FieldValues } from "react-hook-form";
import { Answers } from "@/components/commons/controls/Answers";
import { Field, type FieldProps, useField } from "@/components/commons/forms/Field";
import { Heading } from "@/components/commons/Heading";
import { useWords } from "@/hooks/useWords";

/** A row of chips for each test. One left untouched was not done, and a second tap takes an answer back. */
export const ResponsesField = <Values extends FieldValues>({
  tests,
  responses,
  ...field
}: FieldProps<Values> & { tests: readonly ListedValue[]; responses: readonly ListedValue[] }) => {
  const words = useWords();
  const { label, value, onChange } = useField<Record<string, ListedValue>>(field).control;
  return (
    <>
      <Heading title={label} />
      {tests.map((test) => (
        <Field key={test} label={words.value(test)}>
          <Answers
            label={words.value(test)}
            options={responses.map((response) => ({
              value: response,
              label: words.value(response),
              name: `${words.value(test)}: ${words.value(response)}`,
            }))}
            value={value[test]}
            onChange={(response) =>
              onChange(
                value[test] === response ? filterKeys(value, (key) => key !== test) : { ...value, [test]: response },
              )
            }
          />
        </Field>
      ))}
    </>
  );
};
