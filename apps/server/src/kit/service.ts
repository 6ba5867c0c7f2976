// The protocol spoken to a prescription service. docs/kit.md describes it.
import { text } from "@equine/domain/common/fields";
import { dateOf, type Prescription, validUntil } from "@equine/domain/kit/prescriptions/prescriptions";
import { z } from "zod";
import type { Settings } from "../settings";

const answer = z.discriminatedUnion("status", [
  z.object({ status: z.literal("pending") }),
  z.object({ status: z.literal("issued"), reference: text() }),
  z.object({ status: z.literal("refused"), reason: text(500).optional().catch(undefined) }),
]);

/** "unknown" when the service never received it, and "silent" when there was no usable reply. */
export type Answer = z.output<typeof answer> | { status: "unknown" | "silent" };

async function call(settings: Settings, { clinicId, id }: Prescription, body?: object): Promise<Answer> {
  const { PRESCRIPTION_SERVICE_URL: url = "", PRESCRIPTION_SERVICE_TOKEN: token } = settings;
  try {
    // Senders choose their ids, so the clinic is part of the key.
    const response = await fetch(`${url.replace(/\/+$/, "")}/clinics/${clinicId}/prescriptions/${id}`, {
      method: body ? "PUT" : "GET",
      headers: {
        ...(body && { "content-type": "application/json" }),
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: body && JSON.stringify(body),
      redirect: "error",
      signal: AbortSignal.timeout(settings.PRESCRIPTION_SERVICE_TIMEOUT_MS),
    });
    const reply = await response.text();
    if (response.status === 404 && !body) return { status: "unknown" };
    return response.ok ? answer.parse(JSON.parse(reply)) : { status: "silent" };
  } catch {
    return { status: "silent" };
  }
}

export function submit(settings: Settings, prescription: Prescription): Promise<Answer> {
  const { number, supply, indication, warnings, parties, medicines } = prescription;
  const body = {
    number,
    date: dateOf(prescription),
    validUntil: validUntil(prescription),
    supply,
    indication,
    warnings,
    parties,
    medicines,
  };
  return call(settings, prescription, body);
}

export const enquire = (settings: Settings, prescription: Prescription): Promise<Answer> =>
  call(settings, prescription);
