import type { EntityName, Stored } from "@equine/domain/model/entities";
import { remove, restore } from "@equine/domain/model/writes";
import { useClinic } from "@/context/clinic";
import { showDone } from "@/services/toasts";
import { useNavigate } from "./useNavigate";

/** Deletes the record that a screen is about, leaves the screen, and offers to undo it in place of asking first. */
export function useDelete() {
  const { store } = useClinic();
  const { back } = useNavigate();
  return async <E extends EntityName>(entity: E, record: Stored<E>, done: string): Promise<void> => {
    await store.save([remove(entity, record)]);
    back();
    showDone(done, () => store.save([restore(entity, record)]));
  };
}
