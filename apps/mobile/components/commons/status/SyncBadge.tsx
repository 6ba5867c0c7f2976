import { Tappable } from "@/components/commons/controls/Tappable";
import type { IconName } from "@/components/commons/Icon";
import { Pill, type Tone } from "@/components/commons/Pill";
import { useSyncStatus } from "@/context/clinic";
import { useNavigate } from "@/hooks/useNavigate";
import { useTexts } from "@/hooks/useWords";

const TEXTS = {
  toReview: ["{{count}} por revisar", "{{count}} to review"],
  unsent: ["{{count}} por enviar", "{{count}} to send"],
  offline: ["Sin red", "Offline"],
  failing: ["Sin sincronizar", "Not syncing"],
  sent: ["Todo enviado", "All sent"],
} as const;

interface SyncBadgeProps {
  showWhenSent?: boolean;
  /** The count or the icon alone, where there is little room. */
  compact?: boolean;
}

export const SyncBadge = ({ showWhenSent, compact }: SyncBadgeProps) => {
  const t = useTexts(TEXTS);
  const { open } = useNavigate();
  const { unsent = 0, toReview = 0, problem } = useSyncStatus() ?? {};
  const count = toReview || unsent;
  if (!count && !problem && !showWhenSent) return null;

  const describe = (): [string, Tone, IconName] => {
    if (toReview) return [t("toReview", { count }), "alarm", "alert-circle-outline"];
    if (unsent) return [t("unsent", { count }), "watch", problem ? "cloud-off-outline" : "cloud-upload-outline"];
    if (problem) return [t(problem.code === "unreachable" ? "offline" : "failing"), "watch", "cloud-off-outline"];
    return [t("sent"), "good", "cloud-check-outline"];
  };
  const [label, tone, icon] = describe();
  return (
    <Tappable aria-label={label} onPress={() => open("Review")} className="items-center justify-center">
      <Pill label={compact && count ? String(count) : label} iconOnly={compact && !count} tone={tone} icon={icon} />
    </Tappable>
  );
};
