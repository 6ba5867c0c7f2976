import { Button } from "@/components/commons/controls/Button";
import { Notice } from "@/components/commons/Notice";
import { useClinic } from "@/context/clinic";
import { useTexts } from "@/hooks/useWords";
import { openReminderSettings } from "@/services/reminders/reminders";
import { useReminderObstacles } from "@/services/reminders/types";

const TEXTS = {
  notifications: [
    "Tienes avisos urgentes que no sonarán: las notificaciones están desactivadas.",
    "You have urgent reminders that will not ring: notifications are off.",
  ],
  alarms: [
    "Los avisos urgentes pueden sonar tarde. Permite «Alarmas y recordatorios».",
    "Urgent reminders may ring late. Allow “Alarms & reminders”.",
  ],
  allow: ["Permitir", "Allow"],
} as const;

export const SilentReminders = () => {
  const t = useTexts(TEXTS);
  const { clinic } = useClinic();
  const obstacle = useReminderObstacles(
    (obstacles) => Object.entries(obstacles).find(([key, found]) => found && key.startsWith(clinic.id))?.[1],
  );
  if (!obstacle) return null;
  return (
    <Notice tone="watch" text={t(obstacle)}>
      <Button kind="plain" label={t("allow")} onPress={() => openReminderSettings(obstacle)} />
    </Notice>
  );
};
