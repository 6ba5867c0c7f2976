// Where each zone lies on the drawing.
import { sortBy } from "@equine/domain/common/lists";
import { type BodyView, type Part, zoneOf } from "@equine/domain/records/zones";

export const SHEET = { width: 360, height: 330 };

export interface Anchor {
  zone: string;
  x: number;
  y: number;
}

type Points = Partial<Record<Part, readonly [x: number, y: number]>>;

const SIDE_TRUNK: Points = {
  poll: [84, 33],
  ear: [73, 20],
  eye: [57, 58],
  face: [42, 80],
  nostrils: [24, 99],
  mouth: [32, 113],
  jaw: [70, 82],
  throat: [90, 82],
  neck: [116, 94],
  withers: [162, 104],
  back: [202, 118],
  loin: [242, 114],
  croup: [288, 112],
  tail: [340, 190],
  chest: [106, 168],
  girth: [168, 186],
  ribs: [204, 156],
  flank: [246, 156],
  belly: [204, 198],
  groin: [246, 192],
  perineum: [328, 140],
};

const lowerLimb = (x: number): Points => ({
  cannon: [x - 5, 274],
  tendons: [x + 6, 276],
  suspensory: [x + 2, 268],
  fetlock: [x + 1, 294],
  pastern: [x - 3, 303],
  coronet: [x - 7, 309],
  hoof: [x - 11, 316],
  heels: [x + 2, 315],
  sole: [x - 10, 324],
  frog: [x - 1, 324],
});

const SIDE_FORE: Points = {
  shoulder: [136, 140],
  upperArm: [128, 174],
  elbow: [147, 196],
  forearm: [132, 220],
  knee: [131, 252],
  ...lowerLimb(131),
};
const SIDE_HIND: Points = {
  hip: [278, 132],
  thigh: [298, 166],
  stifle: [265, 192],
  gaskin: [298, 216],
  hock: [312, 246],
  ...lowerLimb(311),
};

const FRONT_MIDDLE: Points = {
  poll: [0, 30],
  face: [0, 76],
  nostrils: [0, 106],
  mouth: [0, 120],
  neck: [0, 136],
  chest: [0, 170],
};
const FRONT_HEAD: Points = { ear: [16, 20], eye: [19, 55], jaw: [18, 84] };
const FRONT_LIMB: Points = {
  shoulder: [37, 148],
  upperArm: [32, 180],
  forearm: [25, 218],
  knee: [23, 252],
  cannon: [23, 275],
  fetlock: [23, 294],
  pastern: [23, 303],
  coronet: [23, 309],
  hoof: [23, 317],
};

const placed = (points: Points, toX: (x: number) => number, qualifier?: Parameters<typeof zoneOf>[1]): Anchor[] =>
  Object.entries(points).map(([part, [x, y]]) => ({ zone: zoneOf(part as Part, qualifier), x: toX(x), y }));

const asDrawn = (x: number) => x;
const mirrored = (x: number) => SHEET.width - x;
// Seen from the front, the horse's left is on the right.
const onItsLeft = (x: number) => SHEET.width / 2 + x;
const onItsRight = (x: number) => SHEET.width / 2 - x;

export const ANCHORS: Record<BodyView, Anchor[]> = {
  left: [...placed(SIDE_TRUNK, asDrawn), ...placed(SIDE_FORE, asDrawn, "LF"), ...placed(SIDE_HIND, asDrawn, "LH")],
  right: [...placed(SIDE_TRUNK, mirrored), ...placed(SIDE_FORE, mirrored, "RF"), ...placed(SIDE_HIND, mirrored, "RH")],
  front: [
    ...placed(FRONT_MIDDLE, onItsLeft),
    ...placed(FRONT_HEAD, onItsLeft, "L"),
    ...placed(FRONT_HEAD, onItsRight, "R"),
    ...placed(FRONT_LIMB, onItsLeft, "LF"),
    ...placed(FRONT_LIMB, onItsRight, "RF"),
  ],
};

/** A zone that names no limb, as an API client may send it, is placed on the first limb that has it. */
export const anchorOf = (view: BodyView, zone: string): Anchor | undefined =>
  ANCHORS[view].find((anchor) => anchor.zone === zone || anchor.zone.startsWith(`${zone}.`));

export const nearestFirst = (view: BodyView, { x, y }: Pick<Anchor, "x" | "y">): Anchor[] =>
  sortBy(ANCHORS[view], (anchor) => Math.hypot(anchor.x - x, anchor.y - y));
