import { z } from "zod";
import { id } from "../common/fields";
import type { Grant } from "./roles";

/** Who, among those with a grant to read the entity, may see one record of it. Free roles see nothing by default. */
export interface Audience {
  /** Everyone who shares this horse. */
  horseId?: string;
  /** The owner linked to this client, and no other free user. */
  clientId?: string;
  /** This user. */
  userId?: string;
  /** Every member of the clinic. */
  everyone?: true;
  /** Vets alone, and `userId` if there is one: not even their staff. */
  vetOnly?: true;
}

type Stamped = {
  id: string;
  clinicId: string;
  /** The user who created the record. */
  authorId: string;
};

export type Row = Stamped & Record<string, unknown>;

/** The entities for which the server can say exactly what points to a record. */
export const REFERABLE = ["horse", "client", "yard"] as const;
export type Referable = (typeof REFERABLE)[number];

type Shape = Record<string, z.ZodType>;
type Output<S extends Shape> = keyof S extends never ? unknown : z.output<z.ZodObject<S>>;

interface Policy<Stored, Field extends string> {
  /** Who may read it. A vet holds every grant. */
  read: readonly Grant[];
  /** Fields that need one of these grants as well, to read or to write. */
  restricted?: Partial<Record<Field, readonly Grant[]>>;
  /** Who may write it; "server" for records that only ever follow from others. */
  write: readonly Grant[] | "server";
  /** The fields that may change, each merged on its own. All by default; none makes the entity append-only. */
  editable?: readonly Field[];
  deletable?: true;
  /** A restore brings back none of its parts, because its consequences work them out afresh from other records too. */
  rebuildsParts?: true;
  /**
   * The record's id is derived from its content, so a second create is the same act and is ignored. With "reviewed",
   * any values that the second sender entered differently are listed for them to review.
   */
  idempotent?: true | "reviewed";
  audited?: true;
  /** Fields that hold the id of another record of the same clinic. */
  references?: Partial<Record<Field, string>>;
  /**
   * Other places that name a horse, a client or a yard, by their path, such as "lines.horseId". They are not checked
   * when written, but like `references` they keep that record from being deleted.
   */
  mentions?: Record<string, Referable>;
  /** Fields that hold an uploaded file's URI. A file is readable by those who can read one such field. */
  media?: readonly Field[];
  audience?(record: Stored): Audience;
  /**
   * Whether the record comes early in a first download, because the working day needs it. An entity that declares no
   * groups always comes early.
   */
  urgent?(record: Stored): boolean;
  /** How to read what earlier releases wrote. A new field that is optional or has a default needs nothing here. */
  upgrade?: {
    /**
     * Fields that have been renamed, converted, split or dropped, oldest change first. Under each former name are the
     * fields that replace it, each with its conversion. A field that keeps its name must let today's values through.
     */
    former?: Record<string, Partial<Record<Field, (value: never) => unknown>>>;
    /** New fields that every record must have, each worked out from fields that all its readers can see. */
    added?: Partial<Record<Field, (record: Stored) => unknown>>;
  };
}

interface Grouping<Stored, Group extends string> {
  /**
   * The record's groups, on devices and on the server. The first is its main group. A screen or a rule
   * reads whole groups, so each must stay small as the years pass. They may not depend on restricted fields.
   * Without this the entity is a single group, named after it.
   */
  groups?(record: Stored): readonly (Group | "" | false | undefined)[];
}

export interface Declaration<Stored = Row, Input = Record<string, unknown>, Group extends string = string>
  extends Policy<Stored, string>, Grouping<Stored, Group> {
  /** What a sender may write. */
  schema: z.ZodObject;
  /** What rules work out. A sender's values for these are ignored. */
  derived: Shape;
  /** Carries the types and holds no value. */
  types?: { stored: Stored; input: Input; group: Group };
}

/** Declares an entity once. Validation, sync, access, audit and export all follow from this. */
export function declareEntity<
  Fields extends Shape,
  Derived extends Shape = Record<never, never>,
  Group extends string = never,
>(
  { fields, derived }: { fields: Fields; derived?: Derived },
  policy: NoInfer<Policy<Stamped & Output<Fields> & Output<Derived>, (keyof Fields | keyof Derived) & string>> &
    Grouping<NoInfer<Stamped & Output<Fields> & Output<Derived>>, Group>,
): NoInfer<Declaration<Stamped & Output<Fields> & Output<Derived>, z.input<z.ZodObject<Fields>>, Group>> {
  return { ...policy, schema: z.strictObject({ id, ...fields }), derived: derived ?? {} };
}

/** The audience of a clinical record. */
export const horseAudience = ({ horseId }: { horseId?: string }): Audience => ({ horseId });

/** The audience of a price, a payment or a paper. */
export const clientAudience = ({ clientId }: { clientId?: string }): Audience => ({ clientId });
