import { titleOf } from "@equine/domain/describing/titles";
import type { EntityName } from "@equine/domain/model/entities";
import type { ImportReport } from "@equine/domain/transfer/requests";
import { Heading } from "@/components/commons/Heading";
import type { IconName } from "@/components/commons/Icon";
import { ListRow } from "@/components/commons/lists/ListRow";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { Notice } from "@/components/commons/Notice";
import { useTexts } from "@/hooks/useWords";

const TEXTS = {
  preview: ["Se va a crear", "To be made"],
  saved: ["Importación terminada.", "Import finished."],
  nothing: ["No hay nada nuevo en este archivo.", "There is nothing new in this file."],
  onlyDoubts: [
    "No hay nada que guardar, salvo lo que decidas en las dudas de abajo.",
    "There is nothing to save, apart from what you decide in the questions below.",
  ],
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
  ownershipShare_one: ["1 participación en un caballo", "1 share in a horse"],
  ownershipShare_other: ["{{count}} participaciones en caballos", "{{count}} shares in horses"],
  openingDebt_one: ["1 deuda anterior", "1 opening debt"],
  openingDebt_other: ["{{count}} deudas anteriores", "{{count}} opening debts"],
  timelineEntry_one: ["1 nota clínica, solo para veterinarios", "1 clinical note, for vets only"],
  timelineEntry_other: ["{{count}} notas clínicas, solo para veterinarios", "{{count}} clinical notes, for vets only"],
  updated_one: ["1 ficha que ya tenías recibe datos del archivo", "1 existing record takes details from the file"],
  updated_other: [
    "{{count}} fichas que ya tenías reciben datos del archivo",
    "{{count}} existing records take details from the file",
  ],
} as const;

const KINDS = {
  horse: "horse-variant",
  client: "account-outline",
  yard: "barn",
  protocol: "needle",
  ownershipShare: "account-multiple-outline",
  openingDebt: "cash",
  timelineEntry: "file-document-outline",
  catalogItem: "tag-outline",
  kitItem: "medical-bag",
} as const satisfies Partial<Record<EntityName, IconName>>;

const EXAMPLES = 3;

export const ImportCounts = ({
  report: { counts, rows, problems },
  isSaved,
}: {
  report: ImportReport;
  isSaved: boolean;
}) => {
  const t = useTexts(TEXTS);
  const isAsking = !isSaved && problems.some(({ question }) => question);
  if (rows.length === 0) return <Notice text={t(isAsking ? "onlyDoubts" : "nothing")} />;
  return (
    <>
      {isSaved ? <Notice tone="good" text={t("saved")} /> : <Heading title={t("preview")} />}
      <RowGroup>
        {(Object.keys(KINDS) as (keyof typeof KINDS)[]).map((entity) => {
          const count = counts.created[entity];
          const names = rows
            .flatMap((row) => (row.entity === entity && row.op === "create" && titleOf(row.data)) || [])
            .slice(0, EXAMPLES);
          const detail = names.length > 0 ? names.join(" · ") + (count! > names.length ? "…" : "") : undefined;
          return count && <ListRow key={entity} icon={KINDS[entity]} title={t(entity, { count })} detail={detail} />;
        })}
      </RowGroup>
      {counts.updated > 0 && <Notice text={t("updated", { count: counts.updated })} />}
    </>
  );
};
