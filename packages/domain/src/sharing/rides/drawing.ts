import type { Stored } from "../../model/entities";
import type { Gait } from "./gaits";
import type { Place } from "./track";

export interface Stretch {
  gait: Gait;
  places: Place[];
}

/** The track as lines of one gait. Each starts where the last ended, unless the recording was stopped between them. */
export function stretchesOf(points: Stored<"route">["points"]): Stretch[] {
  const stretches: Stretch[] = [];
  points.forEach((point, at) => {
    const [previous, last, gait] = [points[at - 1], stretches.at(-1), point.gait ?? "walk"];
    if (point.resumes) stretches.push({ gait, places: [point] });
    else if (last?.gait === gait) last.places.push(point);
    else if (previous) stretches.push({ gait, places: [previous, point] });
  });
  return stretches;
}

/** About 50 m, so that a horse that barely moved is not drawn at an absurd scale. */
const LEAST_SPAN = 0.0005;

/** The middle of the track and the degrees that it spans. */
export function extentOf(places: readonly Place[]): { centre: Place; span: Place } {
  const range = (axis: keyof Place) => {
    const low = places.reduce((least, place) => Math.min(least, place[axis]), Infinity);
    const high = places.reduce((most, place) => Math.max(most, place[axis]), -Infinity);
    return { middle: (low + high) / 2, size: Math.max(high - low, LEAST_SPAN) };
  };
  const [lat, lng] = [range("lat"), range("lng")];
  return { centre: { lat: lat.middle, lng: lng.middle }, span: { lat: lat.size, lng: lng.size } };
}
