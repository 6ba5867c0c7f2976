import type { Prescription } from "@equine/domain/kit/prescriptions/prescriptions";
import { type Caller, send } from "./http";

export const prescriptionCalls = {
  service: (caller: Caller) => send<{ configured: boolean }>("GET", "/prescriptions/service", caller),
  send: (caller: Caller, id: string) => send<Prescription>("POST", "/prescriptions", caller, { id }),
  poll: (caller: Caller, id: string) => send<Prescription>("GET", `/prescriptions/${id}`, caller),
};
