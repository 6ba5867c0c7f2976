import { readFile } from "node:fs/promises";
import type { IncomingMessage } from "node:http";
import { request } from "node:https";
import { text } from "node:stream/consumers";
import { readReply, type Reply } from "@equine/domain/billing/agency/messages";
import type { Settings } from "../../settings";
import type { Identity } from "./certificates";

const PATIENCE_MS = 120_000;
const CHECK_PATH = "/wlpl/TIKE-CONT/ValidarQR";

export type Agency = NonNullable<ReturnType<typeof agencyOf>>;

/** Nothing until the operator has set sending up. */
export function agencyOf(settings: Settings) {
  const { TAX_AGENCY_URL: url, CERTIFICATE_KEY: secret, PRODUCER_NAME: name, PRODUCER_TAX_ID: taxId } = settings;
  if (!url || !secret || !name || !taxId) return undefined;
  // The agency's production checking page finds only the records that were sent to its production service.
  const isProduction = /^www10?\.agenciatributaria\.gob\.es$/.test(new URL(url).hostname);
  const checkUrl = `https://${isProduction ? "www2.agenciatributaria.gob.es" : "prewww2.aeat.es"}${CHECK_PATH}`;
  return { url, secret, checkUrl, producer: { name, taxId }, caFile: settings.TAX_AGENCY_CA_FILE };
}

/** One message over mutual TLS. Every failure comes back as a fault. */
export async function deliver(
  { url, caFile }: Agency,
  identity: Identity,
  xml: string,
  stop?: AbortSignal,
): Promise<Reply> {
  try {
    const options = {
      ...identity,
      method: "POST",
      ca: caFile && (await readFile(caFile)),
      // Connections are not pooled, because a reused one would present another clinic's certificate.
      agent: false,
      headers: { "content-type": "text/xml; charset=utf-8", soapaction: '""' },
      signal: AbortSignal.any([AbortSignal.timeout(PATIENCE_MS), ...(stop ? [stop] : [])]),
    };
    const response = await new Promise<IncomingMessage>((resolve, reject) => {
      request(url, options, resolve).on("error", reject).end(xml);
    });
    const { statusCode = 0 } = response;
    const body = await text(response);
    return [401, 403].includes(statusCode) ? { fault: `HTTP ${statusCode}`, ours: true } : readReply(body);
  } catch (error) {
    return { fault: (error as NodeJS.ErrnoException).code ?? (error as Error).name, ours: false };
  }
}
