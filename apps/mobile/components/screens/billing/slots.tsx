import { balanceOf } from "@equine/domain/billing/payments/debtors";
import { openQuotes } from "@equine/domain/billing/queries";
import { settingsOf } from "@equine/domain/billing/taxes";
import { dotted } from "@equine/domain/language/formats";
import type { Stored } from "@equine/domain/model/entities";
import { ListRow } from "@/components/commons/lists/ListRow";
import { useClinic } from "@/context/clinic";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";
import { QuoteRow } from "./quotes/QuoteRow";
import { MandateRow } from "./sepa/MandateRow";

const TEXTS = {
  account: ["Cuenta y presupuestos", "Account and quotes"],
  owes: ["Debe {{amount}}", "Owes {{amount}}"],
  settled: ["No debe nada", "Owes nothing"],
  credit: ["{{amount}} a su favor", "{{amount}} in credit"],
  toApprove: ["Presupuesto por aprobar", "Quote to approve"],
} as const;

export const ClientBilling = ({ client: { id: clientId } }: { client: Stored<"client"> }) => {
  const t = useTexts(TEXTS);
  const { format } = useWords();
  const { open } = useNavigate();
  const isOffered = useMayOpen()("ClientAccount");
  const sums = useRecords((read) => balanceOf(read, clientId), [clientId]);
  if (!isOffered || !sums) return null;
  const detail = dotted(
    sums.total === "0.00" ? t("settled") : t("owes", { amount: format.money(sums.total) }),
    sums.credit !== "0.00" && t("credit", { amount: format.money(sums.credit) }),
  );
  return (
    <ListRow
      icon="wallet-outline"
      iconTint="mint"
      title={t("account")}
      detail={detail}
      onPress={() => open("ClientAccount", { clientId })}
    />
  );
};

export const OwnerBilling = () => {
  const t = useTexts(TEXTS);
  const { clientId } = useClinic().viewer;
  const shown = useRecords(async (read) => ({
    quotes: await openQuotes(read),
    takesDebits: Boolean((await settingsOf(read)).creditorId),
  }));
  if (!clientId || !shown) return null;
  return (
    <>
      {shown.quotes.map((quote) => (
        <QuoteRow key={quote.id} quote={quote} title={quote.status === "sent" ? t("toApprove") : undefined} />
      ))}
      {shown.takesDebits && <MandateRow clientId={clientId} />}
    </>
  );
};
