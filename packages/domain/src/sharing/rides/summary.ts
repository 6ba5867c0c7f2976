import { refuse } from "../../common/refusal";
import { toInstant } from "../../common/time";
import type { Stored } from "../../model/entities";
import { type ByGait, type Gait, gaitAt, totalOf } from "./gaits";
import { FASTEST_HORSE, LONGEST_ROUTE_S, MOST_POINTS } from "./limits";
import { type MotionReading, READING_MS } from "./motion";
import { type Fix, isRideable, metresBetween, plausibleFixes } from "./track";

/** What the sensors gave between two moments, each list in order of time. */
export interface Ride {
  startedAt: number;
  endedAt: number;
  fixes: readonly Fix[];
  motion: readonly MotionReading[];
}

export type RouteFigures = Pick<
  Stored<"route">,
  "at" | "durationS" | "distanceM" | "gaitSeconds" | "gaitMetres" | "topSpeed" | "points"
>;

const SMOOTHING_MS = 3000;
/** After this long with no fix the speed is unknown. */
const GAP_MS = 10_000;
/** Below these, in metres a second, a change of position is the GPS wandering round a horse that stands still. */
const STANDING = { reported: 0.3, moved: 1 };

const rounded = (value: number, places: number) => Math.round(value * 10 ** places) / 10 ** places;

/** The way from the previous fix to this one. */
function legTo(fix: Fix, previous: Fix | undefined): { metres: number; speed: number } {
  const metres = previous && !fix.resumes && isRideable(previous, fix) ? metresBetween(previous, fix) : 0;
  const elapsed = fix.t - (previous?.t ?? fix.t);
  const moved = metres && (metres * 1000) / elapsed;
  const reported = fix.speed ?? -1;
  if (elapsed > GAP_MS || reported < 0 || reported > FASTEST_HORSE) return { metres, speed: moved };
  if (reported >= STANDING.reported) return { metres, speed: reported };
  // Android reports 0 when it has no speed, so the position has to agree.
  return moved < STANDING.moved ? { metres: 0, speed: 0 } : { metres, speed: moved };
}

/** The median of the three seconds round a fix: unlike a mean, it ignores a spike and keeps a change of gait sharp. */
function smoothedSpeed(fixes: readonly Fix[], speeds: readonly number[], at: number): number {
  const isNear = (other: number) => Math.abs((fixes[other]?.t ?? Infinity) - fixes[at]!.t) <= SMOOTHING_MS / 2;
  let [from, to] = [at, at];
  while (isNear(from - 1)) from--;
  while (isNear(to + 1)) to++;
  return speeds.slice(from, to + 1).sort((a, b) => a - b)[(to - from) >> 1]!;
}

/** Whole numbers that still add up to `total`. Walk takes the rounding. */
function wholeShares({ trot, canter }: ByGait, total: number): ByGait {
  const fast = Math.min(Math.round(canter), total);
  const middle = Math.min(Math.round(trot), total - fast);
  return { walk: total - fast - middle, trot: middle, canter: fast };
}

function thinned<T extends { resumes?: true }>(points: T[]): T[] {
  const every = Math.ceil(points.length / (MOST_POINTS - 1));
  if (every <= 1) return points;
  return points.flatMap((point, at) => {
    if (at % every !== 0 && at !== points.length - 1) return [];
    const resumes = points.slice(Math.max(0, at - every + 1), at + 1).some((passed) => passed.resumes);
    return resumes ? { ...point, resumes } : point;
  });
}

/** One pass over the fixes and one over the motion readings. Every second goes to a gait, so they sum to the duration. */
export function summarise({ startedAt, endedAt, motion, ...ride }: Ride): RouteFigures {
  const fixes = plausibleFixes(ride.fixes.filter(({ t }) => t >= startedAt && t <= endedAt));
  const legs = fixes.map((fix, at) => legTo(fix, fixes[at - 1]));
  const speeds = legs.map(({ speed }) => speed);
  const seconds: ByGait = { walk: 0, trot: 0, canter: 0 };
  const metres: ByGait = { walk: 0, trot: 0, canter: 0 };
  let [clock, unread, topSpeed, pausedMs] = [startedAt, 0, 0, 0];

  /** Gives the time up to `until` to a gait, and returns it. */
  function spend(until: number, speed: number): Gait {
    const isGap = until - clock > GAP_MS;
    for (; motion[unread] && motion[unread]!.t <= until; unread++) {
      if (!isGap) continue;
      const { t, gait } = motion[unread]!;
      const covered = Math.max(0, Math.min(READING_MS, t - clock, until - clock));
      seconds[gait] += covered / 1000;
      clock += covered;
    }
    const latest = motion[unread - 1];
    const gait = gaitAt(speed, latest && until - latest.t <= SMOOTHING_MS ? latest.gait : undefined);
    seconds[gait] += (until - clock) / 1000;
    clock = until;
    return gait;
  }

  const points = fixes.map(({ lat, lng, t, resumes }, at) => {
    if (resumes) [pausedMs, clock] = [pausedMs + t - clock, t];
    const speed = smoothedSpeed(fixes, speeds, at);
    // Nothing is known of the time before the first fix.
    const spent = spend(t, at === 0 ? 0 : speed);
    const gait = at === 0 ? gaitAt(speed) : spent;
    metres[gait] += legs[at]!.metres;
    topSpeed = Math.max(topSpeed, speed);
    return {
      lat: rounded(lat, 6),
      lng: rounded(lng, 6),
      t: Math.round(t),
      speed: rounded(speed, 2),
      gait,
      ...(resumes && { resumes }),
    };
  });
  spend(Math.max(endedAt, clock), 0);

  const durationS = Math.max(0, Math.round((endedAt - startedAt - pausedMs) / 1000));
  if (durationS > LONGEST_ROUTE_S) refuse("route_too_long");
  const timed = { at: toInstant(startedAt), durationS, gaitSeconds: wholeShares(seconds, durationS) };
  if (points.length < 2)
    return { ...timed, gaitSeconds: motion.length > 0 ? timed.gaitSeconds : undefined, points: [] };
  const distanceM = Math.round(totalOf(metres));
  return {
    ...timed,
    distanceM,
    gaitMetres: wholeShares(metres, distanceM),
    topSpeed: rounded(topSpeed, 2),
    points: thinned(points),
  };
}

/** The gait to show while recording, or nothing when neither sensor has spoken lately. */
export function currentGait({ endedAt, motion }: Ride, { points }: RouteFigures): Gait | undefined {
  // The newest point has no later neighbour to smooth it yet.
  const point = points.at(-2);
  if (point && endedAt - Number(points.at(-1)!.t) <= GAP_MS) return point.gait;
  const felt = motion.at(-1);
  return felt && endedAt - felt.t <= SMOOTHING_MS ? felt.gait : undefined;
}
