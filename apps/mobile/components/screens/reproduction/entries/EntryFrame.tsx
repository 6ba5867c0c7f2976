import { dotted } from "@equine/domain/language/formats";
import type { BoardRow } from "@equine/domain/reproduction/board/board";
import { reinstateEvent, withdrawEvent } from "@equine/domain/reproduction/entries/recording";
import type { Extra } from "@equine/domain/reproduction/ids";
import type { ReproEvent } from "@equine/domain/reproduction/mares/cycles";
import { type ReactNode, useState } from "react";
import { DayField } from "@/components/commons/forms/DayField";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { TextField } from "@/components/commons/forms/TextField";
import { TickField } from "@/components/commons/forms/TickField";
import { TimeField } from "@/components/commons/forms/TimeField";
import { Icon } from "@/components/commons/Icon";
import { ListRow } from "@/components/commons/lists/ListRow";
import { MenuAction } from "@/components/commons/menu/ScreenMenu";
import { Notice } from "@/components/commons/Notice";
import { DoseRows } from "@/components/screens/history/DoseRows";
import { ActPapers } from "@/components/screens/kit/giving/ActPapers";
import { MedicinesField } from "@/components/screens/kit/giving/MedicinesField";
import { useClinic } from "@/context/clinic";
import type { Form } from "@/hooks/useForm";
import { useNavigate } from "@/hooks/useNavigate";
import { useTexts, useWords } from "@/hooks/useWords";
import { showDone } from "@/services/toasts";
import { useBreedingWords, useMareRow } from "../useBreeding";
import { ChargeFields } from "./ChargeFields";
import { MoveEvent } from "./MoveEvent";
import type { EntryProps, SharedValues } from "./useEntryForm";

const TEXTS = {
  saveAndNext: ["Guardar y siguiente yegua", "Save and next mare"],
  confirmed: ["Es correcto", "This is right"],
  more: ["Más datos, fecha y nota", "More details, date and note"],
  received: ["Llegó solo con este texto: «{{result}}»", "It arrived with only this text: “{{result}}”"],
  remove: ["Borrar este registro", "Delete this record"],
  removed: ["Registro borrado, con todo lo que traía", "Record deleted, with all that it brought"],
} as const;

interface EntryFrameProps<Values extends SharedValues> {
  entry: EntryProps;
  form: Form<Values>;
  next?: BoardRow;
  /** Other services that the form's present values would charge. */
  extras?: readonly Extra[];
  /** What a routine entry leaves alone. With this, the date and the note are folded away too. */
  more?: ReactNode;
  children?: ReactNode;
}

/** What every breeding form has: its moment, medicines from the kit, its charge and a note. */
export const EntryFrame = <Values extends SharedValues>(props: EntryFrameProps<Values>) => {
  const { entry, next, extras = [], more, children } = props;
  const form = props.form as unknown as Form<SharedValues>;
  const t = useTexts(TEXTS);
  const words = useWords();
  const breeding = useBreedingWords();
  const { store } = useClinic();
  const { back, leave } = useNavigate();
  const { kind, horse, existing } = entry;
  const row = useMareRow(horse);
  const [unfolded, setUnfolded] = useState(Boolean(existing));
  const doubt = form.problemAt("confirmed");
  // A foaling's form opens from its summary, which has nothing to show once the foaling has left this mare.
  const close = () => {
    back();
    leave("Birth");
  };
  const withdraw = async (event: ReproEvent) => {
    await store.save((read) => withdrawEvent(read, event, horse));
    showDone(t("removed"), () => store.save((read) => reinstateEvent(read, event, horse)));
    close();
  };
  const moment = (
    <>
      <DayField form={form} name="day" shortcuts={[-1, 0]} />
      <TimeField form={form} name="time" />
    </>
  );
  // The vet does the rest, so they happen now. These two are usually found some hours later.
  const momentLeads = kind === "foaling" || kind === "loss";
  const showsAll = !more || unfolded || Object.keys(form.values).some((name) => form.problemAt(name as "day"));
  const question = (doubt || form.values.confirmed) && (
    <>
      {doubt && <Notice tone="watch" text={words.problem(doubt)} />}
      <TickField form={form} name="confirmed" label={t("confirmed")} />
    </>
  );
  return (
    <FormScreen
      form={form}
      title={horse.name}
      subtitle={dotted(breeding.kind(entry), row && breeding.state(row))}
      submitLabel={next && t("saveAndNext")}
      summary={question}
    >
      {entry.unreadResult && <Notice tone="watch" text={t("received", { result: entry.unreadResult })} />}
      <ActPapers papers={entry.papers} />
      {momentLeads && moment}
      {children}
      <DoseRows doses={entry.doses} />
      <MedicinesField form={form} name="medicines" horses={[horse]} />
      {!entry.charged.some(({ invoiceId }) => invoiceId) && <ChargeFields entry={entry} form={form} extras={extras} />}
      {showsAll ? (
        <>
          {more}
          {!momentLeads && moment}
          <TextField form={form} name="result" kind="long" label={words.field("note")} />
        </>
      ) : (
        <ListRow title={t("more")} end={<Icon name="chevron-down" />} onPress={() => setUnfolded(true)} />
      )}
      {existing && !entry.papers.isOnPaper && <MoveEvent event={existing} onDone={close} />}
      {existing && !entry.papers.isOnPaper && (
        <MenuAction danger icon="delete-outline" label={t("remove")} onPress={() => withdraw(existing)} />
      )}
    </FormScreen>
  );
};
