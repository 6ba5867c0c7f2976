import { ledgerOf } from "@equine/domain/billing/agency/records";
import { issuingRules } from "@equine/domain/billing/invoices/issuing";
import { markedRefunds } from "@equine/domain/billing/payments/credit";
import { refuse } from "@equine/domain/common/refusal";
import type { RuleBook } from "@equine/domain/model/rules";
import type { ServerSubject } from "../data/serverSubject";
import { requireOwnSeries } from "./series";

const billingServerRules: RuleBook = {
  clinic: {
    async check(next, previous, { read }) {
      if (next.taxId !== previous?.taxId && (await ledgerOf(read))?.sendingSince) refuse("tax_id_in_use", "taxId");
    },
  },
};

export const billingSubject: ServerSubject = {
  rules: [issuingRules, billingServerRules],
  checkWrite: (changes, { db, counter }) => requireOwnSeries(db, counter, changes),
  // The first release did not mark the refunds that a client owes back, so the list of debtors would miss them.
  async afterUpgrade(transaction) {
    const { read } = transaction;
    for (const { id } of await read.list("client")) await transaction.writeTrusted(await markedRefunds(read, id));
  },
};
