import { toInstant } from "@equine/domain/common/time";
import { SCHEMA_VERSION } from "@equine/domain/registry/entities";
import { Platform } from "react-native";
import { usePreferences } from "@/context/preferences";
import { useSession } from "@/context/session";
import { version } from "../../package.json";
import { shareFile } from "../files/localFiles";
import { loggedErrors } from "./errorLog";

/** Hands the user a file for whoever supports them. It names no person, clinic or record, and the app sends it nowhere. */
export async function shareDiagnostics(): Promise<void> {
  const now = toInstant(Date.now());
  const diagnostics = {
    at: now,
    version,
    schema: SCHEMA_VERSION,
    system: Platform.OS === "web" ? navigator.userAgent : `${Platform.OS} ${Platform.Version}`,
    language: usePreferences.getState().language,
    // A problem's parameters may quote a record, so only its code goes in.
    sync: Object.values(useSession.getState().statuses).map((status) => ({ ...status, problem: status.problem?.code })),
    errors: await loggedErrors(),
  };
  const bytes = new TextEncoder().encode(JSON.stringify(diagnostics, undefined, 2));
  await shareFile({ bytes, type: "text/plain" }, `equine-diagnostics-${now.slice(0, 10)}.txt`);
}
