// Takes from Node what a phone's JavaScript engine cannot be counted on to have. Import it first.
const LACKING = [
  [Intl, "DisplayNames ListFormat Locale PluralRules RelativeTimeFormat Segmenter supportedValuesOf"],
  [Intl.NumberFormat.prototype, "formatToParts formatRange"],
  [Intl.DateTimeFormat.prototype, "formatRange"],
  [Array.prototype, "toSorted"],
  [Array, "fromAsync"],
  [Object, "groupBy"],
  [Map, "groupBy"],
  [Set.prototype, "union intersection difference symmetricDifference isSubsetOf isSupersetOf isDisjointFrom"],
  [
    Object.getPrototypeOf(Object.getPrototypeOf([].values())),
    "map filter take drop flatMap reduce toArray forEach some every find",
  ],
  [globalThis, "crypto WebAssembly"],
];

for (const [owner, names] of LACKING) for (const name of names.split(" ")) delete owner[name];
