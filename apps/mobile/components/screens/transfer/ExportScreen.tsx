import { useState } from "react";
import { transferCalls } from "@/api/transferCalls";
import { Button } from "@/components/commons/controls/Button";
import { Screen } from "@/components/commons/layout/Screen";
import { ListRow } from "@/components/commons/lists/ListRow";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { Notice } from "@/components/commons/Notice";
import { Text } from "@/components/commons/Text";
import { useClinic, useSyncStatus } from "@/context/clinic";
import { useToday } from "@/hooks/useToday";
import { useLanguage, useTexts } from "@/hooks/useWords";
import { saveArchive } from "@/services/files/archives";

const TEXTS = {
  title: ["Exportar la clínica", "Export the clinic"],
  lead: [
    "Tus datos son tuyos. Llévatelos en un solo archivo cuando quieras, también con la suscripción vencida.",
    "Your data is yours. Take it in one file whenever you like, even with a lapsed subscription.",
  ],
  sheets: ["Hojas de cálculo", "Spreadsheets"],
  sheetsDetail: [
    "Caballos, clientes, historiales, facturas y todo lo demás",
    "Horses, clients, histories, invoices and everything else",
  ],
  papers: ["Documentos en PDF", "PDF papers"],
  papersDetail: [
    "Facturas, presupuestos, recetas y documentos firmados",
    "Invoices, quotes, prescriptions and signed documents",
  ],
  media: ["Fotos e imágenes", "Photos and images"],
  json: ["Datos en JSON", "Data as JSON"],
  jsonDetail: ["Para pasarlos a otro programa", "For moving to another program"],
  unsent: [
    "Lo que este dispositivo aún no ha enviado no irá en el archivo.",
    "What this device has not sent yet will not be in the file.",
  ],
  preparing: ["Preparando el archivo: {{percent}} %", "Preparing the file: {{percent}}%"],
  downloading: ["Descargando el archivo…", "Downloading the file…"],
  download: ["Descargar todo", "Download everything"],
  fileName: ["clinica-{{today}}.zip", "clinic-{{today}}.zip"],
} as const;

export const ExportScreen = () => {
  const t = useTexts(TEXTS);
  const language = useLanguage();
  const today = useToday();
  const { caller } = useClinic();
  const hasUnsent = Boolean(useSyncStatus()?.unsent);
  const [progress, setProgress] = useState<string>();
  async function download() {
    try {
      const path = await transferCalls.exportClinic(caller, language, (percent) =>
        setProgress(t("preparing", { percent })),
      );
      setProgress(t("downloading"));
      await saveArchive(caller, path, t("fileName", { today }));
    } finally {
      setProgress(undefined);
    }
  }
  const footer = (
    <>
      {progress && <Notice text={progress} />}
      <Button icon="download" label={t("download")} onPress={download} />
    </>
  );
  return (
    <Screen title={t("title")} footer={footer}>
      <Text>{t("lead")}</Text>
      <RowGroup>
        <ListRow icon="file-table-outline" title={t("sheets")} detail={t("sheetsDetail")} />
        <ListRow icon="file-document-outline" title={t("papers")} detail={t("papersDetail")} />
        <ListRow icon="image-multiple-outline" title={t("media")} />
        <ListRow icon="code-json" title={t("json")} detail={t("jsonDetail")} />
      </RowGroup>
      {hasUnsent && <Notice tone="watch" text={t("unsent")} />}
    </Screen>
  );
};
