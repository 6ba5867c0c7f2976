import type { ServerSubject } from "../data/serverSubject";
import { endSellersAccess } from "./sharedHorses";

export const directorySubject: ServerSubject = { beforeStoring: endSellersAccess };
