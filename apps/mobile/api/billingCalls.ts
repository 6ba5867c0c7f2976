import type { Period } from "@equine/domain/billing/books/books";
import type { ChainReport } from "@equine/domain/billing/invoices/verification";
import type { Language } from "@equine/domain/language/phrases";
import { type Caller, send } from "./http";

const PATIENT = { timeout: 600_000 };

const base64Of = (bytes: Uint8Array) => btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""));

export const billingCalls = {
  mailInvoice: (caller: Caller, id: string) => send<{ to: string }>("POST", `/invoices/${id}/mail`, caller, {}),
  createBatch: (caller: Caller, batch: object) => send<{ at: string }>("POST", "/sepa/batches", caller, batch),
  async books(caller: Caller, period: Period, language: Language) {
    const options = { ...PATIENT, params: { ...period, language }, responseType: "arraybuffer" } as const;
    const zip = await send<ArrayBuffer>("GET", "/billing/books.zip", caller, undefined, options);
    return { bytes: new Uint8Array(zip), type: "application/zip" };
  },
  setLogo: (caller: Caller, picture: Uint8Array | null) =>
    send("PUT", "/billing/logo", caller, { logo: picture && base64Of(picture) }, PATIENT),
  verify: (caller: Caller) => send<ChainReport>("GET", "/billing/verification", caller, undefined, PATIENT),
  setCertificate: (caller: Caller, file: Uint8Array | undefined, certificatePassword: string) =>
    send("PUT", "/billing/agency/certificate", caller, { certificate: file && base64Of(file), certificatePassword }),
  startSending: (caller: Caller, request: object) => send("POST", "/billing/agency/sending", caller, request),
  resumeSending: (caller: Caller) => send("POST", "/billing/agency/retry", caller, {}),
  amend: (caller: Caller, id: string, customer: object) => send("POST", `/invoices/${id}/amendment`, caller, customer),
  annul: (caller: Caller, id: string) => send("POST", `/invoices/${id}/annulment`, caller, {}),
};
