// The gait as a phone on the rider feels it. The thresholds come from published stride rates, not from recorded rides.
import type { Gait } from "./gaits";

export interface Jolt {
  /** In milliseconds. */
  t: number;
  /** The size of the acceleration, in g. */
  g: number;
}

/** The gait during the second that ends at `t`. */
export interface MotionReading {
  t: number;
  gait: Gait;
}

export const MOTION_SAMPLE_MS = 20;
export const READING_MS = 1000;
const WINDOW_MS = 3000;
/** Ten a second: fewer cannot show a trot's rhythm. */
const FEWEST_JOLTS = 30;
const WALK_BELOW_G = 0.25;
/** A trot bounces twice a stride and a canter once, so the trot has the higher frequency. */
const TROT_FROM_HZ = 2.05;
const FREQUENCIES_HZ = Array.from({ length: 21 }, (_, step) => 1.2 + step / 10);

export function gaitOfJolts(jolts: readonly Jolt[]): Gait | undefined {
  if (jolts.length < FEWEST_JOLTS) return undefined;
  const mean = jolts.reduce((sum, { g }) => sum + g, 0) / jolts.length;
  const variance = jolts.reduce((sum, { g }) => sum + (g - mean) ** 2, 0) / jolts.length;
  if (Math.sqrt(variance) < WALK_BELOW_G) return "walk";

  const strengths = FREQUENCIES_HZ.map((hertz) => {
    let [real, imaginary] = [0, 0];
    for (const { t, g } of jolts) {
      const angle = (2 * Math.PI * hertz * (t - jolts[0]!.t)) / 1000;
      real += (g - mean) * Math.cos(angle);
      imaginary += (g - mean) * Math.sin(angle);
    }
    return Math.hypot(real, imaginary);
  });
  return FREQUENCIES_HZ[strengths.indexOf(Math.max(...strengths))]! >= TROT_FROM_HZ ? "trot" : "canter";
}

/** Takes the sensor's samples and gives a reading each second, from the last three. */
export function motionReader(onReading: (reading: MotionReading) => void): (jolt: Jolt) => void {
  let window: Jolt[] = [];
  let lastReading = -Infinity;
  return (jolt) => {
    window.push(jolt);
    if (jolt.t - lastReading < READING_MS) return;
    lastReading = jolt.t;
    window = window.filter(({ t }) => jolt.t - t <= WINDOW_MS);
    const gait = gaitOfJolts(window);
    if (gait) onReading({ t: jolt.t, gait });
  };
}
