import { addDays, type Day } from "../common/time";
import type { Stored } from "../model/entities";

export const dueDate = ({ lastDone, intervalDays }: Stored<"protocol">): Day => addDays(lastDone, intervalDays);
