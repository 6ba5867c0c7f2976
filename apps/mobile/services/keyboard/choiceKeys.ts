/** Phones have no keyboard to move with. */
export {};
