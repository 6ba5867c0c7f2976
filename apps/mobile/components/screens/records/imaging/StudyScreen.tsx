import { EntryScreen } from "../entries/EntryScreen";
import type { EntryParams } from "../entries/WithEntry";

export const StudyScreen = (params: Required<EntryParams>) => <EntryScreen entity="imagingStudy" {...params} />;
