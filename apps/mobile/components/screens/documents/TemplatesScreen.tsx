import { templatesOf } from "@equine/domain/documents/templates";
import { Button } from "@/components/commons/controls/Button";
import { Screen } from "@/components/commons/layout/Screen";
import { Notice } from "@/components/commons/Notice";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useTexts } from "@/hooks/useWords";
import { TemplateList } from "./TemplateList";

const TEXTS = {
  title: ["Plantillas de documentos", "Document templates"],
  add: ["Nueva plantilla", "New template"],
  hint: [
    "Los textos son un punto de partida: revísalos con tu colegio o tu asesor. Lo ya firmado conserva su texto.",
    "The wordings are a starting point: check them with your college or adviser. What is already signed keeps its wording.",
  ],
} as const;

export const TemplatesScreen = () => {
  const t = useTexts(TEXTS);
  const { open } = useNavigate();
  const templates = useRecords(templatesOf);
  return (
    <Screen
      title={t("title")}
      footer={<Button icon="plus" label={t("add")} onPress={() => open("DocumentTemplate", {})} />}
    >
      <Notice text={t("hint")} />
      {templates && (
        <TemplateList templates={templates} onPick={(template) => open("DocumentTemplate", { template })} />
      )}
    </Screen>
  );
};
