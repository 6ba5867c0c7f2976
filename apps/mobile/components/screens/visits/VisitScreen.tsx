import { monthOf } from "@equine/domain/common/time";
import { stopOfHorse } from "@equine/domain/schedule/stops";
import { useRef } from "react";
import { Missing } from "@/components/commons/Missing";
import { useRecords } from "@/hooks/useRecords";
import { useWords } from "@/hooks/useWords";
import { BookedVisit } from "./BookedVisit";
import { FinishedVisit } from "./FinishedVisit";
import { OpenVisit } from "./OpenVisit";
import { readVisit } from "./visitView";

const BY_STATUS = { scheduled: BookedVisit, cancelled: BookedVisit, in_progress: OpenVisit, done: FinishedVisit };

export const VisitScreen = ({ month, visitId }: { month: string; visitId: string }) => {
  const words = useWords();
  const horseId = useRef<string>(undefined);
  const found = useRecords(
    async (read) => {
      // The stop may be moved to another month while it is on screen. Its horse's history still finds it.
      const moved = horseId.current ? await stopOfHorse(read, visitId, horseId.current) : undefined;
      const view = await readVisit(read, visitId, moved ? monthOf(moved.start) : month, words);
      horseId.current = view?.stop.appointments[0].horseId;
      return { view };
    },
    [month, visitId, words.language],
  );
  if (!found?.view) return <Missing loaded={found} />;
  const Stage = BY_STATUS[found.view.stop.status];
  return <Stage view={found.view} />;
};
