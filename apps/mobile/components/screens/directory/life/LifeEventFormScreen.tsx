import { changesOwners, ownerHistoryOf } from "@equine/domain/directory/ownerHistory";
import { payersOn } from "@equine/domain/directory/ownership";
import type { Stored } from "@equine/domain/model/entities";
import { create, update } from "@equine/domain/model/writes";
import { DayField } from "@/components/commons/forms/DayField";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { RecordField } from "@/components/commons/forms/RecordField";
import { TextField } from "@/components/commons/forms/TextField";
import { MenuAction } from "@/components/commons/menu/ScreenMenu";
import { Missing } from "@/components/commons/Missing";
import { Notice } from "@/components/commons/Notice";
import { useDelete } from "@/hooks/useDelete";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { OwnersField, type TypedShare } from "./OwnersField";

const TEXTS = {
  horseSold: [
    "Los cargos y los documentos anteriores se quedan con el vendedor. Él, sus mozos y sus jinetes dejan de ver el caballo, y lo que falte por firmar pasa al comprador.",
    "Past charges and papers stay with the seller. They, their grooms and their riders stop seeing the horse, and what is still unsigned passes to the buyer.",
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
  undo: ["Deshacer: no ocurrió", "Undo: it did not happen"],
  undone: ["Borrado. El caballo queda como estaba.", "Deleted. The horse is as it was."],
} as const;

type Kind = Stored<"lifeEvent">["kind"];

interface LifeEventFormProps {
  horse: Stored<"horse">;
  kind: Kind;
  /** The event that is being corrected. */
  event: Stored<"lifeEvent"> | undefined;
  owners: TypedShare[];
}

const LifeEventForm = ({ horse, kind, event, owners }: LifeEventFormProps) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const today = useToday();
  const deleteRecord = useDelete();
  const form = useRecordForm({
    draft: `${kind}/${event?.id ?? horse.id}`,
    initial: { owners, yardId: event?.yardId ?? "", date: event?.date ?? today, note: event?.note ?? "" },
    act: (values, changed) => [
      event ? update("lifeEvent", event, changed) : create("lifeEvent", { horseId: horse.id, kind, ...values }),
    ],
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
      {event && (
        <MenuAction
          danger
          icon="undo"
          label={t("undo")}
          onPress={() => deleteRecord("lifeEvent", event, t("undone"))}
        />
      )}
    </FormScreen>
  );
};

export const LifeEventFormScreen = ({ horseId, kind, eventId }: { horseId: string; kind: Kind; eventId?: string }) => {
  const { format } = useWords();
  const today = useToday();
  const found = useRecords(async (read) => ({ history: await ownerHistoryOf(read, horseId) }), [horseId]);
  const event = found?.history?.events.find(({ id }) => id === eventId);
  if (!found?.history || (eventId && !event)) return <Missing loaded={found} />;
  const { horse, shares } = found.history;
  const owners = (event?.owners ?? (kind === "ownersChanged" ? payersOn(horse, shares, today) : [])).map(
    ({ clientId, percent }) => ({ clientId, percent: format.number(percent) }),
  );
  return <LifeEventForm horse={horse} kind={event?.kind ?? kind} event={event} owners={owners} />;
};
