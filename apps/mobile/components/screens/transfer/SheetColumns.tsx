import { say } from "@equine/domain/language/phrases";
import { columnLabel, type ColumnName, COLUMNS_OF, KIND_LABELS, SHEET_KINDS } from "@equine/domain/transfer/columns";
import type { SheetChoice, SheetReport } from "@equine/domain/transfer/requests";
import { useState } from "react";
import { Answers } from "@/components/commons/controls/Answers";
import { Heading } from "@/components/commons/Heading";
import { ListRow } from "@/components/commons/lists/ListRow";
import { PickerSheet } from "@/components/commons/lists/PickerSheet";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { Notice } from "@/components/commons/Notice";
import { Pill } from "@/components/commons/Pill";
import { useLanguage, useTexts } from "@/hooks/useWords";

const TEXTS = {
  columns: ["Columnas", "Columns"],
  columnsOf: ["Columnas de «{{name}}»", "Columns of “{{name}}”"],
  holds: ["La hoja contiene", "The sheet holds"],
  unused: ["No se importa", "Not imported"],
  leftOut: [
    "Estas columnas se quedan fuera, salvo que las asignes más abajo: {{headings}}.",
    "These columns are left out, unless you assign them below: {{headings}}.",
  ],
  untitled: ["Columna {{place}}", "Column {{place}}"],
} as const;

interface Props {
  sheet: SheetReport;
  isAlone: boolean;
  onChange(choice: SheetChoice): unknown;
}

/** The list of columns is far down the screen, and the button that imports is always in sight. */
export const UnusedColumns = ({ sheets }: { sheets: SheetReport[] }) => {
  const t = useTexts(TEXTS);
  const headings = sheets.flatMap(({ columns }) =>
    columns.flatMap(({ heading, example, column }, at) =>
      column || !example ? [] : heading || t("untitled", { place: at + 1 }),
    ),
  );
  return headings.length > 0 && <Notice tone="watch" text={t("leftOut", { headings: headings.join(", ") })} />;
};

/** What each column of a sheet was taken for. A tap changes it. */
export const SheetColumns = ({ sheet: { name, kind, columns }, isAlone, onChange }: Props) => {
  const t = useTexts(TEXTS);
  const language = useLanguage();
  const [editing, setEditing] = useState<number>();
  const labelOf = (column: ColumnName | null) => (column ? say(columnLabel(column), language) : t("unused"));
  const headingAt = (at: number) => columns[at]?.heading || t("untitled", { place: at + 1 });
  const assign = (picked: ColumnName | null) =>
    void onChange({
      kind,
      columns: columns.map(({ column }, at) => (at === editing ? picked : column === picked ? null : column)),
    });
  return (
    <>
      <Heading title={isAlone ? t("columns") : t("columnsOf", { name })} />
      <Answers
        label={t("holds")}
        options={SHEET_KINDS.map((value) => ({ value, label: say(KIND_LABELS[value], language) }))}
        value={kind}
        onChange={(chosen) => void onChange({ kind: chosen })}
      />
      <RowGroup>
        {columns.map(({ example, column }, at) =>
          example === "" ? null : (
            <ListRow
              key={at}
              title={headingAt(at)}
              detail={example}
              end={<Pill tone={column ? "good" : "watch"} label={labelOf(column)} />}
              onPress={() => setEditing(at)}
            />
          ),
        )}
      </RowGroup>
      {editing !== undefined && (
        <PickerSheet
          title={headingAt(editing)}
          options={[null, ...COLUMNS_OF[kind]].map((column) => ({ id: column ?? "none", title: labelOf(column) }))}
          selected={[columns[editing]?.column ?? "none"]}
          onPick={(id) => assign(id === "none" ? null : (id as ColumnName))}
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
};
