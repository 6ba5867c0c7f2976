/** Invented reader output: what it is, its notifications, and the chips in it. None was captured from a real reader. */
export const FRAMES = [
  ["plain digits", ["724010110012345\r\n"], ["724010110012345"]],
  ["no line end", ["724010110012345"], ["724010110012345"]],
  [
    "a separator after the country",
    ["056 000000012345\r", "941_000024680135\n"],
    ["056000000012345", "941000024680135"],
  ],
  ["an animal flag", ["LA 00000 0 941 000024680135\r\n"], ["941000024680135"]],
  ["a four-digit country", ["A 00000 0 0724 010110012345\r\n"], ["724010110012345"]],
  ["23 digits, split at 20 bytes", ["10010000724010110012", "345\r\n"], ["724010110012345"]],
  ["dotted hexadecimal with no letters", ["250.0012345678\r\n"], ["592000305419896"]],
  ["64 bits", ["8000B5025A9A8BB9\r\n"], ["724010110012345"]],
  ["64 bits reversed", ["9DD1595A40AD0001\r\n"], ["724010110012345"]],
  ["STX and ETX", ["\x02724010110012345\x03"], ["724010110012345"]],
  ["a date after it", ["724010110012345,06/01/2027\r\n"], ["724010110012345"]],
  ["the same chip twice", ["724010110012345\r\n724010110012345\r\n"], ["724010110012345"]],
  ["14 digits", ["72401011001234\r\n"], [undefined]],
  ["17 digits", ["72401011001234512\r\n"], [undefined]],
  ["an industrial tag", ["LR 0006 0000000012345678\r\n"], [undefined]],
  ["a status line", ["NO TAG\r\n"], [undefined]],
];
