import { refuse } from "@equine/domain/common/refusal";
import type { Prescription } from "@equine/domain/kit/prescriptions/prescriptions";
import { type Patch, update } from "@equine/domain/model/writes";
import { type Actor, changeClinic } from "../data/clinicTransaction";
import type { Services } from "../services";
import { type Answer, enquire, submit } from "./service";

function outcomeOf(answer: Answer): Patch<"prescription"> | undefined {
  if (answer.status === "pending") return undefined;
  if (answer.status === "issued") return { status: "issued", externalRef: answer.reference, failure: null };
  const failure = answer.status === "refused" ? { refused: true, reason: answer.reason } : { refused: false };
  return { status: "failed", failure };
}

/** The service is called outside the clinic's lock, so the prescription is read again before its answer is stored. */
async function settle(services: Services, actor: Actor, sent: Prescription, answer: Answer): Promise<void> {
  const outcome = outcomeOf(answer);
  if (!outcome) return;
  await changeClinic(services, actor, async (transaction) => {
    const held = (await transaction.read.findAnywhere("prescription", sent.id)) ?? refuse("not_found");
    // An "issued" answer is stored even if a parallel attempt has meanwhile marked the prescription as failed.
    if (held.status === "sent" || (held.status === "failed" && answer.status === "issued"))
      await transaction.writeTrusted([update("prescription", held, outcome)]);
  });
}

/** Every attempt names the same prescription, so the service issues it once however often it is sent. */
export const relay = async (services: Services, actor: Actor, sent: Prescription): Promise<void> =>
  settle(services, actor, sent, await submit(services.settings, sent));

/** Asks about a prescription that is waiting. No reply changes nothing, since the service may yet issue it. */
export async function followUp(services: Services, actor: Actor, sent: Prescription): Promise<void> {
  const answer = await enquire(services.settings, sent);
  if (answer.status === "unknown") return relay(services, actor, sent);
  if (answer.status !== "silent") await settle(services, actor, sent, answer);
}
