import { firstSteps } from "@equine/domain/visits/queries";
import { View } from "react-native";
import { Button } from "@/components/commons/controls/Button";
import { Heading } from "@/components/commons/Heading";
import { Icon } from "@/components/commons/Icon";
import { ListRow } from "@/components/commons/lists/ListRow";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { useClinic } from "@/context/clinic";
import { useHabits } from "@/context/habits";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useTexts } from "@/hooks/useWords";

const TEXTS = {
  title: ["Primeros pasos", "First steps"],
  hide: ["Ocultar los primeros pasos", "Hide the first steps"],
  visit: ["Haz tu primera visita", "Make your first visit"],
  visitHint: ["Basta el nombre del caballo.", "The horse's name is enough."],
  kit: ["Guarda un medicamento", "Stock a medicine"],
  kitHint: ["Escanéalo, o anótalo al vacunar.", "Scan it, or enter it as you vaccinate."],
  invoice: ["Emite tu primera factura", "Issue your first invoice"],
  invoiceHint: ["Queda lista al acabar la visita.", "It is ready when the visit ends."],
  done: ["Hecho", "Done"],
} as const;

const Checklist = ({ onHide }: { onHide(): void }) => {
  const t = useTexts(TEXTS);
  const { open, openSection } = useNavigate();
  const reached = useRecords(firstSteps);
  if (!reached) return null;
  const { hasHorses, hasWork, hasStock } = reached;
  const visit = () => (hasHorses ? openSection("Directory") : open("FirstVisit"));
  const steps = [
    ["visit", "stethoscope", hasWork, visit],
    ["kit", "needle", hasStock, () => open("ScanMedicine", {})],
    ["invoice", "file-document-outline", false, hasWork ? () => openSection("Billing") : visit],
  ] as const;
  const next = steps.find(([, , isDone]) => !isDone)?.[0];
  return (
    <View>
      <Heading title={t("title")}>
        <Button iconOnly kind="plain" icon="close" label={t("hide")} onPress={onHide} />
      </Heading>
      <RowGroup>
        {steps.map(([step, icon, isDone, go]) => (
          <ListRow
            key={step}
            tint={step === next ? "blush" : "white"}
            icon={isDone ? "check-bold" : icon}
            iconTint={isDone ? "mint" : step === next ? "white" : "ground"}
            title={t(step)}
            titleColour={isDone ? "muted" : "ink"}
            detail={isDone ? t("done") : t(`${step}Hint`)}
            end={!isDone && <Icon name="chevron-right" />}
            onPress={!isDone && go}
          />
        ))}
      </RowGroup>
    </View>
  );
};

/** A new clinic's way to its first invoice. Only a vet can take every step. */
export const FirstStepsAttention = () => {
  const { clinic, viewer } = useClinic();
  const settled = useHabits((habits) => habits.settledClinicIds);
  if (viewer.role !== "vet" || settled.includes(clinic.id)) return null;
  return <Checklist onHide={() => useHabits.setState({ settledClinicIds: [...settled, clinic.id] })} />;
};
