import { holdersOf, readersOf, writersOf } from "@/utils/access";
import { route } from "@/utils/route";

type OfInvoice = { clientId: string; invoiceId: string };

export const billingRoutes = {
  Unbilled: route<{ clientId: string }>(
    "clients/:clientId/unbilled",
    async () => (await import("./invoices/UnbilledScreen")).UnbilledScreen,
    writersOf("invoiceDraft"),
  ),
  LinePrice: route<{ horseId: string; lineId: string }>(
    "horses/:horseId/prices/:lineId",
    async () => (await import("./invoices/LinePriceScreen")).LinePriceScreen,
    writersOf("invoiceDraft"),
  ),
  Invoice: route<OfInvoice>(
    "clients/:clientId/invoices/:invoiceId",
    async () => (await import("./invoices/InvoiceScreen")).InvoiceScreen,
    readersOf("invoice"),
  ),
  Payment: route<OfInvoice>(
    "clients/:clientId/invoices/:invoiceId/payment",
    async () => (await import("./payments/PaymentScreen")).PaymentScreen,
    writersOf("payment"),
  ),
  Collect: route(
    "billing/collect",
    async () => (await import("./payments/CollectScreen")).CollectScreen,
    writersOf("payment"),
  ),
  Correction: route<OfInvoice>(
    "clients/:clientId/invoices/:invoiceId/correction",
    async () => (await import("./invoices/CorrectionScreen")).CorrectionScreen,
    writersOf("correction"),
  ),
  TaxRecord: route<OfInvoice>(
    "clients/:clientId/invoices/:invoiceId/tax-record",
    async () => (await import("./agency/TaxRecordScreen")).TaxRecordScreen,
    readersOf("taxRecord"),
  ),
  Quotes: route(
    "billing/quotes",
    async () => (await import("./quotes/QuotesScreen")).QuotesScreen,
    writersOf("invoiceDraft"),
  ),
  InvoiceRun: route<{ clientIds?: string }>(
    "billing/run",
    async () => (await import("./invoices/InvoiceRunScreen")).InvoiceRunScreen,
    writersOf("invoiceDraft"),
  ),
  Quote: route<{ clientId: string; quoteId: string }>(
    "clients/:clientId/quotes/:quoteId",
    async () => (await import("./quotes/QuoteScreen")).QuoteScreen,
    readersOf("quote"),
  ),
  QuoteForm: route<{ clientId?: string; horseId?: string; quoteId?: string }>(
    "quote-form",
    async () => (await import("./quotes/QuoteFormScreen")).QuoteFormScreen,
    holdersOf("billing"),
  ),
  ClientAccount: route<{ clientId: string }>(
    "clients/:clientId/account",
    async () => (await import("./account/AccountScreen")).AccountScreen,
    holdersOf("billing"),
  ),
  LumpSum: route<{ clientId: string; kind?: "refund"; quoteId?: string }>(
    "clients/:clientId/account/money",
    async () => (await import("./account/LumpSumScreen")).LumpSumScreen,
    writersOf("credit"),
  ),
  TaxProfile: route<{ clientId: string }>(
    "clients/:clientId/taxes",
    async () => (await import("./account/TaxProfileScreen")).TaxProfileScreen,
    writersOf("taxProfile"),
  ),
  Mandate: route<{ clientId: string }>(
    "clients/:clientId/mandate",
    async () => (await import("./sepa/MandateScreen")).MandateScreen,
    writersOf("mandate"),
  ),
  Batches: route(
    "billing/debits",
    async () => (await import("./sepa/BatchesScreen")).BatchesScreen,
    readersOf("sepaBatch"),
  ),
  NewBatch: route<{ invoiceId?: string }>(
    "billing/debit-form",
    async () => (await import("./sepa/NewBatchScreen")).NewBatchScreen,
    readersOf("sepaBatch"),
  ),
  DebitBatch: route<{ month: string; batchId: string }>(
    "billing/debits/:month/:batchId",
    async () => (await import("./sepa/BatchScreen")).BatchScreen,
    readersOf("sepaBatch"),
  ),
  CashFlow: route(
    "billing/cash-flow",
    async () => (await import("./books/CashFlowScreen")).CashFlowScreen,
    holdersOf("billing"),
  ),
  Accountant: route(
    "billing/accountant",
    async () => (await import("./books/AccountantScreen")).AccountantScreen,
    holdersOf("billing"),
  ),
  BillingSettings: route(
    "billing/settings",
    async () => (await import("./BillingSettingsScreen")).BillingSettingsScreen,
    writersOf("billingSettings"),
  ),
  TaxAgency: route(
    "billing/tax-agency",
    async () => (await import("./agency/TaxAgencyScreen")).TaxAgencyScreen,
    holdersOf("billing"),
  ),
  Numbering: route(
    "billing/numbering",
    async () => (await import("./invoices/NumberingScreen")).NumberingScreen,
    holdersOf("vet"),
  ),
};
