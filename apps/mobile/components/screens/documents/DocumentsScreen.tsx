import { Listing } from "@/components/commons/table/Listing";
import { useIsWide } from "@/hooks/useIsWide";
import { monthOf } from "@equine/domain/common/time";
import { signedDocumentsOfMonth, unsignedDocuments } from "@equine/domain/documents/queries";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/commons/controls/Button";
import { FilterMenu } from "@/components/commons/controls/FilterMenu";
import { MonthStepper } from "@/components/commons/dates/MonthStepper";
import { EmptyState } from "@/components/commons/EmptyState";
import { Screen } from "@/components/commons/layout/Screen";
import { PickerSheet } from "@/components/commons/lists/PickerSheet";
import { Row } from "@/components/commons/Row";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecordOptions } from "@/hooks/useRecordOptions";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { DocumentRow, useDocumentColumns } from "./DocumentRow";

const TEXTS = {
  title: ["Documentos", "Documents"],
  all: ["Todos", "All"],
  add: ["Nuevo documento", "New document"],
  empty: [
    "No hay documentos aquí. Prueba otro mes u otro estado, o haz uno nuevo.",
    "No documents here. Try another month or status, or make a new one.",
  ],
} as const;

const STATUSES = ["draft", "to_sign", "signed", "revoked"] as const;

export const DocumentsScreen = () => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { open } = useNavigate();
  const today = useToday();
  const [month, setMonth] = useState(`${monthOf(today)}-01`);
  const [status, setStatus] = useState<"all" | (typeof STATUSES)[number]>("all");
  const [choosing, setChoosing] = useState(false);
  const horses = useRecordOptions("horse");
  // Unsigned documents still need action, so they are listed in every month.
  const rows = useRecords(
    async (read) => [...(await unsignedDocuments(read)), ...(await signedDocumentsOfMonth(read, month))],
    [month],
  );
  const options = [
    { value: "all" as const, label: t("all") },
    ...STATUSES.map((value) => ({ value, label: words.value(value) })),
  ];
  const isWide = useIsWide();
  const columns = useDocumentColumns();
  const add = <Button icon="plus" label={t("add")} onPress={() => setChoosing(true)} />;
  return (
    <Screen
      list
      width="whole"
      title={t("title")}
      actions={isWide && <View className="py-2 pr-3">{add}</View>}
      footer={!isWide && add}
    >
      <Listing
        label={t("title")}
        rows={rows?.filter(({ record }) => status === "all" || record.status === status)}
        keyOf={({ record }) => record.id}
        columns={columns}
        onOpen={({ record }) => open("Document", { horseId: record.horseId, documentId: record.id })}
        renderRow={(row) => <DocumentRow {...row} />}
        empty={<EmptyState hint={t("empty")} />}
        controls={
          <Row>
            <FilterMenu label={words.field("status")} options={options} value={status} onChange={setStatus} />
            <View className="shrink grow">
              {status !== "draft" && status !== "to_sign" && <MonthStepper value={month} onChange={setMonth} />}
            </View>
          </Row>
        }
      />
      {choosing && (
        <PickerSheet
          {...horses}
          title={words.entity("horse")}
          onPick={(horseId) => open("DocumentForm", { horseId })}
          onClose={() => setChoosing(false)}
        />
      )}
    </Screen>
  );
};
