import type { Prescription } from "@equine/domain/kit/prescriptions/prescriptions";
import { type Cell, cellText } from "@equine/domain/kit/reports/report";
import { View } from "react-native";
import { Card } from "@/components/commons/Card";
import { Button } from "@/components/commons/controls/Button";
import { Text } from "@/components/commons/Text";
import { useNavigate } from "@/hooks/useNavigate";
import { useLanguage, useTexts } from "@/hooks/useWords";

const TEXTS = { open: ["Abrir la receta", "Open the prescription"] } as const;

interface ReportEntryProps {
  columns: readonly string[];
  cells: readonly Cell[];
  /** Where what the row lacks is filled in. */
  prescription: Prescription | undefined;
}

/** One row of a report as a card, since its columns would not fit across a phone. */
export const ReportEntry = ({ columns, cells, prescription }: ReportEntryProps) => {
  const t = useTexts(TEXTS);
  const { open } = useNavigate();
  const language = useLanguage();
  const [name, ...rest] = cells.map((cell) => cellText(cell, language));
  return (
    <Card>
      <Text variant="heading">{name}</Text>
      <View className="flex-row flex-wrap gap-y-1.5">
        {rest.map((text, at) => (
          <View key={at} className="w-1/2 max-w-[200px] pr-2">
            <Text variant="tiny" colour="muted">
              {columns[at + 1]}
            </Text>
            <Text>{text}</Text>
          </View>
        ))}
      </View>
      {prescription && (
        <Button
          kind="plain"
          label={t("open")}
          onPress={() => open("Prescription", { horseId: prescription.horseId, prescriptionId: prescription.id })}
        />
      )}
    </Card>
  );
};
