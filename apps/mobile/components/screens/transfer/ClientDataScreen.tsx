import { dotted } from "@equine/domain/language/formats";
import { entriesStillNaming } from "@equine/domain/transfer/naming";
import { transferCalls } from "@/api/transferCalls";
import { Button } from "@/components/commons/controls/Button";
import { Heading } from "@/components/commons/Heading";
import { Screen } from "@/components/commons/layout/Screen";
import { ListRow } from "@/components/commons/lists/ListRow";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { MenuAction } from "@/components/commons/menu/ScreenMenu";
import { Notice } from "@/components/commons/Notice";
import { Text } from "@/components/commons/Text";
import { ENTRY_FORMS } from "@/components/screens/records/entries/EntryScreen";
import { useClinic } from "@/context/clinic";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";
import { saveArchive } from "@/services/files/archives";

const TEXTS = {
  title: ["Protección de datos", "Data protection"],
  access: ["Si te pide sus datos", "If they ask for their data"],
  accessDetail: [
    "Su ficha, sus facturas y documentos y el historial de sus caballos, sin nada de otros clientes ni tus notas privadas.",
    "Their details, invoices and papers and their horses' histories, with nothing of other clients and none of your private notes.",
  ],
  download: ["Descargar sus datos", "Download their data"],
  fileName: ["datos-del-cliente.zip", "client-data.zip"],
  erasure: ["Si te pide que los borres", "If they ask you to erase it"],
  goes: [
    "Se borran su nombre, contacto, NIF e IBAN de la ficha, de la auditoría y de cada dispositivo cuando se conecte, y pierde el acceso a la clínica.",
    "Their name, contact details, tax id and IBAN go from their card, the audit log and each device when it next connects, and they lose access to the clinic.",
  ],
  stays: [
    "Se conservan tal cual, porque hay que guardarlos: facturas y cobros (6 años), recetas (5 años), órdenes de domiciliación y documentos firmados. El historial de sus caballos también sigue: las notas con su nombre te aparecerán aquí para que las corrijas.",
    "These stay as they are, because they must be kept: invoices and payments (6 years), prescriptions (5 years), direct debit mandates and signed documents. Their horses' histories stay too: the notes that name them will be listed here for you to reword.",
  ],
  erase: ["Suprimir sus datos", "Erase their data"],
  consequence: ["Los datos de {{name}} no se podrán recuperar.", "{{name}}'s details cannot be brought back."],
  erased: ["Sus datos se han suprimido.", "Their data has been erased."],
  named: ["Notas que aún llevan sus datos", "Notes that still name them"],
} as const;

export const ClientDataScreen = ({ clientId }: { clientId: string }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { open } = useNavigate();
  const { caller, syncNow } = useClinic();
  const found = useRecords(
    async (read) => ({
      client: await read.get("client", clientId),
      erasure: await read.get("erasure", clientId),
      named: await entriesStillNaming(read, clientId),
    }),
    [clientId],
  );
  const name = found?.client?.name;
  return (
    <Screen title={t("title")} subtitle={name}>
      <Heading title={t("access")} />
      <Text>{t("accessDetail")}</Text>
      <Button
        kind="outline"
        icon="download"
        label={t("download")}
        onPress={() => saveArchive(caller, `/clients/${clientId}/export`, t("fileName"))}
      />
      <Heading title={t("erasure")} />
      <Text>{t("goes")}</Text>
      <Text>{t("stays")}</Text>
      {found?.erasure && <Notice tone="good" text={t("erased")} />}
      {found && found.named.length > 0 && (
        <RowGroup title={t("named")}>
          {found.named.map(({ entity, id, horseId, horseName, text }) => (
            <ListRow
              key={id}
              icon="pencil-outline"
              title={dotted(horseName, words.entity(entity))}
              detail={text}
              onPress={() =>
                entity === "serviceLine"
                  ? open("Service", { horseId, lineId: id })
                  : open(ENTRY_FORMS[entity], { horseId, entryId: id })
              }
            />
          ))}
        </RowGroup>
      )}
      {name && !found.erasure && (
        <MenuAction
          danger
          icon="delete-outline"
          label={t("erase")}
          consequence={t("consequence", { name })}
          onPress={() => transferCalls.eraseClient(caller, clientId).then(syncNow)}
        />
      )}
    </Screen>
  );
};
