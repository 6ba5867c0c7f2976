import { Fragment } from "react";
import { transferCalls } from "@/api/transferCalls";
import { Button } from "@/components/commons/controls/Button";
import { Heading } from "@/components/commons/Heading";
import { Screen } from "@/components/commons/layout/Screen";
import { Text } from "@/components/commons/Text";
import { useSession } from "@/context/session";
import { useNavigate } from "@/hooks/useNavigate";
import { useTexts } from "@/hooks/useWords";
import { shareFile } from "@/services/files/localFiles";

const TEXTS = {
  title: ["Privacidad", "Privacy"],
  who: ["Quién responde", "Who is responsible"],
  whoText: [
    "Cada clínica responde de los datos de sus clientes. Quien gestiona este servidor los guarda por encargo de la clínica, y responde de tu cuenta.",
    "Each clinic is responsible for its clients' data. Whoever runs this server keeps it on the clinic's behalf, and is responsible for your account.",
  ],
  what: ["Qué se guarda y para qué", "What is kept, and why"],
  whatText: [
    "De tu cuenta: nombre, correo, teléfono si lo das y dispositivos conectados. De cada cliente: contacto, datos de facturación, firmas e historial de sus caballos. Tu ubicación, solo en las rutas que grabes. Se usan para prestar el servicio y cumplir las obligaciones fiscales y sanitarias. No hay publicidad ni rastreo.",
    "For your account: name, email, phone if you give it, and signed-in devices. For each client: contact and billing details, signatures and their horses' histories. Your location, only in the rides that you record. They are used to provide the service and to meet tax and health obligations. There is no advertising or tracking.",
  ],
  whom: ["Quién los ve", "Who sees it"],
  whomText: [
    "Las personas a las que la clínica da acceso, y Hacienda, el banco o la autoridad sanitaria cuando la clínica les envía una factura, un recibo o una receta. El dictado y los mapas son los de tu teléfono o navegador, con sus propias condiciones.",
    "The people to whom the clinic gives access, and the tax agency, bank or health authority when the clinic sends them an invoice, a debit or a prescription. Dictation and maps are your phone's or browser's own, under their own terms.",
  ],
  long: ["Cuánto tiempo", "For how long"],
  longText: [
    "Hasta que pidas borrarlos. Aun entonces la clínica conserva facturas y cobros (al menos 6 años), recetas (al menos 5), órdenes de domiciliación y documentos firmados. Las copias de seguridad los contienen hasta que se renuevan.",
    "Until you ask for it to be erased. Even then the clinic keeps invoices and payments (at least 6 years), prescriptions (at least 5), direct debit mandates and signed documents. Backups hold it until they are replaced.",
  ],
  rights: ["Tus derechos", "Your rights"],
  rightsText: [
    "Pide a tu clínica ver, corregir, llevarte, limitar o borrar tus datos, u oponerte a su uso. También puedes reclamar ante la Agencia Española de Protección de Datos (aepd.es).",
    "Ask your clinic to show, correct, hand over, restrict or erase your data, or object to its use. You can also complain to the Spanish data protection agency (aepd.es).",
  ],
  download: ["Descargar los datos de mi cuenta", "Download my account's data"],
  fileName: ["mi-cuenta.json", "my-account.json"],
  erase: ["Borrar mi cuenta", "Delete my account"],
} as const;

const PARTS = ["who", "what", "whom", "long", "rights"] as const;

export const PrivacyScreen = () => {
  const t = useTexts(TEXTS);
  const { open } = useNavigate();
  const caller = useSession((session) => session.caller);
  const share = (data: unknown) =>
    shareFile(
      { bytes: new TextEncoder().encode(JSON.stringify(data, null, 2)), type: "application/json" },
      t("fileName"),
    );
  return (
    <Screen title={t("title")}>
      {PARTS.map((part) => (
        <Fragment key={part}>
          <Heading title={t(part)} />
          <Text>{t(`${part}Text`)}</Text>
        </Fragment>
      ))}
      {caller && (
        <Button
          kind="outline"
          icon="download"
          label={t("download")}
          onPress={() => transferCalls.accountData(caller).then(share)}
        />
      )}
      <Button kind="danger" label={t("erase")} onPress={() => open("EraseAccount")} />
    </Screen>
  );
};
