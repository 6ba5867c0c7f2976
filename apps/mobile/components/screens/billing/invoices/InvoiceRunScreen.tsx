import { isAboutIssuer } from "@equine/domain/billing/invoices/fiscalDetails";
import { planRun } from "@equine/domain/billing/invoices/invoiceRun";
import { chunks } from "@equine/domain/common/lists";
import { sumMoney } from "@equine/domain/common/money";
import type { Problem } from "@equine/domain/common/refusal";
import { separately } from "@equine/domain/model/writes";
import { useState } from "react";
import { Button } from "@/components/commons/controls/Button";
import { EmptyState } from "@/components/commons/EmptyState";
import { Screen } from "@/components/commons/layout/Screen";
import { ListRow } from "@/components/commons/lists/ListRow";
import { LongList } from "@/components/commons/lists/LongList";
import { Notice } from "@/components/commons/Notice";
import { useClinic, useSyncStatus } from "@/context/clinic";
import { type Destination, useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";
import { pastelOf } from "@/utils/pastel";
import { useMonthChoice } from "../useMonthChoice";

const TEXTS = {
  title: ["Facturar a todos", "Invoice everyone"],
  chosen: ["Facturar a los marcados", "Invoice the ticked clients"],
  issue_one: ["Emitir 1 factura · {{total}}", "Issue 1 invoice · {{total}}"],
  issue_other: ["Emitir {{count}} facturas · {{total}}", "Issue {{count}} invoices · {{total}}"],
  progress: ["Preparadas {{done}} de {{count}}", "{{done}} of {{count}} prepared"],
  unsent: ["Esperando número: {{count}}", "Waiting for a number: {{count}}"],
  done: ["Hecho. Las tienes en «Por cobrar».", "Done. They are under “Unpaid”."],
} as const;

/** Each save redraws the screen, so a few clients at a time show progress without slowing the run. */
const PER_SAVE = 20;

/** `clientIds`, joined by commas, narrows it to those clients. */
function whereToSettle(clientId: string, problem: Problem | undefined): Destination {
  if (isAboutIssuer(problem)) return ["ClinicDetails"];
  return [problem?.code === "fiscal_data_missing" ? "ClientForm" : "Unbilled", { clientId }];
}

export const InvoiceRunScreen = ({ clientIds }: { clientIds?: string }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { store } = useClinic();
  const { open } = useNavigate();
  const { unsent = 0 } = useSyncStatus() ?? {};
  const { month, choose, choice } = useMonthChoice();
  const [run, setRun] = useState<{ done: number; count: number }>();
  const isRunning = run && run.done < run.count;
  const plan = useRecords(
    async (read) => (isRunning || month === undefined ? undefined : planRun(read, month)),
    [month, isRunning],
  )?.filter(({ clientId }) => clientIds?.includes(clientId) ?? true);
  const ready = plan?.filter(({ problem }) => !problem) ?? [];

  async function issue() {
    // Otherwise the next month would slide under the same button.
    choose(month);
    const drafts = ready.flatMap((planned) => planned.drafts);
    let done = 0;
    try {
      for (const some of chunks(drafts, PER_SAVE)) {
        setRun({ done, count: drafts.length });
        await store.save(separately(some));
        done += some.length;
      }
    } finally {
      setRun(done === drafts.length ? { done, count: done } : undefined);
    }
  }

  const total = words.format.money(sumMoney(ready.map((planned) => planned.total)));
  const status = isRunning ? t("progress", run) : unsent > 0 ? t("unsent", { count: unsent }) : t("done");
  const footer = (
    <>
      {run && <Notice tone={isRunning || unsent > 0 ? "info" : "good"} text={status} />}
      {ready.length > 0 && <Button label={t("issue", { count: ready.length, total })} onPress={issue} />}
    </>
  );
  return (
    <Screen list title={t(clientIds ? "chosen" : "title")} footer={footer}>
      <LongList
        header={choice}
        items={plan}
        keyOf={({ clientId }) => clientId}
        empty={<EmptyState picture="success" hint={words.problem({ code: "nothing_to_invoice" })} />}
        renderItem={({ clientId, name, total, problem }) => (
          <ListRow
            icon={problem ? "alert-outline" : "account-outline"}
            iconTint={problem ? "alarm-wash" : pastelOf(clientId)}
            title={name}
            detail={problem && words.problemWithField(problem)}
            amount={words.format.money(total)}
            onPress={() => open(...whereToSettle(clientId, problem))}
          />
        )}
      />
    </Screen>
  );
};
