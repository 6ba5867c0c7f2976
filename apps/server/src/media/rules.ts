import type { ServerSubject } from "../data/serverSubject";
import { requireReadableFiles } from "./access";

export const mediaSubject: ServerSubject = {
  async checkWrite([written], { db, clinicId, viewer }) {
    if (written) await requireReadableFiles(db, clinicId, viewer, written);
  },
};
