import { dismiss, resend, resendTheirs } from "@equine/sync/review";
import { reviewActs } from "@equine/sync/reviewList";

const DECISIONS = { "sends again": resend, dismisses: dismiss, "takes the colleague's side in": resendTheirs };

export async function decide(turn) {
  const { store } = turn.phone;
  const { items } = turn.dice.pick(await reviewActs(store));
  const [decision, carryOut] = turn.dice.pick(Object.entries(DECISIONS));
  turn.story.givenUp.push(items);
  await carryOut(store, items[0]);
  turn.story.noteQueued(turn.phone);
  turn.tell(`${decision} the card of ${items.map(({ op }) => `${op.op} ${op.entity}`).join(", ")}`);
}
