import type { Problem } from "@equine/domain/common/refusal";
import type { Prescription } from "@equine/domain/kit/prescriptions/prescriptions";
import type { Stored } from "@equine/domain/model/entities";
import { Icon } from "@/components/commons/Icon";
import { ListRow } from "@/components/commons/lists/ListRow";
import { type Destination, useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useWords } from "@/hooks/useWords";

function fixOf({ code, params }: Problem, prescription: Prescription, horse: Stored<"horse">): Destination {
  const here = { horseId: horse.id, prescriptionId: prescription.id };
  const yardId = prescription.yardId ?? horse.yardId;
  switch (code) {
    case "missing_rega":
      return yardId ? ["YardForm", { yardId }] : ["HorseForm", { horseId: horse.id }];
    case "missing_owner_phone":
      return ["ClientForm", { clientId: prescription.clientId ?? horse.clientId }];
    case "missing_licence":
    case "invalid_licence":
    case "missing_vet_contact":
      return ["Prescriber"];
    case "missing_indication":
      return ["PrescriptionForm", here];
    case "missing_medicines":
      return ["Prescribe", here];
    case "missing_label":
      return ["Prescribe", { ...here, index: String(params?.index) }];
    default:
      return ["HorseForm", { horseId: horse.id }];
  }
}

interface PrescriptionGapsProps {
  gaps: readonly Problem[];
  prescription: Prescription;
  horse: Stored<"horse">;
}

/** Each thing that is missing leads to the screen where it is filled in. */
export const PrescriptionGaps = ({ gaps, prescription, horse }: PrescriptionGapsProps) => {
  const words = useWords();
  const { open } = useNavigate();
  const mayOpen = useMayOpen();
  return gaps.map((gap, at) => {
    const fix = fixOf(gap, prescription, horse);
    return (
      <ListRow
        key={at}
        tint="butter"
        start={<Icon name="alert-outline" colour="watch-deep" />}
        title={words.problem(gap)}
        end={mayOpen(fix[0]) && <Icon name="chevron-right" />}
        onPress={mayOpen(fix[0]) && (() => open(...fix))}
      />
    );
  });
};
