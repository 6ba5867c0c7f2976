// The SOAP messages of the tax agency's VERI*FACTU service. Elements are in the order that its schemas demand.
import Big from "big.js";
import { countryOf } from "../../common/countries";
import { unique } from "../../common/lists";
import { withoutSeparators } from "../../common/typedText";
import type { Stored } from "../../model/entities";
import { operationDay } from "../fields";
import { childrenOf, readXml, textOf, writeXml, type XmlNode } from "../xml";
import { agencyDate, type TaxRecord } from "./records";
import { isOtherEuCountry, vatNumber } from "./vatNumbers";

type Invoice = Stored<"invoice">;

export interface Entry {
  record: TaxRecord;
  invoice: Invoice;
  corrected?: Invoice | undefined;
}

export interface Producer {
  name: string;
  taxId: string;
  version: string;
  /** Whether this customer's account holds more than one clinic. */
  severalTaxpayers: boolean;
}

export const MOST_RECORDS_PER_MESSAGE = 1000;

const SCHEMAS =
  "https://www2.agenciatributaria.gob.es/static_files/common/internet/dep/aplicaciones/es/aeat/tike/cont/ws";
const TAX_CODES = { iva: "01", ipsi: "02", igic: "03" };

const cut = (text: string, most: number) => [...text].slice(0, most).join("");

const invoiceKey = (taxId: string, { number, date }: { number: string; date: string }, suffix = "") => ({
  [`IDEmisorFactura${suffix}`]: taxId,
  [`NumSerieFactura${suffix}`]: number,
  [`FechaExpedicionFactura${suffix}`]: agencyDate(date),
});

function recipient({ record, invoice }: Entry) {
  const customer = { ...invoice.customer, ...record.customer };
  const { name, taxId = "" } = customer;
  const country = countryOf(customer);
  const NombreRazon = cut(name, 120);
  if (country === "ES" && !record.customer?.unlisted) return { NombreRazon, NIF: taxId };
  if (invoice.terms?.notSubject && isOtherEuCountry(country)) {
    const ID = cut(vatNumber(country, taxId), 20);
    // The country is optional here, and is refused if it differs from the number's prefix, as Greece's does.
    return { NombreRazon, IDOtro: { CodigoPais: ID.startsWith(country) ? country : undefined, IDType: "02", ID } };
  }
  const ID = cut(withoutSeparators(taxId), 20);
  return { NombreRazon, IDOtro: { CodigoPais: country, IDType: country === "ES" ? "07" : "04", ID } };
}

/** 08 is an operation that is subject to the tax of another of Spain's territories, and 01 is the general regime. */
const regimeOf = ({ terms, customer }: Invoice) => (terms?.notSubject && countryOf(customer) === "ES" ? "08" : "01");

function registration(entry: Entry): XmlNode {
  const { record, invoice, corrected } = entry;
  const { terms, lines } = invoice;
  const workedOn = operationDay(corrected ?? invoice);
  const prior = record.priorState;
  return {
    IDFactura: invoiceKey(record.issuerTaxId, record),
    NombreRazonEmisor: cut(invoice.issuer.name, 120),
    Subsanacion: prior && "S",
    RechazoPrevio: prior && (!prior.held ? "X" : prior.refused ? "S" : undefined),
    TipoFactura: record.invoiceType,
    TipoRectificativa: corrected && "I",
    FacturasRectificadas: corrected && {
      IDFacturaRectificada: invoiceKey(corrected.issuer.taxId ?? record.issuerTaxId, corrected),
    },
    FechaOperacion: workedOn < record.date ? agencyDate(workedOn) : undefined,
    DescripcionOperacion: cut(`Servicios veterinarios: ${unique(lines.map(({ name }) => name)).join(", ")}`, 500),
    Destinatarios: ["F2", "R5"].includes(record.invoiceType) ? undefined : { IDDestinatario: recipient(entry) },
    Desglose: {
      DetalleDesglose: invoice.taxes.map(({ rate, base, tax }) => ({
        Impuesto: TAX_CODES[terms?.taxName ?? "iva"],
        ClaveRegimen: regimeOf(invoice),
        CalificacionOperacion: terms?.notSubject ? "N2" : "S1",
        TipoImpositivo: terms?.notSubject ? undefined : new Big(rate).times(100).toFixed(2),
        BaseImponibleOimporteNoSujeto: base,
        CuotaRepercutida: terms?.notSubject ? undefined : tax,
      })),
    },
    CuotaTotal: record.taxTotal,
    ImporteTotal: record.total,
  };
}

const annulment = ({ record }: Entry): XmlNode => ({
  IDFactura: invoiceKey(record.issuerTaxId, record, "Anulada"),
  SinRegistroPrevio: record.priorState?.held ? undefined : "S",
  RechazoPrevio: record.priorState?.refused ? "S" : undefined,
});

function recordElement(entry: Entry, producer: Producer): XmlNode {
  const { kind, previousLink: previous, installation, generatedAt, hash } = entry.record;
  const isAnnulment = kind === "anulacion";
  return {
    [isAnnulment ? "RegistroAnulacion" : "RegistroAlta"]: {
      IDVersion: "1.0",
      ...(isAnnulment ? annulment(entry) : registration(entry)),
      Encadenamiento: previous
        ? { RegistroAnterior: { ...invoiceKey(previous.issuerTaxId, previous), Huella: previous.hash } }
        : { PrimerRegistro: "S" },
      SistemaInformatico: {
        NombreRazon: producer.name,
        NIF: producer.taxId,
        NombreSistemaInformatico: "Equine Veterinary Clinic",
        IdSistemaInformatico: "EV",
        Version: producer.version,
        NumeroInstalacion: installation,
        TipoUsoPosibleSoloVerifactu: "S",
        TipoUsoPosibleMultiOT: "S",
        IndicadorMultiplesOT: producer.severalTaxpayers ? "S" : "N",
      },
      FechaHoraHusoGenRegistro: generatedAt,
      TipoHuella: "01",
      Huella: hash,
    },
  };
}

/** `late` tells the agency that an incident kept these records from being sent at once. */
export const submission = (
  issuer: { name: string; taxId: string },
  entries: readonly Entry[],
  producer: Producer,
  late: boolean,
): string =>
  writeXml({
    "soap:Envelope": {
      "@xmlns:soap": "http://schemas.xmlsoap.org/soap/envelope/",
      "soap:Body": {
        "lr:RegFactuSistemaFacturacion": {
          "@xmlns:lr": `${SCHEMAS}/SuministroLR.xsd`,
          "@xmlns": `${SCHEMAS}/SuministroInformacion.xsd`,
          "lr:Cabecera": {
            ObligadoEmision: { NombreRazon: cut(issuer.name, 120), NIF: issuer.taxId },
            RemisionVoluntaria: late ? { Incidencia: "S" } : undefined,
          },
          "lr:RegistroFactura": entries.map((entry) => recordElement(entry, producer)),
        },
      },
    },
  });

export interface LineResult {
  number: string;
  delivery: TaxRecord["delivery"];
  /** What the agency holds already, when it refused the line as a duplicate. */
  held?: TaxRecord["delivery"];
  code?: string;
  text?: string;
}

export type Reply =
  | { lines: LineResult[]; waitSeconds: number; receipt?: string }
  /** `ours` is true when the fault is in our message, so sending the same message again would fail again. */
  | { fault: string; ours: boolean };

const STATES: Record<string, TaxRecord["delivery"] | undefined> = {
  Correcto: "accepted",
  Correcta: "accepted",
  Anulada: "accepted",
  AceptadoConErrores: "acceptedWithErrors",
  AceptadaConErrores: "acceptedWithErrors",
};
/** A late timestamp is stored with this code, and needs no amendment. */
const CLOCK_WARNING = "2004";

/** The codes of a refused message that the content of one record can cause: its schema, a date, a tax id or a value. */
const RECORD_FAULT = /Codigo\[(4102|4103|4106|4109|4119|4136|4137|1\d{3})\]/;

/** The code of a fault that may lie in one record. Faults of the certificate or of the header have none. */
export const recordFaultCode = (fault: string): string | undefined => RECORD_FAULT.exec(fault)?.[1];

export function readReply(xml: string): Reply {
  const [body = {}] = childrenOf(readXml(xml), "Envelope", "Body");
  const [answer] = childrenOf(body, "RespuestaRegFactuSistemaFacturacion");
  if (!answer) {
    const fault = textOf(body, "Fault", "faultstring") ?? "Unreadable reply";
    return { fault: cut(fault, 500), ours: /Client$/.test(textOf(body, "Fault", "faultcode") ?? "") };
  }
  const lines = childrenOf(answer, "RespuestaLinea").map((line): LineResult => {
    const code = textOf(line, "CodigoErrorRegistro");
    return {
      number: textOf(line, "IDFactura", "NumSerieFactura") ?? "",
      delivery: code === CLOCK_WARNING ? "accepted" : (STATES[textOf(line, "EstadoRegistro") ?? ""] ?? "refused"),
      held: STATES[textOf(line, "RegistroDuplicado", "EstadoRegistroDuplicado") ?? ""],
      code,
      text: textOf(line, "DescripcionErrorRegistro"),
    };
  });
  return { lines, waitSeconds: Number(textOf(answer, "TiempoEsperaEnvio")) || 60, receipt: textOf(answer, "CSV") };
}
