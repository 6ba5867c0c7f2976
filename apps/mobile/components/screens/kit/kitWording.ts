import type { Medicine } from "@equine/domain/kit/products/medicine";
import { dotted } from "@equine/domain/language/formats";
import type { Stored } from "@equine/domain/model/entities";
import { useTexts, useWords } from "@/hooks/useWords";

const TEXTS = {
  batch: ["Lote {{batch}}", "Batch {{batch}}"],
  noBatch: ["Sin lote", "No batch"],
  expires: ["cad.\u00a0{{day}}", "exp.\u00a0{{day}}"],
} as const;

/** How amounts and batches are written on every screen of the kit. */
export function useKitWording() {
  const t = useTexts(TEXTS);
  const { format, value } = useWords();
  return {
    amount: (qty: number, unit: Medicine["unit"]) => `${format.number(qty)} ${value(unit)}`,
    batch: ({ batch, expiry, vehicle }: Partial<Stored<"kitItem">>) =>
      dotted(
        batch ? t("batch", { batch }) : t("noBatch"),
        expiry && t("expires", { day: format.dayAndYear(expiry) }),
        vehicle,
      ),
  };
}
