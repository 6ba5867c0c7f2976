import { settleExtra } from "@equine/domain/billing/payments";
import type { Stored } from "@equine/domain/model/entities";
import type { ReviewItem } from "@equine/sync/queuedOp";
import { dismiss } from "@equine/sync/review";
import { Button } from "@/components/commons/Button";
import { Card } from "@/components/commons/Card";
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
const isExtra = ({ op, applied, problems }: ReviewItem) =>
  op.entity === "payment" &&
  op.op === "create" &&
  op.payload.status === "confirmed" &&
  op.payload.method !== "credit" &&
  !applied &&
  problems.some(({ code, field }) => code === "overpayment" || (code === "missing_reference" && field === "invoiceId"));

const paymentIn = ({ op }: ReviewItem) => op.payload as Stored<"payment">;

/** Money that was taken with no signal and that the server could not put on its invoice. */
export const ExtraPayments = () => {
  const t = useTexts(TEXTS);
  const { format } = useWords();
  const { store } = useClinic();
  const extras = useRecords((read) =>
    Promise.all(
      read.state.review.items
        .filter(isExtra)
        .map(async (item) => ({ item, name: (await read.get("client", paymentIn(item).clientId))?.name })),
    ),
  );
  async function settle(item: ReviewItem, outcome: "kept" | "returned") {
    await store.save((read) => settleExtra(read, paymentIn(item), outcome));
    await dismiss(store, item);
  }
  return extras?.map(({ item, name }) => (
    <Card key={item.op.id} tint="butter">
      <Text>{t("what", { name, amount: format.money(paymentIn(item).amount) })}</Text>
      <Row>
        <Button grow kind="outline" label={t("returned")} onPress={() => settle(item, "returned")} />
        <Button grow label={t("kept")} onPress={() => settle(item, "kept")} />
      </Row>
    </Card>
  ));
};
