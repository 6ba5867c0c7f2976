import { settleExtra } from "@equine/domain/billing/payments/lumpSums";
import { positiveMoney } from "@equine/domain/common/fields";
import type { Problem } from "@equine/domain/common/refusal";
import type { Stored } from "@equine/domain/model/entities";
import type { ReviewItem } from "@equine/sync/queuedOp";
import { settle } from "@equine/sync/review";
import { type ReviewAct, reviewActs } from "@equine/sync/reviewList";
import { Card } from "@/components/commons/Card";
import { Button } from "@/components/commons/controls/Button";
import { Row } from "@/components/commons/Row";
import { Text } from "@/components/commons/Text";
import { useClinic } from "@/context/clinic";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";

const TEXTS = {
  what: [
    "Cobraste {{amount}} a {{name}}, pero su factura ya no lo admite entero. ¿Qué se hace con lo que sobra?",
    "You took {{amount}} from {{name}}, but their invoice can no longer take all of it. What happens to the extra?",
  ],
  kept: ["Dejarlo a su favor", "Keep as credit"],
  returned: ["Se lo devolví", "I handed it back"],
} as const;

/** The invoice was paid elsewhere meanwhile, or was never issued because its work had changed. */
export function extraPaymentIn({ items }: ReviewAct): ReviewItem | undefined {
  const [item, ...others] = items.filter(({ op }) => op.entity !== "invoiceDraft");
  if (!item || item.applied || others.length > 0) return undefined;
  const { entity, op, payload } = item.op;
  const isTaken =
    entity === "payment" && op === "create" && payload.status === "confirmed" && payload.method !== "credit";
  const hasNoInvoice = ({ code, field }: Problem) =>
    code === "overpayment" || code === "act_refused" || (code === "missing_reference" && field === "invoiceId");
  return isTaken && positiveMoney.safeParse(payload.amount).success && item.problems.some(hasNoInvoice)
    ? item
    : undefined;
}

/** Money that was taken with no signal and that the server could not put on its invoice. */
export const ExtraPayment = ({ item }: { item: ReviewItem }) => {
  const t = useTexts(TEXTS);
  const { format } = useWords();
  const { store } = useClinic();
  const payment = item.op.payload as Stored<"payment">;
  const client = useRecords((read) => read.get("client", payment.clientId), [payment.clientId]);
  const settleAs = (outcome: "kept" | "returned") =>
    settle(store, item, () => async (read) => {
      const waiting = (await reviewActs(store)).flatMap(({ items }) => items);
      const draft = waiting.find(({ op }) => op.payload.id === payment.invoiceId)?.op.payload;
      return settleExtra(read, payment, outcome, draft?.chargeIds as string[] | undefined);
    });
  return (
    <Card tint="butter">
      <Text>{t("what", { name: client?.name ?? "", amount: format.money(payment.amount) })}</Text>
      <Row>
        <Button grow kind="outline" label={t("returned")} onPress={() => settleAs("returned")} />
        <Button grow label={t("kept")} onPress={() => settleAs("kept")} />
      </Row>
    </Card>
  );
};

export const ExtraPayments = () =>
  useRecords(async (read) => (await reviewActs(read)).flatMap((act) => extraPaymentIn(act) ?? []))?.map((item) => (
    <ExtraPayment key={item.op.id} item={item} />
  ));
