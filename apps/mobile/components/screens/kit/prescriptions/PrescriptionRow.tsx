import { isForHandSigning, type Prescription } from "@equine/domain/kit/prescriptions/prescriptions";
import { dotted } from "@equine/domain/language/formats";
import { View } from "react-native";
import { ListRow } from "@/components/commons/lists/ListRow";
import { PendingMark } from "@/components/commons/PendingMark";
import { Pill, type PillProps } from "@/components/commons/Pill";
import { useNavigate } from "@/hooks/useNavigate";
import { useTexts, useWords } from "@/hooks/useWords";

const TEXTS = {
  draft: ["Borrador", "Draft"],
  sent: ["Enviada, esperando respuesta", "Sent, awaiting a reply"],
  issued: ["Emitida", "Issued"],
  byHand: ["Emitida para firmar a mano", "Issued for signing by hand"],
  voided: ["Anulada", "Voided"],
  failed: ["No se ha emitido", "Not issued"],
} as const;

const TONES = { draft: "watch", sent: "info", issued: "good", failed: "alarm", voided: "alarm" } as const;

function useStatusPill(prescription: Prescription): PillProps {
  const status = prescription.voidedOn ? "voided" : prescription.status;
  return { tone: TONES[status], label: useTexts(TEXTS)(isForHandSigning(prescription) ? "byHand" : status) };
}

export const PrescriptionStatus = ({ prescription }: { prescription: Prescription }) => (
  <View className="shrink items-start">
    <Pill {...useStatusPill(prescription)} />
  </View>
);

export const PrescriptionRow = ({ record, horseName }: { record: Prescription; horseName?: string | undefined }) => {
  const { entity, format } = useWords();
  const { open } = useNavigate();
  return (
    <ListRow
      icon="file-sign"
      iconTint="lilac"
      title={horseName ?? entity("prescription")}
      detail={dotted(format.day(record.date), record.medicines.map(({ drug }) => drug).join(", "))}
      end={<PendingMark entity="prescription" id={record.id} />}
      onPress={() => open("Prescription", { horseId: record.horseId, prescriptionId: record.id })}
      pill={useStatusPill(record)}
    />
  );
};
