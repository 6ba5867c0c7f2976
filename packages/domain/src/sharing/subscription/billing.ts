import { z } from "zod";
import { addMonths, DAY_MS, type Instant, toInstant } from "../../common/time";

export const TRIAL_DAYS = 14;
export const PLANS = ["monthly"] as const;
export type Plan = (typeof PLANS)[number];

/** What is stored for a vet: the trial or the plan, and the moment at which it runs out. */
export interface Term {
  plan: Plan | "trial";
  endsAt: Instant;
}

export const subscriptionStatus = z.object({
  /** "none" until the trial starts. */
  state: z.enum(["none", "trial", "active", "lapsed"]),
  daysLeft: z.number(),
  endsAt: z.string().optional(),
});

export type SubscriptionStatus = z.output<typeof subscriptionStatus>;

/** All that the app knows about paying. A version for the app stores has to implement just this. */
export interface Billing {
  getStatus(): Promise<SubscriptionStatus>;
  /** An account has one trial. Asking again changes nothing. */
  startTrial(): Promise<SubscriptionStatus>;
  purchase(plan: Plan): Promise<SubscriptionStatus>;
  /** Picks up a purchase made on another device. */
  restore(): Promise<SubscriptionStatus>;
}

export function statusOf(term: Term | undefined, now: Instant): SubscriptionStatus {
  if (!term) return { state: "none", daysLeft: 0 };
  const { plan, endsAt } = term;
  if (endsAt <= now) return { state: "lapsed", daysLeft: 0, endsAt };
  const daysLeft = Math.ceil((Date.parse(endsAt) - Date.parse(now)) / DAY_MS);
  return { state: plan === "trial" ? "trial" : "active", daysLeft, endsAt };
}

export const trialFrom = (now: Instant): Term => ({
  plan: "trial",
  endsAt: toInstant(Date.parse(now) + TRIAL_DAYS * DAY_MS),
});

/** A month more. Days not used yet are kept, and days spent lapsed are not charged. */
export function purchased(term: Term | undefined, plan: Plan, now: Instant): Term {
  const from = term && term.endsAt > now ? term.endsAt : now;
  return { plan, endsAt: addMonths(from.slice(0, 10), 1) + from.slice(10) };
}
