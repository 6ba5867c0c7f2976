import type { Act } from "@equine/sync/clinicStore";
import { dropFormDraft, keepFormDraft, readFormDraft } from "@equine/sync/formDrafts";
import { reporting } from "@equine/sync/reporting";
import type { Step } from "@equine/sync/storage";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import type { FieldValues } from "react-hook-form";
import { useClinic } from "@/context/clinic";
import { changedValues, type Form, useForm } from "./useForm";

interface Options<Values> {
  /** Names the draft: one per form and record. */
  draft: string;
  initial: Values;
  act(values: Values, changed: Partial<Values>): Act;
  /** Stored in the same transaction, such as an attached file. */
  alongside?: Step[];
  onSaved(values: Values): void;
}

/** A form that saves to the clinic's store. What is typed is kept on the device until then. */
export function useRecordForm<Values extends FieldValues>({
  draft,
  initial,
  act,
  alongside = [],
  onSaved,
}: Options<Values>): Form<Values> {
  const { store } = useClinic();
  const [restored, setRestored] = useState(false);
  const typed = useRef<Partial<Values> | undefined>(undefined);
  const form = useForm(initial, async (values, changed) => {
    await store.save(act(values, changed), [...alongside, dropFormDraft(draft)]);
    onSaved(values);
  });
  const setAll = (values: Partial<Values>) => {
    for (const name of Object.keys(values)) if (name in form.initial) form.set(name, values[name] as Values[string]);
  };

  const restore = useEffectEvent((kept: Partial<Values> | undefined) => {
    if (typed.current || !kept || Object.keys(changedValues(form.initial, kept as Values)).length === 0) return;
    setAll((typed.current = kept));
    setRestored(true);
  });
  useEffect(() => {
    void readFormDraft(store.state, draft).then((kept) => restore(kept as Partial<Values> | undefined));
  }, [store, draft]);

  const keep = (values: Partial<Values>) => {
    typed.current = changedValues(form.initial, values as Values);
    // The user is told of a full device by the save itself.
    keepFormDraft(store.state, draft, typed.current).catch(reporting("keeping a draft"));
  };
  const discardDraft = () => {
    setAll(form.initial);
    keep({});
    setRestored(false);
  };

  return {
    ...form,
    discardDraft: restored ? discardDraft : undefined,
    set(name, value) {
      form.set(name, value);
      keep({ ...typed.current, [name]: value } as Partial<Values>);
    },
  };
}
