import type { Stored } from "@equine/domain/model/entities";
import type { BodyView } from "@equine/domain/records/zones";
import { readersOf, writersOf } from "@/utils/access";
import { route } from "@/utils/route";
import type { EntryParams } from "./entries/WithEntry";

type Entry = Required<EntryParams>;

export const recordsRoutes = {
  Note: route<Entry>(
    "horses/:horseId/notes/:entryId",
    async () => (await import("./NoteScreen")).NoteScreen,
    readersOf("timelineEntry"),
  ),
  NoteForm: route<EntryParams>(
    "horses/:horseId/note",
    async () => (await import("./NoteFormScreen")).NoteFormScreen,
    writersOf("timelineEntry"),
  ),
  LabResult: route<Entry>(
    "horses/:horseId/lab/:entryId",
    async () => (await import("./lab/LabResultScreen")).LabResultScreen,
    readersOf("labResult"),
  ),
  LabForm: route<EntryParams>(
    "horses/:horseId/lab-form",
    async () => (await import("./lab/LabFormScreen")).LabFormScreen,
    writersOf("labResult"),
  ),
  Mark: route<Entry>(
    "horses/:horseId/marks/:entryId",
    async () => (await import("./body/MarkScreen")).MarkScreen,
    readersOf("bodyMark"),
  ),
  MarkForm: route<EntryParams & { view?: BodyView; zone?: string }>(
    "horses/:horseId/mark-form",
    async () => (await import("./body/MarkFormScreen")).MarkFormScreen,
    writersOf("bodyMark"),
  ),
  DentalExam: route<Entry>(
    "horses/:horseId/dental/:entryId",
    async () => (await import("./dental/DentalExamScreen")).DentalExamScreen,
    readersOf("dentalExam"),
  ),
  DentalForm: route<EntryParams>(
    "horses/:horseId/dental-form",
    async () => (await import("./dental/DentalFormScreen")).DentalFormScreen,
    writersOf("dentalExam"),
  ),
  Study: route<Entry>(
    "horses/:horseId/studies/:entryId",
    async () => (await import("./imaging/StudyScreen")).StudyScreen,
    readersOf("imagingStudy"),
  ),
  StudyForm: route<EntryParams>(
    "horses/:horseId/study-form",
    async () => (await import("./imaging/StudyFormScreen")).StudyFormScreen,
    writersOf("imagingStudy"),
  ),
  Compare: route<{ horseId: string; first: string; second: string }>(
    "horses/:horseId/compare",
    async () => (await import("./imaging/CompareScreen")).CompareScreen,
    readersOf("imagingStudy"),
  ),
  Picture: route<{ uri: string; title: string }>(
    "picture",
    async () => (await import("./imaging/PictureScreen")).PictureScreen,
    readersOf("attachment"),
  ),
  Examination: route<Entry>(
    "horses/:horseId/examinations/:entryId",
    async () => (await import("./examinations/ExaminationScreen")).ExaminationScreen,
    readersOf("examination"),
  ),
  ExaminationForm: route<EntryParams & { kind?: Stored<"examination">["kind"] }>(
    "horses/:horseId/examination-form",
    async () => (await import("./examinations/ExaminationFormScreen")).ExaminationFormScreen,
    writersOf("examination"),
  ),
  VitalSigns: route<{ horseId: string; visitId?: string; signsId?: string }>(
    "horses/:horseId/vital-signs",
    async () => (await import("./examinations/VitalSignsScreen")).VitalSignsScreen,
    writersOf("vitalSigns"),
  ),
};
