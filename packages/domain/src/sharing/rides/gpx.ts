import { XMLBuilder, XMLParser } from "fast-xml-parser";
import { sortBy } from "../../common/lists";
import { refuse } from "../../common/refusal";
import { toInstant } from "../../common/time";
import type { Stored } from "../../model/entities";
import type { Ride } from "./summary";
import { epochOf, type Fix, isRideable, metresBetween, plausibleFixes } from "./track";

export const LARGEST_GPX_MB = 25;

interface GpxPoint {
  "@_lat"?: string;
  "@_lon"?: string;
  time?: string;
}

interface Gpx {
  trk?: { trkseg?: { trkpt?: GpxPoint[] }[] }[];
  rte?: { rtept?: GpxPoint[] }[];
}

const LISTS = ["trk", "trkseg", "trkpt", "rte", "rtept"];

function parsed(text: string): Gpx {
  const parser = new XMLParser({
    ignoreAttributes: false,
    removeNSPrefix: true,
    parseTagValue: false,
    // Only numbers and times are read, so no entity needs expanding.
    processEntities: false,
    isArray: (name) => LISTS.includes(name),
  });
  try {
    return (parser.parse(text, true) as { gpx?: Gpx }).gpx ?? refuse("not_gpx");
  } catch {
    return refuse("not_gpx");
  }
}

/** GPX times are in UTC, also when a device leaves the zone out. */
const timeOf = ({ time = "" }: GpxPoint) => Date.parse(/T[\d:.]+$/.test(time) ? `${time}Z` : time);

/** Gives each point that has no time the one that its place on the way between two timed points implies. */
function withTimes(points: readonly Fix[]): Fix[] {
  const timed = points.flatMap(({ t }, at) => (t > 0 ? at : []));
  const outside = timed.length > 0 ? timed[0]! + points.length - 1 - timed.at(-1)! : points.length;
  if (outside > 0) refuse("gpx_partly_timed", undefined, { untimed: outside });
  const along = [0];
  for (let at = 1; at < points.length; at++)
    along.push(along[at - 1]! + (metresBetween(points[at - 1]!, points[at]!) || 0));
  let next = 0;
  return points.map((point, at) => {
    if (at === timed[next]) return (next++, point);
    const [from, to] = [timed[next - 1]!, timed[next]!];
    const part = (along[at]! - along[from]!) / (along[to]! - along[from]! || 1);
    return { ...point, t: points[from]!.t + part * (points[to]!.t - points[from]!.t) };
  });
}

/** Above this share of the points, the impossible ones are a fault of the file and not a few stray fixes. */
const MOST_DROPPED = 0.2;

const fixOf = (point: GpxPoint): Fix => ({
  lat: parseFloat(point["@_lat"] ?? ""),
  lng: parseFloat(point["@_lon"] ?? ""),
  t: timeOf(point),
});

export function rideFromGpx(text: string): Ride {
  const { trk = [], rte = [] } = parsed(text.trim());
  const tracked = trk.flatMap(({ trkseg = [] }) => trkseg).map(({ trkpt = [] }) => trkpt);
  const segments = (tracked.flat().length > 0 ? tracked : rte.map(({ rtept = [] }) => rtept))
    .filter((points) => points.length > 0)
    .map((points) => points.map(fixOf));
  if (segments.flat().length < 2) refuse("gpx_without_track");
  const times = segments.flat().flatMap(({ t }) => (t > 0 ? t : []));
  // Route planners stamp every point with the moment of export.
  if (times.every((t) => t === times[0])) refuse("gpx_without_times");
  const inOrder = segments.map((points) => sortBy(withTimes(points), ({ t }) => t));
  const all = sortBy(inOrder, ([first]) => first!.t).flatMap((points, at) =>
    points.map((fix, place): Fix => (at > 0 && place === 0 ? { ...fix, resumes: true } : fix)),
  );
  const fixes = plausibleFixes(all);
  const impossible = all.filter((fix, at) => at > 0 && !fix.resumes && !isRideable(all[at - 1]!, fix)).length;
  if (impossible > Math.max(2, all.length * MOST_DROPPED)) refuse("gpx_too_fast");
  if (fixes.length < 2) refuse("gpx_without_track");
  return { startedAt: fixes[0]!.t, endedAt: fixes.at(-1)!.t, fixes, motion: [] };
}

export function gpxOf(name: string, points: Stored<"route">["points"]): string {
  const trkseg: { trkpt: object[] }[] = [{ trkpt: [] }];
  for (const { lat, lng, t, gait, resumes } of points) {
    if (resumes) trkseg.push({ trkpt: [] });
    const place = { "@_lat": lat.toFixed(6), "@_lon": lng.toFixed(6) };
    trkseg.at(-1)!.trkpt.push({ ...place, time: toInstant(epochOf(t)), type: gait });
  }
  return new XMLBuilder({ ignoreAttributes: false, format: true }).build({
    "?xml": { "@_version": "1.0", "@_encoding": "UTF-8" },
    gpx: {
      "@_version": "1.1",
      "@_creator": "Equine Veterinary Clinic",
      "@_xmlns": "http://www.topografix.com/GPX/1/1",
      // XML has no way to write a control character.
      trk: { name: name.replace(/\p{Cc}/gu, " "), type: "horseback_riding", trkseg },
    },
  });
}
