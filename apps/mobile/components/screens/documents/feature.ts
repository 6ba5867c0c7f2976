import type { Feature } from "@/types/feature";
import { lazyScreen } from "@/utils/route";

export const documentsFeature: Feature = {
  settings: [
    { label: ["Documentos", "Documents"], icon: "file-document-multiple-outline", to: ["Documents"] },
    { label: ["Plantillas de documentos", "Document templates"], icon: "file-edit-outline", to: ["DocumentTemplates"] },
  ],
  horseActions: [
    {
      label: ["Documento para firmar", "Document to sign"],
      icon: "draw-pen",
      tint: "powder",
      to: (horseId) => ["DocumentForm", { horseId }],
    },
    {
      label: ["Adjuntar archivo", "Attach a file"],
      icon: "paperclip",
      tint: "powder",
      to: (horseId) => ["DocumentFile", { horseId }],
    },
  ],
  timeline: {
    document: lazyScreen(async () => (await import("./DocumentRow")).DocumentRow),
    documentFile: lazyScreen(async () => (await import("./DocumentFileRow")).DocumentFileRow),
  },
  slots: {
    attention: lazyScreen(async () => (await import("./DocumentsAttention")).DocumentsAttention),
    home: lazyScreen(async () => (await import("./ToSignRows")).ToSignRows),
    background: lazyScreen(async () => (await import("./useVerifyAddress")).VerifyAddressKeeper),
  },
};
