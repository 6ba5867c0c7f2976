import type { Feature } from "@/types/feature";
import { lazyScreen } from "@/utils/route";

export const billingFeature: Feature = {
  settings: [
    {
      label: ["Facturación e impuestos", "Invoicing and taxes"],
      icon: "percent-outline",
      tint: "mint",
      to: ["BillingSettings"],
    },
    {
      label: ["Hacienda y VERI*FACTU", "Tax agency and VERI*FACTU"],
      icon: "shield-check-outline",
      tint: "lilac",
      to: ["TaxAgency"],
    },
  ],
  actions: [{ label: ["Cobrar", "Take a payment"], icon: "cash", tint: "mint", to: ["Collect"] }],
  horseActions: [
    {
      label: ["Presupuesto", "Quote"],
      icon: "file-edit-outline",
      tint: "butter",
      to: (horseId) => ["QuoteForm", { horseId }],
    },
  ],
  slots: {
    totals: lazyScreen(async () => (await import("./TotalsAttention")).UnbilledTotal),
    attention: lazyScreen(async () => (await import("./BillingAttention")).BillingAttention),
    client: lazyScreen(async () => (await import("./slots")).ClientBilling),
    home: lazyScreen(async () => (await import("./slots")).OwnerBilling),
  },
};
