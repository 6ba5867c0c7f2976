import { describeProblem } from "@equine/domain/describing/importProblems";
import { dotted } from "@equine/domain/language/formats";
import type { Answer, ImportProblem, ImportReport } from "@equine/domain/transfer/requests";
import { useState } from "react";
import { Card } from "@/components/commons/Card";
import { Answers } from "@/components/commons/controls/Answers";
import { Button } from "@/components/commons/controls/Button";
import { Heading } from "@/components/commons/Heading";
import { Notice } from "@/components/commons/Notice";
import { Text } from "@/components/commons/Text";
import { useLanguage, useTexts } from "@/hooks/useWords";

const TEXTS = {
  problems_one: ["1 aviso", "1 problem"],
  problems_other: ["{{count}} avisos", "{{count}} problems"],
  advice: [
    "Lo que no se puede leer se queda fuera. Corrígelo en la hoja y vuelve a importarla cuando quieras.",
    "What cannot be read is left out. Fix it in the sheet and import it again whenever you like.",
  ],
  line: ["Fila {{line}}", "Row {{line}}"],
  more: ["Ver más avisos", "Show more problems"],
  rest: ["Aquí solo caben los {{count}} primeros.", "Only the first {{count}} are listed."],
  questions_one: ["1 duda", "1 question"],
  questions_other: ["{{count}} dudas", "{{count}} questions"],
  same: ["Es la misma ficha", "Same record"],
  update: ["La misma, con estos datos", "Same, with these details"],
  apart: ["Es otra ficha", "Another record"],
  leave: ["Dejarla fuera", "Leave it out"],
  remarks_one: ["Ver 1 observación", "Show 1 remark"],
  remarks_other: ["Ver {{count}} observaciones", "Show {{count}} remarks"],
} as const;

const FIRST_PROBLEMS = 4;

interface Props {
  report: ImportReport;
  /** Absent once the import is saved, when its questions are only lines to read. */
  onAnswer?: ((id: string, answer: Answer) => unknown) | undefined;
}

/** Every row that was joined to a record, kept apart from one or left out, with the questions first. */
export const ImportLines = ({ report: { counts, remarks, ...report }, onAnswer }: Props) => {
  const t = useTexts(TEXTS);
  const language = useLanguage();
  const [isOpen, setOpen] = useState(false);
  const [showsRemarks, setShowsRemarks] = useState(false);
  const textOf = (line: ImportProblem) =>
    dotted(line.sheet, t("line", { line: line.line }), describeProblem(line, language));
  const asked = report.problems.flatMap((line) => (onAnswer && line.question ? { line, ...line.question } : []));
  const problems = report.problems.filter(({ question }) => !onAnswer || !question);
  const shown = isOpen ? problems : problems.slice(0, FIRST_PROBLEMS);
  const rest = (listed: number, all: number) =>
    listed < all && <Text variant="caption">{t("rest", { count: listed })}</Text>;
  return (
    <>
      {asked.length > 0 && <Heading title={t("questions", { count: asked.length })} />}
      {asked.map(({ line, id, options, chosen }) => (
        <Card key={id}>
          <Text>{textOf(line)}</Text>
          <Answers
            label={t("line", { line: line.line })}
            options={options.map((value) => ({ value, label: t(value) }))}
            value={chosen}
            onChange={(answer) => onAnswer?.(id, answer)}
          />
        </Card>
      ))}
      {problems.length > 0 && (
        <>
          <Heading title={t("problems", { count: counts.problems - asked.length })} />
          <Text variant="caption">{t("advice")}</Text>
        </>
      )}
      {shown.map((problem, at) => (
        <Notice key={at} tone="watch" text={textOf(problem)} />
      ))}
      {shown.length < problems.length ? (
        <Button kind="plain" label={t("more")} onPress={() => setOpen(true)} />
      ) : (
        rest(report.problems.length, counts.problems)
      )}
      {showsRemarks && remarks.map((remark, at) => <Notice key={at} text={textOf(remark)} />)}
      {showsRemarks && rest(remarks.length, counts.remarks)}
      {!showsRemarks && remarks.length > 0 && (
        <Button kind="plain" label={t("remarks", { count: counts.remarks })} onPress={() => setShowsRemarks(true)} />
      )}
    </>
  );
};
