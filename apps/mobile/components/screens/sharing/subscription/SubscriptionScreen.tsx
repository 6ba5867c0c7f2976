import { dayOf } from "@equine/domain/common/time";
import { TRIAL_DAYS } from "@equine/domain/sharing/subscription/billing";
import { Card } from "@/components/commons/Card";
import { Button } from "@/components/commons/controls/Button";
import { Screen } from "@/components/commons/layout/Screen";
import { Notice } from "@/components/commons/Notice";
import { RemoteState } from "@/components/commons/RemoteState";
import { Text } from "@/components/commons/Text";
import { useClinic } from "@/context/clinic";
import { useSession } from "@/context/session";
import { useRemote } from "@/hooks/useRemote";
import { useTexts, useWords } from "@/hooks/useWords";
import { showDone } from "@/services/toasts";
import { useBilling } from "./useBilling";

const TEXTS = {
  title: ["Suscripción", "Subscription"],
  none: ["Aún no has empezado la prueba", "You have not started your trial"],
  trial: ["Prueba gratuita", "Free trial"],
  active: ["Plan mensual activo", "Monthly plan active"],
  lapsed: ["Suscripción vencida", "Subscription lapsed"],
  left_one: ["Queda 1 día", "1 day left"],
  left_other: ["Quedan {{count}} días", "{{count}} days left"],
  until: ["Hasta el {{day}}", "Until {{day}}"],
  since: ["Desde el {{day}}", "Since {{day}}"],
  startsItself: [
    "No hace falta empezarla aún: lo hará sola cuando crees tu primera clínica real.",
    "There is no need to start it yet: it does so by itself when you create your first real clinic.",
  ],
  covers: [
    "Una suscripción cubre todas tus clínicas. Tu personal, los propietarios, los mozos y los jinetes no pagan.",
    "One subscription covers all your clinics. Your staff, owners, grooms and riders pay nothing.",
  ],
  whenLapsed: [
    "Si vence, todo se puede consultar y exportar, pero no cambiar. Lo que estuviera por enviar se guarda y se envía al renovar.",
    "If it lapses, everything can be read and exported, but not changed. Anything waiting to be sent is kept, and goes on renewal.",
  ],
  simulated: ["La compra es simulada: no se cobra nada.", "The purchase is simulated: it takes no money."],
  startTrial: ["Empezar la prueba de {{days}} días", "Start the {{days}}-day trial"],
  buy: ["Activar el plan mensual", "Start the monthly plan"],
  extend: ["Añadir un mes", "Add a month"],
  restore: ["Restaurar la compra", "Restore purchase"],
  updated: ["Suscripción actualizada", "Subscription updated"],
} as const;

const TINTS = { none: "white", trial: "powder", active: "mint", lapsed: "alarm-wash" } as const;

export const SubscriptionScreen = () => {
  const t = useTexts(TEXTS);
  const { format } = useWords();
  const { timeZone } = useClinic().clinic;
  const billing = useBilling();
  const remote = useRemote(() => billing.getStatus());
  const status = remote.value;

  async function change(call: Promise<unknown>) {
    await call;
    remote.reload();
    for (const clinic of Object.values(useSession.getState().clinics)) clinic.syncNow();
    showDone(t("updated"));
  }

  const footer = status && (
    <>
      {status.state === "none" ? (
        <Button label={t("startTrial", { days: TRIAL_DAYS })} onPress={() => change(billing.startTrial())} />
      ) : (
        <Button
          label={t(status.state === "active" ? "extend" : "buy")}
          onPress={() => change(billing.purchase("monthly"))}
        />
      )}
      <Button kind="plain" label={t("restore")} onPress={() => change(billing.restore())} />
    </>
  );
  return (
    <Screen title={t("title")} footer={footer}>
      <RemoteState remote={remote} />
      {status && (
        <Card tint={TINTS[status.state]}>
          <Text variant="heading">{t(status.state)}</Text>
          {status.daysLeft > 0 && <Text variant="title">{t("left", { count: status.daysLeft })}</Text>}
          <Text colour="muted">
            {status.endsAt
              ? t(status.state === "lapsed" ? "since" : "until", { day: format.day(dayOf(status.endsAt, timeZone)) })
              : t("startsItself")}
          </Text>
        </Card>
      )}
      <Notice text={t("simulated")} />
      <Text>{t("covers")}</Text>
      <Text>{t("whenLapsed")}</Text>
    </Screen>
  );
};
