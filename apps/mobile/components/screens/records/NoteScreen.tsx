import { Notice } from "@/components/commons/Notice";
import { useWords } from "@/hooks/useWords";
import { EntryScreen } from "./entries/EntryScreen";
import type { EntryParams } from "./entries/WithEntry";

export const NoteScreen = (params: Required<EntryParams>) => {
  const words = useWords();
  return (
    <EntryScreen entity="timelineEntry" {...params}>
      {({ vetOnly }) => vetOnly && <Notice text={words.field("vetOnly")} />}
    </EntryScreen>
  );
};
