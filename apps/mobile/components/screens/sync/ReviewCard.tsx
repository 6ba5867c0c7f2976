import { unique } from "@equine/domain/common/lists";
import { toInstant, wallClock } from "@equine/domain/common/time";
import { dismiss, resend, resendTheirs } from "@equine/sync/review";
import { describeAct, describeOp } from "@equine/sync/reviewCard";
import { faultsOf, isWaiting, type ReviewAct } from "@equine/sync/reviewList";
import { Fragment, useState } from "react";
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
  create: ["Lo añadiste el {{day}} a las {{time}}", "You added it on {{day}} at {{time}}"],
  update: ["Lo cambiaste el {{day}} a las {{time}}", "You changed it on {{day}} at {{time}}"],
  delete: ["Quisiste borrarlo el {{day}} a las {{time}}", "You tried to delete it on {{day}} at {{time}}"],
  restore: ["Quisiste recuperarlo el {{day}} a las {{time}}", "You tried to bring it back on {{day}} at {{time}}"],
  createBy: ["{{name}} lo añadió el {{day}} a las {{time}}", "{{name}} added it on {{day}} at {{time}}"],
  updateBy: ["{{name}} lo cambió el {{day}} a las {{time}}", "{{name}} changed it on {{day}} at {{time}}"],
  deleteBy: ["{{name}} quiso borrarlo el {{day}} a las {{time}}", "{{name}} tried to delete it on {{day}} at {{time}}"],
  restoreBy: [
    "{{name}} quiso recuperarlo el {{day}} a las {{time}}",
    "{{name}} tried to bring it back on {{day}} at {{time}}",
  ],
  contents: ["Va todo junto: {{contents}}.", "It all goes together: {{contents}}."],
  showAll: ["Ver todas las partes", "Show every part"],
  yours: ["Lo que pusiste", "What you put"],
  yoursBy: ["Lo que puso {{name}}", "What {{name}} put"],
  theirs: ["Lo que pusieron", "What they put"],
  stands: ["Lo que vale ahora", "What stands"],
  standing: ["Vale ahora", "Stands now"],
  keep: ["Dejarlo así", "Keep as is"],
  useYours: ["Usar lo mío", "Use mine"],
  useYoursBy: ["Usar lo de {{name}}", "Use {{name}}’s"],
  useTheirs: ["Usar lo suyo", "Use theirs"],
  retry: ["Reintentar", "Retry"],
  fix: ["Corregir", "Fix"],
  discard: ["Descartar", "Discard"],
  discarded: ["Cambio descartado.", "Change discarded."],
  kept: ["Se queda como está.", "It stays as it is."],
} as const;

/** The parts at fault that a card shows before it is asked for all of them. */
const FAULTS_SHOWN = 3;

/** One act that did not land as it was made. Each button acts on the whole of it. */
export const ReviewCard = ({ act }: { act: ReviewAct }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { store, viewer } = useClinic();
  const [fixing, setFixing] = useState(false);
  const [showsAll, setShowsAll] = useState(false);
  const { items, kept } = act;
  const [first] = items;
  const faults = faultsOf(act);
  const shown = useRecords(
    async (read) => {
      // After a removal there is no clinic to ask.
      const clinic = await read.get("clinic", read.clinicId);
      const context = { read, language: words.language, timeZone: clinic?.timeZone ?? "Europe/Madrid" };
      const listed = showsAll ? items : faults.slice(0, FAULTS_SHOWN);
      return {
        ...(await describeAct(act, context)),
        parts: await Promise.all(listed.map((item) => describeOp(item, context))),
        isMember: Boolean(clinic),
        // The stamp follows the server's clock, and `queuedAt` the device's.
        ...wallClock(first.op.stamp ? toInstant(first.op.stamp) : first.op.queuedAt, context.timeZone),
      };
    },
    [act.id, words.language],
    [act, showsAll],
  );
  if (!shown) return null;

  const name = kept && kept.userId !== viewer.userId ? kept.userName : undefined;
  const by = name ? "By" : "";
  const waits = isWaiting(act);
  const fixable = [...faults, ...items].find((item) => fixableFields(item).length > 0);
  const problems = unique(faults.flatMap((item) => item.problems.map(words.problemWithField)));
  // An undo may start with a record that it adds, such as the stock that it puts back.
  const kind = items.some(({ op }) => op.op === "delete") ? "delete" : first.op.op;
  const hasOwnToSend = items.some(
    ({ lost, replaced, problems: all }) => lost ?? (!replaced && all.some(({ field }) => field)),
  );
  const hasTheirs = items.some(({ replaced }) => replaced);
  // Three buttons do not fit in one row on a phone.
  const hasBothSides = hasTheirs && (waits || hasOwnToSend);
  const fix = fixable && <Button grow kind="outline" label={t("fix")} onPress={() => setFixing(true)} />;
  const leave = async () => showDone(t(waits ? "discarded" : "kept"), await dismiss(store, first));
  return (
    <Card>
      <Text variant="heading">{shown.title}</Text>
      <Text variant="caption">{t(`${kind}${by}`, { name, day: words.format.day(shown.day), time: shown.time })}</Text>
      <Notice tone={waits ? "alarm" : "watch"} text={problems.join("\n")} />
      {items.length > 1 && <Text variant="caption">{t("contents", { contents: shown.contents })}</Text>}
      {shown.parts.map(({ item, title, rows, isClash }) => (
        <Fragment key={item.op.id}>
          {items.length > 1 && (showsAll || rows.length > 0) && (
            <Text variant="strong" className="pt-2">
              {title}
            </Text>
          )}
          <Comparison
            rows={rows}
            headings={[t(`yours${by}`, { name }), t(isClash ? "theirs" : "stands")]}
            mark={t("standing")}
          />
        </Fragment>
      ))}
      {shown.parts.length < items.length && (
        <Button kind="plain" label={t("showAll")} onPress={() => setShowsAll(true)} />
      )}
      {shown.isMember && (
        <Row>
          {(waits || hasOwnToSend) && (
            <Button
              grow
              kind="outline"
              label={waits ? t("retry") : t(`useYours${by}`, { name })}
              onPress={() => resend(store, first)}
            />
          )}
          {hasTheirs && (
            <Button grow kind="outline" label={t("useTheirs")} onPress={() => resendTheirs(store, first)} />
          )}
          {!hasBothSides && fix}
        </Row>
      )}
      {shown.isMember && hasBothSides && <Row>{fix}</Row>}
      {waits ? (
        <Button kind="danger" label={t("discard")} onPress={leave} />
      ) : (
        <Button label={t("keep")} onPress={leave} />
      )}
      {fixing && fixable && <FixSheet item={fixable} onClose={() => setFixing(false)} />}
    </Card>
  );
};
