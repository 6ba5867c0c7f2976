import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import { useTexts } from "@/hooks/useWords";
import { Button } from "../controls/Button";
import { Input, type InputProps } from "../controls/Input";
import { NumberInput } from "../controls/NumberInput";
import { DictatedInput } from "./DictatedInput";
import { Field, type FieldProps, useField } from "./Field";

const TEXTS = { show: ["Mostrar", "Show"], hide: ["Ocultar", "Hide"] } as const;
const LITERAL = { autoCorrect: false, autoCapitalize: "none" } as const;

/** The keypad and the help that each kind of text needs. */
const KINDS = {
  text: {},
  name: { autoCapitalize: "words", autoCorrect: false },
  long: {},
  email: { ...LITERAL, inputMode: "email", autoComplete: "email" },
  phone: { inputMode: "tel", figures: true },
  digits: { inputMode: "numeric" },
  decimal: {},
  /** Digits that count nothing, such as a chip or a postcode. */
  numericCode: { inputMode: "numeric", figures: true },
  code: { autoCorrect: false, autoCapitalize: "characters", figures: true },
  literal: LITERAL,
  password: { ...LITERAL, autoComplete: "current-password" },
  newPassword: { ...LITERAL, autoComplete: "new-password" },
} satisfies Record<string, Partial<InputProps>>;

export const TextField = <Values extends FieldValues>({
  kind = "text",
  ...field
}: FieldProps<Values> & { kind?: keyof typeof KINDS }) => {
  const t = useTexts(TEXTS);
  const { frame, control } = useField<string>(field);
  const [revealed, setRevealed] = useState(false);
  const isSecret = kind === "password" || kind === "newPassword";
  const { onChange, ...shown } = control;
  if (kind === "long") {
    return (
      <Field {...frame}>
        <DictatedInput {...shown} onChangeText={onChange} />
      </Field>
    );
  }
  const Box = kind === "digits" || kind === "decimal" ? NumberInput : Input;
  return (
    <Field {...frame}>
      <Box
        {...KINDS[kind]}
        {...shown}
        onChangeText={onChange}
        onSubmitEditing={() => void field.form.submit()}
        secureTextEntry={isSecret && !revealed}
        after={
          isSecret && (
            <Button
              iconOnly
              kind="plain"
              icon={revealed ? "eye-off-outline" : "eye-outline"}
              label={t(revealed ? "hide" : "show")}
              onPress={() => setRevealed(!revealed)}
            />
          )
        }
      />
    </Field>
  );
};
