import { useClinic } from "@/context/clinic";
import { RecordingRow } from "./rides/RecordingRow";
import { SilentReminders } from "./SilentReminders";
import { EndingSoon } from "./subscription/EndingSoon";

export const SharingAttention = () => {
  const { clinic, viewer } = useClinic();
  return (
    <>
      <SilentReminders />
      <RecordingRow />
      {viewer.role === "vet" && clinic.authorId === viewer.userId && !clinic.sample && <EndingSoon />}
    </>
  );
};
