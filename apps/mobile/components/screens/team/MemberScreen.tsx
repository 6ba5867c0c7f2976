import type { Stored } from "@equine/domain/model/entities";
import { clinicCalls } from "@/api/clinicCalls";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { MenuAction } from "@/components/commons/menu/ScreenMenu";
import { WithRecord } from "@/components/commons/WithRecord";
import { useClinic } from "@/context/clinic";
import { useForm } from "@/hooks/useForm";
import { useNavigate } from "@/hooks/useNavigate";
import { useTexts } from "@/hooks/useWords";
import { RightsFields } from "./RightsFields";
import { rightsFrom, valuesOf } from "./rightsForm";

const TEXTS = {
  remove: ["Quitar de la clínica", "Remove from the clinic"],
  consequence: [
    "{{name}} perderá el acceso, y los datos se borrarán de sus dispositivos en cuanto se conecten. Lo que registró se conserva.",
    "{{name}} will lose access, and the data will be erased from their devices when they next connect. What they recorded is kept.",
  ],
} as const;

const MemberForm = ({ member }: { member: Stored<"membership"> }) => {
  const t = useTexts(TEXTS);
  const { caller, syncNow } = useClinic();
  const { back } = useNavigate();
  const finish = () => (syncNow(), back());
  const form = useForm(valuesOf(member), (values) =>
    clinicCalls.setRights(caller, member.id, rightsFrom(values)).then(finish),
  );
  return (
    <FormScreen form={form} title={member.displayName} subtitle={member.email}>
      <RightsFields form={form} />
      <MenuAction
        danger
        icon="delete-outline"
        label={t("remove")}
        consequence={t("consequence", { name: member.displayName })}
        onPress={() => clinicCalls.removeMember(caller, member.id).then(finish)}
      />
    </FormScreen>
  );
};

export const MemberScreen = ({ membershipId }: { membershipId: string }) => (
  <WithRecord closesIfGone id={membershipId} query={(read, id) => read.get("membership", id)}>
    {(member) => member && <MemberForm member={member} />}
  </WithRecord>
);
