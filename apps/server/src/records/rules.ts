import type { ServerSubject } from "../data/serverSubject";
import { refreshRings } from "./rings";
import { endSellersAccess } from "./sharedHorses";

export const recordsSubject: ServerSubject = {
  async beforeStoring(transaction) {
    await endSellersAccess(transaction);
    await refreshRings(transaction);
  },
};
