import type { Feature } from "@/types/feature";
import { lazyScreen } from "@/utils/route";

export const transferFeature: Feature = {
  settings: [
    { label: ["Importar datos", "Import data"], icon: "file-import-outline", to: ["Import"] },
    { label: ["Exportar la clínica", "Export the clinic"], icon: "file-export-outline", to: ["Export"] },
    { label: ["Mi nombre y correo", "My name and email"], icon: "account-edit-outline", to: ["MyDetails"] },
    { label: ["Privacidad y tus datos", "Privacy and your data"], icon: "shield-account-outline", to: ["Privacy"] },
  ],
  slots: { client: lazyScreen(async () => (await import("./ClientDataRow")).ClientDataRow) },
};
