import { horsesOwnedBy } from "@equine/domain/directory/ownership";
import type { Stored } from "@equine/domain/model/entities";
import type { NewInvitation } from "@equine/domain/team/requests";
import { setStringAsync } from "expo-clipboard";
import { useState } from "react";
import { clinicCalls } from "@/api/clinicCalls";
import { Card } from "@/components/commons/Card";
import { Button } from "@/components/commons/controls/Button";
import { EmptyState } from "@/components/commons/EmptyState";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { Screen } from "@/components/commons/layout/Screen";
import { Text } from "@/components/commons/Text";
import { useClinic } from "@/context/clinic";
import { useForm } from "@/hooks/useForm";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts } from "@/hooks/useWords";
import { openWhatsApp } from "@/services/otherApps";
import { showDone } from "@/services/toasts";
import { RightsFields } from "./RightsFields";
import { rightsFrom, valuesOf } from "./rightsForm";

const TEXTS = {
  title: ["Invitar", "Invite"],
  make: ["Crear invitación", "Create invitation"],
  ready: ["Invitación lista", "Invitation ready"],
  terms: ["Sirve para una sola persona, durante 7 días.", "It works for one person only, for 7 days."],
  message: [
    "{{clinic}} te invita a su aplicación: {{link}} (código {{code}})",
    "{{clinic}} invites you to its app: {{link}} (code {{code}})",
  ],
  whatsApp: ["Enviar por WhatsApp", "Send by WhatsApp"],
  copy: ["Copiar el enlace", "Copy the link"],
  copied: ["Enlace copiado.", "Link copied."],
} as const;

const InviteForm = ({ client, horseIds }: { client?: Stored<"client">; horseIds: string[] }) => {
  const t = useTexts(TEXTS);
  const { caller, clinic } = useClinic();
  const [invitation, setInvitation] = useState<NewInvitation>();
  const form = useForm(
    valuesOf({ role: client ? "owner" : "staff", permissions: [], horseIds, clientId: client?.id }),
    async (values) => setInvitation(await clinicCalls.invite(caller, rightsFrom(values))),
  );
  if (!invitation) {
    return (
      <FormScreen form={form} title={t("title")} subtitle={client?.name} submitLabel={t("make")}>
        <RightsFields form={form} />
      </FormScreen>
    );
  }
  const phone = form.values.role === "owner" && form.values.clientId === client?.id ? client.phone : undefined;
  const footer = (
    <>
      <Button
        icon="whatsapp"
        label={t("whatsApp")}
        onPress={() => openWhatsApp(phone, t("message", { ...invitation, clinic: clinic.name }))}
      />
      <Button
        kind="outline"
        icon="content-copy"
        label={t("copy")}
        onPress={() => setStringAsync(invitation.link).then(() => showDone(t("copied")))}
      />
    </>
  );
  return (
    <Screen title={t("title")} footer={footer}>
      <EmptyState picture="success" title={t("ready")} hint={t("terms")} />
      <Card>
        <Text selectable variant="title" className="text-center">
          {invitation.code}
        </Text>
        <Text selectable variant="caption" className="text-center">
          {invitation.link}
        </Text>
      </Card>
    </Screen>
  );
};

/** From a client's card it starts as an owner's invitation to that client's horses. */
export const InviteScreen = ({ clientId }: { clientId?: string }) => {
  const today = useToday();
  const start = useRecords(
    async (read) => ({
      client: clientId ? await read.get("client", clientId) : undefined,
      horseIds: (await horsesOwnedBy(read, clientId ?? "", today)).flatMap(({ id, status }) =>
        status === "sold" ? [] : id,
      ),
    }),
    [clientId],
    [today],
  );
  return start ? <InviteForm {...start} /> : null;
};
