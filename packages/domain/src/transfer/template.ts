import { type Language, say } from "../language/phrases";
import { workbookOf } from "../paper/spreadsheet";
import { columnLabel, COLUMNS_OF, KIND_LABELS } from "./columns";

/** An empty workbook with every heading that the importer knows. */
export const importTemplate = (language: Language): Promise<Uint8Array> =>
  workbookOf(
    (["horse", "client", "catalogItem", "kitItem", "timelineEntry"] as const).map((kind) => ({
      name: say(KIND_LABELS[kind], language),
      rows: [COLUMNS_OF[kind].map((column) => say(columnLabel(column), language))],
    })),
  );
