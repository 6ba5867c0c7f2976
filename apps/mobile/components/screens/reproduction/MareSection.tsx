import { sortBy, unique } from "@equine/domain/common/lists";
import { dayOf } from "@equine/domain/common/time";
import type { Stored } from "@equine/domain/model/entities";
import { horseGroup } from "@equine/domain/model/groups";
import type { BoardRow } from "@equine/domain/reproduction/board";
import {
  type Cycle,
  cyclesOf,
  eventsOfMare,
  foalingWindow,
  lengthOf,
  nextHeat,
  ovulationWindow,
  type ReproEvent,
  seasonOf,
} from "@equine/domain/reproduction/cycles";
import { isHourCheck } from "@equine/domain/reproduction/plan";
import { breedingReport } from "@equine/domain/reproduction/report";
import { Fragment, useState } from "react";
import { Button } from "@/components/commons/Button";
import { Card } from "@/components/commons/Card";
import { Choice } from "@/components/commons/Choice";
import { Fact } from "@/components/commons/Fact";
import { Heading } from "@/components/commons/Heading";
import { Notice } from "@/components/commons/Notice";
import { Text } from "@/components/commons/Text";
import { useClinic } from "@/context/clinic";
import type { Destination } from "@/hooks/useNavigate";
import { useDayName } from "@/hooks/useDayName";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { sharePaper } from "@/services/papers";
import { ActionChips } from "./ActionChips";
import { EmbryoRow } from "./EmbryoRow";
import { EventRow } from "./EventRow";
import { OrderRow } from "./OrderRow";
import { OvulationNotice } from "./OvulationNotice";
import { numbered, useBreedingWords, useMareRow } from "./useBreeding";

const TEXTS = {
  nothing: ["Aún no tiene registros de cría.", "She has no breeding records yet."],
  due: ["Parto previsto", "Foaling due"],
  window: ["Ventana", "Window"],
  lengths: ["Gestaciones anteriores (días)", "Earlier gestations (days)"],
  nextHeat: ["Próximo celo", "Next heat"],
  nextOvulation: ["Próxima ovulación", "Next ovulation"],
  twoOvulations: ["Dos ovulaciones: riesgo de gemelos.", "Two ovulations: twins are possible."],
  season: ["Temporada", "Season"],
  history: ["Ciclos", "Cycles"],
  ovulation: ["Ovulación {{side}}: {{when}}", "Ovulation {{side}}: {{when}}"],
  order: ["Pedir semen", "Order semen"],
  addEmbryo: ["Embrión de laboratorio", "Laboratory embryo"],
  report: ["Informe reproductivo", "Breeding report"],
} as const;

const Standing = ({ row, cycles }: { row: BoardRow; cycles: Cycle[] }) => {
  const t = useTexts(TEXTS);
  const { format } = useWords();
  const words = useBreedingWords();
  const dayName = useDayName();
  const { timeZone } = useClinic().clinic;
  const { phase, summary } = row;
  const due = foalingWindow(summary.since);
  const lengths = cycles.flatMap((cycle) => (cycle.outcome === "foaled" ? (lengthOf(cycle, timeZone) ?? []) : []));
  const steps = summary.steps.filter(({ open, task }) => open && !isHourCheck(task) && !task.startsWith("foaling"));
  return (
    <Card>
      <Text variant="heading">{words.state(row)}</Text>
      {phase === "pregnant" && (
        <>
          <Fact label={t("due")} value={format.day(due.expected)} />
          <Fact label={t("window")} value={`${format.dayAndMonth(due.from)} – ${format.dayAndMonth(due.to)}`} />
          <Fact label={t("lengths")} value={lengths.join(", ")} />
        </>
      )}
      {phase === "dioestrus" && (
        <>
          <Fact label={t("nextHeat")} value={dayName(nextHeat(summary.since).heat)} />
          <Fact label={t("nextOvulation")} value={dayName(nextHeat(summary.since).ovulation)} />
        </>
      )}
      {summary.inducedAt && row.urgency === "ovulating" && (
        <OvulationNotice window={ovulationWindow(summary.inducedAt)} />
      )}
      {summary.twoOvulations && <Notice tone="watch" text={t("twoOvulations")} />}
      {sortBy(steps, ({ at }) => at).map(({ id, task, at }) => (
        <Fact key={id} label={words.t(task)} value={dayName(dayOf(at, timeZone))} />
      ))}
    </Card>
  );
};

const History = ({ cycles }: { cycles: Cycle[] }) => {
  const t = useTexts(TEXTS);
  const words = useBreedingWords();
  const { timeZone } = useClinic().clinic;
  const seasons = unique(cycles.map(seasonOf)).reverse();
  const [chosen, setChosen] = useState<number>();
  const season = chosen ?? seasons[0];
  return (
    <>
      <Heading title={`${t("history")} ${season}`} />
      {seasons.length > 1 && (
        <Choice label={t("season")} value={season} options={numbered(seasons)} onChange={setChosen} />
      )}
      {cycles
        .filter((cycle) => seasonOf(cycle) === season)
        .reverse()
        .map((cycle) => (
          <Fragment key={cycle.events[0].id}>
            <Text variant="strong">{words.outcome(cycle, timeZone)}</Text>
            {cycle.ovulations.map(({ side, after, seenAt }, at) => (
              <Text key={at} variant="caption">
                {t("ovulation", {
                  side: words.t(side),
                  when: [after, seenAt].flatMap((end) => (end ? words.when(end) : [])).join(" – "),
                })}
              </Text>
            ))}
            {[...cycle.events].reverse().map((event) => (
              <EventRow key={event.id} record={event} />
            ))}
          </Fragment>
        ))}
    </>
  );
};

export const MareSection = ({ mare }: { mare: Stored<"horse"> }) => {
  const t = useTexts(TEXTS);
  const { language } = useWords();
  const words = useBreedingWords();
  const { clinic, transport } = useClinic();
  const today = useToday();
  const row = useMareRow(mare);
  const horseId = mare.id;
  const found = useRecords(
    async (read) => ({
      cycles: cyclesOf(await eventsOfMare(read, horseId)),
      embryos: await read.list("embryo", horseGroup(horseId)),
      orders: await read.list("semenOrder", horseGroup(horseId)),
      owner: await read.get("client", mare.clientId ?? ""),
    }),
    [horseId],
  );
  if (!found) return null;
  const { cycles, embryos, orders, owner } = found;
  const entry = (kind: ReproEvent["kind"]): [string, Destination] => [
    words.kind({ kind }),
    ["BreedingEntry", { horseId, kind }],
  ];
  const isPregnant = row?.phase === "pregnant";
  const report = () => sharePaper(breedingReport(clinic, mare, cycles, today, owner?.language ?? language), transport);
  return (
    <>
      <ActionChips
        actions={
          isPregnant
            ? (["pregnancyCheck", "foaling", "loss"] as const).map(entry)
            : [
                ...(["cycle", "insemination", "pregnancyCheck", "foaling", "flush", "transfer"] as const).map(entry),
                [t("order"), ["SemenOrderForm", { horseId }]],
                [t("addEmbryo"), ["EmbryoForm", { horseId }]],
              ]
        }
      />
      {row ? <Standing row={row} cycles={cycles} /> : <Notice text={t("nothing")} />}
      {orders
        .filter(({ status }) => status !== "semen_used" && status !== "cancelled")
        .map((order) => (
          <OrderRow key={order.id} order={order} />
        ))}
      {embryos.map((embryo) => (
        <EmbryoRow key={embryo.id} embryo={embryo} />
      ))}
      {cycles.length > 0 && (
        <>
          <History cycles={cycles} />
          <Button kind="outline" icon="file-document-outline" label={t("report")} onPress={report} />
        </>
      )}
    </>
  );
};
