import type { Account, MembershipSummary, SignedInDevice } from "@equine/domain/team/requests";
import { type Caller, send } from "./http";

type Token = { token: string };

export const accountCalls = {
  register: (details: object) => send<Token>("POST", "/auth/register", undefined, details),
  signIn: (credentials: object) => send<Token>("POST", "/auth/login", undefined, credentials),
  signOut: (caller: Caller) => send("POST", "/auth/logout", caller, {}, { timeout: 4000 }),
  askRecovery: (request: object) =>
    send<{ delivery: "email" | "operator" }>("POST", "/auth/recovery", undefined, request),
  resetPassword: (reset: object) => send<Token>("POST", "/auth/recovery/confirm", undefined, reset),
  changePassword: (caller: Caller, change: object) => send("POST", "/me/password", caller, change),
  account: (caller: Caller) => send<Account>("GET", "/me", caller),
  correctDetails: (caller: Caller, details: object) => send("PUT", "/me", caller, details),
  memberships: (caller: Caller) => send<MembershipSummary[]>("GET", "/me/memberships", caller),
  devices: (caller: Caller) => send<SignedInDevice[]>("GET", "/me/devices", caller),
  signOutDevice: (caller: Caller, id: string) => send("DELETE", `/me/devices/${id}`, caller),
};
