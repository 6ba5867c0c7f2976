// The ride being recorded, written to the device as it happens so that a killed app loses none of it.
import { LONGEST_ROUTE_S } from "@equine/domain/sharing/rides/limits";
import type { MotionReading } from "@equine/domain/sharing/rides/motion";
import type { Fix } from "@equine/domain/sharing/rides/track";
import { reporting } from "@equine/sync/reporting";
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

/** Whose ride the positions belong to when the system starts the app with no screen. */
const RIDER = "rider";

/** Each user has their own journal, so an unsaved ride outlasts someone else's turn on the device. */
let rider = "";
const headKey = () => `${rider}/recording`;
const prefixOf = (kind: "fixes" | "motion") => `${rider}/${kind}/`;

export const useJournal = create<Journal>(() => ({ isLoaded: false, fixes: [], motion: [] }));

async function load(storage: Storage, userId: string): Promise<Storage> {
  rider = userId;
  const samples = async <T>(prefix: string) =>
    (await storage.entries(prefix)).map(([, json]) => JSON.parse(json as string) as T);
  const head = (await storage.read(headKey())) as string | undefined;
  useJournal.setState({
    isLoaded: true,
    recording: head ? (JSON.parse(head) as Recording) : undefined,
    fixes: await samples(prefixOf("fixes")),
    motion: await samples(prefixOf("motion")),
  });
  return storage;
}

let opened: Promise<Storage> | undefined;

/** With no user, the journal that was last in use. */
export function openJournal(userId?: string): Promise<Storage> {
  opened ??= openStorage("equine-ride").then(async (storage) =>
    load(storage, String((await storage.read(RIDER)) ?? "")),
  );
  if (userId) opened = opened.then((storage) => (userId === rider ? storage : load(storage, userId)));
  return opened;
}

/** Empties the journal, and starts it on a new recording if one is given. */
export async function resetJournal(recording?: Recording): Promise<void> {
  const storage = await openJournal(recording?.userId);
  await storage.write({
    remove: [RIDER, ...(await storage.keys(`${rider}/`))],
    put: recording && [
      [RIDER, rider],
      [headKey(), JSON.stringify(recording)],
    ],
  });
  useJournal.setState({ recording, fixes: [], motion: [], isDenied: false });
}

/** Where a ride ends if it is stopped at `at`. One that was forgotten does not go on for ever. */
export const endOf = ({ startedAt, endedAt }: Recording, at: number): number =>
  endedAt ?? Math.min(at, startedAt + LONGEST_ROUTE_S * 1000);

export async function endJournal(recording: Recording, endedAt: number): Promise<void> {
  const ended = { ...recording, endedAt };
  useJournal.setState({ recording: ended });
  await (await openJournal()).write({ put: [[headKey(), JSON.stringify(ended)]] });
}

/** False when nothing is being recorded. */
export async function addSamples<Kind extends "fixes" | "motion">(
  kind: Kind,
  samples: Journal[Kind],
): Promise<boolean> {
  const storage = await openJournal();
  const { recording, [kind]: earlier } = useJournal.getState();
  const now = Date.now();
  if (!recording || recording.endedAt || endOf(recording, now) < now) return false;
  useJournal.setState({ [kind]: [...earlier, ...samples] });
  const keyOf = (t: number) => prefixOf(kind) + sortableNumber(Math.round(t));
  // On a full device the ride goes on in memory, and saving it reports the problem.
  await storage
    .write({ put: samples.map((sample) => [keyOf(sample.t), JSON.stringify(sample)]) })
    .catch(reporting("keeping a ride's samples"));
  return true;
}
