import type { ServerSubject } from "../data/serverSubject";
import { mendHorses } from "./mending";
import { followOwners } from "./sharedHorses";

export const directorySubject: ServerSubject = { beforeStoring: followOwners, afterUpgrade: mendHorses };
