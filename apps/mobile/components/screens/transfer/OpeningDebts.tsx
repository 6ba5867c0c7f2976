import { leftOf, leftOfAll, openingDebts, unpaidOpeningDebts } from "@equine/domain/billing/payments/openingDebts";
import { dotted } from "@equine/domain/language/formats";
import type { Stored } from "@equine/domain/model/entities";
import { remove, restore, update } from "@equine/domain/model/writes";
import { useState } from "react";
import { Button } from "@/components/commons/controls/Button";
import { SubmitButton } from "@/components/commons/forms/SubmitButton";
import { TextField } from "@/components/commons/forms/TextField";
import { Screen } from "@/components/commons/layout/Screen";
import { Sheet } from "@/components/commons/layout/Sheet";
import { ListRow } from "@/components/commons/lists/ListRow";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { Text } from "@/components/commons/Text";
import { useClinic } from "@/context/clinic";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";
import { showDone } from "@/services/toasts";

const TEXTS = {
  title: ["Deudas del programa anterior", "Debts from the earlier program"],
  apart: [
    "Ya se facturó en el programa anterior, así que cuenta en lo que debe el cliente, pero no en las facturas ni los impuestos de aquí.",
    "The earlier program invoiced it, so it counts in what the client owes, but not in the invoices or taxes here.",
  ],
  lead: [
    "Aquí están las deudas importadas que quedan por cobrar. Toca una para anotar lo cobrado.",
    "These are the imported debts that are still owed. Tap one to record what has been paid.",
  ],
  paidOf: ["Cobrado {{paid}} de {{amount}}", "{{paid}} of {{amount}} paid"],
  remove: ["Borrar", "Delete"],
  removed: ["Deuda borrada.", "Debt deleted."],
} as const;

const DebtSheet = ({ debt, onClose }: { debt: Stored<"openingDebt">; onClose(): void }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { store } = useClinic();
  const form = useRecordForm({
    draft: `openingDebt/${debt.id}`,
    initial: { amount: words.format.number(debt.amount), paid: words.format.number(debt.paid) },
    act: (_, changed) => [update("openingDebt", debt, changed)],
    onSaved: onClose,
  });
  async function removeDebt() {
    await store.save([remove("openingDebt", debt)]);
    showDone(t("removed"), () => store.save([restore("openingDebt", debt)]));
    onClose();
  }
  return (
    <Sheet title={words.entity("openingDebt")} onClose={onClose}>
      <Text variant="caption">{t("apart")}</Text>
      <TextField form={form} name="amount" kind="decimal" />
      <TextField form={form} name="paid" kind="decimal" />
      <SubmitButton form={form} />
      <Button kind="plain" label={t("remove")} onPress={removeDebt} />
    </Sheet>
  );
};

/** One client's debts from before the clinic moved in, or everyone's that are still owed. */
export const OpeningDebts = ({ clientId }: { clientId?: string }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { money, day } = words.format;
  const [openId, setOpenId] = useState<string>();
  const rows = useRecords((read) => openingDebts(read, clientId), [clientId]) ?? [];
  const opened = rows.find(({ debt }) => debt.id === openId)?.debt;
  if (rows.length === 0) return null;
  return (
    <>
      <RowGroup title={t("title")}>
        {rows.map(({ debt, clientName }) => (
          <ListRow
            key={debt.id}
            title={(clientId ? debt.reference : clientName) ?? words.entity("openingDebt")}
            detail={dotted(
              debt.date && day(debt.date),
              t("paidOf", { paid: money(debt.paid), amount: money(debt.amount) }),
            )}
            amount={money(leftOf(debt))}
            onPress={() => setOpenId(debt.id)}
          />
        ))}
      </RowGroup>
      {opened && <DebtSheet debt={opened} onClose={() => setOpenId(undefined)} />}
    </>
  );
};

export const OpeningDebtsScreen = () => {
  const t = useTexts(TEXTS);
  const words = useWords();
  return (
    <Screen title={words.entity("openingDebt")}>
      <Text>{t("lead")}</Text>
      <OpeningDebts />
    </Screen>
  );
};

/** The total that is still owed, beside the unpaid invoices. */
export const OpeningDebtsRow = () => {
  const t = useTexts(TEXTS);
  const { format } = useWords();
  const { open } = useNavigate();
  const debts = useRecords((read) => unpaidOpeningDebts(read), []) ?? [];
  if (debts.length === 0) return null;
  return (
    <RowGroup>
      <ListRow title={t("title")} amount={format.money(leftOfAll(debts))} onPress={() => open("OpeningDebts")} />
    </RowGroup>
  );
};
