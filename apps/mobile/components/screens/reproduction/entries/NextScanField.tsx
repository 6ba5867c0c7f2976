import { Answers } from "@/components/commons/controls/Answers";
import { Field } from "@/components/commons/forms/Field";
import { useTexts, useWords } from "@/hooks/useWords";

const TEXTS = { none: ["Ninguna", "None"] } as const;

interface NextScanFieldProps {
  /** In hours. 0 books none. */
  value: number;
  offered: readonly number[];
  onChange(hours: number): void;
  noneLabel?: string;
}

export const NextScanField = ({ value, offered, onChange, noneLabel }: NextScanFieldProps) => {
  const t = useTexts(TEXTS);
  const label = useWords().field("nextScanHours");
  const options = [...new Set([...offered, value])]
    .filter((hours) => hours > 0)
    .sort((one, other) => one - other)
    .map((hours) => ({ value: hours, label: hours > 48 ? `${Math.round(hours / 24)} d` : `${hours} h` }));
  return (
    <Field label={label}>
      <Answers
        label={label}
        value={value}
        options={[...options, { value: 0, label: noneLabel ?? t("none") }]}
        onChange={onChange}
      />
    </Field>
  );
};
