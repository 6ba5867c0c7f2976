import { byId } from "@equine/domain/common/lists";
import { refuse } from "@equine/domain/common/refusal";
import type { Mergeable } from "@equine/domain/model/merging";
import { useEffect, useEffectEvent, useState } from "react";
import { send } from "@/api/http";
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
import { MergePreview } from "./MergePreview";

const TEXTS = {
  title: ["Fusionar fichas", "Merge records"],
  other: ["La otra ficha", "The other record"],
  consequence: [
    "Quedará una sola ficha, y la verá quien veía cualquiera de las dos. Hace falta conexión y no se puede deshacer.",
    "One record will remain, seen by whoever saw either. It needs a connection and cannot be undone.",
  ],
  arriving: ["Hecho. Actualizando este dispositivo…", "Done. Updating this device…"],
  submit: ["Fusionar", "Merge"],
  done: ["Fichas fusionadas", "Records merged"],
} as const;

interface MergeProps {
  entity: Mergeable;
  id: string;
}

/** Opens the kept record once this device has the merge. Until then every screen would still show the duplicate. */
function useOpenWhenMerged(
  entity: Mergeable,
  { keptId, mergedId }: { keptId: string; mergedId: string },
  isSent: boolean,
) {
  const t = useTexts(TEXTS);
  const { openAlone } = useNavigate();
  const hasGone = useRecords(async (read) => !(await read.get(entity, mergedId)), [entity, mergedId]);
  const openKept = useEffectEvent(() => {
    showDone(t("done"));
    // The screens behind this one may be the duplicate's.
    if (entity === "horse") openAlone("Horse", { horseId: keptId });
    else openAlone("Client", { clientId: keptId });
  });
  useEffect(() => {
    if (isSent && hasGone) openKept();
  }, [isSent, hasGone]);
}

const MergeForm = ({ entity, id, suspectId }: MergeProps & { suspectId: string }) => {
  const t = useTexts(TEXTS);
  const { caller, syncNow } = useClinic();
  const options = useRecordOptions(entity).options ?? [];
  const [isSent, setSent] = useState(false);
  // The record that had the chip first is the one that people already use.
  const [firstHolderId] = useState(suspectId);
  const pairWith = (otherId: string) =>
    otherId === firstHolderId ? { keptId: otherId, mergedId: id } : { keptId: id, mergedId: otherId };
  const form = useForm({ otherId: suspectId }, async ({ otherId }) => {
    if (!otherId) refuse("required", "otherId");
    await send("POST", "/merges", caller, { entity, ...pairWith(otherId), fromDuplicate });
    syncNow();
    setSent(true);
  });
  const { otherId } = form.values;
  // Choices belong to the record that they were made for, and are dropped when another is picked.
  const [chosen, setChosen] = useState({ otherId, fields: [] as string[] });
  const fromDuplicate = chosen.otherId === otherId ? chosen.fields : [];
  useOpenWhenMerged(entity, pairWith(otherId), isSent);
  return (
    <FormScreen
      form={{ ...form, busy: form.busy || isSent }}
      title={t("title")}
      subtitle={byId(options).get(id)?.title}
      submitLabel={t("submit")}
      summary={isSent ? <Notice tone="good" text={t("arriving")} /> : <Notice tone="watch" text={t("consequence")} />}
    >
      <PickerField
        form={form}
        name="otherId"
        label={t("other")}
        options={options.filter((option) => option.id !== id)}
      />
      {otherId !== "" && (
        <MergePreview
          entity={entity}
          {...pairWith(otherId)}
          fromDuplicate={fromDuplicate}
          onChoose={(fields) => setChosen({ otherId, fields })}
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
