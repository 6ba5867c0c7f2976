import { ScrollView } from "react-native";
import type { HorseTabProps } from "@/types/feature";
import { MareSection } from "./MareSection";
import { Pedigree } from "./Pedigree";
import { StallionSection } from "./StallionSection";

export const BreedingTab = ({ horse, header }: HorseTabProps) => (
  <ScrollView contentContainerClassName="gap-2.5 px-4 pb-6">
    {header}
    {(horse.sex ?? "mare") === "mare" ? <MareSection mare={horse} /> : <StallionSection stallion={horse} />}
    <Pedigree horse={horse} />
  </ScrollView>
);
