import { dequal } from "dequal";
import { refuse } from "../common/refusal";
import { holds } from "../model/roles";
import type { RuleBook } from "../model/rules";
import { changedFields } from "../model/writes";
import { workingHoursOf } from "./workingHours";

export const clinicRules: RuleBook = {
  clinic: {
    check(next, previous) {
      if (!previous) refuse("forbidden");
      if (previous.taxId && !next.taxId) refuse("required", "taxId");
      const { workStart, workEnd } = workingHoursOf(next);
      if (workEnd <= workStart) refuse("ends_before_start", "workEnd");
      const lastSerial = next.lastSerials?.[next.invoiceSeries];
      const renumbered = next.nextInvoiceNo !== previous.nextInvoiceNo;
      if (lastSerial === undefined) {
        return next.invoiceSeries !== previous.invoiceSeries && !renumbered ? { nextInvoiceNo: 1 } : undefined;
      }
      if (renumbered && next.nextInvoiceNo !== lastSerial + 1) refuse("series_in_use", "nextInvoiceNo");
      return { nextInvoiceNo: lastSerial + 1 };
    },
  },
  catalogItem: {
    check(next, previous, { viewer }) {
      if (holds(viewer, ["settings", "billing"])) return;
      const onlyAddsPrices =
        previous &&
        dequal(Object.keys(changedFields(previous, next)), ["prices"]) &&
        previous.prices.every((price, tier) => price === null || price === next.prices[tier]);
      if (!onlyAddsPrices) refuse("forbidden");
    },
  },
};
