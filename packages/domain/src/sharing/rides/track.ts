import type { Instant } from "../../common/time";
import { FASTEST_HORSE } from "./limits";

export interface Place {
  lat: number;
  lng: number;
}

/** A position as the GPS gave it. */
export interface Fix extends Place {
  /** Milliseconds since 1970. */
  t: number;
  /** Metres a second. Browsers often leave it out, and iOS gives -1 when it has none. */
  speed?: number | null;
  /** Metres. */
  accuracy?: number | null;
  /** The recording was stopped before this fix, so the way to it was not ridden. */
  resumes?: true;
}

export const epochOf = (t: number | Instant): number => (typeof t === "number" ? t : Date.parse(t));

const EARTH_RADIUS_M = 6_371_000;
const WORST_ACCURACY_M = 50;
/** Closer fixes add noise and no detail. It also bounds how many fall in a smoothing window. */
const CLOSEST_MS = 500;
/** A stretch of this many fixes is believed even when a jump leads to it. */
const CONVINCING_RUN = 60;

const radians = (degrees: number) => (degrees * Math.PI) / 180;

export function metresBetween(a: Place, b: Place): number {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export const isRideable = (a: Fix, b: Fix): boolean =>
  metresBetween(a, b) <= (FASTEST_HORSE * Math.abs(b.t - a.t)) / 1000;

const isOnEarth = ({ lat, lng, accuracy }: Fix) =>
  Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0) && (accuracy ?? 0) <= WORST_ACCURACY_M;

/** Stretches within which a horse could have gone from each fix to the next. */
function runsOf(fixes: readonly Fix[]): Fix[][] {
  const runs: Fix[][] = [];
  let last: Fix | undefined;
  for (const fix of fixes) {
    if (!isOnEarth(fix) || !(fix.t - (last?.t ?? -Infinity) >= CLOSEST_MS)) continue;
    if (last && isRideable(last, fix)) runs.at(-1)!.push(fix);
    else runs.push([fix]);
    last = fix;
  }
  return runs;
}

/**
 * Drops the impossible fixes. It works outwards from the longest stretch, not forwards from the first fix, because
 * a phone's first fix is often the wrong one.
 */
function plausibleInSegment(fixes: readonly Fix[]): Fix[] {
  const runs = runsOf(fixes);
  const longest = runs.reduce((best, run, at) => (run.length > runs[best]!.length ? at : best), 0);
  const kept = runs.map((_, at) => at === longest);
  for (const step of [1, -1]) {
    const [near, far] = step === 1 ? [0, -1] : [-1, 0];
    let edge = runs[longest]?.at(far);
    for (let at = longest + step; edge && runs[at]; at += step) {
      const run = runs[at]!;
      kept[at] = run.length >= CONVINCING_RUN || isRideable(edge, run.at(near)!);
      if (kept[at]) edge = run.at(far);
    }
  }
  return runs.filter((_, at) => kept[at]).flat();
}

/** Each segment is judged by itself, since the horse may have been driven from one to the next. */
export function plausibleFixes(fixes: readonly Fix[]): Fix[] {
  const segments: Fix[][] = [[]];
  for (const fix of fixes) {
    if (fix.resumes) segments.push([]);
    segments.at(-1)!.push(fix);
  }
  return segments
    .map(plausibleInSegment)
    .filter((kept) => kept.length > 0)
    .flatMap((kept, at) => kept.map((fix, place): Fix => (at > 0 && place === 0 ? { ...fix, resumes: true } : fix)));
}
