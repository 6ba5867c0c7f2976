import { dayOf } from "@equine/domain/common/time";
import { accountCalls } from "@/api/accountCalls";
import { Button } from "@/components/commons/controls/Button";
import { Screen } from "@/components/commons/layout/Screen";
import { ListRow } from "@/components/commons/lists/ListRow";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { Pill } from "@/components/commons/Pill";
import { RemoteState } from "@/components/commons/RemoteState";
import { Text } from "@/components/commons/Text";
import { useClinic } from "@/context/clinic";
import { useRemote } from "@/hooks/useRemote";
import { useTexts, useWords } from "@/hooks/useWords";

const TEXTS = {
  title: ["Dispositivos", "Devices"],
  unnamed: ["Otro programa", "Another program"],
  seen: ["Última conexión: {{day}}", "Last seen: {{day}}"],
  current: ["Este", "This one"],
  revoke: ["Desconectar", "Disconnect"],
  effect: [
    "Un dispositivo desconectado borra su copia en cuanto tiene red, y lo que no había enviado te llega para revisar. Si lo has perdido, desconéctalo antes de cambiar la contraseña.",
    "A disconnected device erases its copy as soon as it has signal, and what it had not sent comes to you for review. If it is lost, disconnect it before you change your password.",
  ],
} as const;

export const DevicesScreen = () => {
  const t = useTexts(TEXTS);
  const { format } = useWords();
  const { caller, clinic } = useClinic();
  const devices = useRemote(() => accountCalls.devices(caller));
  return (
    <Screen title={t("title")}>
      <Text variant="caption">{t("effect")}</Text>
      <RemoteState remote={devices} />
      <RowGroup>
        {devices.value?.map(({ id, label, lastSeenAt, current }) => (
          <ListRow
            key={id}
            icon="cellphone-link"
            title={label || t("unnamed")}
            detail={t("seen", { day: format.day(dayOf(lastSeenAt, clinic.timeZone)) })}
            end={
              current ? (
                <Pill tone="good" label={t("current")} />
              ) : (
                <Button
                  iconOnly
                  kind="danger"
                  icon="logout"
                  label={t("revoke")}
                  onPress={() => accountCalls.signOutDevice(caller, id).then(devices.reload)}
                />
              )
            }
          />
        ))}
      </RowGroup>
    </Screen>
  );
};
