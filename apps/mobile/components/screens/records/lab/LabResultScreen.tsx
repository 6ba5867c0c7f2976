import { dayOf } from "@equine/domain/common/time";
import { outOfRange } from "@equine/domain/records/alerts";
import { analyteName } from "@equine/domain/records/lab/analytes";
import { type Measured, trendOf, writtenRange, writtenValue } from "@equine/domain/records/lab/lab";
import { labResultsOfHorse } from "@equine/domain/records/queries";
import { useState } from "react";
import { Card } from "@/components/commons/Card";
import { Fact } from "@/components/commons/Fact";
import { Icon } from "@/components/commons/Icon";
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
import { TrendChart } from "./TrendChart";

const TEXTS = { trend: ["Evolución de {{name}}", "{{name}} over time"] } as const;

const TrendSheet = ({ horseId, of, onClose }: { horseId: string; of: Measured; onClose(): void }) => {
  const { language, format } = useWords();
  const { timeZone } = useClinic().clinic;
  const title = useTexts(TEXTS)("trend", { name: analyteName(of.analyte, language) });
  const trend = trendOf(useRecords((read) => labResultsOfHorse(read, horseId), [horseId]) ?? [], of);
  return (
    <Sheet title={title} onClose={onClose}>
      <Card>
        {trend.length > 0 && <TrendChart trend={trend} label={title} />}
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
                tint={outOfRange(value) ? "alarm-wash" : "white"}
                end={
                  <>
                    <Text variant="heading" colour={outOfRange(value) ? "alarm" : "ink"}>
                      {writtenValue(value, language)}
                    </Text>
                    <Icon name="chart-line" size={20} />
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
