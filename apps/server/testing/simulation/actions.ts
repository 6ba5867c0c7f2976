import * as billing from "./actions/billing";
import * as devices from "./actions/devices";
import * as directory from "./actions/directory";
import * as feeding from "./actions/feeding";
import * as kit from "./actions/kit";
import * as records from "./actions/records";
import * as reproduction from "./actions/reproduction";
import * as review from "./actions/review";
import * as schedule from "./actions/schedule";
import * as visits from "./actions/visits";

/** Every export of these files is an action: a function that is given a `Turn`. */
export const SUBJECTS = { billing, devices, directory, feeding, kit, records, reproduction, review, schedule, visits };
