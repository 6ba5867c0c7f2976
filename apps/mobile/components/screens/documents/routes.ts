import { holdersOf, readersOf, writersOf } from "@/utils/access";
import { route } from "@/utils/route";

export interface DocumentFormParams {
  horseId: string;
  /** A template's key. The screen offers them all when it is absent. */
  template?: string;
  /** The draft being edited. */
  documentId?: string;
  /** The revoked document being replaced. */
  replacesId?: string;
  /** The breeding event that a certificate is about. */
  refId?: string;
}

export const documentsRoutes = {
  Documents: route(
    "documents",
    async () => (await import("./DocumentsScreen")).DocumentsScreen,
    holdersOf("documents"),
  ),
  DocumentForm: route<DocumentFormParams>(
    "horses/:horseId/new-document",
    async () => (await import("./DocumentFormScreen")).DocumentFormScreen,
    holdersOf("documents"),
  ),
  Document: route<{ horseId: string; documentId: string }>(
    "horses/:horseId/documents/:documentId",
    async () => (await import("./DocumentScreen")).DocumentScreen,
    readersOf("document"),
  ),
  DocumentFile: route<{ horseId: string; documentId?: string; fileId?: string }>(
    "horses/:horseId/attachment",
    async () => (await import("./DocumentFileScreen")).DocumentFileScreen,
    writersOf("documentFile"),
  ),
  DocumentTemplates: route(
    "settings/document-templates",
    async () => (await import("./TemplatesScreen")).TemplatesScreen,
    writersOf("documentTemplate"),
  ),
  DocumentTemplate: route<{ template?: string }>(
    "settings/document-template",
    async () => (await import("./TemplateFormScreen")).TemplateFormScreen,
    writersOf("documentTemplate"),
  ),
};
