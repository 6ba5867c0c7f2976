// What a form showed when it opened. Its edit is compared with that, however much later it is saved.
import { filterKeys } from "@equine/domain/common/lists";
import { keyOf } from "@equine/domain/model/entities";
import { changedFields, type Write } from "@equine/domain/model/writes";
import { dequal } from "dequal";
import { type Act, type ClinicStore, writesOf } from "./clinicStore";
import type { Fields } from "./protocol";

/** Fields by record key. Null stands for a field that had no value. */
export type ShownFields = Record<string, Fields>;

/** What a form would save, and the names of the values that its user has changed. */
export interface Edit {
  act: Act;
  typed: readonly string[];
}

const keyOfWrite = ({ entity, payload }: Write) => keyOf(entity, payload.id);
const isUpdate = ({ op, seen }: Write) => op === "update" && seen !== undefined;

/** A form does not say which records it edits, so they are learnt from the writes that it would save. */
export class ShownRecords {
  private fromDraft: ShownFields = {};
  private readonly records = new Map<string, Fields>();

  constructor(
    private readonly store: ClinicStore,
    /** The form's name, which holds the id of the record that it is about. */
    private readonly name: string,
  ) {}

  get isEditing(): boolean {
    return this.records.size > 0;
  }

  /** Takes what the form showed when a restored draft was typed, in place of today's values. */
  resume(fromDraft: ShownFields): void {
    this.fromDraft = fromDraft;
  }

  /** Counts what is saved on this device from now on as shown, since the user did it. Returns how to stop. */
  followOwnEdits(): () => void {
    const { state } = this.store;
    const known = new Set(state.queue.items.map(({ op }) => op.id));
    return state.subscribe(() => {
      for (const { op, changes } of state.queue.items) {
        if (known.has(op.id)) continue;
        known.add(op.id);
        for (const { entity, id, previous = {}, next = {} } of changes) {
          const [key, changed] = [keyOf(entity, id), changedFields(previous, next)];
          if (this.records.has(key)) this.records.set(key, { ...this.records.get(key), ...changed });
          if (this.fromDraft[key]) this.fromDraft[key] = { ...this.fromDraft[key], ...changed };
        }
      }
    });
  }

  /**
   * Remembers the records that the edit would change, unless they were seen earlier, and saves nothing. It returns the
   * shown values of the fields that would change, to be kept with a draft.
   */
  async look(edit: Edit): Promise<ShownFields> {
    const kept: ShownFields = {};
    for (const write of await this.writesOf(edit)) {
      const values = filterKeys(write.shown ?? {}, (field) => field in write.payload);
      if (Object.keys(values).length > 0) kept[keyOfWrite(write)] = values;
    }
    return kept;
  }

  /** The edit's writes, each set against what was shown. */
  async writesOf({ act, typed }: Edit): Promise<Write[]> {
    const updated = new Set<string>();
    return (await writesOf(act, this.store)).map((write) => {
      const key = keyOfWrite(write);
      if (!isUpdate(write) || updated.has(key)) return write;
      updated.add(key);
      if (!this.records.has(key)) this.records.set(key, write.seen!);
      const record = { ...this.records.get(key), ...this.fromDraft[key] };
      // A function may also update records that it has just read and the form never showed, such as a visit's fees.
      const isOwn = typeof act !== "function" || this.name.includes(write.payload.id);
      const fields = Object.keys(write.payload).filter((field) => field !== "id" && (isOwn || typed.includes(field)));
      const shown = Object.fromEntries(fields.map((field) => [field, record[field] ?? null]));
      // A value that is still the one shown was not changed by the user, and must not undo a colleague's change.
      const isChanged = (field: string, value: unknown) => !(field in shown) || !dequal(value ?? null, shown[field]);
      return { ...write, payload: { ...filterKeys(write.payload, isChanged), id: write.payload.id }, shown };
    });
  }
}
