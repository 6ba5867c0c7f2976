import { dotted } from "@equine/domain/language/formats";
import { Icon } from "@/components/commons/Icon";
import { Sheet } from "@/components/commons/layout/Sheet";
import { AddRow } from "@/components/commons/lists/AddRow";
import { ListRow } from "@/components/commons/lists/ListRow";
import { usePreferences } from "@/context/preferences";
import { useSession } from "@/context/session";
import { useNavigate } from "@/hooks/useNavigate";
import { useTexts, useWords } from "@/hooks/useWords";
import { switchClinic } from "@/services/clinics";

const TEXTS = {
  title: ["Tus clínicas", "Your clinics"],
  sample: ["Ejemplo", "Sample"],
  unsent: ["{{count}} por enviar", "{{count}} to send"],
  toReview: ["{{count}} por revisar", "{{count}} to review"],
  create: ["Otra clínica", "Another clinic"],
  join: ["Usar una invitación", "Use an invitation"],
} as const;

/** The user's clinics, and the ways to add another. */
export const ClinicSheet = ({ onClose }: { onClose(): void }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { open } = useNavigate();
  const { clinics, activeClinicId } = usePreferences();
  const statuses = useSession((session) => session.statuses);
  return (
    <Sheet title={t("title")} onClose={onClose}>
      {clinics.map(({ clinicId, clinicName, role, sample }) => {
        const { unsent = 0, toReview = 0 } = statuses[clinicId] ?? {};
        return (
          <ListRow
            key={clinicId}
            icon="hospital-building"
            title={clinicName}
            detail={dotted(
              sample && t("sample"),
              words.value(role),
              unsent > 0 && t("unsent", { count: unsent }),
              toReview > 0 && t("toReview", { count: toReview }),
            )}
            end={clinicId === activeClinicId && <Icon name="check" colour="brand" />}
            onPress={() => (onClose(), switchClinic(clinicId))}
          />
        );
      })}
      <AddRow icon="hospital-building" label={t("create")} onPress={() => (onClose(), open("CreateClinic"))} />
      <AddRow icon="email-open-outline" label={t("join")} onPress={() => (onClose(), open("Join", {}))} />
    </Sheet>
  );
};
