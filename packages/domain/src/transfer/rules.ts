import { exceeds } from "../common/money";
import { refuse } from "../common/refusal";
import type { RuleBook } from "../model/rules";

export const transferRules: RuleBook = {
  openingDebt: {
    check({ amount, paid }) {
      if (exceeds(paid, amount)) refuse("overpayment", "paid", { amount });
    },
  },
  client: {
    // An edit that was queued before the erasure must not bring the person's details back.
    async check({ id }, previous, { read }) {
      if (previous && (await read.get("erasure", id))) refuse("client_erased");
    },
  },
};
