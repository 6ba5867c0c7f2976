import { render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { TrackMap } from "./TrackMap";
import { GAIT_COLOURS } from "./trackStyle";

jest.mock("react-native-maps", () => ({ __esModule: true, default: "MapView", Polyline: "MapLine" }));

const [a, b, c] = [37, 37.01, 37.02].map((lat) => ({ lat, lng: -6 }));
const stretches = [
  { gait: "walk", places: [a, b] },
  { gait: "canter", places: [b, c] },
];

test("draws a line per gait on a map that frames the track", () => {
  render(<TrackMap stretches={stretches} />);
  const lines = screen.UNSAFE_getAllByType("MapLine");
  expect(lines.map(({ props }) => props.strokeColor)).toEqual([GAIT_COLOURS.walk, GAIT_COLOURS.canter]);
  const { latitude, latitudeDelta } = screen.UNSAFE_getByType("MapView").props.initialRegion;
  expect(latitude).toBeCloseTo(37.01);
  expect(latitudeDelta).toBeGreaterThan(0.02);
});

test("Android with no maps key gets the bare track", () => {
  jest.replaceProperty(Platform, "OS", "android");
  render(<TrackMap stretches={stretches} />);
  expect(screen.UNSAFE_queryByType("MapView")).toBeNull();
  expect(JSON.stringify(screen.toJSON())).toContain("RNSVGPath");
});
