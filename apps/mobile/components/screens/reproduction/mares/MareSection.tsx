import type { Stored } from "@equine/domain/model/entities";
import { cyclesOf, eventsOfMare, type ReproEvent } from "@equine/domain/reproduction/mares/cycles";
import { embryosOfDonor, openSemenOrdersOfMare } from "@equine/domain/reproduction/queries";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { Notice } from "@/components/commons/Notice";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";
import { EmbryoRow } from "../bank/EmbryoRow";
import { OrderRow } from "../bank/OrderRow";
import { StepsAhead } from "../board/StepsAhead";
import { type Action, BreedingActions, BreedingPapers } from "../entries/BreedingActions";
import { useBreedingWords, useMareRow } from "../useBreeding";
import { MareHistory } from "./MareHistory";
import { MareStanding } from "./MareStanding";

const TEXTS = {
  nothing: ["Aún no tiene registros de cría.", "She has no breeding records yet."],
  addEmbryo: ["Embrión de laboratorio", "Laboratory embryo"],
} as const;

/** What is likely to be recorded next, and what is possible but rare. */
const KINDS = {
  pregnant: [["pregnancyCheck", "foaling"], ["loss"]],
  bred: [
    ["cycle", "pregnancyCheck", "foaling"],
    ["insemination", "flush", "transfer", "loss"],
  ],
  open: [
    ["cycle", "insemination", "foaling"],
    ["pregnancyCheck", "flush", "transfer"],
  ],
} as const;

export const MareSection = ({ mare }: { mare: Stored<"horse"> }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const breeding = useBreedingWords();
  const row = useMareRow(mare);
  const horseId = mare.id;
  const found = useRecords(
    async (read) => ({
      events: await eventsOfMare(read, horseId),
      embryos: await embryosOfDonor(read, horseId),
      orders: await openSemenOrdersOfMare(read, horseId),
    }),
    [horseId],
  );
  if (!found) return null;
  const { events, embryos, orders } = found;
  const cycles = cyclesOf(events);
  const state = row?.phase === "pregnant" || row?.phase === "bred" ? row.phase : "open";
  const [likely, rare] = KINDS[state];
  const entry = (kind: ReproEvent["kind"]): Action => [breeding.kind({ kind }), ["BreedingEntry", { horseId, kind }]];
  const paper = (
    template: "breeding_report" | "insemination_cert" | "foaling_cert",
    needs?: ReproEvent["kind"],
  ): Action =>
    events.some(({ kind }) => kind === (needs ?? kind)) && [
      words.value(template),
      ["DocumentForm", { horseId, template }],
    ];
  return (
    <>
      {row ? <MareStanding row={row} cycles={cycles} /> : <Notice text={t("nothing")} />}
      <BreedingActions
        actions={likely.map(entry)}
        rare={[
          ...rare.map(entry),
          state !== "pregnant" && [breeding.t("orderSemen"), ["SemenOrderForm", { horseId }]],
          state !== "pregnant" && [t("addEmbryo"), ["EmbryoForm", { horseId }]],
        ]}
      />
      {row && <StepsAhead row={row} />}
      <RowGroup>
        {orders.map((order) => (
          <OrderRow key={order.id} order={order} />
        ))}
        {embryos.map((embryo) => (
          <EmbryoRow key={embryo.id} embryo={embryo} />
        ))}
      </RowGroup>
      {cycles.length > 0 && <MareHistory cycles={cycles} />}
      <BreedingPapers
        papers={[
          paper("breeding_report"),
          paper("insemination_cert", "insemination"),
          paper("foaling_cert", "foaling"),
        ]}
      />
    </>
  );
};
