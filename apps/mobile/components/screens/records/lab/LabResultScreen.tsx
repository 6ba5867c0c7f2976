import { dayOf } from "@equine/domain/common/time";
import { dotted } from "@equine/domain/language/formats";
import { outOfRange } from "@equine/domain/records/alerts";
import { analyteName } from "@equine/domain/records/lab/analytes";
import { type Measured, trendOf, typedValue, writtenRange, writtenValue } from "@equine/domain/records/lab/lab";
import { labResultsOfHorse } from "@equine/domain/records/queries";
import { useState } from "react";
import { View } from "react-native";
import { Card } from "@/components/commons/Card";
import { Fact } from "@/components/commons/Fact";
import { RangeBar } from "@/components/commons/figures/RangeBar";
import { Trend } from "@/components/commons/figures/Trend";
import { Sheet } from "@/components/commons/layout/Sheet";
import { ListRow } from "@/components/commons/lists/ListRow";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { Text } from "@/components/commons/Text";
import { useClinic } from "@/context/clinic";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";
import { Closing } from "../entries/Closing";
import { EntryScreen } from "../entries/EntryScreen";
import type { EntryParams } from "../entries/WithEntry";
import { FoalCaution } from "./FoalCaution";

const TEXTS = { trend: ["Evolución de {{name}}", "{{name}} over time"] } as const;

const TrendSheet = ({ horseId, of, onClose }: { horseId: string; of: Measured; onClose(): void }) => {
  const { language, format } = useWords();
  const { timeZone } = useClinic().clinic;
  const title = useTexts(TEXTS)("trend", { name: analyteName(of.analyte, language) });
  const trend = trendOf(useRecords((read) => labResultsOfHorse(read, horseId), [horseId]) ?? [], of);
  return (
    <Sheet title={title} onClose={onClose}>
      {trend.length > 0 && (
        <Trend
          title={dotted(analyteName(of.analyte, language), of.unit)}
          band={trend.at(-1)}
          points={trend.map((point) => ({
            label: format.dayAndMonth(dayOf(point.at, timeZone)),
            value: point.value,
            text: typedValue(point, language),
            flagged: Boolean(outOfRange(point)),
          }))}
        />
      )}
      <Card>
        {[...trend].reverse().map((point, index) => (
          <Fact
            key={index}
            label={format.day(dayOf(point.at, timeZone))}
            value={`${writtenValue(point, language)} ${point.unit ?? ""}`}
          />
        ))}
      </Card>
    </Sheet>
  );
};

export const LabResultScreen = (params: Required<EntryParams>) => {
  const { language } = useWords();
  const [charted, setCharted] = useState<Measured>();
  return (
    <EntryScreen
      entity="labResult"
      {...params}
      footer={(result, mayWrite) =>
        result.values.some(outOfRange) &&
        (mayWrite || result.closedAt) && <Closing entity="labResult" record={result} />
      }
    >
      {({ values, at }, horse) => (
        <>
          <FoalCaution horse={horse} day={at} />
          <RowGroup>
            {values.map((value, index) => (
              <ListRow
                key={index}
                title={analyteName(value.analyte, language)}
                detail={writtenRange(value, language)}
                end={
                  <>
                    <View className="w-1/4">
                      {(value.low ?? value.high) !== undefined && (
                        <RangeBar
                          value={value.value}
                          low={value.low}
                          high={value.high}
                          flagged={Boolean(outOfRange(value))}
                        />
                      )}
                    </View>
                    <Text
                      variant="figure"
                      colour={outOfRange(value) ? "alarm-deep" : "ink"}
                      className="min-w-16 text-right"
                    >
                      {writtenValue(value, language)}
                    </Text>
                  </>
                }
                onPress={() => setCharted(value)}
              />
            ))}
          </RowGroup>
          {charted && <TrendSheet horseId={horse.id} of={charted} onClose={() => setCharted(undefined)} />}
        </>
      )}
    </EntryScreen>
  );
};
