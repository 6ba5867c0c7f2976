import { groupBy, sortBy, unique } from "../../common/lists";
import { dayOf, type Instant } from "../../common/time";
import type { Stored } from "../../model/entities";
import { horseGroup } from "../../model/groups";
import type { Reader } from "../../model/rules";
import { create, isBlank, remove, update, type Write } from "../../model/writes";
import { isGone, type ToothFinding } from "./teeth";

export interface ToothState {
  findings: ToothFinding[];
  note: string;
}

/** By Triadan number. A sound tooth has no entry. */
export type Chart = Record<number, ToothState | undefined>;

export interface DentalSession {
  id: string;
  at: Instant;
  /** Absent for findings that an API client sent on their own. */
  exam?: Stored<"dentalExam">;
  findings: Stored<"dentalFinding">[];
}

/** A horse's dental examinations, newest first. */
export async function dentalSessions(read: Reader, horseId: string, timeZone: string): Promise<DentalSession[]> {
  const [exams, findings] = await Promise.all([
    read.list("dentalExam", horseGroup(horseId)),
    read.list("dentalFinding", horseGroup(horseId)),
  ]);
  const byExam = groupBy(findings, ({ entryId }) => exams.find(({ id }) => id === entryId));
  const loose = groupBy(byExam.get(undefined) ?? [], ({ at }) => dayOf(at, timeZone));
  const sessions = [
    ...exams.map((exam) => ({ id: exam.id, at: exam.at, exam, findings: byExam.get(exam) ?? [] })),
    ...Array.from(loose, ([day, ofDay]) => ({ id: day, at: ofDay[0]!.at, findings: ofDay })),
  ];
  return sortBy(sessions, ({ at }) => at, "desc");
}

export function chartOf(findings: readonly Stored<"dentalFinding">[]): Chart {
  const teeth = Array.from(
    groupBy(findings, ({ tooth }) => tooth),
    ([tooth, ofTooth]) => {
      const note = unique(ofTooth.flatMap((found) => found.note ?? [])).join(" ");
      return [tooth, { findings: unique(ofTooth.map(({ finding }) => finding)), note }];
    },
  );
  return Object.fromEntries(teeth) as Chart;
}

/** The teeth that earlier examinations found missing or took out. With no moment, those of every examination. */
export const teethGoneBefore = (sessions: readonly DentalSession[], at?: Instant): number[] =>
  unique(
    sessions
      .filter((session) => !at || session.at < at)
      .flatMap(({ findings }) => findings.filter(({ finding }) => isGone(finding)).map(({ tooth }) => tooth)),
  ).sort((a, b) => a - b);

/** What turns an examination's stored findings into the chart. A tooth with only a note gets "other". */
export function findingWrites(
  exam: { id: string; horseId: string; at: Instant },
  stored: readonly Stored<"dentalFinding">[],
  chart: Chart,
): Write[] {
  const wanted = Object.entries(chart).flatMap(([tooth, { findings = [], note = "" } = {}]) =>
    (findings.length === 0 && !isBlank(note) ? (["otherFinding"] as const) : findings).map((finding, index) => ({
      tooth: Number(tooth),
      finding,
      note: (index === 0 && note) || undefined,
    })),
  );
  const pairs = wanted.map((fields) => ({
    fields,
    record: stored.find(({ tooth, finding }) => tooth === fields.tooth && finding === fields.finding),
  }));
  const { horseId, at } = exam;
  return [
    ...stored.filter((old) => !pairs.some(({ record }) => record === old)).map((old) => remove("dentalFinding", old)),
    ...pairs.map(({ fields, record }) =>
      record
        ? update("dentalFinding", record, { note: fields.note, at })
        : create("dentalFinding", { horseId, entryId: exam.id, at, ...fields }),
    ),
  ];
}
