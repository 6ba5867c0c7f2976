import { mandateInForce } from "@equine/domain/billing/sepa/mandates";
import { ListRow } from "@/components/commons/lists/ListRow";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";

const TEXTS = {
  signed: ["Pagos domiciliados", "Paying by direct debit"],
  sign: ["Domiciliar los pagos", "Set up direct debit"],
} as const;

export const MandateRow = ({ clientId }: { clientId: string }) => {
  const t = useTexts(TEXTS);
  const { format } = useWords();
  const { open } = useNavigate();
  const today = useToday();
  const mandate = useRecords((read) => mandateInForce(read, clientId, today), [clientId, today]);
  return (
    <ListRow
      icon="bank-outline"
      iconTint="ice"
      title={t(mandate ? "signed" : "sign")}
      detail={mandate && format.iban(mandate.iban)}
      onPress={() => open("Mandate", { clientId })}
    />
  );
};
