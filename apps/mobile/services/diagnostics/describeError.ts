// What may be kept about an error. Its message may quote a client's name or a clinical note, so the message is never
// kept. Every field here is taken from the program: a class name, a code, or a position in a source file.
import { Refusal } from "@equine/domain/common/refusal";
import { ApiError } from "@equine/sync/transport";

export interface ErrorDescription {
  kind: string;
  code?: string;
  status?: number;
  frames?: string[];
  cause?: ErrorDescription;
}

const MOST_FRAMES = 8;
const MOST_CAUSES = 2;
const CLASS_NAME = /^(\w{0,40}(Error|Exception)|Refusal)$/;
const SYSTEM_CODE = /^(ERR|E|SQLITE)_[A-Z_]{1,60}$/;
/** Libraries that give no code say what happened in fixed words. Only the words listed here are kept. */
const KNOWN_PHRASES =
  /Minified React error #\d{1,4}|database or disk is full|No space left on device|database disk image is malformed|file is not a database|unable to open database file|database is locked|disk I\/O error|dynamically imported module|Importing a module script failed/;
/** V8 and Hermes write "at name (file:1:2)", and Safari and Firefox write "name@file:1:2". */
const FRAME_START = /^\s+at (?:async |new )?(?:([\w$.]{1,60}) \()?|^([\w$.]{0,60})[^@\s]*@/;
const FRAME_END = /([\w.-]{1,60}\.(?:js|tsx?|bundle|jsbundle))(?:[?/][^\s)]*)?(:\d+:\d+)\)?$/;

/** Folders and addresses are left out, since they may hold a user's name or a record's id. */
function framesOf({ stack = "", message }: Error): string[] {
  // V8 and Hermes start the stack with the message, whose lines could look like frames.
  const lines = String(stack).replace(message, "").split("\n");
  const frames = lines.flatMap((line) => {
    const [start, end] = [FRAME_START.exec(line), FRAME_END.exec(line)];
    return start && end ? [`${start[1] ?? start[2] ?? ""} ${end[1]}${end[2]}`.trim()] : [];
  });
  return frames.slice(0, MOST_FRAMES);
}

function codeOf(error: Error): string | undefined {
  if (error instanceof Refusal) return /^[a-z_]{1,60}$/.exec(error.problems[0].code)?.[0];
  const code = "code" in error ? String(error.code) : "";
  return (KNOWN_PHRASES.exec(error.message) ?? SYSTEM_CODE.exec(code))?.[0];
}

export function describeError(error: unknown, causesLeft = MOST_CAUSES): ErrorDescription {
  if (!(error instanceof Error)) return { kind: typeof error };
  return {
    kind: CLASS_NAME.test(error.name) ? error.name : "Error",
    code: codeOf(error),
    status: error instanceof ApiError ? error.status : undefined,
    frames: framesOf(error),
    cause: error.cause && causesLeft > 0 ? describeError(error.cause, causesLeft - 1) : undefined,
  };
}
