import type { ServerSubject } from "../data/serverSubject";
import { hasLapsed } from "./subscriptions";

export const sharingSubject: ServerSubject = { suspendsWrites: hasLapsed };
