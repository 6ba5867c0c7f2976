import type { StallionValues } from "@equine/domain/reproduction/entries/breedingEntry";
import { activeHorsesOfSex } from "@equine/domain/reproduction/queries";
import { PickerField } from "@/components/commons/forms/PickerField";
import { TextField } from "@/components/commons/forms/TextField";
import type { Form } from "@/hooks/useForm";
import { useRecords } from "@/hooks/useRecords";
import { useTexts } from "@/hooks/useWords";
import { formFilledByPicker } from "./formFilledByPicker";

const TEXTS = {
  outside: ["O un semental de fuera", "Or an outside stallion"],
  outsideHint: ["Su nombre y, si lo sabes, su UELN.", "His name, and his UELN if you know it."],
} as const;

export const useHorseOptions = (sex: "mare" | "stallion") =>
  useRecords(async (read) => (await activeHorsesOfSex(read, sex)).map(({ id, name }) => ({ id, title: name })), [sex]);

export const StallionFields = <Values extends StallionValues>(props: { form: Form<Values> }) => {
  const form = props.form as unknown as Form<StallionValues>;
  const t = useTexts(TEXTS);
  const options = useHorseOptions("stallion");
  // The name follows the pick, so that clearing a patient does not leave him behind as an outside stallion.
  const picking = formFilledByPicker(form, (stallionId) => ({
    stallionId,
    stallionName: options?.find(({ id }) => id === stallionId)?.title ?? "",
  }));
  return (
    <>
      <PickerField optional form={picking} name="stallionId" options={options} />
      {!form.values.stallionId && (
        <TextField form={form} name="stallionName" kind="name" label={t("outside")} hint={t("outsideHint")} />
      )}
    </>
  );
};
