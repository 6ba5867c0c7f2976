import { booksOf, expectedMoney, flowByMonth, incomeByService } from "@equine/domain/billing/books/books";
import { debtorsByAge } from "@equine/domain/billing/payments/debtors";
import { byId } from "@equine/domain/common/lists";
import { addDays, addMonths, monthOf } from "@equine/domain/common/time";
import { dotted } from "@equine/domain/language/formats";
import { useState } from "react";
import { ScrollView, View } from "react-native";
import { Card } from "@/components/commons/Card";
import { MonthStepper } from "@/components/commons/dates/MonthStepper";
import { Fact } from "@/components/commons/Fact";
import { StackedBar } from "@/components/commons/figures/StackedBar";
import { Heading } from "@/components/commons/Heading";
import { SubsectionScreen } from "@/components/commons/layout/SubsectionScreen";
import { ListRow } from "@/components/commons/lists/ListRow";
import { LongList } from "@/components/commons/lists/LongList";
import { Row } from "@/components/commons/Row";
import { Text } from "@/components/commons/Text";
import { COLOURS } from "@/constants/theme";
import { useClinic } from "@/context/clinic";
import { useIsWide } from "@/hooks/useIsWide";
import { useLayout } from "@/hooks/useLayout";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { ClientInitials } from "../overview/clientColumn";
import { AgeingBar } from "./AgeingBar";
import { FLOW_COLOURS, FLOW_TEXTS, FlowChart, FLOWS } from "./FlowChart";

const TEXTS = {
  ...FLOW_TEXTS,
  title: ["Tesorería", "Cash flow"],
  expected: ["Ingresos previstos", "Expected income"],
  overdue: ["Facturas vencidas", "Overdue invoices"],
  notDue: ["Facturas en plazo", "Invoices not yet due"],
  unbilled: ["Trabajo sin facturar", "Unbilled work"],
  quoted: ["Presupuestos aprobados", "Approved quotes"],
  services: ["Ingresos por servicio", "Income by service"],
  beforeTax: ["{{month}}, sin impuestos", "{{month}}, before tax"],
  debtors: ["Quién debe", "Who owes"],

  invoices_one: ["1 factura", "1 invoice"],
  invoices_other: ["{{count}} facturas", "{{count}} invoices"],
  unnumbered: ["Pendiente de número", "Pending number"],
  days_one: ["1 día", "1 day"],
  days_other: ["{{count}} días", "{{count}} days"],
} as const;

const EXPECTED = [
  ["overdue", "alarm-deep"],
  ["notDue", "good"],
  ["unbilled", "sky"],
  ["quoted", "watch"],
] as const;

const monthsFrom = (first: string, count: number) => ({ from: first, to: addDays(addMonths(first, count), -1) });

/** The chosen month, among its neighbours in the chart, and its income by service. */
const Takings = () => {
  const t = useTexts(TEXTS);
  const { format } = useWords();
  const { timeZone } = useClinic().clinic;
  // As many as leave each month wide enough for a thumb.
  const count = useIsWide() ? 6 : 5;
  const current = `${monthOf(useToday())}-01`;
  const [{ chosen, last }, setView] = useState({ chosen: current, last: current });
  const first = addMonths(last, 1 - count);
  const period = monthsFrom(first, count);
  const choose = (month: string) =>
    setView({ chosen: month, last: month > last ? month : month < first ? addMonths(month, count - 1) : last });
  const months = useRecords(async (read) => flowByMonth(await booksOf(read, period, timeZone), period), [first, count]);
  const services = useRecords(
    async (read) => incomeByService(await booksOf(read, monthsFrom(chosen, 1), timeZone)),
    [chosen],
  );
  const flow = months?.find(({ month }) => month === monthOf(chosen));

  return (
    <>
      <Card>
        <MonthStepper value={chosen} onChange={choose} />
        <Row>
          {FLOWS.map((name) => (
            <View key={name} className="flex-1 border-l-8 pl-2.5" style={{ borderColor: FLOW_COLOURS[name] }}>
              <Text variant="caption">{t(name)}</Text>
              <Text variant="heading">{flow ? format.money(flow[name]) : " "}</Text>
            </View>
          ))}
        </Row>
        {months && <FlowChart months={months} chosen={monthOf(chosen)} onChoose={(month) => choose(`${month}-01`)} />}
      </Card>
      {services?.[0] && (
        <Card>
          <Heading title={t("services")} />
          <Text variant="caption">{t("beforeTax", { month: format.month(chosen) })}</Text>
          {services.map(({ name, amount }) => (
            <View key={name} className="gap-1">
              <Fact label={name} value={format.money(amount)} />
              <StackedBar
                parts={[{ value: Number(amount), colour: COLOURS.sky }]}
                outOf={Number(services[0]?.amount)}
              />
            </View>
          ))}
        </Card>
      )}
    </>
  );
};

export const CashFlowScreen = () => {
  const t = useTexts(TEXTS);
  const { format, entity } = useWords();
  const { open } = useNavigate();
  const today = useToday();
  const owed = useRecords(
    async (read) => ({
      ...(await debtorsByAge(read, today)),
      expected: await expectedMoney(read, today),
      clients: byId(await read.list("client")),
    }),
    [today],
  );
  const isDesk = useLayout() === "desk";
  const header = (
    <>
      {!isDesk && <Takings />}
      {owed && (
        <Card>
          <Fact strong label={t("expected")} value={format.money(owed.expected.total)} />
          <StackedBar
            parts={EXPECTED.map(([name, colour]) => ({
              label: t(name),
              figure: format.money(owed.expected[name]),
              value: Number(owed.expected[name]),
              colour: COLOURS[colour],
            }))}
          />
        </Card>
      )}
      {owed?.debtors[0] && (
        <Card>
          <Fact strong label={t("debtors")} value={format.money(owed.total)} />
          <AgeingBar bands={owed.bands} />
        </Card>
      )}
    </>
  );
  return (
    <SubsectionScreen list title={t("title")}>
      <View className="flex-1 flex-row">
        {isDesk && (
          <ScrollView className="flex-1" contentContainerClassName="gap-2.5 pb-6 pl-4">
            <Takings />
          </ScrollView>
        )}
        <View className="flex-1">
          <LongList
            header={header}
            items={owed?.debtors}
            keyOf={({ clientId }) => clientId}
            renderItem={({ clientId, invoices, opening, unnumbered, total, days }) => (
              <ListRow
                start={<ClientInitials clientId={clientId} name={owed?.clients.get(clientId)?.name ?? ""} />}
                title={owed?.clients.get(clientId)?.name ?? ""}
                detail={dotted(
                  invoices.length > 0 && dotted(t("invoices", { count: invoices.length }), t("days", { count: days })),
                  opening.length > 0 && entity("openingDebt"),
                  unnumbered !== "0.00" && t("unnumbered"),
                )}
                amount={format.money(total)}
                onPress={() => open("ClientAccount", { clientId })}
              />
            )}
          />
        </View>
      </View>
    </SubsectionScreen>
  );
};
