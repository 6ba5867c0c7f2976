import type { Phrase } from "@equine/domain/language/phrases";
import type { Destination } from "@/hooks/useNavigate";
import type { Shortcut } from "@/types/feature";

interface Subsections {
  title: Phrase;
  /** The name of the tab that shows the section itself. */
  own: Phrase;
  links: readonly Shortcut<Destination>[];
}

/** The other screens of each section, which are its tabs on a wide screen and its ⋮ on a phone. */
export const SUBSECTIONS = {
  Billing: {
    title: ["Cobros", "Billing"],
    own: ["Resumen", "Summary"],
    links: [
      { label: ["Presupuestos", "Quotes"], icon: "file-edit-outline", to: ["Quotes"] },
      { label: ["Remesas", "Direct debits"], icon: "bank-outline", to: ["Batches"] },
      { label: ["Tesorería", "Cash flow"], icon: "chart-bar", to: ["CashFlow"] },
      { label: ["Gestoría", "Accountant"], icon: "folder-zip-outline", to: ["Accountant"] },
    ],
  },
  Kit: {
    title: ["Botiquín", "Kit"],
    own: ["Existencias", "Stock"],
    links: [
      { label: ["Recetas", "Prescriptions"], icon: "file-sign", to: ["Prescriptions"] },
      { label: ["Informes", "Reports"], icon: "table", to: ["KitReport", {}] },
    ],
  },
  Breeding: {
    title: ["Cría", "Breeding"],
    own: ["Tablero", "Board"],
    links: [
      { label: ["Semen y embriones", "Semen and embryos"], icon: "snowflake", to: ["Tank"] },
      { label: ["Temporada", "Season"], icon: "chart-bar", to: ["SeasonFigures"] },
    ],
  },
} satisfies Record<string, Subsections>;

export type TabbedSection = keyof typeof SUBSECTIONS;

/** The section that has this screen as a tab. */
export const sectionWithTab = (screen: string) =>
  (Object.keys(SUBSECTIONS) as TabbedSection[]).find((name) =>
    SUBSECTIONS[name].links.some(({ to }) => to[0] === screen),
  );
