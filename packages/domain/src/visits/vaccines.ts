// A vaccination whose vaccine the kit does not hold yet takes it in on the spot.
import { z } from "zod";
import * as field from "../common/fields";
import { newId } from "../common/ids";
import { refuse } from "../common/refusal";
import { fold } from "../common/search";
import type { Day } from "../common/time";
import { receiveUnits } from "../kit/stock/receiving";
import { isExpired } from "../kit/stock/stock";
import type { Stored } from "../model/entities";
import { parseForm } from "../model/parseForm";
import { holds, type Viewer } from "../model/roles";
import type { Reader } from "../model/rules";
import { create, update, type Write } from "../model/writes";

type Item = Stored<"catalogItem">;

export const vaccineNamed = async (read: Reader, name: string): Promise<Stored<"product"> | undefined> =>
  (await read.list("product")).find((product) => product.unit === "doses" && fold(product.name) === fold(name.trim()));

/** A service with no usual medicines learns its vaccine, if the user may change the catalogue. */
export const rememberVaccine = (item: Item, productId: string, viewer: Viewer): Write[] =>
  !item.usualMedicines?.length && holds(viewer, ["settings", "billing"])
    ? [update("catalogItem", item, { usualMedicines: [{ productId, qty: 1 }] })]
    : [];

const box = z.object({ name: field.text(90), batch: field.text(40), expiry: field.day, qty: field.quantity });

/** The product, its batch and its doses, from what the box says. */
export async function stockVaccine(
  read: Reader,
  item: Item,
  typed: Record<keyof z.input<typeof box>, string>,
  { today, viewer }: { today: Day; viewer: Viewer },
): Promise<Write[]> {
  const { name, ...pack } = parseForm(box, typed);
  if (isExpired(pack, today)) refuse("batch_expired", "expiry", { drug: name, day: pack.expiry });
  const known = await vaccineNamed(read, name);
  const productId = known?.id ?? newId();
  return [
    ...(known ? [] : [create("product", { id: productId, name, unit: "doses" })]),
    ...(await receiveUnits(read, { ...pack, productId })),
    ...rememberVaccine(item, productId, viewer),
  ];
}
