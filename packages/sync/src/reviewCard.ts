// What a review card says about an act.
import { type ActPart, contentsOfAct, titleOfAct } from "@equine/domain/describing/acts";
import { compareFields, type Describing, type FieldComparison } from "@equine/domain/describing/description";
import { dequal } from "dequal";
import type { ReviewItem } from "./queuedOp";
import { ignoring } from "./reporting";
import { type ReviewAct, standingRecord, valuesAtStake } from "./reviewList";

/** One op. Each row has the sender's value, and then the other one if there is a record to compare with. */
export interface OpDescription {
  item: ReviewItem;
  title: string;
  /** The other values are a colleague's edit of the same fields, and not just the record as it stands. */
  isClash: boolean;
  /** In a clash, `standing` says which of the row's two values the record has now. */
  rows: (FieldComparison & { standing?: number })[];
}

const unlessMalformed = ignoring("An op may have been refused for a value that cannot even be put into words.");

const titleOf = async (parts: [ActPart, ...ActPart[]], context: Describing): Promise<string> =>
  (await titleOfAct(parts, context).catch(unlessMalformed)) ?? contentsOfAct(parts, context);

const partOf = async (item: ReviewItem, { read }: Describing): Promise<ActPart> => {
  const { entity, about, payload } = item.op;
  const { horseId, clientId } = about ?? {};
  return { entity, record: { horseId, clientId, ...payload, ...(await standingRecord(read, item)) } };
};

export async function describeOp(item: ReviewItem, context: Describing): Promise<OpDescription> {
  const [own, standing] = [valuesAtStake(item), await standingRecord(context.read, item)];
  const isClash = Boolean(item.lost ?? item.replaced);
  const versions = standing || isClash ? [own, { ...standing, ...item.replaced }] : [own];
  // The title names a new record's horse already.
  const fields = Object.keys(own).filter((field) => field !== "horseId" || versions.length > 1);
  const rows = (await compareFields(item.op.entity, fields, versions, context).catch(unlessMalformed)) ?? [];
  const standingAt = (field: string) =>
    versions.findIndex((version) => dequal(version[field] ?? null, standing?.[field] ?? null));
  return {
    item,
    isClash,
    title: await titleOf([await partOf(item, context)], context),
    rows: isClash ? rows.map((row) => ({ ...row, standing: standingAt(row.field) })) : rows,
  };
}

export async function describeAct({ items }: ReviewAct, context: Describing) {
  const parts = (await Promise.all(items.map((item) => partOf(item, context)))) as [ActPart, ...ActPart[]];
  return { title: await titleOf(parts, context), contents: contentsOfAct(parts, context) };
}
