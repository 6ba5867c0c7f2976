import { crc32 } from "node:zlib";

/** Thrown when an action has nothing to act on, such as a payment with no invoice. Its step is skipped. */
export class NothingToDo extends Error {}

/** A checksum alone would give related numbers for related texts, so its bits are mixed. */
function numberFrom(text) {
  const mixed = Math.imul(crc32(text), 0x9e3779b1);
  return Math.imul(mixed ^ (mixed >>> 15), 0x85ebca6b) >>> 8;
}

/** Each step has dice of its own, so leaving a step out of a story changes the others as little as it can. */
export class Dice {
  #thrown = 0;

  constructor(name) {
    this.name = name;
  }

  /** From 0 up to, but not including, `limit`. */
  roll(limit) {
    return numberFrom(`${this.name}/${this.#thrown++}`) % limit;
  }

  oneIn(odds) {
    return this.roll(odds) === 0;
  }

  /** A record is chosen by its id, so the choice does not depend on the list's order or on its other records. */
  pick(items) {
    if (items.length === 0) throw new NothingToDo();
    const turn = `${this.name}/${this.#thrown++}`;
    const ranks = items.map((item, at) => numberFrom(`${turn}/${item?.id ?? at}`));
    return items[ranks.indexOf(Math.min(...ranks))];
  }

  /** One item or more. */
  some(items) {
    const first = this.pick(items);
    return items.filter((item) => item === first || this.oneIn(3));
  }
}
