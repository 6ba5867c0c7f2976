import { SubsectionScreen } from "@/components/commons/layout/SubsectionScreen";
import { byId } from "@equine/domain/common/lists";
import { wordFor } from "@equine/domain/registry/vocabulary";
import {
  currentSeason,
  cyclesOfSeason,
  figuresBy,
  figuresOf,
  percentOf,
  quotientOf,
  type Ratio,
} from "@equine/domain/reproduction/reports/figures";
import { useState } from "react";
import { View } from "react-native";
import { Card } from "@/components/commons/Card";
import { Button } from "@/components/commons/controls/Button";
import { Segmented } from "@/components/commons/controls/Segmented";
import { EmptyState } from "@/components/commons/EmptyState";
import { Fact } from "@/components/commons/Fact";
import { StackedBar } from "@/components/commons/figures/StackedBar";
import { Columns } from "@/components/commons/layout/Columns";
import { Row } from "@/components/commons/Row";
import { Text } from "@/components/commons/Text";
import { COLOURS } from "@/constants/theme";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";

const TEXTS = {
  title: ["Temporada", "Season"],
  year: ["Temporada {{year}}", "Season {{year}}"],
  earlier: ["Temporada anterior", "Earlier season"],
  later: ["Temporada siguiente", "Later season"],
  whole: ["Toda la temporada", "The whole season"],
  by: ["Desglose", "Breakdown"],
  stallion: ["Semental", "Stallion"],
  method: ["Método", "Method"],
  yard: ["Cuadra", "Yard"],
  unknown: ["Sin determinar", "Not known"],
  perCycle: ["Gestación por ciclo", "Pregnancy per cycle"],
  firstCycle: ["Al primer ciclo", "On the first cycle"],
  season: ["Yeguas gestantes", "Mares in foal"],
  loss: ["Pérdidas", "Losses"],
  liveFoal: ["Potro vivo", "Live foal"],
  recovery: ["Lavados con embrión", "Flushes with an embryo"],
  transfers: ["Transferencias logradas", "Transfers that held"],
  cyclesPerPregnancy: ["Ciclos por gestación", "Cycles per pregnancy"],
  pending: ["Ciclos sin diagnóstico", "Cycles awaiting diagnosis"],
  carrying: ["Aún sin parir", "Still to foal"],
  empty: ["No hay cubriciones en esta temporada. Prueba con otra.", "No mare was bred this season. Try another."],
} as const;

const RATES = ["perCycle", "firstCycle", "season", "loss", "liveFoal", "recovery", "transfers"] as const;
const VIEWS = ["stallion", "method", "yard"] as const;

const Figures = ({
  title,
  figures,
  whole,
}: {
  title: string;
  figures: ReturnType<typeof figuresOf>;
  whole?: boolean;
}) => {
  const t = useTexts(TEXTS);
  const { format } = useWords();
  const written = (value: number | undefined, unit: string, [part, of]: Ratio) =>
    value === undefined ? "—" : `${format.number(value)}${unit} (${part}/${of})`;
  return (
    <Card>
      <Text variant="heading">{title}</Text>
      {RATES.filter((rate) => whole || figures[rate][1] > 0).map((rate) => (
        <View key={rate} className="gap-1">
          <Fact label={t(rate)} value={written(percentOf(figures[rate]), " %", figures[rate])} />
          <StackedBar
            parts={[{ value: figures[rate][0], colour: COLOURS[rate === "loss" ? "alarm" : "good"] }]}
            outOf={figures[rate][1]}
          />
        </View>
      ))}
      <Fact
        label={t("cyclesPerPregnancy")}
        value={written(quotientOf(figures.cyclesPerPregnancy), "", figures.cyclesPerPregnancy)}
      />
      {(["pending", "carrying"] as const).map(
        (count) => figures[count] > 0 && <Fact key={count} label={t(count)} value={String(figures[count])} />,
      )}
    </Card>
  );
};

export const FiguresScreen = () => {
  const t = useTexts(TEXTS);
  const { language } = useWords();
  const today = useToday();
  const thisYear = Number(today.slice(0, 4));
  const [year, setYear] = useState(currentSeason(today));
  const [view, setView] = useState<(typeof VIEWS)[number]>("stallion");
  const cycles = useRecords((read) => cyclesOfSeason(read, year), [year]);
  const yards = useRecords(async (read) => byId(await read.list("yard")));
  const nameOf = ({ key = "", stallionName }: ReturnType<typeof figuresBy>[number]) =>
    (view === "yard" ? yards?.get(key)?.name : view === "method" ? wordFor("value", key, language) : stallionName) ||
    t("unknown");
  return (
    <SubsectionScreen title={t("title")}>
      <Row>
        <Button
          iconOnly
          kind="plain"
          repeats
          icon="chevron-left"
          label={t("earlier")}
          onPress={() => setYear(year - 1)}
        />
        <View className="flex-1 items-center">
          <Text variant="heading">{t("year", { year })}</Text>
        </View>
        <Button
          iconOnly
          kind="plain"
          repeats
          icon="chevron-right"
          label={t("later")}
          disabled={year >= thisYear}
          onPress={() => setYear(year + 1)}
        />
      </Row>
      {cycles?.length === 0 && <EmptyState picture="breeding" hint={t("empty")} />}
      {cycles && cycles.length > 0 && (
        <Columns>
          <Figures whole title={t("whole")} figures={figuresOf(cycles)} />
          <View className="gap-3">
            <Segmented
              label={t("by")}
              value={view}
              options={VIEWS.map((value) => ({ value, label: t(value) }))}
              onChange={setView}
            />
            {figuresBy(cycles, view).map((group) => (
              <Figures key={group.key ?? ""} title={nameOf(group)} figures={group.figures} />
            ))}
          </View>
        </Columns>
      )}
    </SubsectionScreen>
  );
};
