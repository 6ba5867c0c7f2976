import type { Day } from "@equine/domain/common/time";
import { mayWriteEntity } from "@equine/domain/engine/access";
import type { MedicineUse } from "@equine/domain/kit/giving/giving";
import { stockByProduct } from "@equine/domain/kit/stock/stock";
import type { Stored } from "@equine/domain/model/entities";
import type { Viewer } from "@equine/domain/model/roles";
import type { Reader } from "@equine/domain/model/rules";
import { momentOfWork } from "@equine/domain/visits/visits";
import type { Occasion } from "@equine/domain/visits/visitWork";
import { newUse } from "@/components/screens/kit/giving/MedicinesField";
import type { ReadyClinic } from "@/context/clinic";
import { rightNow } from "@/hooks/useToday";
import { prescriptionSeries } from "@/services/prescriptionSeries";

type Store = Reader & { viewer: Viewer };

export const usualMedicines = async (store: Store, itemId: string, today: Day): Promise<MedicineUse[]> =>
  fromTheKit(store, (await store.get("catalogItem", itemId))?.usualMedicines ?? [], today);

/** Each product from the batch that expires first. Those that have run out are left off. */
export async function fromTheKit(
  store: Store,
  usual: readonly { productId: string; qty: number }[],
  today: Day,
): Promise<MedicineUse[]> {
  if (usual.length === 0 || !mayWriteEntity(store.viewer, "treatment")) return [];
  const [stocks, series] = [await stockByProduct(store, today), await prescriptionSeries(store.viewer.userId)];
  return usual.flatMap(({ productId, qty }) => {
    const stock = stocks.find(({ key }) => key === productId);
    return stock?.proposed ? { ...newUse(stock.proposed.id, stock.medicine, series), qty: String(qty) } : [];
  });
}

export const occasionOf = ({ clinic }: ReadyClinic, visitId?: string, visit?: Stored<"visit">): Occasion => ({
  visitId,
  at: momentOfWork(visit, rightNow(), clinic.timeZone),
});
