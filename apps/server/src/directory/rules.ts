import type { ServerSubject } from "../data/serverSubject";
import { mendHorses } from "./mending";
import { endSellersAccess } from "./sharedHorses";

export const directorySubject: ServerSubject = { beforeStoring: endSellersAccess, afterUpgrade: mendHorses };
