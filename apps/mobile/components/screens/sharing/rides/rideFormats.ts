import type { Formats } from "@equine/domain/language/formats";

/** 9:05, or 1:09:05. */
export function stopwatch(seconds: number): string {
  const whole = Math.round(seconds);
  const [hours, minutes] = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60];
  const two = (value: number) => String(value).padStart(2, "0");
  return `${hours > 0 ? `${hours}:${two(minutes)}` : minutes}:${two(whole % 60)}`;
}

export const kilometres = (metres: number, format: Formats) => `${format.number((metres / 1000).toFixed(2))} km`;

export const perHour = (metresPerSecond: number, format: Formats) =>
  `${format.number((metresPerSecond * 3.6).toFixed(1))} km/h`;
