import { dayOf } from "@equine/domain/common/time";
import { compareFields } from "@equine/domain/describing/description";
import { titleOf } from "@equine/domain/describing/titles";
import { dotted } from "@equine/domain/language/formats";
import type { ReviewItem } from "@equine/sync/queuedOp";
import { dismiss, resend, restore, standingRecord, valuesAtStake } from "@equine/sync/review";
import { useState } from "react";
import { Card } from "@/components/commons/Card";
import { Button } from "@/components/commons/controls/Button";
import { Notice } from "@/components/commons/Notice";
import { Row } from "@/components/commons/Row";
import { Text } from "@/components/commons/Text";
import { useClinic } from "@/context/clinic";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";
import { showDone } from "@/services/toasts";
import { Comparison } from "./Comparison";
import { FixSheet, fixableFields } from "./FixSheet";

const TEXTS = {
  create: ["Lo añadiste el {{day}}", "You added it on {{day}}"],
  update: ["Lo cambiaste el {{day}}", "You changed it on {{day}}"],
  delete: ["Quisiste borrarlo el {{day}}", "You tried to delete it on {{day}}"],
  restore: ["Quisiste recuperarlo el {{day}}", "You tried to bring it back on {{day}}"],
  yours: ["Lo que pusiste", "What you put"],
  theirs: ["Lo que puso la otra persona", "What they put"],
  stands: ["Lo que vale ahora", "What stands"],
  keep: ["Dejarlo así", "Keep as is"],
  useYours: ["Usar lo mío", "Use mine"],
  useTheirs: ["Usar lo suyo", "Use theirs"],
  retry: ["Reintentar", "Retry"],
  fix: ["Corregir", "Fix"],
  discard: ["Descartar", "Discard"],
  discarded: ["Cambio descartado.", "Change discarded."],
} as const;

export const ReviewCard = ({ item }: { item: ReviewItem }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { store } = useClinic();
  const [fixing, setFixing] = useState(false);
  const { op, applied, problems } = item;
  const shown = useRecords(
    async (read) => {
      // After a removal there is no clinic to ask.
      const clinic = await read.get("clinic", read.clinicId);
      const timeZone = clinic?.timeZone ?? "Europe/Madrid";
      const [atStake, standing] = [valuesAtStake(item), await standingRecord(read, item)];
      const rows = await compareFields(op.entity, Object.keys(atStake), standing ? [atStake, standing] : [atStake], {
        read,
        language: words.language,
        timeZone,
      });
      return {
        rows,
        isMember: Boolean(clinic),
        title: titleOf({ ...op.payload, ...standing }),
        day: words.format.day(dayOf(op.queuedAt, timeZone)),
      };
    },
    [op.id, words.language],
    [item],
  );
  if (!shown) return null;

  const isTheirs = Boolean(item.replaced && !item.lost);
  const discard = async () => {
    await dismiss(store, item);
    showDone(t("discarded"), () => restore(store, item));
  };
  return (
    <Card>
      <Text variant="heading">{dotted(words.entity(op.entity), shown.title)}</Text>
      <Text variant="caption">{t(op.op, { day: shown.day })}</Text>
      <Notice tone={applied ? "watch" : "alarm"} text={problems.map(words.problemWithField).join("\n")} />
      <Comparison rows={shown.rows} headings={[t(isTheirs ? "theirs" : "yours"), t("stands")]} />
      {shown.isMember && (
        <Row>
          <Button
            grow
            kind="outline"
            label={t(!applied ? "retry" : isTheirs ? "useTheirs" : "useYours")}
            onPress={() => resend(store, item)}
          />
          {fixableFields(item).length > 0 && (
            <Button grow kind="outline" label={t("fix")} onPress={() => setFixing(true)} />
          )}
        </Row>
      )}
      {applied ? (
        <Button label={t("keep")} onPress={() => dismiss(store, item)} />
      ) : (
        <Button kind="danger" label={t("discard")} onPress={discard} />
      )}
      {fixing && <FixSheet item={item} onClose={() => setFixing(false)} />}
    </Card>
  );
};
