// Another price, a discount or another payer for work that is not invoiced yet.
import Big from "big.js";
import { z } from "zod";
import { rateOfPercent, typedRate } from "../../clinic/catalogEntry";
import { money, number } from "../../common/fields";
import type { Money } from "../../common/money";
import { parseOrRefuse } from "../../common/refusal";
import type { Stored } from "../../model/entities";
import { isBlank, update, type Write } from "../../model/writes";
import { grossOf } from "../totals";

type Line = Stored<"serviceLine">;

/** As typed. `discount` is a percentage, and a blank `payerId` leaves the payers as they are. */
export interface Pricing {
  unitPrice: string;
  discount: string;
  isFree: boolean;
  payerId: string;
  vatPercent?: string;
}

const FREE = "1";
const typedFigures = z.object({ unitPrice: money, discount: number(2, 0, 100) });

/** Work at no charge keeps its price, so that the invoice shows what was waived. */
export function pricingOf({ discount = "0", payers }: Line) {
  const isFree = discount === FREE;
  const payerId = (payers.length === 1 && payers[0]?.clientId) || "";
  return { isFree, payerId, percentOff: isFree ? 0 : new Big(discount).times(100).toNumber() };
}

const typedOf = ({ unitPrice, discount, isFree }: Pricing) => ({
  unitPrice,
  discount: isFree ? "100" : isBlank(discount) ? "0" : discount,
});

const asFraction = (percent: number) => new Big(percent).div(100).toFixed();

export function repriceLine(line: Line, pricing: Pricing): Write<"serviceLine"> {
  const { unitPrice, discount } = parseOrRefuse(typedFigures, typedOf(pricing));
  return update("serviceLine", line, {
    unitPrice,
    ...(pricing.vatPercent !== undefined && { vatRate: rateOfPercent(pricing.vatPercent) }),
    discount: discount === 0 ? null : asFraction(discount),
    ...(pricing.payerId && { payers: [{ clientId: pricing.payerId, percent: 100 }] }),
  });
}

/** What the line would come to with tax, once the figures can be read. */
export function grossWhenRepriced(line: Line, pricing: Pricing): Money | undefined {
  const figures = typedFigures.safeParse(typedOf(pricing)).data;
  const percent = typedRate.safeParse(pricing).data?.vatPercent;
  const vatRate = percent === undefined ? line.vatRate : asFraction(percent);
  return (
    figures && grossOf([{ ...line, vatRate, unitPrice: figures.unitPrice, discount: asFraction(figures.discount) }])
  );
}
