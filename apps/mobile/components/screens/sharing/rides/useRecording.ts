import { useClinic } from "@/context/clinic";
import { type Recording, useJournal } from "@/services/rides/journal";

/** This user's unsaved ride, in whichever of their clinics. Someone else's on the same device is never shown. */
export function useRecording(): Recording | undefined {
  const { userId } = useClinic().viewer;
  return useJournal(({ recording }) => (recording?.userId === userId ? recording : undefined));
}
