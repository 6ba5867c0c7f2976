import { unbilledWork } from "@equine/domain/billing/invoices/drafts";
import { sumMoney } from "@equine/domain/common/money";
import { TotalTile } from "@/components/commons/figures/TotalTile";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";

const TEXTS = {
  unbilled: ["Trabajo sin facturar", "Work not invoiced"],
  clients_one: ["1 cliente", "1 client"],
  clients_other: ["{{count}} clientes", "{{count}} clients"],
} as const;

export const UnbilledTotal = () => {
  const t = useTexts(TEXTS);
  const { format } = useWords();
  const { openSection } = useNavigate();
  const mayOpen = useMayOpen();
  const unbilled = useRecords(unbilledWork);
  if (!unbilled || !mayOpen("Unbilled")) return null;
  return (
    <TotalTile
      tint="mint"
      label={t("unbilled")}
      figure={format.money(sumMoney(unbilled.map(({ total }) => total)))}
      detail={t("clients", { count: unbilled.length })}
      onPress={() => openSection("Billing")}
    />
  );
};
