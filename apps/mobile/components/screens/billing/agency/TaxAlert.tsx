import { taxSendingState } from "@equine/domain/billing/queries";
import { dotted } from "@equine/domain/language/formats";
import { ListRow } from "@/components/commons/lists/ListRow";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";

export const TAX_COUNTS = {
  unsent_one: ["1 registro sin enviar", "1 record not sent"],
  unsent_other: ["{{count}} registros sin enviar", "{{count}} records not sent"],
  faulty_one: ["1 registro por corregir", "1 record to put right"],
  faulty_other: ["{{count}} registros por corregir", "{{count}} records to put right"],
} as const;

/** The rules require the number of unsent records to be in sight for as long as sending fails. */
export const TaxAlert = () => {
  const t = useTexts(TAX_COUNTS);
  const words = useWords();
  const { open } = useNavigate();
  const { ledger, queued = [], faulty = [] } = useRecords(taxSendingState) ?? {};
  const detail = dotted(
    ledger?.sendFault && t("unsent", { count: queued.length }),
    faulty.length > 0 && t("faulty", { count: faulty.length }),
  );
  if (!detail) return null;
  return (
    <ListRow
      icon="alert-outline"
      iconTint="alarm-wash"
      title={words.entity("taxLedger")}
      detail={detail}
      onPress={() => open("TaxAgency")}
    />
  );
};
