import { unique } from "../../common/lists";
import type { Day } from "../../common/time";
import type { Language } from "../../language/phrases";
import { translator } from "../../language/wording";
import type { DueProtocol } from "./protocols";

const TEXTS = {
  late_vaccination: ["vacuna vencida", "vaccine overdue"],
  late_deworming: ["desparasitación vencida", "worming overdue"],
  late_shoeing: ["herraje vencido", "shoeing overdue"],
  late_dental: ["revisión dental vencida", "dental check overdue"],
  soon_vaccination: ["toca vacuna", "vaccine due"],
  soon_deworming: ["toca desparasitar", "worming due"],
  soon_shoeing: ["toca herrar", "shoeing due"],
  soon_dental: ["toca revisión dental", "dental check due"],
  horses: ["Prevención pendiente en {{count}} caballos", "Preventive care due for {{count}} horses"],
} as const;

/** "Bandolero: vacuna vencida" for one horse, and how many there are for several. */
export function dueInWords(dues: readonly DueProtocol[], today: Day, language: Language): string {
  const t = translator(TEXTS, language);
  const count = unique(dues.map(({ horse }) => horse.id)).length;
  if (count !== 1) return t("horses", { count });
  const cares = dues.map(({ protocol, due }) => t(`${due < today ? "late" : "soon"}_${protocol.kind}`));
  return `${dues[0]!.horse.name}: ${unique(cares).join(", ")}`;
}
