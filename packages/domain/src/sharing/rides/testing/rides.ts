export const START = Date.parse("2027-04-20T09:00:00Z");
const METRES_PER_DEGREE = 111_194.93;

/** A ride due north with a fix each second, from pairs of seconds and metres a second. */
export function rideAt(paces, startedAt = START) {
  const fixes = [{ lat: 37.3, lng: -6, t: startedAt }];
  for (const [seconds, speed] of paces) {
    for (let second = 0; second < seconds; second++) {
      const { lat, lng, t } = fixes.at(-1);
      fixes.push({ lat: lat + speed / METRES_PER_DEGREE, lng, t: t + 1000 });
    }
  }
  return { startedAt, endedAt: fixes.at(-1).t, fixes, motion: [] };
}

/** Five minutes of walk, three of trot and two of canter: 1,920 m. */
export const TEN_MINUTES = [
  [300, 1.5],
  [180, 3.5],
  [120, 7],
];
