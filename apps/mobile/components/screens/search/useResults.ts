import { searchInvoices } from "@equine/domain/billing/invoices/searchInvoices";
import { matcher } from "@equine/domain/common/search";
import { shareOut } from "@equine/domain/common/shareOut";
import { searchMedicines } from "@equine/domain/kit/queries";
import { dotted } from "@equine/domain/language/formats";
import { say } from "@equine/domain/language/phrases";
import type { Stored } from "@equine/domain/model/entities";
import type { IconName } from "@/components/commons/Icon";
import type { Colour } from "@/constants/theme";
import { useFeatures } from "@/context/features";
import { useDayName } from "@/hooks/useDayName";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import type { Shortcut } from "@/types/feature";
import { pastelOf } from "@/utils/pastel";
import { DIRECTORY_ICONS, screenOf, useDirectory } from "../directory/DirectorySearch";
import { placesFor } from "./places";

const TEXTS = { screen: ["Pantalla", "Screen"] } as const;

/** As many as fit in the search's window without scrolling. */
const MOST_SHOWN = 8;

export interface Result {
  key: string;
  title: string;
  detail: string;
  icon: IconName;
  tint: Colour;
  /** Its picture takes the icon's place. */
  horse?: Stored<"horse">;
  amount?: string;
  open(): void;
}

/** Horses, clients, yards, invoices, medicines and screens that match. `sections` are more screens to look through. */
export function useResults(query: string, sections: readonly Shortcut<() => void>[] = []) {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { open } = useNavigate();
  const mayOpen = useMayOpen();
  const dayName = useDayName();
  const today = useToday();
  const features = useFeatures();
  const directory = useDirectory(query);
  const [seesInvoices, seesMedicines] = [mayOpen("Invoice"), mayOpen("Product")];
  const found = useRecords(
    async (read) => ({
      query,
      invoices: seesInvoices ? await searchInvoices(read, query, today) : [],
      medicines: seesMedicines ? await searchMedicines(read, query, today) : [],
    }),
    [today],
    [query, seesInvoices, seesMedicines],
  );
  if (!directory || !found) return undefined;

  const matches = matcher(query);
  const places = placesFor(features, mayOpen).map((place) => ({ ...place, to: () => open(...place.to) }));
  const screens = [...sections, ...places].filter(({ label }) => matches(say(label, words.language)));
  const { invoices, medicines } = found;
  const counts = [directory, invoices, medicines, screens].map(({ length }) => length);
  const [entryRoom, invoiceRoom, medicineRoom, screenRoom] = shareOut(MOST_SHOWN, counts);
  const shown: Result[] = [
    ...directory.slice(0, entryRoom).map((entry): Result => ({
      key: entry.id,
      title: entry.name,
      detail: dotted(
        entry.horse ? entry.horse.status !== "active" && words.value(entry.horse.status) : words.entity(entry.kind),
        entry.detail,
      ),
      icon: DIRECTORY_ICONS[entry.kind],
      tint: pastelOf(entry.id),
      horse: entry.horse,
      open: () => open(...screenOf(entry)),
    })),
    ...invoices.slice(0, invoiceRoom).map(({ id, clientId, number, customer, date, total }): Result => ({
      key: id,
      title: `${words.entity("invoice")} ${number}`,
      detail: dotted(customer.name, dayName(date)),
      icon: "file-document-outline",
      tint: "powder",
      amount: words.format.money(total),
      open: () => open("Invoice", { clientId, invoiceId: id }),
    })),
    ...medicines.slice(0, medicineRoom).map(({ key, medicine: { id, name, substance } }): Result => ({
      key,
      title: name,
      detail: dotted(words.value("kit"), substance),
      icon: "pill",
      tint: "mint",
      open: () => open("Product", id ? { productId: id } : { drug: name }),
    })),
    ...screens.slice(0, screenRoom).map(({ label, icon, to }): Result => ({
      key: label[1],
      title: say(label, words.language),
      detail: t("screen"),
      icon,
      tint: "lilac",
      open: to,
    })),
  ];
  return {
    shown,
    more: counts.reduce((sum, count) => sum + count) - shown.length,
    /** False for a moment after a key, while the invoices and medicines still answer the earlier query. */
    isCurrent: found.query === query,
  };
}

export type Results = NonNullable<ReturnType<typeof useResults>>;
