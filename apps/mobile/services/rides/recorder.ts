import { newId } from "@equine/domain/common/ids";
import { MINUTE_MS } from "@equine/domain/common/time";
import { say } from "@equine/domain/language/phrases";
import { create } from "@equine/domain/model/writes";
import { motionReader } from "@equine/domain/sharing/rides/motion";
import { summarise } from "@equine/domain/sharing/rides/summary";
import type { ClinicStore } from "@equine/sync/clinicStore";
import { reportError } from "@equine/sync/reporting";
import { usePreferences } from "@/context/preferences";
import { useSession } from "@/context/session";
import { watchJolts } from "./jolts";
import { addSamples, endJournal, endOf, openJournal, type Recording, resetJournal, useJournal } from "./journal";
import { positions } from "./positions";

/** An app that was dead for longer than this was not recording a ride, whatever its journal says. */
const LONGEST_BREAK_MS = 10 * MINUTE_MS;

const NOTICE = {
  title: ["Grabando la ruta", "Recording the ride"],
  body: ["Abre la aplicación para terminarla.", "Open the app to finish it."],
} as const;

/** Set while the sensors run. */
let stopJolts: Promise<() => void> | undefined;

async function startSensors(): Promise<void> {
  const { language } = usePreferences.getState();
  stopJolts ??= watchJolts(motionReader((reading) => void addSamples("motion", [reading])));
  await positions.start({ title: say(NOTICE.title, language), body: say(NOTICE.body, language) });
}

async function stopSensors(): Promise<void> {
  const stopping = stopJolts;
  stopJolts = undefined;
  (await stopping)?.();
  await positions.stop();
}

async function stopRecording(at: number): Promise<void> {
  const { recording } = useJournal.getState();
  await stopSensors();
  if (recording && !recording.endedAt) await endJournal(recording, endOf(recording, at));
}

export async function discardRecording(): Promise<void> {
  await stopSensors();
  await resetJournal();
}

export async function startRecording({ clinicId, viewer }: ClinicStore, horseId: string): Promise<void> {
  await positions.askPermission();
  await resetJournal({ id: newId(), userId: viewer.userId, clinicId, horseId, startedAt: Date.now() });
  try {
    await startSensors();
  } catch (error) {
    await discardRecording();
    throw error;
  }
}

/** Takes up a recording that a killed app left. After a long break it ends at its last sample, and waits to be saved. */
export async function resumeRecording(userId: string): Promise<void> {
  await openJournal(userId);
  const { recording, fixes, motion } = useJournal.getState();
  if (!recording || recording.endedAt || stopJolts) return;
  const lastSign = Math.max(recording.startedAt, fixes.at(-1)?.t ?? 0, motion.at(-1)?.t ?? 0);
  if (Date.now() - lastSign > LONGEST_BREAK_MS) await stopRecording(lastSign);
  else
    await startSensors().catch((error: unknown) => {
      reportError(error, "resuming a ride");
      return stopRecording(lastSign);
    });
}

/** Stops and saves. If the save is refused, the ride stays in the journal for another try. */
export async function finishRecording(store: ClinicStore, { id, horseId, startedAt }: Recording): Promise<void> {
  await stopRecording(Date.now());
  const { recording, fixes, motion } = useJournal.getState();
  const figures = summarise({ startedAt, endedAt: recording?.endedAt ?? startedAt, fixes, motion });
  await store.save([create("route", { id, horseId, ...figures })]);
  await resetJournal();
}

// Nobody is followed after signing out. What was recorded waits for them.
useSession.subscribe(({ phase }) => phase === "signedOut" && stopJolts && void stopRecording(Date.now()));
