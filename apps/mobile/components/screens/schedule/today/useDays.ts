import { addDays, type Day } from "@equine/domain/common/time";
import { mayFallToVet, type Stop, stopsDuring } from "@equine/domain/schedule/stops";
import { useState } from "react";
import { useClinic } from "@/context/clinic";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useWords } from "@/hooks/useWords";
import { useVets } from "../useVets";
import { summarise } from "./stopSummary";

const isDismissed = ({ status, appointments }: Stop) =>
  status === "cancelled" && appointments.every(({ dueOn }) => dueOn);

/** The days that Today shows, whose stops they are, and the stops themselves. */
export function useDays() {
  const words = useWords();
  const { clinic, viewer } = useClinic();
  const today = useToday();
  const vets = useVets();
  const [span, setSpan] = useState(1);
  const [vet, setVet] = useState("");
  const [chosen, setChosen] = useState<Day>();
  const from = chosen ?? today;
  const everyones = useRecords(
    async (read) => {
      const found = (await stopsDuring(read, from, span, clinic.timeZone)).filter((stop) => !isDismissed(stop));
      return Promise.all(found.map((stop) => summarise(read, stop, words)));
    },
    [from, span, words.language],
  );
  // On a day with only the user's own stops, a choice of vet would take room and change nothing.
  const isShared = vet !== "" || everyones?.some((stop) => !mayFallToVet(stop, viewer.userId));
  return {
    from,
    /** Absent while the first day is today, so that it moves on at midnight. */
    chosen,
    goTo: (day: Day) => setChosen(day === today ? undefined : day),
    span,
    setSpan,
    days: Array.from({ length: span }, (_, ahead) => addDays(from, ahead)),
    /** Empty text stands for everyone. */
    vet,
    setVet,
    vets: isShared ? vets : [],
    stops: everyones?.filter((stop) => !vet || mayFallToVet(stop, vet)),
  };
}

export type Days = ReturnType<typeof useDays>;
