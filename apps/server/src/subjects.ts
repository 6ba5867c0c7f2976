import { billingSubject } from "./billing/rules";
import type { ServerSubject } from "./data/serverSubject";
import { documentsSubject } from "./documents/rules";
import { mediaSubject } from "./media/rules";
import { recordsSubject } from "./records/rules";
import { sharingSubject } from "./sharing/rules";
import { transferSubject } from "./transfer/rules";

/** Every subject that takes part in a change on the server. Steps of one kind run in this order. */
export const SERVER_SUBJECTS: readonly ServerSubject[] = [
  mediaSubject,
  recordsSubject,
  billingSubject,
  documentsSubject,
  sharingSubject,
  transferSubject,
];
