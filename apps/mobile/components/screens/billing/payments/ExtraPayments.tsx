import { settleExtra } from "@equine/domain/billing/payments/lumpSums";
import type { Stored } from "@equine/domain/model/entities";
import type { ReviewItem } from "@equine/sync/queuedOp";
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
export const isExtraPayment = ({ op, applied, problems }: ReviewItem): boolean =>
  op.entity === "payment" &&
  op.op === "create" &&
  op.payload.status === "confirmed" &&
  op.payload.method !== "credit" &&
  !applied &&
  problems.some(({ code, field }) => code === "overpayment" || (code === "missing_reference" && field === "invoiceId"));

/** Money that was taken with no signal and that the server could not put on its invoice. */
export const ExtraPayment = ({ item }: { item: ReviewItem }) => {
  const t = useTexts(TEXTS);
  const { format } = useWords();
  const { store } = useClinic();
  const payment = item.op.payload as Stored<"payment">;
  const client = useRecords((read) => read.get("client", payment.clientId), [payment.clientId]);
  const draft = store.state.review.items.find(({ op }) => op.payload.id === payment.invoiceId)?.op.payload;
  const chargeIds = draft?.chargeIds as string[] | undefined;
  // One transaction, or a crash between the two could count the money twice.
  const settle = (outcome: "kept" | "returned") =>
    store.save((read) => settleExtra(read, payment, outcome, chargeIds), [store.state.review.change({ drop: [item] })]);
  return (
    <Card tint="butter">
      <Text>{t("what", { name: client?.name ?? "", amount: format.money(payment.amount) })}</Text>
      <Row>
        <Button grow kind="outline" label={t("returned")} onPress={() => settle("returned")} />
        <Button grow label={t("kept")} onPress={() => settle("kept")} />
      </Row>
    </Card>
  );
};

export const ExtraPayments = () =>
  useRecords(async (read) => read.reviewItems.filter(isExtraPayment))?.map((item) => (
    <ExtraPayment key={item.op.id} item={item} />
  ));
