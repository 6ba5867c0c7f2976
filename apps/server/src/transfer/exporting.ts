// The archive follows the declarations: a new entity or field is exported as soon as it is declared.
import type { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { MEDIA_PATH } from "@equine/domain/common/fields";
import { chunks, unique } from "@equine/domain/common/lists";
import { TIME_ZONES } from "@equine/domain/common/time";
import { recordSheet } from "@equine/domain/describing/recordSheet";
import { titleOf } from "@equine/domain/describing/titles";
import { mayReadEntity, visibleTo } from "@equine/domain/engine/access";
import type { Language } from "@equine/domain/language/phrases";
import { translator } from "@equine/domain/language/wording";
import type { Row } from "@equine/domain/model/declaration";
import type { EntityName } from "@equine/domain/model/entities";
import { isFreeRole, type Viewer } from "@equine/domain/model/roles";
import { workbookParts } from "@equine/domain/paper/spreadsheet";
import { ENTITY_NAMES, mediaOf } from "@equine/domain/registry/entities";
import { ROWS_PER_STATEMENT } from "../database/connect";
import type { Services } from "../services";
import type { Narrowing } from "./clientScope";
import { type PagesOf, recordsInReach } from "./recordPages";
import { snapshotOf } from "./snapshot";
import { type AddToZip, zipStream } from "./zipFiles";

const TEXTS = {
  readme: [
    "json/         Todos los datos, un archivo por tipo de registro\nspreadsheets/ Lo mismo para Excel; los tipos muy grandes van en varias partes\npdf/          Facturas, presupuestos, recetas y documentos firmados\nmedia/        Fotos y archivos, con el identificador que llevan en los datos\n",
    "json/         All the data, one file per kind of record\nspreadsheets/ The same for Excel; very large kinds come in several parts\npdf/          Invoices, quotes, prescriptions and signed documents\nmedia/        Photos and files, under the id that they have in the data\n",
  ],
  missing: ["No se han podido incluir:", "These could not be included:"],
} as const;

const WORKBOOK = { rows: 10_000, characters: 4_000_000 };
/** Drawing one PDF takes about as long as writing this many records. */
const WORK_OF_A_PAPER = 500;
const NAMED: readonly EntityName[] = [
  "client",
  "horse",
  "yard",
  "membership",
  "catalogItem",
  "product",
  "kitItem",
  "invoice",
];
const EXTENSIONS: Record<string, string> = {
  "image/jpeg": ".jpg",
  "image/png": ".png",
  "image/webp": ".webp",
  "application/pdf": ".pdf",
};

export interface Export {
  clinicId: string;
  /** The archive holds what this viewer may see. */
  viewer: Viewer;
  narrow?: Narrowing;
  language: Language;
  /** How to get a record's PDF, for the entities that have one. Some records have none, such as a draft prescription. */
  papers: Partial<Record<EntityName, (record: Row) => Promise<Buffer | "none" | undefined>>>;
  /** From 0 to 1. */
  onProgress?(done: number): void;
}

class ArchiveWriter {
  readonly missing: string[] = [];
  private readonly filesAdded = new Set<string>();
  private readonly names = new Map<string, string>();
  private timeZone: string = TIME_ZONES[0];
  private readonly work = { done: 0, total: 0 };

  constructor(
    private readonly services: Services,
    private readonly scope: Export,
    private readonly stored: PagesOf,
    private readonly add: AddToZip,
  ) {}

  /** Learns how much there is to do, and the names that spreadsheets show in place of ids. */
  async survey(): Promise<void> {
    for (const entity of ENTITY_NAMES) {
      for await (const page of this.pages(entity)) {
        this.work.total += page.length * (this.scope.papers[entity] ? 1 + WORK_OF_A_PAPER : 1);
        for (const record of page) {
          if (entity === "clinic") this.timeZone = String(record.timeZone);
          const title = NAMED.includes(entity) && titleOf(record);
          if (title) this.names.set(String(entity === "membership" ? record.userId : record.id), title);
        }
      }
    }
  }

  private advance(work: number): void {
    this.scope.onProgress?.((this.work.done += work) / this.work.total);
  }

  async addEntity(entity: EntityName): Promise<void> {
    if ((await this.pages(entity).next()).done) return;
    await this.add(`json/${entity}.json`, this.json(entity));
    let [held, characters, part] = [[] as Row[], 0, 0];
    const addWorkbook = async () => {
      const sheet = recordSheet(entity, held, {
        language: this.scope.language,
        timeZone: this.timeZone,
        names: this.names,
      });
      [held, characters] = [[], 0];
      const workbook = zipStream(async (add) => {
        for (const [path, pieces] of workbookParts([sheet])) await add(path, pieces);
      });
      await this.add(`spreadsheets/${entity}${++part > 1 ? `-${part}` : ""}.xlsx`, await buffer(workbook));
    };
    for await (const page of this.pages(entity)) {
      held.push(...page);
      characters += JSON.stringify(page).length;
      if (held.length >= WORKBOOK.rows || characters >= WORKBOOK.characters) await addWorkbook();
      await this.addFiles(unique(page.flatMap((record) => mediaOf(entity, record))));
      await this.addPapers(entity, page);
      this.advance(page.length);
    }
    if (held.length > 0) await addWorkbook();
  }

  private async *pages(entity: EntityName): AsyncGenerator<Row[]> {
    const { viewer, narrow = (_, record) => record } = this.scope;
    if (!mayReadEntity(viewer, entity)) return;
    for await (const page of this.stored(entity)) {
      const visible = page
        .flatMap((record) => visibleTo(viewer, entity, record) ?? [])
        .flatMap((record) => narrow(entity, record) ?? []);
      if (visible.length > 0) yield visible;
    }
  }

  private async *json(entity: EntityName): AsyncGenerator<string> {
    let separator = "\n";
    yield "[";
    for await (const page of this.pages(entity)) {
      yield separator + page.map((record) => JSON.stringify(record)).join(",\n");
      separator = ",\n";
    }
    yield "\n]\n";
  }

  private async addFiles(uris: string[]): Promise<void> {
    const { db, files } = this.services;
    const { clinicId } = this.scope;
    const wanted = uris.map((uri) => uri.slice(MEDIA_PATH.length)).filter((id) => !this.filesAdded.has(id));
    for (const ids of chunks(wanted, ROWS_PER_STATEMENT)) {
      const stored = await db
        .selectFrom("media")
        .select(["id", "type"])
        .where("clinic_id", "=", clinicId)
        .where("id", "in", ids)
        .execute();
      for (const id of ids) {
        this.filesAdded.add(id);
        const type = stored.find((media) => media.id === id)?.type;
        await this.addIfThere(
          `media/${id}${EXTENSIONS[type ?? ""] ?? ""}`,
          type ? await files.get(`${clinicId}/${id}`) : undefined,
        );
      }
    }
  }

  private async addPapers(entity: EntityName, records: Row[]): Promise<void> {
    const pdfOf = this.scope.papers[entity];
    if (!pdfOf) return;
    for (const record of records) {
      const { id, number } = record;
      const prefix = typeof number === "string" ? `${number.replace(/[^\w.-]/g, "_")}_` : "";
      const pdf = await pdfOf(record);
      if (pdf !== "none") await this.addIfThere(`pdf/${entity}/${prefix}${id}.pdf`, pdf);
      this.advance(WORK_OF_A_PAPER);
    }
  }

  private async addIfThere(name: string, bytes: Buffer | undefined): Promise<void> {
    if (bytes) await this.add(name, bytes);
    else this.missing.push(name);
  }
}

/** A zip of records, spreadsheets, files and PDFs, made as it is read. */
export const exportArchive = (services: Services, scope: Export): Readable =>
  zipStream(async (add) => {
    // A guest's records are read by one statement, which is one moment already.
    const snapshot = isFreeRole(scope.viewer.role) ? undefined : await snapshotOf(services.db, scope.clinicId);
    try {
      const stored = await recordsInReach(snapshot ?? services.db, scope.clinicId, scope.viewer);
      const writer = new ArchiveWriter(services, scope, stored, add);
      await writer.survey();
      for (const entity of ENTITY_NAMES) await writer.addEntity(entity);
      const t = translator(TEXTS, scope.language);
      const missing = writer.missing.length > 0 ? [t("missing"), ...writer.missing] : [];
      await add("README.txt", Buffer.from([t("readme"), ...missing].join("\n")));
    } finally {
      await snapshot?.destroy();
    }
  });
