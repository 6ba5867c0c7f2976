import { negated } from "@equine/domain/billing/totals";
import { dayOf } from "@equine/domain/common/time";
import { dotted } from "@equine/domain/language/formats";
import type { Stored } from "@equine/domain/model/entities";
import { remove, restore } from "@equine/domain/model/writes";
import { useState } from "react";
import { Button } from "@/components/commons/controls/Button";
import { Sheet } from "@/components/commons/layout/Sheet";
import { ListRow } from "@/components/commons/lists/ListRow";
import { Text } from "@/components/commons/Text";
import { useClinic } from "@/context/clinic";
import { useTexts, useWords } from "@/hooks/useWords";
import { showDone } from "@/services/toasts";
import { useClientPaper } from "../useClientPaper";

const TEXTS = {
  receipt: ["Recibo", "Receipt"],
  delete: ["Borrar: se anotó por error", "Delete: it was a mistake"],
  spent: [
    "Si se borra, las facturas pagadas con este dinero vuelven a deberse.",
    "If it is deleted, the invoices that this money paid are owed again.",
  ],
  removed: ["Apunte borrado.", "Entry deleted."],
} as const;

/** An entry in a client's credit. A deposit or a refund opens its receipt and the way to undo it. */
export const CreditRow = ({ credit }: { credit: Stored<"credit"> }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { money, day } = words.format;
  const { store, clinic } = useClinic();
  const { id, clientId, kind, amount, method, providerRef, at } = credit;
  const share = useClientPaper(clientId);
  const [isOpen, setOpen] = useState(false);
  async function deleteIt() {
    await store.save([remove("credit", credit)]);
    showDone(t("removed"), () => store.save([restore("credit", credit)]));
  }
  return (
    <>
      <ListRow
        title={words.value(kind)}
        detail={dotted(day(dayOf(at, clinic.timeZone)), method && words.value(method), providerRef)}
        amount={money(kind === "refund" ? negated(amount) : amount)}
        onPress={kind !== "released" && (() => setOpen(true))}
      />
      {isOpen && (
        <Sheet title={dotted(words.value(kind), money(amount))} onClose={() => setOpen(false)}>
          <Button icon="tray-arrow-up" label={t("receipt")} onPress={() => share("receipt", id)} />
          {kind === "deposit" && <Text variant="caption">{t("spent")}</Text>}
          <Button kind="danger" label={t("delete")} onPress={deleteIt} />
        </Sheet>
      )}
    </>
  );
};
