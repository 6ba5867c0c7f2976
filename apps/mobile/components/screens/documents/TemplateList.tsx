import type { Template } from "@equine/domain/documents/templates";
import { say } from "@equine/domain/language/phrases";
import type { IconName } from "@/components/commons/Icon";
import { ListRow } from "@/components/commons/lists/ListRow";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { useLanguage, useTexts } from "@/hooks/useWords";

const TEXTS = {
  consents: ["Consentimientos", "Consents"],
  certificates: ["Certificados y fichas", "Certificates and data sheets"],
  own: ["Texto de la clínica", "The clinic's wording"],
} as const;

const ICONS: Record<string, IconName | undefined> = {
  sedation: "needle",
  surgery: "content-cut",
  dentistry: "tooth-outline",
  breeding: "gender-male-female",
  euthanasia: "candle",
  food_chain: "food-off-outline",
  data_protection: "shield-lock-outline",
  health_cert: "heart-pulse",
  die: "passport",
  tme: "truck-outline",
  foaling_cert: "horse",
  breeding_report: "chart-timeline-variant",
};

export const TemplateList = ({ templates, onPick }: { templates: Template[]; onPick(key: string): void }) => {
  const t = useTexts(TEXTS);
  const language = useLanguage();
  return (["consents", "certificates"] as const).map((part) => (
    <RowGroup key={part} title={t(part)}>
      {templates
        .filter(({ kind }) => (kind === "consent") === (part === "consents"))
        .map(({ key, label, own }) => (
          <ListRow
            key={key}
            icon={ICONS[key] ?? "file-sign"}
            iconTint={part === "consents" ? "blush" : "powder"}
            title={say(label, language)}
            detail={own && t("own")}
            onPress={() => onPick(key)}
          />
        ))}
    </RowGroup>
  ));
};
