import type { Money } from "@equine/domain/common/money";
import type { Language } from "@equine/domain/language/phrases";

/** An amount as the user would type it. */
export const amountAsInputText = (amount: Money, language: Language): string =>
  language === "es" ? amount.replace(".", ",") : amount;
