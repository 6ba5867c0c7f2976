import { XMLBuilder, XMLParser } from "fast-xml-parser";
import { sortBy } from "../../common/lists";
import { refuse } from "../../common/refusal";
import { toInstant } from "../../common/time";
import type { Stored } from "../../model/entities";
import type { Ride } from "./summary";
import { epochOf, type Fix, plausibleFixes } from "./track";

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

export function rideFromGpx(text: string): Ride {
  const { trk = [], rte = [] } = parsed(text.trim());
  const tracked = trk.flatMap(({ trkseg = [] }) => trkseg).flatMap(({ trkpt = [] }) => trkpt);
  const points = tracked.length > 0 ? tracked : rte.flatMap(({ rtept = [] }) => rtept);
  if (points.length < 2) refuse("gpx_without_track");
  const timed: Fix[] = points
    .map((point) => ({
      lat: parseFloat(point["@_lat"] ?? ""),
      lng: parseFloat(point["@_lon"] ?? ""),
      t: timeOf(point),
    }))
    .filter(({ t }) => t > 0);
  // Route planners stamp every point with the moment of export.
  if (timed.every(({ t }) => t === timed[0]?.t)) refuse("gpx_without_times");
  const fixes = plausibleFixes(sortBy(timed, ({ t }) => t));
  if (fixes.length < 2) refuse("gpx_without_track");
  return { startedAt: fixes[0]!.t, endedAt: fixes.at(-1)!.t, fixes, motion: [] };
}

export function gpxOf(name: string, points: Stored<"route">["points"]): string {
  const trkpt = points.map(({ lat, lng, t, gait }) => ({
    "@_lat": lat.toFixed(6),
    "@_lon": lng.toFixed(6),
    time: toInstant(epochOf(t)),
    type: gait,
  }));
  return new XMLBuilder({ ignoreAttributes: false, format: true }).build({
    "?xml": { "@_version": "1.0", "@_encoding": "UTF-8" },
    gpx: {
      "@_version": "1.1",
      "@_creator": "Equine Veterinary Clinic",
      "@_xmlns": "http://www.topografix.com/GPX/1/1",
      // XML has no way to write a control character.
      trk: { name: name.replace(/\p{Cc}/gu, " "), type: "horseback_riding", trkseg: { trkpt } },
    },
  });
}
