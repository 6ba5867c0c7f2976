import { useIsWide } from "@/hooks/useIsWide";
import { Screen } from "@/components/commons/layout/Screen";
import { SubsectionScreen } from "@/components/commons/layout/SubsectionScreen";
import { stationeryOf } from "@equine/domain/billing/papers/paperParts";
import { unique } from "@equine/domain/common/lists";
import { Refusal } from "@equine/domain/common/refusal";
import { addDays } from "@equine/domain/common/time";
import { mayWriteEntity } from "@equine/domain/engine/access";
import { LAW } from "@equine/domain/kit/law";
import { prescriberId } from "@equine/domain/kit/prescriptions/prescriptions";
import { REPORTS } from "@equine/domain/kit/reports/byKind";
import { type ReportKind, reportPaper, reportQuery } from "@equine/domain/kit/reports/report";
import { parseForm } from "@equine/domain/model/parseForm";
import { separately, update } from "@equine/domain/model/writes";
import { safeFileName } from "@equine/domain/paper/paper";
import { workbookOf, XLSX_TYPE } from "@equine/domain/paper/spreadsheet";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/commons/controls/Button";
import { Segmented } from "@/components/commons/controls/Segmented";
import { EmptyState } from "@/components/commons/EmptyState";
import { DayField } from "@/components/commons/forms/DayField";
import { PickerField } from "@/components/commons/forms/PickerField";
import { LongList } from "@/components/commons/lists/LongList";
import { Notice } from "@/components/commons/Notice";
import { Row } from "@/components/commons/Row";
import { useClinic } from "@/context/clinic";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecordOptions } from "@/hooks/useRecordOptions";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { shareFile } from "@/services/files/localFiles";
import { sharePaper } from "@/services/files/papers";
import { showDone } from "@/services/toasts";
import { formOverValues } from "../formOverValues";
import { ReportEntry } from "./ReportEntry";

const TEXTS = {
  title: ["Informes", "Reports"],
  antibiotics: ["Antibióticos", "Antibiotics"],
  register: ["Cuadra", "Yard"],
  narcotics: ["Estupefacientes", "Narcotics"],
  empty: [
    "No hay nada en estas fechas. Prueba con un periodo más largo.",
    "There is nothing in these dates. Try a longer period.",
  ],
  nobody: ["Ningún caballo ha recibido este lote.", "No horse has received this batch."],
  noDni: ["PRESVET pide tu DNI.", "PRESVET asks for your DNI."],
  add: ["Ponerlo", "Add it"],
  noYard: ["Elige una cuadra para ver su registro de tratamientos.", "Choose a yard to see its treatment register."],
  sheet: ["Hoja de cálculo", "Spreadsheet"],
  mark_one: ["Marcar 1 receta como comunicada", "Mark 1 prescription as reported"],
  mark_other: ["Marcar {{count}} recetas como comunicadas", "Mark {{count}} prescriptions as reported"],
  marked: ["Marcado como comunicado.", "Marked as reported."],
} as const;

const PERIOD_KINDS = ["antibiotics", "register", "narcotics"] as const;

export const ReportScreen = (params: { kind?: ReportKind; kitItemId?: string; from?: string }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { language } = words;
  const { store, clinic, viewer, transport } = useClinic();
  const { open } = useNavigate();
  const mayOpen = useMayOpen();
  const today = useToday();
  const isWide = useIsWide();
  const { options: yards } = useRecordOptions("yard");
  const [kind, setKind] = useState(params.kind ?? "antibiotics");
  const [values, setValues] = useState({
    from: params.from ?? addDays(today, -LAW.reportWithinDays),
    to: today,
    yardId: "",
  });
  const form = formOverValues(values, setValues);
  const found = useRecords(
    async (read) => {
      try {
        const query = parseForm(reportQuery, { ...values, kitItemId: params.kitItemId, language });
        return { query, report: await REPORTS[kind](read, query) };
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        return { problem: error.problems[0] };
      }
    },
    [kind, language, params.kitItemId, ...Object.values(values)],
  );
  const { report, query = {}, problem } = found ?? {};
  const unreported = unique(report?.prescriptions ?? []).filter(({ reportedOn }) => !reportedOn);
  const lacksDni = useRecords(
    async (read) => !(await read.get("prescriber", prescriberId(clinic.id, viewer.userId)))?.taxId,
  );
  const paper = async () => reportPaper(report!, await stationeryOf(store, clinic), language);
  const sharePdf = async () => {
    const search = Object.entries<string>(query).map((pair) => pair.join("="));
    // The server's copy would lack what has not reached it yet.
    return sharePaper(
      await paper(),
      transport,
      store.state.unsent.length > 0 ? undefined : `/kit/reports/${kind}?${search.join("&")}`,
    );
  };
  const shareSheet = async () => {
    const bytes = await workbookOf([{ name: report!.title, rows: [report!.columns, ...report!.rows] }]);
    await shareFile({ bytes, type: XLSX_TYPE }, safeFileName(`${report!.title} ${report!.subject}`, "xlsx"));
  };
  const mark = async () => {
    await store.save(separately(unreported.map((each) => update("prescription", each, { reportedOn: today }))));
    const unmark = unreported.map((each) =>
      update("prescription", { ...each, reportedOn: today }, { reportedOn: null }),
    );
    showDone(t("marked"), () => store.save(separately(unmark)));
  };
  const header = (
    <>
      {kind !== "recall" && (
        <>
          <Segmented
            label={t("title")}
            value={kind}
            onChange={setKind}
            options={PERIOD_KINDS.map((value) => ({ value, label: t(value) }))}
          />
          {kind === "register" && <PickerField form={form} name="yardId" options={yards} />}
          <View className="max-w-[560px] flex-row gap-2.5">
            {(["from", "to"] as const).map((name) => (
              <View key={name} className="flex-1">
                <DayField form={form} name={name} />
              </View>
            ))}
          </View>
        </>
      )}
      {problem && (
        <Notice tone="watch" text={problem.field === "yardId" ? t("noYard") : words.problemWithField(problem)} />
      )}
      {report && <Notice text={report.note} />}
      {unreported.length > 0 && lacksDni && mayOpen("Prescriber") && (
        <Notice tone="watch" text={t("noDni")}>
          <Button kind="plain" label={t("add")} onPress={() => open("Prescriber")} />
        </Notice>
      )}
    </>
  );
  const footer = report && report.rows.length > 0 && (
    <View className={`gap-2 ${isWide ? "flex-row justify-end" : ""}`}>
      <Row>
        <Button grow={!isWide} kind="outline" icon="file-pdf-box" label="PDF" onPress={sharePdf} />
        <Button grow={!isWide} kind="outline" label={t("sheet")} onPress={shareSheet} />
      </Row>
      {unreported.length > 0 && mayWriteEntity(viewer, "prescription") && (
        <Button label={t("mark", { count: unreported.length })} onPress={mark} />
      )}
    </View>
  );
  // A recall is about one batch, and leads back to it.
  const Frame = kind === "recall" ? Screen : SubsectionScreen;
  return (
    <Frame list title={report?.title ?? t("title")} subtitle={report?.subject} footer={footer}>
      <LongList
        cards
        items={report?.rows.map((cells, at) => ({
          cells,
          prescription: report.prescriptions?.[at],
          key: `${kind}${at}`,
        }))}
        keyOf={({ key }) => key}
        header={header}
        renderItem={({ cells, prescription }) => (
          <ReportEntry columns={report?.columns ?? []} cells={cells} prescription={prescription} />
        )}
        empty={<EmptyState picture="kit" hint={t(kind === "recall" ? "nobody" : "empty")} />}
      />
    </Frame>
  );
};
