import { booksOf, periodRequest, quarterOf } from "@equine/domain/billing/books/books";
import { sumOf } from "@equine/domain/billing/totals";
import { sumMoney } from "@equine/domain/common/money";
import { parseOrRefuse } from "@equine/domain/common/refusal";
import { addMonths } from "@equine/domain/common/time";
import { View } from "react-native";
import { billingCalls } from "@/api/billingCalls";
import { Card } from "@/components/commons/Card";
import { Segmented } from "@/components/commons/controls/Segmented";
import { Fact } from "@/components/commons/Fact";
import { DayField } from "@/components/commons/forms/DayField";
import { SubmitButton } from "@/components/commons/forms/SubmitButton";
import { Columns } from "@/components/commons/layout/Columns";
import { SubsectionScreen } from "@/components/commons/layout/SubsectionScreen";
import { Text } from "@/components/commons/Text";
import { useClinic } from "@/context/clinic";
import { useForm } from "@/hooks/useForm";
import { useIsWide } from "@/hooks/useIsWide";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { shareFile } from "@/services/files/localFiles";

const TEXTS = {
  title: ["Para la gestoría", "For the accountant"],
  subtitle: ["Hoja de cálculo y facturas en PDF", "A spreadsheet and the invoices as PDFs"],
  quarter: ["Trimestre", "Quarter"],
  name: ["T{{number}} {{year}}", "Q{{number}} {{year}}"],
  invoices: ["Facturas, por fecha de operación", "Invoices, by date of operation"],
  download: ["Descargar el zip", "Download the zip"],
} as const;

export const AccountantScreen = () => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { money } = words.format;
  const { caller, clinic } = useClinic();
  const today = useToday();
  const quarters = [-6, -3, 0].map((months) => quarterOf(addMonths(today, months)));
  // A quarter is filed in the month after it ends.
  const { from, to } = quarterOf(addMonths(today, -1));
  const form = useForm({ from, to }, async (typed) => {
    const period = parseOrRefuse(periodRequest, typed);
    await shareFile(await billingCalls.books(caller, period, words.language), `${period.from}-${period.to}.zip`);
  });
  const period = periodRequest.safeParse(form.values).data;
  const books = useRecords(
    async (read) => period && booksOf(read, period, clinic.timeZone, "operation"),
    [JSON.stringify(period)],
  );
  const sum = (amountsOf: (invoice: NonNullable<typeof books>["invoices"][number]) => string[]) =>
    money(sumMoney(books?.invoices.flatMap(amountsOf) ?? []));

  const isWide = useIsWide();
  const download = <SubmitButton form={form} label={t("download")} />;
  return (
    <SubsectionScreen title={t("title")} subtitle={t("subtitle")} footer={!isWide && download}>
      <Columns>
        <View className="max-w-[552px] gap-3">
          <Segmented
            label={t("quarter")}
            value={quarters.find((quarter) => quarter.from === period?.from && quarter.to === period.to)?.from}
            options={quarters.map((quarter) => ({ value: quarter.from, label: t("name", quarter) }))}
            onChange={(first) => {
              form.set("from", first);
              form.set("to", quarterOf(first).to);
            }}
          />
          {books && (
            <Card>
              <Fact label={t("invoices")} value={String(books.invoices.length)} />
              <Fact label={words.field("base")} value={sum(({ base }) => [base])} />
              <Fact label={words.field("taxes")} value={sum(({ taxes }) => taxes.map(({ tax }) => tax))} />
              <Fact strong label={words.field("total")} value={sum(({ total }) => [total])} />
              <Fact label={words.field("withheld")} value={sum(({ withheld }) => (withheld ? [withheld] : []))} />
              <Fact label={words.field("paid")} value={money(sumOf(books.takings))} />
            </Card>
          )}
        </View>
        <View className="max-w-[552px] gap-3">
          <DayField form={form} name="from" />
          <DayField form={form} name="to" />
          {isWide && <Text variant="caption">{t("subtitle")}</Text>}
          {isWide && download}
        </View>
      </Columns>
    </SubsectionScreen>
  );
};
