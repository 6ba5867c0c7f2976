import { UNBILLED } from "@equine/domain/model/groups";
import { EmptyState } from "@/components/commons/EmptyState";
import { Screen } from "@/components/commons/Screen";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";
import { ChargesToInvoice } from "./ChargesToInvoice";

const TEXTS = { title: ["Sin facturar", "Unbilled work"] } as const;

export const UnbilledScreen = ({ clientId }: { clientId: string }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const charges = useRecords(
    async (read) => (await read.list("charge", UNBILLED)).filter((charge) => charge.clientId === clientId),
    [clientId],
  );
  return (
    <Screen title={t("title")}>
      {charges?.length === 0 && <EmptyState hint={words.problem({ code: "nothing_to_invoice" })} />}
      <ChargesToInvoice leave charges={charges ?? []} />
    </Screen>
  );
};
