import { openAdvances } from "@equine/domain/billing/invoices/advances";
import { billOf } from "@equine/domain/billing/invoices/bills";
import { reminderText } from "@equine/domain/billing/papers/clientPapers";
import { balanceOf } from "@equine/domain/billing/payments/debtors";
import { spendCredit } from "@equine/domain/billing/payments/lumpSums";
import { leftOfAll } from "@equine/domain/billing/payments/openingDebts";
import { creditsOfClient, quotesOfClient } from "@equine/domain/billing/queries";
import { taxProfileId } from "@equine/domain/billing/taxes";
import { exceeds, sumMoney } from "@equine/domain/common/money";
import { dotted } from "@equine/domain/language/formats";
import { useState } from "react";
import { Card } from "@/components/commons/Card";
import { Button } from "@/components/commons/controls/Button";
import { Fact } from "@/components/commons/Fact";
import { Screen } from "@/components/commons/layout/Screen";
import { Sheet } from "@/components/commons/layout/Sheet";
import { AddRow } from "@/components/commons/lists/AddRow";
import { ListRow } from "@/components/commons/lists/ListRow";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { MenuAction } from "@/components/commons/menu/ScreenMenu";
import { Missing } from "@/components/commons/Missing";
import { Row } from "@/components/commons/Row";
import { Text } from "@/components/commons/Text";
import { useClinic } from "@/context/clinic";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";
import { openWhatsApp } from "@/services/otherApps";
import { OpeningDebts } from "../../transfer/OpeningDebts";
import { BillRow } from "../invoices/BillRow";
import { QuoteRow } from "../quotes/QuoteRow";
import { MandateRow } from "../sepa/MandateRow";
import { useClientPaper } from "../useClientPaper";
import { CreditRow } from "./CreditRow";

const TEXTS = {
  account: ["Cuenta", "Account"],
  owes: ["Debe", "Owes"],
  unnumbered: ["De ello, sin número de factura aún", "Of which, with no invoice number yet"],
  underWay: ["De ello, en proceso de cobro", "Of which, being collected"],
  overdrawn: ["De ello, devuelto de más", "Of which, refunded in excess"],
  opening: ["De ello, del programa anterior", "Of which, from the earlier program"],
  toPay: ["Le queda por pagar", "Left for them to pay"],
  statement: ["Extracto", "Statement"],
  remind: ["Recordar", "Remind"],
  whatsApp: ["Enviar por WhatsApp", "Send by WhatsApp"],
  receive: ["Cobro o entrega a cuenta", "Payment or deposit"],
  spend: ["Pagar con su saldo", "Pay from their credit"],
  refund: ["Devolver saldo", "Refund credit"],
  quotes: ["Presupuestos", "Quotes"],
  newQuote: ["Nuevo presupuesto", "New quote"],
} as const;

export const AccountScreen = ({ clientId }: { clientId: string }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { money } = words.format;
  const { store, clinic } = useClinic();
  const { open } = useNavigate();
  const share = useClientPaper(clientId);
  const [reminder, setReminder] = useState<string>();
  const found = useRecords(
    async (read) => ({
      client: await read.get("client", clientId),
      debt: await balanceOf(read, clientId),
      advances: await openAdvances(read, clientId),
      profile: await read.get("taxProfile", taxProfileId(clientId)),
      credits: await creditsOfClient(read, clientId),
      quotes: await quotesOfClient(read, clientId),
    }),
    [clientId],
  );
  if (!found?.client) return <Missing loaded={found} />;
  const { client, debt, advances, profile, credits, quotes } = found;
  const { credit, unnumbered, overdrawn, underWay, toPay } = debt;
  const opening = leftOfAll(debt.opening);

  return (
    <Screen
      title={client.name}
      subtitle={t("account")}
      footer={<Button icon="cash" label={t("receive")} onPress={() => open("LumpSum", { clientId })} />}
    >
      <Card>
        <Fact strong label={t("owes")} value={money(debt.total)} />
        {opening !== "0.00" && <Fact label={t("opening")} value={money(opening)} />}
        {unnumbered !== "0.00" && <Fact label={t("unnumbered")} value={money(unnumbered)} />}
        {overdrawn !== "0.00" && <Fact label={t("overdrawn")} value={money(overdrawn)} />}
        {underWay !== "0.00" && <Fact label={t("underWay")} value={money(underWay)} />}
        {credit !== "0.00" && <Fact label={words.entity("credit")} value={money(credit)} />}
        {toPay.total !== debt.total && <Fact strong label={t("toPay")} value={money(toPay.total)} />}
        {advances.length > 0 && (
          <Fact
            label={words.field("advanceLeft")}
            value={money(sumMoney(advances.flatMap(({ net, tax }) => [net, tax])))}
          />
        )}
        <Row>
          <Button grow kind="outline" icon="tray-arrow-up" label={t("statement")} onPress={() => share("statement")} />
          {debt.total !== "0.00" && (
            <Button
              grow
              kind="outline"
              icon="bell-outline"
              label={t("remind")}
              onPress={async () => setReminder(await reminderText(store, clinic, client))}
            />
          )}
        </Row>
        {exceeds(credit, "0") && exceeds(debt.total, sumMoney([underWay, opening])) && (
          <Button kind="outline" label={t("spend")} onPress={() => store.save((read) => spendCredit(read, clientId))} />
        )}
        {exceeds(credit, "0") && (
          <MenuAction
            icon="cash-refund"
            label={t("refund")}
            onPress={() => open("LumpSum", { clientId, kind: "refund" })}
          />
        )}
      </Card>
      <RowGroup>
        {debt.invoices.map((invoice) => (
          <BillRow key={invoice.id} bill={billOf(invoice)} />
        ))}
        <MandateRow clientId={clientId} />
        <ListRow
          icon="percent-outline"
          iconTint="lilac"
          title={words.entity("taxProfile")}
          detail={dotted(
            words.value(profile?.taxTreatment ?? "ordinary"),
            profile?.withholds && words.field("withholds"),
          )}
          onPress={() => open("TaxProfile", { clientId })}
        />
      </RowGroup>
      <OpeningDebts clientId={clientId} />
      <RowGroup title={t("quotes")}>
        <AddRow icon="file-edit-outline" label={t("newQuote")} onPress={() => open("QuoteForm", { clientId })} />
        {quotes.map((quote) => (
          <QuoteRow key={quote.id} quote={quote} />
        ))}
      </RowGroup>
      <RowGroup title={words.entity("credit")}>
        {credits.map((entry) => (
          <CreditRow key={entry.id} credit={entry} />
        ))}
      </RowGroup>
      {reminder && (
        <Sheet title={t("remind")} onClose={() => setReminder(undefined)}>
          <Text selectable>{reminder}</Text>
          <Button icon="whatsapp" label={t("whatsApp")} onPress={() => openWhatsApp(client.phone, reminder)} />
        </Sheet>
      )}
    </Screen>
  );
};
