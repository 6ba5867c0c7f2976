// The last errors on this device. They are kept apart from the clinics' stores, which may be what is failing.
import { type Instant, toInstant } from "@equine/domain/common/time";
import { ignoring, onErrorReported } from "@equine/sync/reporting";
import AsyncStorage from "@react-native-async-storage/async-storage";
import pLimit from "p-limit";
import { Platform } from "react-native";
import { describeError, type ErrorDescription } from "./describeError";

export interface LoggedError {
  where: string;
  /** The name of the screen that was open, without its parameters. */
  screen?: string;
  error: ErrorDescription;
  first: Instant;
  last: Instant;
  times: number;
}

export const MOST_LOGGED = 50;
const KEY = "equine-errors";

/** Another tab may write the log too, so it is read again for each write, one write at a time. */
const inTurn = pLimit(1);
/** What a full device could not store. It is still shared, and is stored with the next error that can be. */
let unstored: LoggedError[] = [];

/** A repeated error becomes one entry, so that a failing retry cannot push the others out. The newest comes last. */
function merged(entries: readonly LoggedError[]): LoggedError[] {
  const distinct = new Map<string, LoggedError>();
  for (const entry of entries) {
    const key = JSON.stringify([entry.where, entry.error]);
    const earlier = distinct.get(key);
    distinct.delete(key);
    distinct.set(key, earlier ? { ...entry, first: earlier.first, times: earlier.times + entry.times } : entry);
  }
  return [...distinct.values()].slice(-MOST_LOGGED);
}

async function everyEntry(): Promise<LoggedError[]> {
  const stored = await AsyncStorage.getItem(KEY)
    .then((json) => merged(JSON.parse(json ?? "[]") as LoggedError[]))
    .catch(ignoring("A log that cannot be read is started again."));
  return merged([...(stored ?? []), ...unstored]);
}

async function append(entry: LoggedError): Promise<void> {
  unstored = merged([...unstored, entry]);
  await AsyncStorage.setItem(KEY, JSON.stringify(await everyEntry()));
  unstored = [];
}

/** Resolves once every error reported so far has been written. */
export const loggedErrors = (): Promise<LoggedError[]> => inTurn(everyEntry);

/** From now on, every reported error is logged. Returns the way to stop. */
export const keepErrorLog = (openScreen: () => string | undefined): (() => void) =>
  onErrorReported((thrown, where) => {
    const error = describeError(thrown);
    const now = toInstant(Date.now());
    // A released phone app prints to the system's log, which outlives the app and must not get the message either.
    console.error(`Reported error in ${where}:`, __DEV__ || Platform.OS === "web" ? thrown : error);
    inTurn(append, { where, screen: openScreen(), error, first: now, last: now, times: 1 }).catch(
      ignoring("The entry stays in memory, and reporting this failure would cause another."),
    );
  });
