import { accountsSubject } from "./accounts/rules";
import { billingSubject } from "./billing/rules";
import type { ServerSubject } from "./data/serverSubject";
import { directorySubject } from "./directory/rules";
import { documentsSubject } from "./documents/rules";
import { historySubject } from "./history/rules";
import { mediaSubject } from "./media/rules";
import { sharingSubject } from "./sharing/rules";
import { transferSubject } from "./transfer/rules";

/** Every subject that takes part in a change on the server. Steps of one kind run in this order. */
export const SERVER_SUBJECTS: readonly ServerSubject[] = [
  accountsSubject,
  mediaSubject,
  directorySubject,
  historySubject,
  billingSubject,
  documentsSubject,
  sharingSubject,
  transferSubject,
];
