import { ScrollView } from "react-native";
import type { HorseTabProps } from "@/types/feature";
import { StallionSection } from "./bank/StallionSection";
import { Pedigree } from "./foals/Pedigree";
import { MareSection } from "./mares/MareSection";

export const BreedingTab = ({ horse, header }: HorseTabProps) => (
  <ScrollView contentContainerClassName="gap-2.5 px-4 pb-6">
    {header}
    {(horse.sex ?? "mare") === "mare" ? <MareSection mare={horse} /> : <StallionSection stallion={horse} />}
    <Pedigree horse={horse} />
  </ScrollView>
);
