import { quotesToBook } from "@equine/domain/billing/queries";
import { useMayOpen } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useTexts } from "@/hooks/useWords";
import { TaxAlert } from "./agency/TaxAlert";
import { ExtraPayments } from "./payments/ExtraPayments";
import { QuoteRow } from "./quotes/QuoteRow";

const TEXTS = {
  toBook: ["{{name}} espera cita", "{{name}} is waiting for a visit"],
} as const;

/** Money taken twice, trouble with the tax agency, and approved quotes that nobody has booked. */
export const BillingAttention = () => {
  const t = useTexts(TEXTS);
  const isBiller = useMayOpen()("QuoteForm");
  const waiting = useRecords(quotesToBook);
  return (
    isBiller && (
      <>
        <ExtraPayments />
        <TaxAlert />
        {waiting?.map(({ quote, name }) => (
          <QuoteRow key={quote.id} quote={quote} title={t("toBook", { name })} />
        ))}
      </>
    )
  );
};
