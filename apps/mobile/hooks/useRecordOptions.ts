import { byId, sortBy } from "@equine/domain/common/lists";
import { fold } from "@equine/domain/common/search";
import { codesOf } from "@equine/domain/directory/directorySearch";
import { mayWriteEntity } from "@equine/domain/engine/access";
import { dotted } from "@equine/domain/language/formats";
import { create } from "@equine/domain/model/writes";
import type { PickerSheetProps } from "@/components/commons/lists/PickerSheet";
import { useClinic } from "@/context/clinic";
import { useRecords } from "./useRecords";
import { useWords } from "./useWords";

export type Nameable = "horse" | "client" | "yard";

/** The clinic's horses, clients or yards, for a picker. */
export function useRecordOptions(entity: Nameable): Pick<PickerSheetProps, "options" | "onCreate"> {
  const { store, viewer } = useClinic();
  const words = useWords();
  const options = useRecords(
    async (read) => {
      const clients = byId(await read.list("client"));
      return sortBy(await read.list(entity), ({ name }) => fold(name)).map((record) => ({
        id: record.id,
        title: record.name,
        codes: codesOf(record),
        detail:
          "status" in record
            ? dotted(record.status !== "active" && words.value(record.status), clients.get(record.clientId ?? "")?.name)
            : "address" in record
              ? record.address
              : undefined,
      }));
    },
    [entity, words.language],
  );
  const onCreate = async (name: string) => {
    const write = create(entity, { name });
    await store.save([write]);
    return write.payload.id;
  };
  return { options, onCreate: entity !== "horse" && mayWriteEntity(viewer, entity) ? onCreate : undefined };
}
