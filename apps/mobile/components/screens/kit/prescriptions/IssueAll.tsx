import { stationeryOf } from "@equine/domain/billing/papers/paperParts";
import { prescriptionPaper } from "@equine/domain/kit/prescriptions/prescriptionPaper";
import { issueByHand, type Prescription } from "@equine/domain/kit/prescriptions/prescriptions";
import { rereadPrescriptions } from "@equine/domain/kit/queries";
import { separately } from "@equine/domain/model/writes";
import { useState } from "react";
import { Button } from "@/components/commons/controls/Button";
import { Sheet } from "@/components/commons/layout/Sheet";
import { Text } from "@/components/commons/Text";
import { useClinic } from "@/context/clinic";
import { useTexts } from "@/hooks/useWords";
import { sharePaper } from "@/services/files/papers";

const TEXTS = {
  all: ["Emitir en papel las {{count}} completas", "Issue the {{count}} complete ones on paper"],
  consequence: [
    "Ya no se podrán cambiar. Cada una son tres hojas, que valen cuando las firmas a mano.",
    "They can no longer change. Each is three sheets, valid once you sign them by hand.",
  ],
  confirm: ["Emitir e imprimir", "Issue and print"],
} as const;

/** Issues several drafts at once, such as those left by a visit to a whole yard. */
export const IssueAll = ({ drafts }: { drafts: readonly Prescription[] }) => {
  const t = useTexts(TEXTS);
  const { store, clinic, transport } = useClinic();
  const [asking, setAsking] = useState(false);
  async function issue() {
    await store.save(separately(drafts.map(issueByHand)));
    const issued = await rereadPrescriptions(store, drafts);
    setAsking(false);
    const paper = prescriptionPaper(issued, await stationeryOf(store, clinic));
    await sharePaper(paper, transport);
  }
  const label = t("all", { count: drafts.length });
  return (
    <>
      <Button icon="printer-outline" label={label} onPress={() => setAsking(true)} />
      {asking && (
        <Sheet title={label} onClose={() => setAsking(false)}>
          <Text>{t("consequence")}</Text>
          <Button label={t("confirm")} onPress={issue} />
        </Sheet>
      )}
    </>
  );
};
