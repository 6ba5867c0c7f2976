import { newId } from "@equine/domain/common/ids";
import type { Stored } from "@equine/domain/model/entities";
import { create, update } from "@equine/domain/model/writes";
import { attachFile } from "@equine/sync/files";
import { useState } from "react";
import { Button } from "@/components/commons/controls/Button";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { DayField } from "@/components/commons/forms/DayField";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { RecordField } from "@/components/commons/forms/RecordField";
import { TextField } from "@/components/commons/forms/TextField";
import { TickField } from "@/components/commons/forms/TickField";
import { Icon } from "@/components/commons/Icon";
import { ListRow } from "@/components/commons/lists/ListRow";
import { WithRecord } from "@/components/commons/WithRecord";
import { useClinic } from "@/context/clinic";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useTexts } from "@/hooks/useWords";
import { pickPhoto } from "@/services/files/photos";
import { textsOf } from "@/utils/formValues";

const TEXTS = {
  add: ["Nuevo caballo", "New horse"],
  owner: ["Propietario", "Owner"],
  changeOwner: ["Venta o cambio de propietario", "Sale or change of owner"],
  warnings: ["Avisos permanentes", "Standing warnings"],
  warningsHint: [
    "Alergias, «cocea»… Los ve todo el que abre la ficha.",
    "Allergies, “kicks”… Everyone who opens the record sees them.",
  ],
  photo: ["Elegir foto", "Choose a photo"],
  photoChosen: ["Foto elegida", "Photo chosen"],
} as const;

interface Prefilled {
  clientId?: string;
  chipNo?: string;
}

const HorseForm = ({ horse, clientId, chipNo }: Prefilled & { horse?: Stored<"horse"> }) => {
  const t = useTexts(TEXTS);
  const { store } = useClinic();
  const { back, open, replace } = useNavigate();
  const mayOpen = useMayOpen();
  const [id] = useState(newId);
  const [photo, setPhoto] = useState<ReturnType<typeof attachFile>>();
  const withPhoto = photo && { photoUri: photo.uri };
  const form = useRecordForm({
    draft: `horse/${horse?.id ?? chipNo ?? clientId}`,
    initial: {
      ...textsOf(horse, [
        "name",
        "clientId",
        "yardId",
        "chipNo",
        "birthDate",
        "breed",
        "coat",
        "weightKg",
        "ueln",
        "warnings",
      ]),
      chipNo: horse?.chipNo ?? chipNo ?? "",
      clientId: horse?.clientId ?? clientId ?? "",
      sex: horse?.sex ?? null,
      foodChain: horse?.foodChain ?? "unknown",
      competition: horse?.competition ?? false,
    },
    act: (values, changed) => [
      horse ? update("horse", horse, { ...changed, ...withPhoto }) : create("horse", { id, ...values, ...withPhoto }),
    ],
    alongside: photo?.steps,
    onSaved: () => (horse ? back() : replace("Horse", { horseId: id })),
  });
  const choosePhoto = async () => {
    const file = await pickPhoto();
    if (file) setPhoto(attachFile(store.state, file));
  };
  return (
    <FormScreen form={form} title={horse?.name ?? t("add")}>
      <TextField form={form} name="name" kind="name" />
      {/* Swapping the owner here would leave the old one their access and the co-owners their bills. */}
      {horse?.clientId ? (
        mayOpen("LifeEventForm") && (
          <ListRow
            icon="handshake-outline"
            title={t("changeOwner")}
            end={<Icon name="chevron-right" />}
            onPress={() => open("Life", { horseId: horse.id })}
          />
        )
      ) : (
        <RecordField form={form} name="clientId" entity="client" label={t("owner")} />
      )}
      <RecordField optional form={form} name="yardId" entity="yard" />
      <TextField form={form} name="chipNo" kind="numericCode" />
      <ChoiceField form={form} name="sex" options={["mare", "stallion", "gelding"]} />
      <DayField form={form} name="birthDate" />
      <TextField form={form} name="breed" />
      <TextField form={form} name="coat" />
      <TextField form={form} name="weightKg" kind="decimal" />
      <TextField form={form} name="warnings" label={t("warnings")} hint={t("warningsHint")} />
      <TextField form={form} name="ueln" kind="code" />
      <ChoiceField form={form} name="foodChain" options={["unknown", "included", "excluded"]} />
      <TickField form={form} name="competition" />
      <Button
        kind="outline"
        icon={photo ? "check" : "camera-outline"}
        label={t(photo ? "photoChosen" : "photo")}
        onPress={choosePhoto}
      />
    </FormScreen>
  );
};

export const HorseFormScreen = ({ horseId, ...prefilled }: Prefilled & { horseId?: string }) => (
  <WithRecord id={horseId} query={(read, id) => read.get("horse", id)}>
    {(horse) => <HorseForm horse={horse} {...prefilled} />}
  </WithRecord>
);
