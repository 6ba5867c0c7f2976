import { byId } from "@equine/domain/common/lists";
import { refuse } from "@equine/domain/common/refusal";
import { send } from "@/api/http";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { PickerField } from "@/components/commons/forms/PickerField";
import { Missing } from "@/components/commons/Missing";
import { Notice } from "@/components/commons/Notice";
import { useClinic } from "@/context/clinic";
import { useForm } from "@/hooks/useForm";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecordOptions } from "@/hooks/useRecordOptions";
import { useRecords } from "@/hooks/useRecords";
import { useTexts } from "@/hooks/useWords";
import { showDone } from "@/services/toasts";

const TEXTS = {
  title: ["Fusionar fichas", "Merge records"],
  other: ["La otra ficha", "The other record"],
  keep: ["Si un dato no coincide, vale el de", "Where a detail differs, keep that of"],
  thisOne: ["Esta: {{name}}", "This one: {{name}}"],
  otherOne: ["La otra: {{name}}", "The other: {{name}}"],
  consequence: [
    "Todo lo de las dos fichas queda en una sola, y la verá quien veía cualquiera de ellas. Hace falta conexión y no se puede deshacer.",
    "Everything in both records ends up in one, seen by whoever saw either. It needs a connection and cannot be undone.",
  ],
  submit: ["Fusionar", "Merge"],
  done: ["Fichas fusionadas", "Records merged"],
} as const;

interface MergeProps {
  entity: "horse" | "client";
  id: string;
}

const MergeForm = ({ entity, id, suspectId }: MergeProps & { suspectId: string }) => {
  const t = useTexts(TEXTS);
  const { caller, syncNow } = useClinic();
  const { openSection } = useNavigate();
  const options = useRecordOptions(entity).options ?? [];
  const form = useForm({ otherId: suspectId, keepsThis: !suspectId }, async ({ otherId, keepsThis }) => {
    if (!otherId) refuse("required", "otherId");
    const [keptId, mergedId] = keepsThis ? [id, otherId] : [otherId, id];
    await send("POST", "/merges", caller, { entity, keptId, mergedId });
    syncNow();
    showDone(t("done"));
    // The screens behind this one may be the duplicate's.
    openSection("Directory");
  });
  const nameOf = (of: string) => ({ name: byId(options).get(of)?.title });
  const { otherId } = form.values;
  return (
    <FormScreen
      form={form}
      title={t("title")}
      subtitle={nameOf(id).name}
      submitLabel={t("submit")}
      summary={<Notice tone="watch" text={t("consequence")} />}
    >
      <PickerField
        form={form}
        name="otherId"
        label={t("other")}
        options={options.filter((option) => option.id !== id)}
      />
      {otherId !== "" && (
        <ChoiceField
          form={form}
          name="keepsThis"
          label={t("keep")}
          options={[
            { value: true, label: t("thisOne", nameOf(id)) },
            { value: false, label: t("otherOne", nameOf(otherId)) },
          ]}
        />
      )}
    </FormScreen>
  );
};

export const MergeScreen = ({ entity, id }: MergeProps) => {
  const suspectId = useRecords(async (read) => (await read.get("horse", id))?.duplicateOfId ?? "", [id]);
  return suspectId === undefined ? (
    <Missing loaded={undefined} />
  ) : (
    <MergeForm entity={entity} id={id} suspectId={suspectId} />
  );
};
