import type { Write } from "@equine/domain/model/writes";
import { restoringFiles } from "@equine/domain/records/entries";
import type { Act } from "@equine/sync/clinicStore";
import { dropFormDraft, keepFormDraft, readFormDraft, shownDraftName } from "@equine/sync/formDrafts";
import { ignoring, reporting } from "@equine/sync/reporting";
import { type ShownFields, ShownRecords } from "@equine/sync/shownRecords";
import type { Step } from "@equine/sync/storage";
import { useEffect, useEffectEvent, useMemo, useRef, useState } from "react";
import type { FieldValues } from "react-hook-form";
import { useClinic } from "@/context/clinic";
import { showDone } from "@/services/toasts";
import { changedValues, type Form, useForm } from "./useForm";
import { useTexts } from "./useWords";

const TEXTS = {
  filesRemoved_one: ["Guardado, con 1 archivo menos.", "Saved, with 1 file removed."],
  filesRemoved_other: ["Guardado, con {{count}} archivos menos.", "Saved, with {{count}} files removed."],
} as const;

interface Options<Values> {
  /** Names the draft: one per form and record. Include the id of the record that the form edits. */
  draft: string;
  initial: Values;
  /** It must only work out writes. It is also called before the save, to learn which records the form shows. */
  act(values: Values, changed: Partial<Values>): Act;
  /** Stored in the same transaction, such as an attached file. */
  alongside?: Step[];
  onSaved(values: Values): void;
}

/**
 * A form that saves to the clinic's store. What is typed is kept on the device until then. The edit is compared with
 * what the form showed when it opened, so a colleague's change in the meantime is reviewed and not silently replaced.
 */
export function useRecordForm<Values extends FieldValues>({
  draft,
  initial,
  act,
  alongside = [],
  onSaved,
}: Options<Values>): Form<Values> {
  const t = useTexts(TEXTS);
  const { store } = useClinic();
  const [restored, setRestored] = useState(false);
  const typed = useRef<Partial<Values> | undefined>(undefined);
  const shown = useMemo(() => new ShownRecords(store, draft), [store, draft]);
  /** Counts the looks and the saves, so that a look which ends late keeps nothing. */
  const turn = useRef(0);
  const editOf = (values: Values, changed: Partial<Values>) => ({
    act: act(values, changed),
    typed: Object.keys(changed),
  });
  const form = useForm(initial, async (values, changed) => {
    const edit = editOf(values, changed);
    let writes: Write[] = [];
    await store.save(async () => (writes = await shown.writesOf(edit)), [...alongside, dropFormDraft(draft)]);
    turn.current += 1;
    const undo = restoringFiles(writes);
    if (undo.length > 0) showDone(t("filesRemoved", { count: undo.length }), () => store.save(undo));
    onSaved(values);
  });

  async function look(changed: Partial<Values>): Promise<ShownFields | undefined> {
    const mine = ++turn.current;
    const fields = await shown.look(editOf({ ...form.initial, ...changed }, changed));
    return mine === turn.current ? fields : undefined;
  }
  const unlessIncomplete = ignoring("A form that is half filled in cannot be saved yet. The save itself says why.");
  // Some forms write nothing unless a value has changed, and others refuse some changes, so both are tried.
  const lookAtOpening = useEffectEvent(() => {
    for (const changed of [{}, form.initial]) void look(changed).catch(unlessIncomplete);
  });
  useEffect(() => {
    lookAtOpening();
    return shown.followOwnEdits();
  }, [shown]);

  const setAll = (values: Partial<Values>) => {
    for (const name of Object.keys(values)) if (name in form.initial) form.set(name, values[name] as Values[string]);
  };

  const restore = useEffectEvent((kept: Partial<Values> | undefined, shownThen: ShownFields | undefined) => {
    if (typed.current || !kept || Object.keys(changedValues(form.initial, kept as Values)).length === 0) return;
    setAll((typed.current = kept));
    shown.resume(shownThen ?? {});
    setRestored(true);
  });
  useEffect(() => {
    void Promise.all([draft, shownDraftName(draft)].map((name) => readFormDraft(store.state, name))).then(
      ([kept, shownThen]) => restore(kept as Partial<Values> | undefined, shownThen as ShownFields | undefined),
    );
  }, [store, draft]);

  const keep = (values: Partial<Values>) => {
    const isNewField = Object.keys(values).some((name) => !(name in (typed.current ?? {})));
    typed.current = changedValues(form.initial, values as Values);
    // The user is told of a full device by the save itself.
    keepFormDraft(store.state, draft, typed.current).catch(reporting("keeping a draft"));
    // A form that only adds records has nothing to compare, and may be costly to work out at each key.
    if (!shown.isEditing && !isNewField) return;
    look(typed.current)
      .catch(unlessIncomplete)
      .then((fields) => fields && keepFormDraft(store.state, shownDraftName(draft), fields))
      .catch(reporting("keeping a draft"));
  };
  const discardDraft = () => {
    setAll(form.initial);
    shown.resume({});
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
