import { sortBy } from "@equine/domain/common/lists";
import { dayOf } from "@equine/domain/common/time";
import { mayGrant, ROLES } from "@equine/domain/model/roles";
import { clinicCalls } from "@/api/clinicCalls";
import { Button } from "@/components/commons/controls/Button";
import { EmptyState } from "@/components/commons/EmptyState";
import { Screen } from "@/components/commons/layout/Screen";
import { ListRow } from "@/components/commons/lists/ListRow";
import { LongList } from "@/components/commons/lists/LongList";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { RemoteState } from "@/components/commons/RemoteState";
import { useClinic } from "@/context/clinic";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useRemote } from "@/hooks/useRemote";
import { useTexts, useWords } from "@/hooks/useWords";
import { pastelOf } from "@/utils/pastel";
import { describeRights } from "./rightsForm";

const TEXTS = {
  title: ["Equipo y accesos", "Team and access"],
  invite: ["Invitar", "Invite"],
  alone: [
    "Invita a tu personal, o a propietarios, mozos y jinetes. Cada uno ve solo lo que tú decidas.",
    "Invite your staff, or owners, grooms and riders. Each sees only what you decide.",
  ],
  open: ["Invitaciones sin usar", "Unused invitations"],
  expires: ["Caduca el {{day}}", "Expires on {{day}}"],
  withdraw: ["Retirar", "Withdraw"],
} as const;

export const TeamScreen = () => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { open } = useNavigate();
  const { caller, viewer, clinic } = useClinic();
  const members = useRecords(async (read) =>
    sortBy(await read.list("membership"), ({ role, displayName }) => ROLES.indexOf(role) + displayName),
  );
  const invitations = useRemote(() => clinicCalls.invitations(caller));
  const unused = (
    <>
      {members?.length === 1 && invitations.value?.length === 0 && <EmptyState picture="horses" hint={t("alone")} />}
      <RemoteState remote={invitations} />
      <RowGroup title={t("open")}>
        {invitations.value?.map((invitation) => (
          <ListRow
            key={invitation.id}
            icon="email-outline"
            title={describeRights(invitation, words)}
            detail={t("expires", { day: words.format.day(dayOf(invitation.expiresAt, clinic.timeZone)) })}
            end={
              <Button
                kind="plain"
                label={t("withdraw")}
                onPress={() => clinicCalls.withdrawInvitation(caller, invitation.id).then(invitations.reload)}
              />
            }
          />
        ))}
      </RowGroup>
    </>
  );
  return (
    <Screen
      list
      title={t("title")}
      footer={<Button icon="account-plus-outline" label={t("invite")} onPress={() => open("Invite", {})} />}
    >
      <LongList
        items={members}
        keyOf={({ id }) => id}
        footer={unused}
        renderItem={(member) => (
          <ListRow
            icon="account-outline"
            iconTint={pastelOf(member.id)}
            title={member.displayName}
            detail={describeRights(member, words)}
            pill={member.invented && { tone: "info", label: words.field("invented") }}
            onPress={mayGrant(viewer, member) && (() => open("Member", { membershipId: member.id }))}
          />
        )}
      />
    </Screen>
  );
};
