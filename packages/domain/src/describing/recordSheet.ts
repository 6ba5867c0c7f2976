import type { Language } from "../language/phrases";
import type { Row } from "../model/declaration";
import type { EntityName } from "../model/entities";
import type { Cell, Sheet } from "../paper/spreadsheet";
import { declarationOf } from "../registry/entities";
import { wordFor } from "../registry/vocabulary";

const AMOUNT = /^-?\d{1,12}\.\d\d$/;
/** Only these become numbers that can be summed. A batch such as "0012.10" must stay as it is. */
const AMOUNT_FIELD = /^(amount|base|net|paid|tax|total|unitPrice)$/;

function cellOf(name: string, value: unknown): Cell {
  if (typeof value === "string" && AMOUNT_FIELD.test(name) && AMOUNT.test(value)) return Number(value);
  return typeof value === "object" && value !== null ? JSON.stringify(value) : (value as Cell);
}

/** Records as a sheet, a column per declared field. Where `names` knows an id, the name comes before it. */
export function recordSheet(
  entity: EntityName,
  records: readonly Row[],
  language: Language,
  names: ReadonlyMap<string, string>,
): Sheet {
  const { schema, derived } = declarationOf(entity);
  const fields = [...Object.keys({ ...schema.shape, ...derived }).filter((name) => name !== "id"), "id"];
  const columns = fields.flatMap((name): { heading: string; cell(record: Row): Cell }[] => {
    const heading = wordFor("field", name, language) ?? name;
    const cell = (record: Row) => cellOf(name, record[name]);
    const nameOf = (record: Row) => names.get(record[name] as string);
    if (name === "id" || !records.some(nameOf)) return [{ heading, cell }];
    return [
      { heading, cell: nameOf },
      { heading: name, cell },
    ];
  });
  return {
    name: wordFor("entity", entity, language) ?? entity,
    rows: [columns.map(({ heading }) => heading), ...records.map((record) => columns.map(({ cell }) => cell(record)))],
  };
}
