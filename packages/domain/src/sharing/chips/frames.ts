// What ISO 11784/11785 readers send. Only known layouts count: digits cut out of anything else could open the wrong horse.

/** Each gives the country or maker, then the animal's number. */
const DECIMAL_LAYOUTS = [
  /^(\d{3})[ ._-]?(\d{12})$/,
  // As this app prints it.
  /^(\d{3}) (\d{4} \d{4} \d{4})$/,
  // An animal flag, with or without the reserved fields, and a country of three or four digits.
  /^L?A (?:\d{5} \d )?0?(\d{3}) (\d{12})$/,
  // The 23 characters of Spanish paperwork.
  /^[A1]\d{6}0(\d{3})(\d{12})$/,
];

const joined = (country: number | bigint, animal: number | bigint) =>
  String(country).padStart(3, "0") + String(animal).padStart(12, "0");

const isCountry = (country: number) => country >= 1 && country <= 999;
const ANIMAL_BITS = 38;

/** The transponder's 64 bits, highest first: the animal flag, reserved bits that are zero, the country, the animal. */
function fromBits(bits: string): string | undefined {
  const country = parseInt(bits.slice(16, 26), 2);
  const isAnimal = bits[0] === "1" && bits.slice(9, 15) === "000000" && isCountry(country);
  return isAnimal ? joined(country, parseInt(bits.slice(-ANIMAL_BITS), 2)) : undefined;
}

function fromHex(frame: string): string | undefined {
  if (/^[0-9A-F]{3}\.[0-9A-F]{10}$/.test(frame)) {
    const [country = 0, animal = 0] = frame.split(".").map((half) => parseInt(half, 16));
    return isCountry(country) && animal < 2 ** ANIMAL_BITS ? joined(country, animal) : undefined;
  }
  if (!/^[0-9A-F]{16}$/.test(frame)) return undefined;
  const bits = [...frame].map((digit) => parseInt(digit, 16).toString(2).padStart(4, "0")).join("");
  // Some readers reverse the bits. A frame that makes sense both ways could be either horse.
  const [asSent, reversed] = [fromBits(bits), fromBits([...bits].reverse().join(""))];
  return asSent && reversed ? undefined : (asSent ?? reversed);
}

/** Without control characters, or the date that some readers add. */
export const tidyFrame = (line: string): string =>
  line
    .replace(/\p{Cc}/gu, "")
    .split(/[,;]/)[0]!
    .trim()
    .toUpperCase();

/** The 15 digits in one line from a reader, whether it came over Bluetooth or was typed like a keyboard. */
export function readChip(line: string): string | undefined {
  const frame = tidyFrame(line);
  const [, country, animal] = DECIMAL_LAYOUTS.map((layout) => layout.exec(frame)).find(Boolean) ?? [];
  return country && animal ? country + animal.replaceAll(" ", "") : fromHex(frame);
}

/** Such numbers are accepted, but are unlikely to be in a real horse. */
export function chipWarning(chipNo: string): "test_transponder" | "outside_iso_range" | undefined {
  if (chipNo.startsWith("999")) return "test_transponder";
  return Number(chipNo.slice(3)) >= 2 ** ANIMAL_BITS ? "outside_iso_range" : undefined;
}
