import { dotted } from "@equine/domain/language/formats";
import type { BoardRow } from "@equine/domain/reproduction/board/board";
import { IconTile } from "@/components/commons/IconTile";
import { ListRow } from "@/components/commons/lists/ListRow";
import { PendingMark } from "@/components/commons/PendingMark";
import { type PillProps } from "@/components/commons/Pill";
import { type Destination, useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useTexts } from "@/hooks/useWords";
import { pastelOf } from "@/utils/pastel";
import { breedingTabOf, nextEntry } from "../entries/nextEntry";
import { useBreedingWords } from "../useBreeding";

const TEXTS = {
  twins: ["Gemelos", "Twins"],
  newbornWatch: ["Recién parida", "Just foaled"],
  ovulating: ["A punto de ovular", "About to ovulate"],
  lateFirstCheck: ["Eco tras el día 16", "Check after day 16"],
  overdue: ["Revisión atrasada", "Check overdue"],
} as const;

interface MareCardProps {
  row: BoardRow;
  /** In place of her next step. */
  note?: string;
  to?: Destination;
}

/** What the board says about a mare, in a row or in a table. */
export function useMareFacts() {
  const t = useTexts(TEXTS);
  const breeding = useBreedingWords();
  const { open } = useNavigate();
  const mayOpen = useMayOpen();
  return {
    state: breeding.state,
    last: ({ summary: { last } }: BoardRow) => ({
      when: breeding.when(last.at),
      // The summary leaves out a foaling's details, which `findings` would take for a missing outcome.
      what: (last.kind !== "foaling" && breeding.findings(last, true)) || breeding.kind(last),
    }),
    next: ({ next }: BoardRow) => next && { when: breeding.when(next.at), what: breeding.t(next.task) },
    pill: ({ urgency }: BoardRow): PillProps | undefined =>
      urgency && {
        label: t(urgency),
        icon: "alert-outline",
        tone: urgency === "twins" || urgency === "newbornWatch" ? "alarm" : "watch",
      },
    open: (row: BoardRow, to = nextEntry(row)) => open(...(mayOpen(to[0]) ? to : breedingTabOf(row.mare.id))),
  };
}

export const MareIcon = ({ mareId }: { mareId: string }) => <IconTile icon="horse-variant" tint={pastelOf(mareId)} />;

export const MareCard = ({ row, note, to }: MareCardProps) => {
  const facts = useMareFacts();
  const [last, next, pill] = [facts.last(row), facts.next(row), facts.pill(row)];
  // Before another ultrasound, what the last one found says more than the step's name.
  const isRescan = row.next?.task === "nextScan" && row.summary.last.kind === "cycle";
  return (
    <ListRow
      start={<MareIcon mareId={row.mare.id} />}
      title={row.mare.name}
      pill={pill ?? { label: facts.state(row), tone: "info" }}
      detail={note ?? (next ? dotted(next.when, isRescan ? last.what : next.what) : last.what)}
      detailLines={note ? 2 : 1}
      detailColour={row.due && !note ? "brand-deep" : undefined}
      end={<PendingMark entity="reproEvent" id={row.summary.last.id} />}
      onPress={() => facts.open(row, to)}
    />
  );
};
