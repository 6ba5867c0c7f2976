import { byId, sortBy } from "@equine/domain/common/lists";
import { fold } from "@equine/domain/common/search";
import { mayWriteEntity } from "@equine/domain/model/access";
import { create } from "@equine/domain/model/writes";
import type { PickerSheetProps } from "@/components/commons/PickerSheet";
import { useClinic } from "@/context/clinic";
import { useRecords } from "./useRecords";

export type Nameable = "horse" | "client" | "yard";

/** The clinic's horses, clients or yards, for a picker. */
export function useRecordOptions(entity: Nameable): Pick<PickerSheetProps, "options" | "onCreate"> {
  const { store, viewer } = useClinic();
  const options = useRecords(
    async (read) => {
      const clients = byId(await read.list("client"));
      return sortBy(await read.list(entity), ({ name }) => fold(name)).map((record) => ({
        id: record.id,
        title: record.name,
        detail:
          "clientId" in record
            ? clients.get(record.clientId ?? "")?.name
            : "address" in record
              ? record.address
              : undefined,
      }));
    },
    [entity],
  );
  const onCreate = async (name: string) => {
    const write = create(entity, { name });
    await store.save([write]);
    return write.payload.id;
  };
  return { options, onCreate: entity !== "horse" && mayWriteEntity(viewer, entity) ? onCreate : undefined };
}
