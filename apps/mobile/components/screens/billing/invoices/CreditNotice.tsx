import type { Money } from "@equine/domain/common/money";
import { Notice } from "@/components/commons/Notice";
import { useTexts, useWords } from "@/hooks/useWords";

const TEXTS = {
  takenBack: [
    "Su anticipo de {{amount}} se facturó a otro tipo. Se rectificará y pasará a su saldo.",
    "Their advance of {{amount}} was invoiced at another rate. It will be corrected and become their credit.",
  ],
  fromCredit: ["{{amount}} se pagarán con su saldo.", "{{amount}} will be paid from their credit."],
} as const;

/** What issuing an invoice will do with the money that its client has already handed over. */
export const CreditNotice = (amounts: { takenBack: Money; fromCredit: Money }) => {
  const t = useTexts(TEXTS);
  const { money } = useWords().format;
  const sentences = (["takenBack", "fromCredit"] as const)
    .filter((part) => amounts[part] !== "0.00")
    .map((part) => t(part, { amount: money(amounts[part]) }));
  return sentences.length > 0 && <Notice tone="good" text={sentences.join(" ")} />;
};
