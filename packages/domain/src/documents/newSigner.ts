// Only an owner signs as the owner, so the papers that are still unsigned follow a horse to its buyer.
import { refuse } from "../common/refusal";
import { dayOf } from "../common/time";
import { firstDayChanged, isFormerOwner, ownerHistoryOf } from "../directory/ownerHistory";
import { consequence, type Transition } from "../model/consequences";
import { horseGroup } from "../model/groups";
import { isFreeRole } from "../model/roles";
import type { RuleContext } from "../model/rules";
import { update } from "../model/writes";
import { wordingForOwner } from "./composing";
import { typedIn } from "./prefill";
import { type ClinicDocument, isFinalised, ownerSigns } from "./signing";
import { templatesOf } from "./templates";

/** What was sent to the seller is withdrawn, and each of their drafts is worded again for the present owner. */
export const passUnsignedToOwner = consequence({
  writes: ["document"],
  async run(change: Transition<"lifeEvent">, context) {
    const { read, clinic } = context;
    const history = firstDayChanged(change) && (await ownerHistoryOf(read, (change.next ?? change.previous)!.horseId));
    if (!history) return [];
    const { horse } = history;
    const outdated = (await read.list("document", horseGroup(horse.id))).filter(
      ({ status, clientId }) =>
        !isFinalised({ status }) &&
        (clientId ? isFormerOwner(history, clientId, context.today, change.previous) : horse.clientId),
    );
    return Promise.all(
      outdated.map(async (document) => {
        const template = (await templatesOf(read)).find(({ key }) => key === document.templateKey);
        const wording = await wordingForOwner(read, { clinic, horse, template }, document, typedIn(document));
        const unsigned = { status: "draft", vetSignature: null, vetSignerName: null } as const;
        return update("document", document, { ...unsigned, clientId: horse.clientId, wording });
      }),
    );
  },
});

/** A signature that a vet took with no signal has been given, so it is stored, and flagged if it came after the sale. */
export async function requirePresentOwner(document: ClinicDocument, context: RuleContext): Promise<void> {
  const { horseId, clientId, status, signedAt } = document;
  const history = ownerSigns(document) && (await ownerHistoryOf(context.read, horseId));
  const wasGiven = status === "signed" && context.moment === "sync" && !isFreeRole(context.viewer.role);
  const day = wasGiven && signedAt ? dayOf(signedAt, context.clinic.timeZone) : context.today;
  if (!clientId || !history || !isFormerOwner(history, clientId, day)) return;
  if (wasGiven) context.flag({ code: "signer_sold_the_horse" });
  else refuse("signer_sold_the_horse");
}
