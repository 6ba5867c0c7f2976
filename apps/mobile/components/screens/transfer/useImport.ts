import { type Problem, refuse } from "@equine/domain/common/refusal";
import {
  type Answer,
  type Answers,
  IMPORT_LIMITS,
  type ImportReport,
  type SheetChoice,
} from "@equine/domain/transfer/requests";
import { problemOf } from "@equine/sync/reporting";
import { getDocumentAsync } from "expo-document-picker";
import { useState } from "react";
import { type ImportProgress, type PickedFile, transferCalls } from "@/api/transferCalls";
import { useClinic } from "@/context/clinic";
import { readLocalFile } from "@/services/files/localFiles";

interface Reading {
  file: PickedFile;
  choices: (SheetChoice | null)[];
  answers: Answers;
  report: ImportReport;
  isSaved: boolean;
}

/** The steps of an import. A step that fails leaves the last preview as it was, to be tried again. */
export function useImport() {
  const { caller, syncNow } = useClinic();
  const [reading, setReading] = useState<Reading>();
  const [progress, setProgress] = useState<ImportProgress>();
  const [problem, setProblem] = useState<Problem>();

  async function submit({ file, choices, answers }: Omit<Reading, "report" | "isSaved">, dryRun: boolean) {
    const onProgress = (next: ImportProgress) => setProgress((last) => last && next);
    setProblem(undefined);
    setProgress({ stage: "sending", percent: 0 });
    try {
      const report = await transferCalls.importFile(caller, { file, choices, answers, dryRun, onProgress });
      setReading({ file, choices, answers, report, isSaved: !dryRun });
    } catch (error) {
      setProblem(problemOf(error, "import"));
    } finally {
      setProgress(undefined);
      // An import that was cut short has stored some rows too.
      if (!dryRun) syncNow();
    }
  }

  async function pick() {
    // Systems disagree on a CSV file's type, so none is asked for.
    const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
    if (!asset) return;
    const limit = IMPORT_LIMITS.megabytes;
    if ((asset.size ?? 0) > limit * 1024 * 1024) refuse("file_too_large", undefined, { limit });
    setReading(undefined);
    await submit({ file: { name: asset.name, bytes: await readLocalFile(asset.uri) }, choices: [], answers: {} }, true);
  }

  function correct(sheet: number, choice: SheetChoice) {
    if (!reading) return;
    const choices = reading.report.sheets.map((_, at) => (at === sheet ? choice : (reading.choices[at] ?? null)));
    return submit({ ...reading, choices }, true);
  }

  const answer = (id: string, chosen: Answer) =>
    reading && !progress && submit({ ...reading, answers: { ...reading.answers, [id]: chosen } }, true);

  return { reading, progress, problem, pick, correct, answer, save: () => reading && submit(reading, false) };
}
