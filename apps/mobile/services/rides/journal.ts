// The ride being recorded, written to the device as it happens so that a killed app loses none of it.
import type { MotionReading } from "@equine/domain/sharing/rides/motion";
import type { Fix } from "@equine/domain/sharing/rides/track";
import { sortableNumber, type Storage } from "@equine/sync/storage";
import { create } from "zustand";
import { openStorage } from "../deviceStorage";

export interface Recording {
  /** The id that the route will have. */
  id: string;
  userId: string;
  clinicId: string;
  horseId: string;
  startedAt: number;
  /** Set once it has stopped, for as long as it is not saved. */
  endedAt?: number;
}

interface Journal {
  isLoaded: boolean;
  recording?: Recording;
  fixes: Fix[];
  motion: MotionReading[];
  /** The user turned the location down after it had started. */
  isDenied?: boolean;
}

const HEAD = "recording";
const SAMPLES = "s/";
const prefixOf = (kind: "fixes" | "motion") => `${SAMPLES}${kind}/`;

export const useJournal = create<Journal>(() => ({ isLoaded: false, fixes: [], motion: [] }));

async function load(): Promise<Storage> {
  const storage = await openStorage("equine-ride");
  const samples = async <T>(prefix: string) =>
    (await storage.entries(prefix)).map(([, json]) => JSON.parse(json as string) as T);
  const head = (await storage.read(HEAD)) as string | undefined;
  useJournal.setState({
    isLoaded: true,
    recording: head ? (JSON.parse(head) as Recording) : undefined,
    fixes: await samples(prefixOf("fixes")),
    motion: await samples(prefixOf("motion")),
  });
  return storage;
}

let opened: Promise<Storage> | undefined;
export const openJournal = (): Promise<Storage> => (opened ??= load());

/** Empties the journal, and starts it on a new recording if one is given. */
export async function resetJournal(recording?: Recording): Promise<void> {
  const storage = await openJournal();
  const remove = [HEAD, ...(await storage.keys(SAMPLES))];
  await storage.write({ remove, put: recording ? [[HEAD, JSON.stringify(recording)]] : [] });
  useJournal.setState({ recording, fixes: [], motion: [], isDenied: false });
}

export async function endJournal(recording: Recording, endedAt: number): Promise<void> {
  const ended = { ...recording, endedAt };
  useJournal.setState({ recording: ended });
  await (await openJournal()).write({ put: [[HEAD, JSON.stringify(ended)]] });
}

/** False when nothing is being recorded. */
export async function addSamples<Kind extends "fixes" | "motion">(
  kind: Kind,
  samples: Journal[Kind],
): Promise<boolean> {
  const storage = await openJournal();
  const { recording, [kind]: earlier } = useJournal.getState();
  if (!recording || recording.endedAt) return false;
  useJournal.setState({ [kind]: [...earlier, ...samples] });
  const keyOf = (t: number) => prefixOf(kind) + sortableNumber(Math.round(t));
  // On a full device the ride goes on in memory, and saving it reports the problem.
  await storage.write({ put: samples.map((sample) => [keyOf(sample.t), JSON.stringify(sample)]) }).catch(() => false);
  return true;
}
