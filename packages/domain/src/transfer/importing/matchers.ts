import type { Reader } from "../../model/rules";
import type { Answers } from "../requests";
import { IDENTITIES, type Imported } from "./identities";
import { Matcher, type Surroundings } from "./matcher";
import type { ImportMemory } from "./memory";
import { Register } from "./register";

export type Matchers = Record<Imported, Matcher>;

/** Awaited between rows, so that the caller can attend to other things. */
export type Pause = () => Promise<void>;

interface Opening extends Pick<Surroundings, "claimed" | "presumed"> {
  clinicId: string;
  memory: ImportMemory;
  answers: Answers;
  pause: Pause;
}

/** A sheet's last vaccination is the routine one, for influenza. It says nothing about any other disease. */
const isOfAnotherDisease = (record: object) => "disease" in record && record.disease !== "influenza";

export async function openMatchers(read: Reader, { clinicId, pause, ...shared }: Opening): Promise<Matchers> {
  const matchers = {} as Matchers;
  const nameOf = (id: unknown) => {
    const registers = [matchers.client, matchers.yard, matchers.horse].map(({ register }) => register);
    return registers.map((register) => register.get(String(id))).find(Boolean)?.name as string | undefined;
  };
  for (const entity of Object.keys(IDENTITIES) as Imported[]) {
    const register = new Register(clinicId, entity);
    matchers[entity] = new Matcher(register, { ...shared, nameOf });
    // Notes are too many to hold. Those of a horse are entered when a row names it.
    if (entity === "timelineEntry") continue;
    for (const record of await read.list(entity)) {
      if (shared.memory.fateOf(record.id) !== "erased" && !isOfAnotherDisease(record)) register.enter({ ...record });
      await pause();
    }
  }
  return matchers;
}
