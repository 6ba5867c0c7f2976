// Our own drawing, on a sheet of 360 by 330. The side view faces left, so it shows the horse's left side.
import type { BodyView } from "@equine/domain/records/zones";
import { Circle, Ellipse, G, Path } from "react-native-svg";
import { SHEET } from "./zoneAnchors";

const [COAT, SHADE, HAIR, LINE] = ["#EBD5BB", "#D3B899", "#7A5C45", "#5E4A3A"];
const outlined = { stroke: LINE, strokeWidth: 1.4, strokeLinejoin: "round" } as const;
const detail = { fill: "none", stroke: LINE, strokeWidth: 1, strokeLinecap: "round", opacity: 0.45 } as const;

const FORELEG =
  "C118,210 121,228 123,244 C121,250 121,256 124,262 C125,272 125,282 125,290 C124,295 123,299 120,305 L117,310 L133,313 C133,307 136,304 138,301 C141,297 138,292 137,286 C136,276 136,268 137,261 C140,256 140,250 139,244 C141,230 147,214 150,200";
const HINDLEG =
  "C276,216 290,228 299,242 C301,248 301,254 304,261 C306,272 306,282 305,290 C304,296 302,300 299,306 L297,310 L313,313 C313,307 316,304 318,301 C321,297 319,292 318,286 C318,274 319,262 321,252 C322,246 325,240 324,235 C317,228 312,216 313,202";
const SIDE = [
  "M74,30 C64,33 56,40 50,50 C42,64 30,82 20,96 C15,103 16,111 22,114 C26,118 33,119 38,115 C41,113 42,109 46,106",
  "C52,101 58,97 64,95 C75,94 83,88 86,78 C92,92 98,110 102,128 C105,138 105,146 103,156 C101,168 106,182 116,194",
  FORELEG,
  "C170,206 198,207 222,200 C236,196 247,189 256,185 C258,192 261,198 266,203",
  HINDLEG,
  "C315,186 328,168 329,146 C330,128 322,114 307,108 C294,102 280,99 268,101 C248,105 228,113 204,112 C186,111 172,104 160,97",
  "C146,88 136,68 116,50 C102,38 88,30 74,30 Z",
].join(" ");
const FORE_HOOF = "M118,308 L111,320 L133,320 L133,312 Z";
const HIND_HOOF = "M298,308 L291,320 L313,320 L313,312 Z";
const MANE =
  "M72,29 C90,26 106,36 119,48 C138,66 148,86 166,99 L152,99 L151,104 L141,90 L138,94 L129,75 L125,80 L116,61 L111,66 L102,49 L96,53 L88,40 L82,43 Z";
const TAIL =
  "M308,108 C330,108 342,128 345,156 C348,190 352,222 345,254 L341,242 L336,258 C329,228 332,190 331,160 C330,136 324,118 308,108 Z";
const MUSCLES = [
  "M86,78 C87,68 84,60 79,55 M64,95 C56,90 54,82 56,74 M21,110 C27,111 32,108 36,104",
  "M88,74 C98,94 106,116 110,138 M152,108 C138,122 120,140 110,158 M164,126 C166,150 160,178 150,200",
  "M116,194 C122,190 132,189 140,192 M132,264 L132,288 M312,262 L312,288 M306,214 C310,224 314,232 316,240",
  "M256,185 C253,170 256,152 263,138 M258,122 C262,119 267,120 270,124 M304,132 C310,152 306,178 298,198",
  "M198,136 C204,152 204,170 198,184 M214,136 C220,150 221,166 216,180 M230,136 C235,146 236,160 233,172",
].join(" ");

const Side = () => (
  <>
    <G transform="translate(24 -2)">
      <Path d={`M116,194 ${FORELEG} Z`} fill={SHADE} {...outlined} />
      <Path d={FORE_HOOF} fill={HAIR} {...outlined} />
    </G>
    <G transform="translate(-26 -2)">
      <Path d={`M262,180 L266,203 ${HINDLEG} Z`} fill={SHADE} {...outlined} />
      <Path d={HIND_HOOF} fill={HAIR} {...outlined} />
    </G>
    <Path d="M62,36 C58,28 58,19 60,12 C67,18 70,25 70,33 Z" fill={SHADE} {...outlined} />
    <Path d={TAIL} fill={HAIR} {...outlined} />
    <Path d={SIDE} fill={COAT} {...outlined} />
    <Path
      d={`${FORE_HOOF} ${HIND_HOOF} ${MANE} M70,30 C60,31 52,40 49,52 C56,48 64,42 70,36 Z`}
      fill={HAIR}
      {...outlined}
    />
    <Path d="M69,38 C66,28 68,18 72,10 C79,18 81,28 78,38" fill={COAT} {...outlined} />
    <Path d={MUSCLES} {...detail} />
    <Ellipse cx={57} cy={58} rx={3.4} ry={2.6} fill={LINE} />
    <Path d="M23,103 C22,98 27,95 29,98 C29,101 26,104 23,103 Z" fill={LINE} />
  </>
);

const FRONT_HALF =
  "M0,52 L-17,52 C-20,78 -24,102 -32,122 C-42,136 -46,152 -44,168 C-43,180 -41,190 -39,198 C-37,214 -33,230 -31,244 C-33,250 -33,256 -30,262 C-28,272 -28,282 -29,290 C-32,295 -31,300 -29,304 L-30,309 L-15,309 L-16,304 C-13,300 -13,295 -16,290 C-17,282 -17,272 -16,262 C-13,256 -13,250 -15,244 C-14,228 -12,212 -11,198 C-7,198 -3,196 0.4,193";

const FrontHalf = () => (
  <>
    <Path d="M0,108 C-30,106 -55,128 -56,160 C-56,186 -36,205 0.4,207" fill={SHADE} {...outlined} />
    <Path d={FRONT_HALF} fill={COAT} {...outlined} />
    <Path d="M-30,308 L-34,320 L-11,320 L-15,308 Z" fill={HAIR} {...outlined} />
    <Path
      d="M-30,128 C-24,142 -14,152 0,156 M0,160 L0,192 M-36,160 C-32,180 -22,192 -11,198 M-28,250 Q-23,247 -18,250"
      {...detail}
    />
    <Path d="M-7,31 C-9,20 -13,12 -19,7 C-24,16 -23,28 -17,39 Z" fill={COAT} {...outlined} />
    <Path
      d="M0.4,27 C-10,27 -17,32 -19,42 C-23,50 -23,58 -21,66 C-20,80 -14,92 -13,102 C-16,111 -12,122 0.4,122"
      fill={COAT}
      {...outlined}
    />
    <Path d="M0.4,25 C-8,26 -10,38 0.4,56 Z" fill={HAIR} />
    <Path d="M-14,64 C-11,76 -8,88 -7,98 M-9,117 Q-4,119 0,119" {...detail} />
    <Circle cx={-19} cy={55} r={3} fill={LINE} />
    <Ellipse cx={-8} cy={108} rx={2.8} ry={4.2} fill={LINE} />
  </>
);

export const HorseDrawing = ({ view }: { view: BodyView }) =>
  view === "front" ? (
    [1, -1].map((side) => (
      <G key={side} transform={`translate(${SHEET.width / 2} 0) scale(${side} 1)`}>
        <FrontHalf />
      </G>
    ))
  ) : (
    <G transform={view === "right" ? `translate(${SHEET.width} 0) scale(-1 1)` : undefined}>
      <Side />
    </G>
  );
