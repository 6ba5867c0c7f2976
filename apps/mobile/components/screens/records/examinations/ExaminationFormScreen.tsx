import { filterKeys } from "@equine/domain/common/lists";
import type { Stored } from "@equine/domain/model/entities";
import * as lists from "@equine/domain/records/examinations/examLists";
import { billBuyer, prePurchaseItem } from "@equine/domain/records/examinations/prePurchase";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { RecordField } from "@/components/commons/forms/RecordField";
import { TextField } from "@/components/commons/forms/TextField";
import type { Form } from "@/hooks/useForm";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";
import { textsOf } from "@/utils/formValues";
import { EntryFields } from "../entries/EntryFields";
import { useEntryForm } from "../entries/useEntryForm";
import { type EntryParams, type Loaded, WithEntry } from "../entries/WithEntry";
import { ResponsesField } from "./ResponsesField";
import { VitalField } from "./VitalField";

const TEXTS = {
  buyer: ["Comprador", "Buyer"],
  buyerHint: [
    "Se le cobra el examen. El vendedor no verá el informe.",
    "The examination is charged to them. The seller will not see the report.",
  ],
  price: ["Precio sin IVA", "Price before VAT"],
} as const;

type Kind = (typeof lists.EXAM_KINDS)[number];

const numbers = (from: number, to: number) =>
  Array.from({ length: to - from + 1 }, (_, step) => ({ value: from + step, label: String(from + step) }));

const valuesOf = (exam: Stored<"examination"> | undefined) => ({
  ...textsOf(exam, ["clientId", "intendedUse", "temperature", "pulse", "breaths", "note"]),
  bodyCondition: exam?.bodyCondition ?? null,
  mucosa: exam?.mucosa ?? null,
  gutSounds: exam?.gutSounds ?? null,
  limbs: exam?.limbs ?? [],
  lamenessGrade: exam?.lamenessGrade ?? null,
  flexions: exam?.flexions ?? {},
  nerveBlocks: exam?.nerveBlocks ?? {},
  systems: exam?.systems ?? {},
  opinion: exam?.opinion ?? null,
});

/** The same form, where tapping the chosen chip again leaves its field unanswered. */
const retractable = <Values extends object>(form: Form<Values>): Form<Values> => ({
  ...form,
  set: (name, value) => form.set(name, (form.values[name] === value ? null : value) as typeof value),
});

const ExaminationForm = ({
  kind,
  usualPrice,
  ...loaded
}: Loaded<"examination"> & { kind: Kind; usualPrice: string }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { horse, record } = loaded;
  const isPrePurchase = kind === "prePurchaseExam";
  const bills = isPrePurchase && !record;
  const form = useEntryForm(loaded, {
    variant: kind,
    initial: { unitPrice: usualPrice, ...valuesOf(record) },
    fieldsOf: (values) => [{ ...filterKeys(values, (field) => field in valuesOf(undefined)), kind }],
    alongWith: async ({ id, at }, { clientId, unitPrice }, read) =>
      bills && clientId ? [await billBuyer(read, horse, { id, at, clientId, unitPrice }, words.language)] : [],
  });
  const chips = retractable(form);
  return (
    <FormScreen form={form} title={words.value(kind)} subtitle={horse.name}>
      {isPrePurchase && (
        <RecordField form={form} name="clientId" entity="client" label={t("buyer")} hint={t("buyerHint")} />
      )}
      {bills && <TextField form={form} name="unitPrice" kind="decimal" label={t("price")} />}
      {isPrePurchase && <TextField form={form} name="intendedUse" />}
      {kind !== "lamenessExam" && (
        <>
          <VitalField form={form} name="temperature" />
          <VitalField form={form} name="pulse" />
          <VitalField form={form} name="breaths" />
          <ChoiceField form={chips} name="mucosa" options={lists.MUCOSA} />
          <ChoiceField form={chips} name="gutSounds" options={lists.GUT_SOUNDS} />
          <ChoiceField form={chips} name="bodyCondition" options={numbers(1, 9)} />
        </>
      )}
      {isPrePurchase && (
        <ResponsesField form={form} name="systems" tests={lists.SYSTEMS} responses={lists.SYSTEM_VERDICTS} />
      )}
      {kind !== "generalExam" && (
        <>
          <ChoiceField form={form} name="limbs" options={lists.LIMBS} />
          <ChoiceField form={chips} name="lamenessGrade" options={numbers(0, 5)} />
          <ResponsesField form={form} name="flexions" tests={lists.FLEXIONS} responses={lists.FLEXION_RESPONSES} />
        </>
      )}
      {kind === "lamenessExam" && (
        <ResponsesField form={form} name="nerveBlocks" tests={lists.NERVE_BLOCKS} responses={lists.BLOCK_RESPONSES} />
      )}
      {isPrePurchase && <ChoiceField form={chips} name="opinion" options={lists.OPINIONS} />}
      <EntryFields form={form} />
    </FormScreen>
  );
};

export const ExaminationFormScreen = ({ kind, ...params }: EntryParams & { kind?: Kind }) => {
  const { format } = useWords();
  const usualPrice = useRecords(async (read) => {
    const price = (await prePurchaseItem(read, read.clinicId))?.prices[0];
    return price ? format.number(price) : "";
  });
  return (
    <WithEntry entity="examination" {...params}>
      {(loaded) =>
        usualPrice !== undefined && (
          <ExaminationForm
            {...loaded}
            usualPrice={usualPrice}
            kind={loaded.record?.kind ?? lists.EXAM_KINDS.find((known) => known === kind) ?? "generalExam"}
          />
        )
      }
    </WithEntry>
  );
};
