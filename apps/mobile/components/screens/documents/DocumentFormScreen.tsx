import { documentFormContext } from "@equine/domain/documents/queries";
import { Screen } from "@/components/commons/layout/Screen";
import { Missing } from "@/components/commons/Missing";
import { useClinic } from "@/context/clinic";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts } from "@/hooks/useWords";
import { DocumentForm } from "./DocumentForm";
import type { DocumentFormParams } from "./routes";
import { TemplateList } from "./TemplateList";

const TEXTS = { title: ["Nuevo documento", "New document"] } as const;

export const DocumentFormScreen = (params: DocumentFormParams) => {
  const { horseId, template: key, documentId, replacesId, refId } = params;
  const t = useTexts(TEXTS);
  const { clinic, viewer } = useClinic();
  const { replace } = useNavigate();
  const today = useToday();
  const found = useRecords(
    (read) => documentFormContext(read, params, { clinic, userId: viewer.userId, today, refId }),
    [horseId, key, documentId, replacesId, refId],
    [params, today],
  );
  if (!found?.horse) return <Missing loaded={found} />;
  const { horse, template, typed, language, draft } = found;
  if (template && typed)
    return <DocumentForm key={template.key} {...{ horse, template, typed, language, draft, replacesId, refId }} />;
  return (
    <Screen title={t("title")} subtitle={horse.name}>
      <TemplateList
        templates={found.templates}
        onPick={(picked) => replace("DocumentForm", { ...params, template: picked })}
      />
    </Screen>
  );
};
