import {
  bankDayAfter,
  collectable,
  debtorsToSignAgain,
  debtorsWithNoMandate,
} from "@equine/domain/billing/sepa/batches";
import { sumOf } from "@equine/domain/billing/totals";
import { newId } from "@equine/domain/common/ids";
import { toggled } from "@equine/domain/common/lists";
import { monthOf } from "@equine/domain/common/time";
import { dotted } from "@equine/domain/language/formats";
import { useState } from "react";
import { billingCalls } from "@/api/billingCalls";
import { Button } from "@/components/commons/controls/Button";
import { EmptyState } from "@/components/commons/EmptyState";
import { DayField } from "@/components/commons/forms/DayField";
import { Icon } from "@/components/commons/Icon";
import { Screen } from "@/components/commons/layout/Screen";
import { ListRow } from "@/components/commons/lists/ListRow";
import { LongList } from "@/components/commons/lists/LongList";
import { Notice } from "@/components/commons/Notice";
import { useClinic } from "@/context/clinic";
import { useForm } from "@/hooks/useForm";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { SepaSetupNotice } from "./SepaSetupNotice";

const TEXTS = {
  title: ["Nueva remesa", "New batch"],
  dateHint: [
    "Avisa a tus clientes con 14 días, salvo que hayáis acordado otro plazo.",
    "Give your clients 14 days' notice, unless you have agreed otherwise.",
  ],
  empty: [
    "No hay facturas por cobrar de clientes con orden de domiciliación. Se firma en la cuenta de cada cliente.",
    "No unpaid invoice belongs to a client with a mandate. It is signed in each client's account.",
  ],
  leftOut: [
    "Quedan fuera hasta que firmen otra orden, porque su cuenta ya no admite adeudos o su orden ha caducado: {{names}}.",
    "Left out until they sign another mandate, because their account takes no more debits or their mandate has lapsed: {{names}}.",
  ],
  hasCredit: ["tiene saldo a favor", "has credit"],
  sign: ["Firmar su orden de domiciliación", "Sign their mandate"],
  create: ["Crear la remesa · {{total}}", "Create the batch · {{total}}"],
} as const;

/** Banks want the file a day or two ahead. */
const USUAL_LEAD = 3;
const MOST_OFFERED = 20;

export const NewBatchScreen = ({ invoiceId }: { invoiceId?: string }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { caller, syncNow } = useClinic();
  const { open, replace } = useNavigate();
  const today = useToday();
  const [id] = useState(newId);
  const [flipped, setFlipped] = useState<string[]>([]);
  const offered = useRecords((read) => collectable(read, today), [today]);
  const unsigned = useRecords(debtorsWithNoMandate);
  const leftOut = useRecords((read) => debtorsToSignAgain(read, today), [today]) ?? [];
  const rows = offered?.map((row) => ({
    ...row,
    isTicked: (invoiceId ? row.invoice.id === invoiceId : !row.hasCredit) !== flipped.includes(row.invoice.id),
  }));
  const ticked = rows?.filter(({ isTicked }) => isTicked) ?? [];
  const form = useForm({ collectionDate: bankDayAfter(today, USUAL_LEAD) }, async (values) => {
    const invoiceIds = ticked.map(({ invoice }) => invoice.id);
    const { at } = await billingCalls.createBatch(caller, { id, invoiceIds, ...values });
    syncNow();
    replace("DebitBatch", { month: monthOf(at), batchId: id });
  });

  const header = (
    <>
      <SepaSetupNotice />
      {leftOut.length > 0 && (
        <Notice tone="watch" text={t("leftOut", { names: leftOut.map(({ name }) => name).join(", ") })} />
      )}
      <DayField form={form} name="collectionDate" shortcuts={[7]} hint={t("dateHint")} />
    </>
  );
  const footer = (
    <>
      {form.problem && <Notice tone="alarm" text={words.problemWithField(form.problem)} />}
      <Button
        disabled={ticked.length === 0}
        label={t("create", { total: words.format.money(sumOf(ticked)) })}
        busy={form.busy}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Screen list title={t("title")} footer={footer}>
      <LongList
        header={header}
        footer={
          rows?.length === 0 &&
          unsigned
            ?.slice(0, MOST_OFFERED)
            .map(({ id: clientId, name }) => (
              <ListRow
                key={clientId}
                icon="bank-outline"
                iconTint="ice"
                title={name}
                detail={t("sign")}
                onPress={() => open("Mandate", { clientId })}
              />
            ))
        }
        items={rows}
        keyOf={({ invoice }) => invoice.id}
        empty={<EmptyState picture="billing" hint={t("empty")} />}
        renderItem={({ invoice, amount, isTicked, hasCredit }) => (
          <ListRow
            start={
              <Icon
                name={isTicked ? "checkbox-marked" : "checkbox-blank-outline"}
                colour={isTicked ? "brand" : "edge"}
                size={30}
              />
            }
            title={invoice.customer.name}
            detail={dotted(invoice.number, words.format.day(invoice.date), hasCredit && t("hasCredit"))}
            amount={words.format.money(amount)}
            checked={isTicked}
            onPress={() => setFlipped(toggled(flipped, invoice.id))}
          />
        )}
      />
    </Screen>
  );
};
