import { holdersOf, readersOf, writersOf } from "@/utils/access";
import { route } from "@/utils/route";

type OfInvoice = { clientId: string; invoiceId: string };

export const billingRoutes = {
  Unbilled: route<{ clientId: string }>(
    "clients/:clientId/unbilled",
    async () => (await import("./UnbilledScreen")).UnbilledScreen,
    writersOf("invoiceDraft"),
  ),
  Invoice: route<OfInvoice>(
    "clients/:clientId/invoices/:invoiceId",
    async () => (await import("./InvoiceScreen")).InvoiceScreen,
    readersOf("invoice"),
  ),
  Payment: route<OfInvoice>(
    "clients/:clientId/invoices/:invoiceId/payment",
    async () => (await import("./PaymentScreen")).PaymentScreen,
    writersOf("payment"),
  ),
  Numbering: route(
    "billing/numbering",
    async () => (await import("./NumberingScreen")).NumberingScreen,
    holdersOf("vet"),
  ),
};
