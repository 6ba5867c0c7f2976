import { byId } from "@equine/domain/common/lists";
import { wallClock } from "@equine/domain/common/time";
import { readMedicine } from "@equine/domain/kit/products/medicine";
import { findBatch, movementsOfBatch } from "@equine/domain/kit/queries";
import { isReversible, signedQty, undoMovement } from "@equine/domain/kit/stock/stock";
import { dotted } from "@equine/domain/language/formats";
import type { Stored } from "@equine/domain/model/entities";
import { useState } from "react";
import { Button } from "@/components/commons/controls/Button";
import { TotalTile } from "@/components/commons/figures/TotalTile";
import { Heading } from "@/components/commons/Heading";
import { Screen } from "@/components/commons/layout/Screen";
import { ListRow } from "@/components/commons/lists/ListRow";
import { LongList } from "@/components/commons/lists/LongList";
import { PickerSheet } from "@/components/commons/lists/PickerSheet";
import { Missing } from "@/components/commons/Missing";
import { PendingMark } from "@/components/commons/PendingMark";
import { Row } from "@/components/commons/Row";
import { useClinic } from "@/context/clinic";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecordOptions } from "@/hooks/useRecordOptions";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";
import { useKitWording } from "../kitWording";
import { BATCH_ACTIONS, type BatchAction } from "./BatchFormScreen";
import { COUNT_TEXTS, CountSheet } from "./CountSheet";
import { ExpiryPill } from "./ExpiryPill";

const TEXTS = {
  ...BATCH_ACTIONS,
  correct: COUNT_TEXTS.correct,
  left: ["Quedan", "Left"],
  give: ["Dar a un caballo", "Give to a horse"],
  recall: ["¿Quién lo recibió?", "Who received it?"],
  movements: ["Movimientos", "Movements"],
  undo: ["Deshacer {{what}}", "Undo {{what}}"],
  undone: ["deshecho", "undone"],
} as const;

export const BatchScreen = ({ kitItemId }: { kitItemId: string }) => {
  const t = useTexts(TEXTS);
  const { format, value } = useWords();
  const wording = useKitWording();
  const { store, clinic } = useClinic();
  const { open } = useNavigate();
  const mayOpen = useMayOpen();
  const [sheet, setSheet] = useState<"count" | "horse">();
  const horseOptions = useRecordOptions("horse");
  const found = useRecords(
    async (read) => {
      const item = await findBatch(read, kitItemId);
      const movements = await movementsOfBatch(read, kitItemId);
      return {
        item,
        movements,
        medicine: item && (await readMedicine(read, item)),
        horses: byId(await read.list("horse")),
      };
    },
    [kitItemId],
  );
  if (!found?.item || !found.medicine) return <Missing loaded={found} />;
  const { item, medicine, movements, horses } = found;
  const undone = new Set(movements.map(({ reversesId }) => reversesId));
  const openForm = (action: BatchAction) => () => open("BatchForm", { kitItemId, action });

  const row = (movement: Stored<"kitMovement">) => {
    const { id, horseId = "", treatmentId, reason } = movement;
    const { day, time } = wallClock(movement.at, clinic.timeZone);
    const amount = `${signedQty(movement) > 0 ? "+" : "−"}${wording.amount(movement.qty, medicine.unit)}`;
    // A dose is undone from its treatment, so that its charge and prescription go with it.
    const mayUndo = isReversible(movement) && !undone.has(id) && !treatmentId;
    return (
      <ListRow
        title={dotted(value(reason), horses.get(horseId)?.name, undone.has(id) && t("undone"))}
        detail={dotted(
          `${format.day(day)} ${time}`,
          movement.supplier,
          movement.deliveryNote,
          movement.vehicle,
          movement.note,
        )}
        amount={amount}
        onPress={
          Boolean(treatmentId) &&
          !undone.has(id) &&
          mayOpen("Treatment") &&
          (() => open("Treatment", { horseId, treatmentId: treatmentId! }))
        }
        end={
          <>
            <PendingMark entity="kitMovement" id={id} />
            {mayUndo && (
              <Button
                iconOnly
                kind="plain"
                icon="undo"
                label={t("undo", { what: amount })}
                onPress={() => store.save([undoMovement(movement)])}
              />
            )}
          </>
        }
      />
    );
  };
  const header = (
    <>
      <Row>
        <TotalTile label={t("left")} figure={wording.amount(item.qty, medicine.unit)} />
        <ExpiryPill item={item} />
      </Row>
      <Button kind="outline" label={t("correct")} onPress={() => setSheet("count")} />
      <Heading title={t("movements")} />
    </>
  );
  return (
    <Screen
      list
      title={medicine.name}
      subtitle={wording.batch(item)}
      menu={[
        { label: t("edit"), icon: "pencil-outline", onPress: openForm("edit") },
        {
          label: t("recall"),
          icon: "account-search-outline",
          onPress: () => open("KitReport", { kind: "recall", kitItemId }),
        },
        item.qty > 0 && { label: t("transfer_out"), icon: "swap-horizontal", onPress: openForm("transfer_out") },
        item.qty > 0 && { label: t("waste"), icon: "delete-outline", danger: true, onPress: openForm("waste") },
      ]}
      footer={mayOpen("GiveMedicine") && <Button icon="needle" label={t("give")} onPress={() => setSheet("horse")} />}
    >
      <LongList items={movements} keyOf={({ id }) => id} header={header} renderItem={row} />
      {sheet === "count" && <CountSheet item={item} onClose={() => setSheet(undefined)} />}
      {sheet === "horse" && (
        <PickerSheet
          {...horseOptions}
          title={t("give")}
          onPick={(horseId) => open("GiveMedicine", { horseId, kitItemId })}
          onClose={() => setSheet(undefined)}
        />
      )}
    </Screen>
  );
};
