import { changesOwners } from "@equine/domain/directory/life";
import { payersOn } from "@equine/domain/directory/ownership";
import type { Stored } from "@equine/domain/model/entities";
import { create } from "@equine/domain/model/writes";
import { DayField } from "@/components/commons/forms/DayField";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { RecordField } from "@/components/commons/forms/RecordField";
import { TextField } from "@/components/commons/forms/TextField";
import { Missing } from "@/components/commons/Missing";
import { Notice } from "@/components/commons/Notice";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { OwnersField, type TypedShare } from "./OwnersField";

const TEXTS = {
  horseSold: [
    "Los cargos y los documentos anteriores se quedan con el vendedor. Él, sus mozos y sus jinetes dejan de ver el caballo.",
    "Past charges and papers stay with the seller. They, their grooms and their riders stop seeing the horse.",
  ],
  ownersChanged: [
    "Desde esa fecha, cada servicio nuevo se reparte según estas partes. Quien deje de ser propietario deja de ver el caballo.",
    "From that date, each new service is split by these shares. Whoever is no longer an owner stops seeing the horse.",
  ],
  horseMoved: ["Las próximas visitas serán en la nueva cuadra.", "The next visits will be at the new yard."],
  horseDied: [
    "Se anulan sus citas y su prevención. Su historial se conserva.",
    "Its appointments and preventive care stop. Its history is kept.",
  ],
  buyers: ["Compradores", "Buyers"],
  outsider: [
    "Sin ninguno, queda como vendido fuera de la clínica.",
    "With none, it is marked as sold outside the clinic.",
  ],
} as const;

type Kind = Stored<"lifeEvent">["kind"];

const LifeEventForm = ({ horse, kind, owners }: { horse: Stored<"horse">; kind: Kind; owners: TypedShare[] }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const form = useRecordForm({
    draft: `${kind}/${horse.id}`,
    initial: { owners: kind === "ownersChanged" ? owners : [], yardId: "", date: useToday(), note: "" },
    act: (values) => [create("lifeEvent", { horseId: horse.id, kind, ...values })],
    onSaved: useNavigate().back,
  });
  const isSale = kind === "horseSold";
  return (
    <FormScreen form={form} title={words.value(kind)} subtitle={horse.name}>
      <Notice tone={kind === "horseMoved" ? "info" : "watch"} text={t(kind)} />
      {changesOwners({ kind }) && (
        <OwnersField form={form} name="owners" {...(isSale && { label: t("buyers"), hint: t("outsider") })} />
      )}
      {(isSale || kind === "horseMoved") && <RecordField optional={isSale} form={form} name="yardId" entity="yard" />}
      <DayField form={form} name="date" shortcuts={[-1, 0]} />
      <TextField form={form} name="note" kind="long" />
    </FormScreen>
  );
};

export const LifeEventFormScreen = ({ horseId, kind }: { horseId: string; kind: Kind }) => {
  const { format } = useWords();
  const today = useToday();
  const found = useRecords(
    async (read) => ({ horse: await read.get("horse", horseId), shares: await read.list("ownershipShare") }),
    [horseId],
  );
  if (!found?.horse) return <Missing loaded={found} />;
  const owners = payersOn(found.horse, found.shares, today).map(({ clientId, percent }) => ({
    clientId,
    percent: format.number(percent),
  }));
  return <LifeEventForm horse={found.horse} kind={kind} owners={owners} />;
};
