import type { ServerSubject } from "../data/serverSubject";
import { refreshRings } from "./rings";

export const historySubject: ServerSubject = { beforeStoring: refreshRings };
