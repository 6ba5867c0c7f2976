import { priceAt, TIERS } from "@equine/domain/clinic/catalog";
import { dotted } from "@equine/domain/language/formats";
import type { BoardRow } from "@equine/domain/reproduction/board";
import { withdrawEvent } from "@equine/domain/reproduction/recording";
import { type ReactNode, useState } from "react";
import { ConfirmButton } from "@/components/commons/ConfirmButton";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { DayField } from "@/components/commons/forms/DayField";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { TextField } from "@/components/commons/forms/TextField";
import { TickField } from "@/components/commons/forms/TickField";
import { TimeField } from "@/components/commons/forms/TimeField";
import { Icon } from "@/components/commons/Icon";
import { ListRow } from "@/components/commons/ListRow";
import { Notice } from "@/components/commons/Notice";
import { MedicinesField } from "@/components/screens/kit/MedicinesField";
import { useClinic } from "@/context/clinic";
import type { Form } from "@/hooks/useForm";
import { useNavigate } from "@/hooks/useNavigate";
import { useTexts, useWords } from "@/hooks/useWords";
import { useBreedingWords, useMareRow } from "./useBreeding";
import { type EntryProps, NO_CHARGE, type SharedValues } from "./useEntryForm";

const TEXTS = {
  saveAndNext: ["Guardar y siguiente yegua", "Save and next mare"],
  charge: ["Cargo, sin IVA", "Charge, before VAT"],
  free: ["Sin cargo", "No charge"],
  charged: ["Cobrar", "Charge"],
  firstPrice: ["Precio sin IVA", "Price before VAT"],
  remembered: ["Se recordará para la próxima vez.", "It will be remembered for next time."],
  confirmed: ["Es correcto", "This is right"],
  more: ["Más datos, fecha y nota", "More details, date and note"],
  remove: ["Borrar este registro", "Delete this record"],
  removal: [
    "Se quitan también su cargo, si no está facturado, y las citas y el potro que haya creado.",
    "Its charge, unless invoiced, and any bookings or foal that it made go with it.",
  ],
} as const;

interface EntryFrameProps<Values extends SharedValues> {
  entry: EntryProps;
  form: Form<Values>;
  next?: BoardRow;
  /** What a routine entry leaves alone. With this, the date and the note are folded away too. */
  more?: ReactNode;
  children?: ReactNode;
}

/** What every breeding form has: its moment, its charge, medicines from the kit and a note. */
export const EntryFrame = <Values extends SharedValues>({
  entry,
  next,
  more,
  children,
  ...own
}: EntryFrameProps<Values>) => {
  const form = own.form as unknown as Form<SharedValues>;
  const t = useTexts(TEXTS);
  const words = useWords();
  const breeding = useBreedingWords();
  const { store } = useClinic();
  const { back } = useNavigate();
  const { horse, existing, usual } = entry;
  const row = useMareRow(horse);
  const [unfolded, setUnfolded] = useState(Boolean(existing));
  const { tier, confirmed } = form.values;
  const doubt = form.problemAt("confirmed");
  const tiers = TIERS.flatMap((value) => {
    const price = usual && priceAt(usual.item, value);
    return price || value === usual?.tier ? [{ value, label: price ? words.format.money(price) : t("charged") }] : [];
  });
  const moment = (
    <>
      <DayField form={form} name="day" shortcuts={[-1, 0]} />
      <TimeField form={form} name="time" />
    </>
  );
  const showsAll = !more || unfolded || Object.keys(form.values).some((name) => own.form.problemAt(name as "day"));
  const question = (doubt || confirmed) && (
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
      {!more && moment}
      {children}
      {!existing && usual && (
        <>
          <ChoiceField
            form={form}
            name="tier"
            label={t("charge")}
            options={[...tiers, { value: NO_CHARGE, label: t("free") }]}
          />
          {tier !== NO_CHARGE && !priceAt(usual.item, tier) && (
            <TextField form={form} name="unitPrice" kind="decimal" label={t("firstPrice")} hint={t("remembered")} />
          )}
        </>
      )}
      {!existing && <MedicinesField form={form} name="medicines" horses={[horse]} />}
      {showsAll ? (
        <>
          {more}
          {more && moment}
          <TextField form={form} name="result" kind="long" label={words.field("note")} />
        </>
      ) : (
        <ListRow title={t("more")} end={<Icon name="chevron-down" />} onPress={() => setUnfolded(true)} />
      )}
      {existing && (
        <ConfirmButton
          label={t("remove")}
          consequence={t("removal")}
          onConfirm={() => store.save(withdrawEvent(existing, horse)).then(back)}
        />
      )}
    </FormScreen>
  );
};
