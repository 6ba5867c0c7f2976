import type { Money } from "../common/money";
import type { Language } from "../language/phrases";
import { fill } from "../language/wording";
import type { Stored } from "../model/entities";
import { update, type Write } from "../model/writes";
import { DISEASES } from "./protocolKinds";

export const TIERS = [1, 2, 3] as const;

export const tierName = (clinic: Pick<Stored<"clinic">, "tierNames">, tier: number, language: Language): string =>
  clinic.tierNames?.[tier - 1] ?? fill(["Tarifa {{tier}}", "Tier {{tier}}"], language, { tier });

export const priceAt = (item: Stored<"catalogItem">, tier: number): Money | undefined =>
  item.prices[tier - 1] ?? undefined;

export function rememberPrice(item: Stored<"catalogItem">, tier: number, price: Money): Write {
  const length = Math.max(item.prices.length, tier);
  const prices = Array.from({ length }, (_, at) => (at === tier - 1 ? price : (item.prices[at] ?? null)));
  return update("catalogItem", item, { prices });
}

export const isVaccination = ({ fulfils = [], otherVaccination = false }: Stored<"catalogItem">): boolean =>
  otherVaccination || DISEASES.some((disease) => fulfils.includes(disease));
