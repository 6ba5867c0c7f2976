import { useClinic } from "@/context/clinic";
import { RecordingRow } from "./rides/RecordingRow";
import { EndingSoon } from "./subscription/EndingSoon";

export const Reminders = () => {
  const { clinic, viewer } = useClinic();
  return (
    <>
      <RecordingRow />
      {viewer.role === "vet" && clinic.authorId === viewer.userId && !clinic.sample && <EndingSoon />}
    </>
  );
};
