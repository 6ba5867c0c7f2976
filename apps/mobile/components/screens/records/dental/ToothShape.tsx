import { isGone, kindOfTooth, positionOf, type ToothFinding } from "@equine/domain/records/dental/teeth";
import { Ellipse, G, Path } from "react-native-svg";
import { COLOURS } from "@/constants/theme";

const ENAMEL = "#FFFDF6";
const LINE = "#6B5B4B";

// The chewing surface of each kind of tooth, centred on the origin, with the front up and the cheek to the right.
const OUTLINES = {
  incisor: "M-7.5,-3 C-5,-7 5,-7 7.5,-3 C7,3 4,6 0,6 C-4,6 -7,3 -7.5,-3 Z",
  canine: "M0,-7 C5,-4 5,4 0,7 C-5,4 -5,-4 0,-7 Z",
  wolf: "M0,-4 C4.5,-4 4.5,4 0,4 C-4.5,4 -4.5,-4 0,-4 Z",
  first: "M2,-12 C8,-9 11,-2 11,8 L-10,8.5 C-12,0 -6,-9 2,-12 Z",
  cheek: "M-9,-8.5 L11,-8.5 Q9,-4 12,0 Q9,4 11,8.5 L-9,8.5 Q-13,0 -9,-8.5 Z",
  last: "M-9,-8.5 L11,-8.5 C12,2 8,10 2,12 C-6,10 -12,2 -9,-8.5 Z",
};
/** Upper cheek teeth have two enamel cups. Lower ones are narrower and have folds. */
const CUPS = "M-2,-6 Q5,-6 4,-1.5 Q-1,-1 -2,-6 Z M-2,1.5 Q5,1.5 4,6 Q-1,6.5 -2,1.5 Z";
const FOLDS = "M-5,-5 Q7,-6 4,-2 Q-6,0 4,2 Q7,6 -5,5";

const SERIOUS: readonly ToothFinding[] = ["caries", "fracture", "pulpExposure", "looseTooth", "periodontal", "eotrh"];

export const tintOf = (findings: readonly ToothFinding[]) =>
  findings.some((finding) => SERIOUS.includes(finding)) ? "alarm" : "watch";

interface ToothShapeProps {
  tooth: number;
  findings: readonly ToothFinding[];
  wasGone: boolean;
}

export const ToothShape = ({ tooth, findings, wasGone }: ToothShapeProps) => {
  const kind = kindOfTooth(tooth);
  const position = positionOf(tooth);
  const isCheek = kind === "premolar" || kind === "molar";
  const isUpper = tooth < 300;
  const outline = OUTLINES[isCheek ? (position === 6 ? "first" : position === 11 ? "last" : "cheek") : kind];
  const gone = wasGone || findings.some(isGone);
  // Most horses have no wolf teeth, so the slot is empty until one is recorded.
  const isEmpty = gone || (kind === "wolf" && findings.length === 0);
  const line = { fill: "none", stroke: LINE, strokeWidth: 0.8 };
  return (
    <G transform={isCheek && !isUpper ? "scale(0.72 1)" : undefined}>
      <Path
        d={outline}
        fill={isEmpty ? "none" : findings.length > 0 ? COLOURS[tintOf(findings)] : ENAMEL}
        stroke={LINE}
        strokeWidth={1.1}
        strokeDasharray={isEmpty ? "2 2" : undefined}
      />
      {gone && <Path d="M-5,-5 L5,5 M5,-5 L-5,5" stroke={COLOURS.ink} strokeWidth={1.8} strokeLinecap="round" />}
      {!gone && isCheek && <Path d={isUpper ? CUPS : FOLDS} {...line} />}
      {!gone && kind === "incisor" && <Ellipse rx={3.4} ry={1.5} {...line} />}
    </G>
  );
};
