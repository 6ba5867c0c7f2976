import { describeProblem } from "@equine/domain/describing/importProblems";
import { titleOf } from "@equine/domain/describing/titles";
import type { EntityName } from "@equine/domain/model/entities";
import type { ImportReport } from "@equine/domain/transfer/requests";
import { useState } from "react";
import { Button } from "@/components/commons/controls/Button";
import { Heading } from "@/components/commons/Heading";
import type { IconName } from "@/components/commons/Icon";
import { ListRow } from "@/components/commons/lists/ListRow";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { Notice } from "@/components/commons/Notice";
import { Text } from "@/components/commons/Text";
import { useLanguage, useTexts } from "@/hooks/useWords";

const TEXTS = {
  preview: ["Se va a crear", "To be made"],
  saved: ["Importación terminada.", "Import finished."],
  nothing: ["No hay nada nuevo en este archivo.", "There is nothing new in this file."],
  horse_one: ["1 caballo", "1 horse"],
  horse_other: ["{{count}} caballos", "{{count}} horses"],
  client_one: ["1 cliente", "1 client"],
  client_other: ["{{count}} clientes", "{{count}} clients"],
  yard_one: ["1 cuadra", "1 yard"],
  yard_other: ["{{count}} cuadras", "{{count}} yards"],
  protocol_one: ["1 cuidado preventivo", "1 item of preventive care"],
  protocol_other: ["{{count}} cuidados preventivos", "{{count}} items of preventive care"],
  catalogItem_one: ["1 servicio", "1 service"],
  catalogItem_other: ["{{count}} servicios", "{{count}} services"],
  kitItem_one: ["1 lote de medicamento", "1 medicine batch"],
  kitItem_other: ["{{count}} lotes de medicamentos", "{{count}} medicine batches"],
  updated_one: ["1 ficha que ya tenías gana datos que le faltaban", "1 existing record gains details that it lacked"],
  updated_other: [
    "{{count}} fichas que ya tenías ganan datos que les faltaban",
    "{{count}} existing records gain details that they lacked",
  ],
  problems_one: ["1 aviso", "1 problem"],
  problems_other: ["{{count}} avisos", "{{count}} problems"],
  advice: [
    "Lo que no se puede leer se queda fuera. Corrígelo en la hoja y vuelve a importarla cuando quieras.",
    "What cannot be read is left out. Fix it in the sheet and import it again whenever you like.",
  ],
  line: ["Fila {{line}}", "Row {{line}}"],
  more: ["Ver más avisos", "Show more problems"],
  rest: ["Aquí solo caben los {{count}} primeros.", "Only the first {{count}} are listed."],
} as const;

const KINDS = {
  horse: "horse-variant",
  client: "account-outline",
  yard: "barn",
  protocol: "needle",
  catalogItem: "tag-outline",
  kitItem: "medical-bag",
} as const satisfies Partial<Record<EntityName, IconName>>;

const EXAMPLES = 3;
const FIRST_PROBLEMS = 4;

export const ImportCounts = ({ report: { counts, rows }, isSaved }: { report: ImportReport; isSaved: boolean }) => {
  const t = useTexts(TEXTS);
  if (rows.length === 0) return <Notice text={t("nothing")} />;
  return (
    <>
      {isSaved ? <Notice tone="good" text={t("saved")} /> : <Heading title={t("preview")} />}
      <RowGroup>
        {(Object.keys(KINDS) as (keyof typeof KINDS)[]).map((entity) => {
          const count = counts.created[entity];
          const names = rows
            .flatMap((row) => (row.entity === entity && row.op === "create" && titleOf(row.data)) || [])
            .slice(0, EXAMPLES);
          const detail = names.length > 0 ? names.join(", ") + (count! > names.length ? "…" : "") : undefined;
          return count && <ListRow key={entity} icon={KINDS[entity]} title={t(entity, { count })} detail={detail} />;
        })}
      </RowGroup>
      {counts.updated > 0 && <Notice text={t("updated", { count: counts.updated })} />}
    </>
  );
};

export const ImportProblems = ({ report: { counts, problems } }: { report: ImportReport }) => {
  const t = useTexts(TEXTS);
  const language = useLanguage();
  const [isOpen, setOpen] = useState(false);
  if (counts.problems === 0) return null;
  const shown = isOpen ? problems : problems.slice(0, FIRST_PROBLEMS);
  return (
    <>
      <Heading title={t("problems", { count: counts.problems })} />
      <Text variant="caption">{t("advice")}</Text>
      {shown.map((problem, at) => (
        <Notice
          key={at}
          tone="watch"
          text={[problem.sheet, t("line", { line: problem.line }), describeProblem(problem, language)]
            .filter(Boolean)
            .join(" · ")}
        />
      ))}
      {shown.length < problems.length && <Button kind="plain" label={t("more")} onPress={() => setOpen(true)} />}
      {isOpen && problems.length < counts.problems && (
        <Text variant="caption">{t("rest", { count: problems.length })}</Text>
      )}
    </>
  );
};
