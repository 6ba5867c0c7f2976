import type { Stored } from "@equine/domain/model/entities";
import { EMBRYO_STAGES } from "@equine/domain/reproduction/details";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { TextField } from "@/components/commons/forms/TextField";
import type { Form } from "@/hooks/useForm";
import { useTexts } from "@/hooks/useWords";
import { textsOf } from "@/utils/formValues";
import { numberOptions } from "../entries/numberOptions";

const TEXTS = { frozen: ["Solo si se vitrifica.", "Only if it is vitrified."] } as const;

export const embryoValues = (embryo?: Stored<"embryo">) => ({
  ...textsOf(embryo, ["embryoStage", "sizeMicrons", "tankPlace"]),
  embryoGrade: (embryo?.embryoGrade ?? "") as number | "",
});

export type EmbryoValues = ReturnType<typeof embryoValues>;

export const EmbryoFields = ({ form }: { form: Form<EmbryoValues> }) => {
  const t = useTexts(TEXTS);
  return (
    <>
      <ChoiceField form={form} name="embryoStage" options={EMBRYO_STAGES} />
      <ChoiceField form={form} name="embryoGrade" options={numberOptions([1, 2, 3, 4])} />
      <TextField form={form} name="sizeMicrons" kind="digits" />
      <TextField form={form} name="tankPlace" hint={t("frozen")} />
    </>
  );
};
