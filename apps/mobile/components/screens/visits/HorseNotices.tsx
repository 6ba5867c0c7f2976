import type { Stored } from "@equine/domain/model/entities";
import { giveToSigner, signedAsOwner } from "@equine/domain/visits/unknownOwners";
import { Icon } from "@/components/commons/Icon";
import { ListRow } from "@/components/commons/lists/ListRow";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { useClinic } from "@/context/clinic";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useTexts } from "@/hooks/useWords";

const TEXTS = {
  setOwner: ["Añadir propietario", "Add the owner"],
  noOwner: [
    "{{name}} aún no tiene propietario. Sus servicios se cobrarán cuando lo tenga.",
    "{{name}} has no owner yet. The services will be charged once there is one.",
  ],
  toSigner: ["Poner {{name}} a nombre de {{signer}}", "Make {{signer}} the owner of {{name}}"],
  signed: ["Ha firmado como propietario.", "They signed as its owner."],
  recordDeath: ["Anotar el fallecimiento", "Record the death"],
  stillActive: [
    "Hasta entonces, {{name}} sigue recibiendo citas y avisos.",
    "Until then, {{name}} goes on getting bookings and reminders.",
  ],
} as const;

const look = { tint: "butter", iconTint: "white", end: <Icon name="chevron-right" /> } as const;

const OwnerOffers = ({ horse }: { horse: Stored<"horse"> }) => {
  const t = useTexts(TEXTS);
  const { store } = useClinic();
  const { open } = useNavigate();
  const { id: horseId, name } = horse;
  const signer = useRecords((read) => signedAsOwner(read, horseId), [horseId]);
  return (
    <>
      <RowGroup>
        {signer && (
          <ListRow
            {...look}
            icon="account-check-outline"
            title={t("toSigner", { name, signer: signer.name })}
            detail={t("signed")}
            onPress={() => store.save((read) => giveToSigner(read, horse, signer))}
          />
        )}
        <ListRow
          {...look}
          icon="account-plus-outline"
          title={t("setOwner")}
          detail={t("noOwner", { name })}
          onPress={() => open("HorseForm", { horseId })}
        />
      </RowGroup>
    </>
  );
};

export const OwnerNotice = ({ horse }: { horse: Stored<"horse"> }) =>
  useMayOpen()("HorseForm") && !horse.clientId && <OwnerOffers horse={horse} />;

/** For a horse that has been put down. */
export const DeathNotice = ({ horse: { id: horseId, name, status } }: { horse: Stored<"horse"> }) => {
  const t = useTexts(TEXTS);
  const { open } = useNavigate();
  if (!useMayOpen()("LifeEventForm") || status === "dead") return null;
  return (
    <ListRow
      {...look}
      icon="book-account-outline"
      title={t("recordDeath")}
      detail={t("stillActive", { name })}
      onPress={() => open("LifeEventForm", { horseId, kind: "horseDied" })}
    />
  );
};
