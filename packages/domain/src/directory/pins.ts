import { spelled } from "../common/fields";

const COORDINATES = /^\(?([+-]?\d{1,2}(?:[.,]\d+)?)(?:\s*;\s*|,?\s+|(?<=\.\d+),)([+-]?\d{1,3}(?:[.,]\d+)?)\)?$/;
/** Five decimal places of a degree are about a metre. */
const PLACES = 5;

/** Reads a latitude and a longitude in degrees, as a maps app copies them: "37.3412, -6.1408". */
export function readPin(typed: string): { lat: number; lng: number } | undefined {
  const found = COORDINATES.exec(typed.trim().replaceAll("−", "-"));
  if (!found) return undefined;
  const degrees = (text = "") => Number(text.replace(",", "."));
  const [lat, lng] = [degrees(found[1]), degrees(found[2])];
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : undefined;
}

/** A place on the map, stored in the spelling that maps apps accept and that `readPin` reads. */
export const pin = spelled("invalid_pin", (typed) => {
  const place = readPin(typed);
  return place && `${place.lat.toFixed(PLACES)}, ${place.lng.toFixed(PLACES)}`;
});

/** What to hand to a maps app. A country address is often wrong on a map, so the pin comes first. */
export const destinationOf = (yard: { pin?: string; address?: string; town?: string }): string | undefined =>
  yard.pin ?? ([yard.address, yard.town].filter(Boolean).join(", ") || undefined);
