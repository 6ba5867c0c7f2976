import { listedValuesOf } from "@equine/domain/describing/description";
import { declarationOf } from "@equine/domain/registry/entities";
import type { ReviewItem } from "@equine/sync/queuedOp";
import { resend } from "@equine/sync/review";
import { valuesAtStake } from "@equine/sync/reviewList";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { RecordField } from "@/components/commons/forms/RecordField";
import { SubmitButton } from "@/components/commons/forms/SubmitButton";
import { TextField } from "@/components/commons/forms/TextField";
import { Sheet } from "@/components/commons/layout/Sheet";
import { useClinic } from "@/context/clinic";
import { useForm } from "@/hooks/useForm";
import type { Nameable } from "@/hooks/useRecordOptions";
import { useTexts } from "@/hooks/useWords";
import { textsOf } from "@/utils/formValues";

const TEXTS = { title: ["Corregir y reenviar", "Fix and send again"], send: ["Reenviar", "Send again"] } as const;
const NAMEABLE: readonly (string | undefined)[] = ["horse", "client", "yard"];
const NOT_TYPED = /^(\d{4}-\d\d-\d\dT|\/media\/|[0-9a-f]{8}-[0-9a-f]{4}-)/;

const targetOf = ({ op }: ReviewItem, field: string) => declarationOf(op.entity).references?.[field];

/** The values at stake that a person can type or pick. */
export const fixableFields = (item: ReviewItem): string[] =>
  Object.entries(valuesAtStake(item)).flatMap(([field, value]) =>
    NAMEABLE.includes(targetOf(item, field)) ||
    typeof value === "number" ||
    (typeof value === "string" && !NOT_TYPED.test(value))
      ? field
      : [],
  );

/** One form for an op of any entity, built from its declaration. */
export const FixSheet = ({ item, onClose }: { item: ReviewItem; onClose(): void }) => {
  const t = useTexts(TEXTS);
  const { store } = useClinic();
  const fields = fixableFields(item);
  const form = useForm(textsOf(valuesAtStake(item), fields), (_, changed) =>
    resend(store, item, changed).then(onClose),
  );
  return (
    <Sheet title={t("title")} onClose={onClose}>
      {fields.map((name) => {
        const [target, listed] = [targetOf(item, name), listedValuesOf(item.op.entity, name)];
        if (target) return <RecordField key={name} form={form} name={name} entity={target as Nameable} />;
        if (listed) return <ChoiceField key={name} form={form} name={name} options={listed} />;
        return (
          <TextField key={name} form={form} name={name} kind={name === "text" || name === "note" ? "long" : "text"} />
        );
      })}
      <SubmitButton form={form} label={t("send")} />
    </Sheet>
  );
};
