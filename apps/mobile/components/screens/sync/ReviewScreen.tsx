import { discardUpload, retryUpload } from "@equine/sync/files";
import { ownRefused, resendRefused } from "@equine/sync/review";
import { reviewActs } from "@equine/sync/reviewList";
import { Card } from "@/components/commons/Card";
import { Button } from "@/components/commons/controls/Button";
import { EmptyState } from "@/components/commons/EmptyState";
import { Screen } from "@/components/commons/layout/Screen";
import { LongList } from "@/components/commons/lists/LongList";
import { Notice } from "@/components/commons/Notice";
import { Row } from "@/components/commons/Row";
import { LapsedNotice } from "@/components/commons/status/LapsedNotice";
import { Text } from "@/components/commons/Text";
import { ExtraPayment, extraPaymentIn } from "@/components/screens/billing/payments/ExtraPayments";
import { useClinic, useSyncStatus } from "@/context/clinic";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";
import { showDone } from "@/services/toasts";
import { ReviewCard } from "./ReviewCard";

const TEXTS = {
  title: ["Envíos y conflictos", "Sync and conflicts"],
  unsent_one: ["1 cambio está guardado aquí y se enviará solo.", "1 change is saved here and will be sent by itself."],
  unsent_other: [
    "{{count}} cambios están guardados aquí y se enviarán solos.",
    "{{count}} changes are saved here and will be sent by themselves.",
  ],
  held_one: [
    "1 cambio está guardado aquí y se enviará al renovar.",
    "1 change is saved here and will be sent on renewal.",
  ],
  held_other: [
    "{{count}} cambios están guardados aquí y se enviarán al renovar.",
    "{{count}} changes are saved here and will be sent on renewal.",
  ],
  sendNow: ["Enviar ya", "Send now"],
  retryAll: ["Reintentar todo", "Retry all"],
  nothing: ["Nada que revisar", "Nothing to review"],
  nothingHint: [
    "Si un cambio tuyo choca con el de otra persona, o no se acepta, aparecerá aquí.",
    "If a change of yours clashes with someone else's, or is refused, it appears here.",
  ],
  file: ["Archivo sin enviar", "File not sent"],
  retry: ["Reintentar", "Retry"],
  discarded: ["Archivo descartado.", "File discarded."],
  discard: ["Descartar", "Discard"],
} as const;

export const ReviewScreen = () => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { store, viewer, syncNow } = useClinic();
  const { unsent = 0, problem, revoked, lapsed } = useSyncStatus() ?? {};
  const lists = useRecords(async (read) => ({ acts: await reviewActs(read), uploads: read.uploads }));
  const refusedFiles = lists?.uploads.filter((upload) => upload.problem) ?? [];

  const header = (
    <>
      {problem && <Notice tone="watch" text={words.problem(problem)} />}
      {lapsed && <LapsedNotice />}
      {lapsed && unsent > 0 && <Notice text={t("held", { count: unsent })} />}
      {!lapsed && unsent > 0 && (
        <Notice text={t("unsent", { count: unsent })}>
          <Button kind="plain" label={t("sendNow")} onPress={syncNow} />
        </Notice>
      )}
      {refusedFiles.map((upload) => (
        <Card key={upload.uri}>
          <Text variant="heading">{t("file")}</Text>
          {upload.problem && <Notice tone="alarm" text={words.problem(upload.problem)} />}
          <Row>
            <Button grow kind="outline" label={t("retry")} onPress={() => retryUpload(store.state, upload)} />
            <Button
              grow
              kind="danger"
              label={t("discard")}
              onPress={async () => showDone(t("discarded"), await discardUpload(store.state, upload))}
            />
          </Row>
        </Card>
      ))}
    </>
  );
  const manyRefused = !revoked && ownRefused(lists?.acts ?? [], viewer.userId).length > 1;
  return (
    <Screen
      list
      title={t("title")}
      footer={manyRefused && <Button kind="outline" label={t("retryAll")} onPress={() => resendRefused(store)} />}
    >
      <LongList
        cards
        header={header}
        items={lists?.acts}
        keyOf={({ id }) => id}
        renderItem={(act) => {
          const payment = extraPaymentIn(act);
          return payment ? <ExtraPayment key={act.id} item={payment} /> : <ReviewCard key={act.id} act={act} />;
        }}
        empty={
          refusedFiles.length > 0 ? undefined : (
            <EmptyState picture="success" title={t("nothing")} hint={t("nothingHint")} />
          )
        }
      />
    </Screen>
  );
};
