import type { ServerSubject } from "../data/serverSubject";
import { requireReadableFiles } from "./access";

export const mediaSubject: ServerSubject = {
  async checkWrite([written], { db, clinicId, viewer }) {
    // A restored record is the server's own copy, whose files its user could see before it was deleted.
    if (written && !written.restored) await requireReadableFiles(db, clinicId, viewer, written);
  },
};
