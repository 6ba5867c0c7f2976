import { XLSX_TYPE } from "@equine/domain/paper/spreadsheet";
import { importTemplate } from "@equine/domain/transfer/template";
import { Card } from "@/components/commons/Card";
import { Button } from "@/components/commons/controls/Button";
import { Screen } from "@/components/commons/layout/Screen";
import { Notice } from "@/components/commons/Notice";
import { Text } from "@/components/commons/Text";
import { useNavigate } from "@/hooks/useNavigate";
import { useTexts, useWords } from "@/hooks/useWords";
import { shareFile } from "@/services/files/localFiles";
import { ImportCounts } from "./ImportCounts";
import { ImportLines } from "./ImportLines";
import { SheetColumns, UnusedColumns } from "./SheetColumns";
import { useImport } from "./useImport";

const TEXTS = {
  title: ["Importar datos", "Import data"],
  lead: ["Trae tu hoja de cálculo tal como está", "Bring your spreadsheet as it is"],
  what: [
    "Vale un Excel, ODS o CSV con caballos (y sus propietarios, cuadra y últimas vacunas), clientes y sus deudas, historiales, catálogo o botiquín, y también los contactos del teléfono (.vcf). Solo hace falta el nombre.",
    "An Excel, ODS or CSV file of horses (with their owners, yard and last vaccinations), clients and their debts, histories, catalogue or kit will do, and so will your phone's contacts (.vcf). Only the name is required.",
  ],
  safe: [
    "Verás qué se va a crear antes de guardar nada. Repetirlo no crea duplicados ni cambia lo que ya tienes.",
    "You see what will be made before anything is saved. Doing it again makes no duplicates and overwrites nothing.",
  ],
  choose: ["Elegir archivo", "Choose a file"],
  another: ["Elegir otro archivo", "Choose another file"],
  template: ["Descargar plantilla", "Download a template"],
  templateName: ["plantilla.xlsx", "template.xlsx"],
  sending: ["Enviando el archivo: {{percent}} %", "Sending the file: {{percent}}%"],
  checking: ["Revisando las filas: {{percent}} %", "Checking the rows: {{percent}}%"],
  saving: ["Guardando: {{percent}} %", "Saving: {{percent}}%"],
  import: ["Importar", "Import"],
  done: ["Listo", "Done"],
} as const;

export const ImportScreen = () => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { back } = useNavigate();
  const { reading, progress, problem, pick, correct, answer, save } = useImport();
  const report = reading?.report;
  const saveTemplate = async () =>
    shareFile({ bytes: await importTemplate(words.language), type: XLSX_TYPE }, t("templateName"));

  const footer = (
    <>
      {progress && <Notice text={t(progress.stage, { percent: progress.percent })} />}
      {problem && <Notice tone="alarm" text={words.problem(problem)} />}
      {!reading && <Button icon="file-table-outline" label={t("choose")} onPress={pick} />}
      {reading?.isSaved && <Button label={t("done")} onPress={back} />}
      {reading && !reading.isSaved && (
        <Button
          icon="check"
          label={t("import")}
          busy={Boolean(progress)}
          disabled={reading.report.rows.length === 0 && Object.keys(reading.answers).length === 0}
          onPress={save}
        />
      )}
    </>
  );

  return (
    <Screen title={t("title")} subtitle={reading?.file.name} footer={footer}>
      {report ? (
        <>
          <ImportCounts report={report} isSaved={reading.isSaved} />
          {!reading.isSaved && <UnusedColumns sheets={report.sheets} />}
          <ImportLines report={report} onAnswer={reading.isSaved ? undefined : answer} />
          {!reading.isSaved &&
            report.sheets.map((sheet, at) => (
              <SheetColumns
                key={at}
                sheet={sheet}
                isAlone={report.sheets.length === 1}
                onChange={(choice) => correct(at, choice)}
              />
            ))}
          <Button kind="plain" label={t("another")} disabled={Boolean(progress)} onPress={pick} />
        </>
      ) : (
        <>
          <Card tint="powder">
            <Text variant="heading">{t("lead")}</Text>
            <Text>{t("what")}</Text>
            <Text>{t("safe")}</Text>
          </Card>
          <Button kind="outline" icon="download" label={t("template")} onPress={saveTemplate} />
        </>
      )}
    </Screen>
  );
};
