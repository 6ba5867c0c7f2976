import { TAX_FAULTS, TAX_QUEUE } from "@equine/domain/billing/agency/entities";
import { ledgerOf } from "@equine/domain/billing/agency/records";
import { dotted } from "@equine/domain/language/formats";
import type { Reader } from "@equine/domain/model/rules";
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

export const sendingState = async (read: Reader) => ({
  ledger: await ledgerOf(read),
  queued: await read.list("taxRecord", TAX_QUEUE),
  faulty: await read.list("taxRecord", TAX_FAULTS),
});

/** The rules require the number of unsent records to be in sight for as long as sending fails. */
export const TaxAlert = () => {
  const t = useTexts(TAX_COUNTS);
  const words = useWords();
  const { open } = useNavigate();
  const { ledger, queued = [], faulty = [] } = useRecords(sendingState) ?? {};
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
