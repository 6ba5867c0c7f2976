import { monthOf } from "@equine/domain/common/time";
import { signedDocumentsOfMonth, unsignedDocuments } from "@equine/domain/documents/queries";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/commons/controls/Button";
import { FilterMenu } from "@/components/commons/controls/FilterMenu";
import { MonthStepper } from "@/components/commons/dates/MonthStepper";
import { EmptyState } from "@/components/commons/EmptyState";
import { Screen } from "@/components/commons/layout/Screen";
import { LongList } from "@/components/commons/lists/LongList";
import { PickerSheet } from "@/components/commons/lists/PickerSheet";
import { Row } from "@/components/commons/Row";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecordOptions } from "@/hooks/useRecordOptions";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { DocumentRow } from "./DocumentRow";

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
  return (
    <Screen list title={t("title")} footer={<Button icon="plus" label={t("add")} onPress={() => setChoosing(true)} />}>
      <LongList
        items={rows?.filter(({ record }) => status === "all" || record.status === status)}
        keyOf={({ record }) => record.id}
        renderItem={(row) => <DocumentRow {...row} />}
        empty={<EmptyState hint={t("empty")} />}
        header={
          <>
            <Row>
              <FilterMenu label={words.field("status")} options={options} value={status} onChange={setStatus} />
              <View className="flex-1">
                {status !== "draft" && status !== "to_sign" && <MonthStepper value={month} onChange={setMonth} />}
              </View>
            </Row>
          </>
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
