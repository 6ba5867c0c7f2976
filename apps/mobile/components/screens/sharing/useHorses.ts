import { sortBy } from "@equine/domain/common/lists";
import { fold } from "@equine/domain/common/search";
import { useRecords } from "@/hooks/useRecords";

/** By name. For owners, grooms and riders the device holds only the horses shared with them. */
export const useHorses = () => useRecords(async (read) => sortBy(await read.list("horse"), ({ name }) => fold(name)));
