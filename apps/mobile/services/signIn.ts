import { reportError, reporting } from "@equine/sync/reporting";
import { accountCalls } from "@/api/accountCalls";
import { whenTokenIsRefused } from "@/api/http";
import { usePreferences } from "@/context/preferences";
import { useSession } from "@/context/session";
import { closeClinics, type Erasing, openClinics } from "./clinics";
import { startFailureOf } from "./diagnostics/startFailure";
import { eraseCopies } from "./files/localFiles";
import { keepRemindersOf } from "./reminders/reminders";
import { tokenVault } from "./tokenVault";

/** Clears what the system holds for the other clinics. A failure must not keep the user signed in. */
const forgetAllBut = (clinicIds: readonly string[]) =>
  Promise.all([
    keepRemindersOf(clinicIds).catch(reporting("clearing reminders")),
    eraseCopies().catch(reporting("erasing copies")),
  ]);

/** Several calls are refused at once when a session ends, and only the first may act on it. */
let leavingToken: string | undefined;

async function leave(erase: Erasing): Promise<void> {
  const { caller } = useSession.getState();
  const userId = usePreferences.getState().account?.id;
  const expired = erase === "nothing";
  leavingToken = caller?.token;
  await closeClinics({ erase });
  // Not on expiry, which at night would silence a foal's checks.
  if (!expired) await forgetAllBut([]);
  // Another tab may have signed in again already.
  if (userId && (await tokenVault.read(userId)) === caller?.token) await tokenVault.forget(userId);
  if (erase === "copyAndHandIn" || erase === "everything")
    usePreferences.setState({ account: undefined, clinics: [], activeClinicId: undefined, removedFrom: undefined });
  const disconnected = erase === "copyAndHandIn";
  useSession.setState({ phase: "signedOut", expired, disconnected, caller: undefined, clinics: {}, statuses: {} });
  if (caller && (erase === "copy" || disconnected)) await accountCalls.signOut(caller).catch(reporting("signing out"));
}

whenTokenIsRefused((token, reason) => {
  if (useSession.getState().caller?.token !== token || token === leavingToken) return;
  const erase =
    reason === "account_deleted" ? "everything" : reason === "device_disconnected" ? "copyAndHandIn" : "nothing";
  leave(erase).catch(reporting("ending a session"));
});

// A clinic that the user has left, or that was another user's, leaves nothing behind.
usePreferences.subscribe(({ clinics }, before) => {
  const kept = clinics.map(({ clinicId }) => clinicId);
  if (before.clinics.some(({ clinicId }) => !kept.includes(clinicId))) void forgetAllBut(kept);
});

/** Picks up where the last run left off, with no network. After a failure it can be called again. */
export async function resumeSession(): Promise<void> {
  try {
    await closeClinics({ erase: "nothing" });
    await usePreferences.persist.rehydrate();
    const { account, clinics } = usePreferences.getState();
    const token = account && (await tokenVault.read(account.id));
    if (!token) return useSession.setState({ phase: "signedOut", startFailure: undefined });
    useSession.setState({ caller: { token } });
    await openClinics(account.id, token, clinics);
    useSession.setState(({ caller }) => ({ phase: caller ? "signedIn" : "signedOut", startFailure: undefined }));
  } catch (error) {
    reportError(error, "starting");
    useSession.setState({ startFailure: startFailureOf(error) });
  }
}

export async function beginSession({ token }: { token: string }): Promise<void> {
  const caller = { token };
  const [account, listed] = await Promise.all([accountCalls.account(caller), accountCalls.memberships(caller)]);
  await closeClinics({ erase: "nothing" });
  await tokenVault.keep(account.id, token);
  const isSameUser = usePreferences.getState().account?.id === account.id;
  usePreferences.setState({
    account,
    ...(!isSameUser && { clinics: [], activeClinicId: undefined, removedFrom: undefined }),
  });
  await openClinics(account.id, token, listed);
  useSession.setState({ phase: "signedIn", expired: false, disconnected: false, caller });
}

/** Works offline too, but then the token stays valid until it is revoked from another device. */
export const signOut = (): Promise<void> => leave("copy");

/** Once the server has deleted the account, nothing of it stays on this device. */
export const forgetAccount = (): Promise<void> => leave("everything");
