// Stands in for the tax agency on this machine. It is built from the agency's schemas and documented errors, so it
// shows that we handle each kind of reply, and not that the agency would accept our records.
import { createHash, generateKeyPairSync } from "node:crypto";
import { once } from "node:events";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { createServer } from "node:https";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { text } from "node:stream/consumers";
import { childrenOf, readXml, textOf } from "@equine/domain/billing/xml";
import forge from "node-forge";
import { schemaErrors, SCHEMAS_DIR } from "./fixtures";

const IMPORTS = ["SuministroInformacion.xsd", "xmldsig-core-schema.xsd"];

/** A throwaway certificate that signs itself. */
export function selfSigned(name, days = 30) {
  const key = generateKeyPairSync("rsa", { modulusLength: 2048 }).privateKey.export({ type: "pkcs1", format: "pem" });
  const privateKey = forge.pki.privateKeyFromPem(key);
  const certificate = forge.pki.createCertificate();
  const subject = [{ name: "commonName", value: name }];
  Object.assign(certificate, { publicKey: forge.pki.setRsaPublicKey(privateKey.n, privateKey.e), serialNumber: "01" });
  certificate.validity = { notBefore: new Date(Date.now() - 9 * 864e5), notAfter: new Date(Date.now() + days * 864e5) };
  certificate.setSubject(subject);
  certificate.setIssuer(subject);
  certificate.setExtensions([{ name: "subjectAltName", altNames: [{ type: 7, ip: "127.0.0.1" }] }]);
  certificate.sign(privateKey, forge.md.sha256.create());
  const p12 = forge.pkcs12.toPkcs12Asn1(privateKey, [certificate], "secreto", { algorithm: "3des" });
  const upload = { certificate: forge.util.encode64(forge.asn1.toDer(p12).getBytes()), certificatePassword: "secreto" };
  return { key, cert: forge.pki.certificateToPem(certificate), upload };
}

const envelope = (body) =>
  `<env:Envelope xmlns:env="http://schemas.xmlsoap.org/soap/envelope/"><env:Body>${body}</env:Body></env:Envelope>`;
const fault = (code, reason) =>
  envelope(`<env:Fault><faultcode>env:${code}</faultcode><faultstring>${reason}</faultstring></env:Fault>`);

function hashIsRight(record) {
  const named = (...names) => names.filter((name) => name in record).map((name) => `${name}=${record[name]}`);
  const line = [
    ...Object.entries(record.IDFactura).map(([name, value]) => `${name}=${value}`),
    ...named("TipoFactura", "CuotaTotal", "ImporteTotal"),
    `Huella=${textOf(record, "Encadenamiento", "RegistroAnterior", "Huella") ?? ""}`,
    ...named("FechaHoraHusoGenRegistro"),
  ];
  return createHash("sha256").update(line.join("&")).digest("hex").toUpperCase() === record.Huella;
}

/**
 * Set `next` to "drop", "Server" or "Client" to spoil one reply. It refuses the NIF of any customer named "Desconocido", and a
 * whole message for the countries UK, IC and ZZ, as the schemas would.
 */
export async function startAgencyStandIn() {
  const [own, client] = [selfSigned("stand-in"), selfSigned("Equinos de Prueba")];
  const folder = mkdtempSync(join(tmpdir(), "agency-"));
  writeFileSync(join(folder, "ca.pem"), own.cert);
  const agency = { upload: client.upload, messages: [], held: new Set(), next: undefined };

  function answer(record) {
    const number = record.IDFactura.NumSerieFactura ?? record.IDFactura.NumSerieFacturaAnulada;
    const key = record.SistemaInformatico.NumeroInstalacion + number;
    const error = (state, code, more = "") =>
      `<EstadoRegistro>${state}</EstadoRegistro><CodigoErrorRegistro>${code}</CodigoErrorRegistro><DescripcionErrorRegistro>Error ${code}</DescripcionErrorRegistro>${more}`;
    const verdict = () => {
      const [customer] = childrenOf(record, "Destinatarios", "IDDestinatario");
      if (customer?.NombreRazon === "Desconocido" && customer.NIF) return error("Incorrecto", 1239);
      if (agency.held.has(key) && record.TipoFactura && !record.Subsanacion) {
        return error(
          "Incorrecto",
          3000,
          "<RegistroDuplicado><EstadoRegistroDuplicado>Correcta</EstadoRegistroDuplicado></RegistroDuplicado>",
        );
      }
      agency.held.add(key);
      return hashIsRight(record) ? "<EstadoRegistro>Correcto</EstadoRegistro>" : error("AceptadoConErrores", 2000);
    };
    return `<RespuestaLinea><IDFactura><NumSerieFactura>${number}</NumSerieFactura></IDFactura>${verdict()}</RespuestaLinea>`;
  }

  const options = { key: own.key, cert: own.cert, ca: client.cert, requestCert: true, rejectUnauthorized: true };
  const server = createServer(options, async (request, response) => {
    const xml = await text(request);
    const spoil = agency.next;
    agency.next = undefined;
    const content = /<soap:Body>(.*)<\/soap:Body>/s.exec(xml)[1];
    const errors = SCHEMAS_DIR ? await schemaErrors(content, "verifactu", "SuministroLR.xsd", IMPORTS) : [];
    if (errors.length > 0) return response.writeHead(500).end(fault("Client", `Codigo[4102] ${errors[0]}`));
    if (/<CodigoPais>(UK|IC|ZZ)</.test(content)) return response.writeHead(500).end(fault("Client", "Codigo[4102]"));
    if (spoil && spoil !== "drop") return response.writeHead(500).end(fault(spoil, "Codigo[4112]"));
    const [message] = childrenOf(readXml(content), "RegFactuSistemaFacturacion");
    const records = childrenOf(message, "RegistroFactura").map((one) => one.RegistroAlta ?? one.RegistroAnulacion);
    agency.messages.push({ header: message.Cabecera, records });
    const lines = records.map(answer).join("");
    if (spoil) return request.socket.destroy();
    const reply = `<CSV>A-STANDIN</CSV><TiempoEsperaEnvio>60</TiempoEsperaEnvio>${lines}`;
    response.end(
      envelope(
        `<r:RespuestaRegFactuSistemaFacturacion xmlns:r="urn:r">${reply}</r:RespuestaRegFactuSistemaFacturacion>`,
      ),
    );
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  return Object.assign(agency, {
    settings: {
      TAX_AGENCY_URL: `https://127.0.0.1:${server.address().port}/`,
      TAX_AGENCY_CA_FILE: join(folder, "ca.pem"),
      CERTIFICATE_KEY: "a key that only these tests ever use",
      PRODUCER_NAME: "Productora de Prueba",
      PRODUCER_TAX_ID: "B00000000",
    },
    stop() {
      server.close();
      rmSync(folder, { recursive: true });
    },
  });
}
