import { refuse } from "@equine/domain/common/refusal";
import type { ServerSubject } from "../data/serverSubject";

export const accountsSubject: ServerSubject = {
  // A thief may hold the device by now, so nothing that it sends is applied. It is kept for review, as any refused act is.
  checkOp: async (_op, _services, { disconnected }) => (disconnected ? refuse("device_disconnected") : undefined),
};
