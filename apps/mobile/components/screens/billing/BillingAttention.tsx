import { offeredWork } from "@equine/domain/billing/charges/soldWork";
import { quotesToBook } from "@equine/domain/billing/queries";
import { ListRow } from "@/components/commons/lists/ListRow";
import { useClinic } from "@/context/clinic";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useTexts } from "@/hooks/useWords";
import { TaxAlert } from "./agency/TaxAlert";
import { ExtraPayments } from "./payments/ExtraPayments";
import { QuoteRow } from "./quotes/QuoteRow";

const TEXTS = {
  toBook: ["{{name}} espera cita", "{{name}} is waiting for a visit"],
  sold: ["{{name}} cambió de propietario", "{{name}} changed hands"],
  whoPays: ["Elige quién paga su trabajo sin facturar.", "Choose who pays for its unbilled work."],
} as const;

/** Money taken twice, trouble with the tax agency, a sold horse's work, and approved quotes that nobody has booked. */
export const BillingAttention = () => {
  const t = useTexts(TEXTS);
  const isBiller = useMayOpen()("QuoteForm");
  const waiting = useRecords(quotesToBook);
  const { open } = useNavigate();
  const { clinic } = useClinic();
  const offers = useRecords((read) => offeredWork(read, clinic.timeZone));
  return (
    isBiller && (
      <>
        <ExtraPayments />
        <TaxAlert />
        {offers?.map(({ horse: { id, name } }) => (
          <ListRow
            key={id}
            icon="handshake-outline"
            iconTint="butter"
            title={t("sold", { name })}
            detail={t("whoPays")}
            onPress={() => open("Life", { horseId: id })}
          />
        ))}
        {waiting?.map(({ quote, name }) => (
          <QuoteRow key={quote.id} quote={quote} title={t("toBook", { name })} />
        ))}
      </>
    )
  );
};
