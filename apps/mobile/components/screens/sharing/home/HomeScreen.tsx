import { View } from "react-native";
import { Heading } from "@/components/commons/Heading";
import { Columns } from "@/components/commons/layout/Columns";
import { SectionScreen } from "@/components/commons/layout/SectionScreen";
import { Slot } from "@/components/commons/Slot";
import { HorseCard } from "@/components/screens/directory/HorseCard";
import { useRings } from "@/components/screens/history/useRings";
import { RemovedAttention } from "@/components/screens/team/RemovedAttention";
import { useClinic } from "@/context/clinic";
import { useGreeting } from "@/hooks/useGreeting";
import { useTexts } from "@/hooks/useWords";
import { NoHorses } from "../NoHorses";
import { RecordingRow } from "../rides/RecordingRow";
import { useHorses } from "../useHorses";
import { EventCard } from "./EventCard";
import { KeptPapers } from "./KeptPapers";
import { OwnerAccount } from "./OwnerAccount";
import { useUpcoming } from "./useUpcoming";

const TEXTS = { horses: ["Tus caballos", "Your horses"], next: ["Próxima cita", "Next appointment"] } as const;

/** Where owners, grooms and riders start. */
export const HomeScreen = () => {
  const t = useTexts(TEXTS);
  const { clientId } = useClinic().viewer;
  const ringOf = useRings();
  const horses = useHorses();
  const [next] = useUpcoming() ?? [];
  return (
    <SectionScreen title={useGreeting()}>
      <RemovedAttention />
      <RecordingRow />
      <Slot name="home" />
      <Columns>
        <View className="gap-3">
          <Heading title={t("horses")} />
          {horses?.length === 0 && <NoHorses />}
          {horses?.map((horse) => (
            <HorseCard key={horse.id} horse={horse} ring={ringOf(horse)} />
          ))}
          {clientId && <KeptPapers clientId={clientId} />}
        </View>
        {(next ?? clientId) && (
          <View className="gap-3">
            {next && <Heading title={t("next")} />}
            {next && <EventCard event={next} />}
            {clientId && <OwnerAccount clientId={clientId} />}
          </View>
        )}
      </Columns>
    </SectionScreen>
  );
};
