import { billsOfClient } from "@equine/domain/billing/invoices/bills";
import { horsesOwnedBy } from "@equine/domain/directory/ownership";
import { dotted } from "@equine/domain/language/formats";
import { Card } from "@/components/commons/Card";
import { Button } from "@/components/commons/controls/Button";
import { Heading } from "@/components/commons/Heading";
import { Screen } from "@/components/commons/layout/Screen";
import { AddRow } from "@/components/commons/lists/AddRow";
import { LongList } from "@/components/commons/lists/LongList";
import { Missing } from "@/components/commons/Missing";
import { PendingMark } from "@/components/commons/PendingMark";
import { Row } from "@/components/commons/Row";
import { Slot } from "@/components/commons/Slot";
import { Text } from "@/components/commons/Text";
import { BillRow } from "@/components/screens/billing/invoices/BillRow";
import { useRings } from "@/components/screens/history/useRings";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { call, openWhatsApp } from "@/services/otherApps";
import { HorseCard } from "./HorseCard";
import { MergeButton } from "./life/MergeButton";

const TEXTS = {
  edit: ["Editar", "Edit"],
  call: ["Llamar", "Call"],
  horses: ["Caballos", "Horses"],
  addHorse: ["Añadir caballo", "Add horse"],
  invite: ["Invitar a la aplicación", "Invite to the app"],
  invoices: ["Facturas", "Invoices"],
} as const;

export const ClientScreen = ({ clientId }: { clientId: string }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { open } = useNavigate();
  const mayOpen = useMayOpen();
  const today = useToday();
  const ringOf = useRings();
  const found = useRecords(
    async (read) => ({
      client: await read.get("client", clientId),
      horses: await horsesOwnedBy(read, clientId, today),
      bills: await billsOfClient(read, clientId),
    }),
    [clientId, today],
  );
  if (!found?.client) return <Missing loaded={found} />;
  const { client, horses, bills } = found;
  const { phone } = client;
  const details = [
    dotted(phone, client.email, client.otherContacts),
    client.address,
    client.taxId && `${words.field("taxId")} ${client.taxId}`,
  ]
    .filter(Boolean)
    .join("\n");

  const header = (
    <>
      <Card>
        <Row>
          <Text variant="title" role="heading" className="flex-1">
            {client.name}
          </Text>
          <PendingMark entity="client" id={clientId} />
        </Row>
        {details ? <Text colour="muted">{details}</Text> : null}
        {phone && (
          <Row>
            <Button grow kind="outline" icon="phone-outline" label={t("call")} onPress={() => call(phone)} />
            <Button grow kind="outline" icon="whatsapp" label="WhatsApp" onPress={() => openWhatsApp(phone)} />
          </Row>
        )}
      </Card>
      <Slot name="client" client={client} />
      <Heading title={t("horses")} />
      {horses.map((horse) => (
        <HorseCard key={horse.id} horse={horse} ring={ringOf(horse)} />
      ))}
      {mayOpen("HorseForm") && (
        <AddRow icon="horse-variant" label={t("addHorse")} onPress={() => open("HorseForm", { clientId })} />
      )}
      {mayOpen("Invite") && (
        <AddRow icon="account-plus-outline" label={t("invite")} onPress={() => open("Invite", { clientId })} />
      )}
      {bills.length > 0 && <Heading title={t("invoices")} />}
    </>
  );
  const edit = mayOpen("ClientForm") && (
    <Button
      iconOnly
      kind="plain"
      icon="pencil-outline"
      label={t("edit")}
      onPress={() => open("ClientForm", { clientId })}
    />
  );
  return (
    <Screen list title={words.entity("client")} actions={edit}>
      <LongList
        header={header}
        footer={<MergeButton entity="client" id={clientId} />}
        items={bills}
        keyOf={({ id }) => id}
        renderItem={(bill) => <BillRow bill={bill} />}
      />
    </Screen>
  );
};
