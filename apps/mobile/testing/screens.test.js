// Draws the real app, as React Native and not as a web page, and opens every screen with no signal.
import "./hermes";
import "@/services/polyfills";
import { newId } from "@equine/domain/common/ids";
import { ApiError } from "@equine/sync/transport";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { respond, send } from "@/api/http";
import { App } from "@/app/App";
import { FEATURES } from "@/app/features";
import { ROUTES, STAGES } from "@/app/routes";
import { sectionsFor } from "@/app/sections";
import { useSession } from "@/context/session";
import { navigationRef } from "@/hooks/useNavigate";
import { beginSession, signOut } from "@/services/signIn";
import { sampleClinic } from "./sampleClinic";

jest.mock("@/api/http", () => ({ send: jest.fn(), respond: jest.fn(), whenTokenIsRefused() {} }));
jest.mock("expo-crypto", () => ({ getRandomValues: require("node:crypto").randomFillSync }));
jest.mock("expo-linking", () => ({ createURL: () => "equineclinic://" }));
jest.mock("expo-network", () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock("expo-task-manager", () => ({ defineTask() {} }));
jest.mock("react-native-maps", () => ({ __esModule: true, default: "MapView", Polyline: "MapLine" }));
jest.mock("react-native-webview", () => ({ WebView: "WebView" }));
// A list draws no rows until it has been measured.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

/** The entity behind a screen's last parameter, where that is not the parameter less its "Id". */
const ENTITIES = {
  Note: "timelineEntry",
  LabResult: "labResult",
  Mark: "bodyMark",
  DentalExam: "dentalExam",
  Study: "imagingStudy",
  Examination: "examination",
  SemenLot: "semenLot",
  DebitBatch: "sepaBatch",
  Visit: "appointment",
};
const WORDS = { kind: "cycle", entity: "horse", action: "in", chipNo: "724000000000777" };

let clinic;
let complaints;

/** The parameters that a screen's path requires, from one record of the sample and those that it belongs to. */
function paramsOf(screenName) {
  const names = (ROUTES[screenName].path.match(/:\w+\b(?!\?)/g) ?? []).map((name) => name.slice(1));
  const last = names.findLast((name) => name.endsWith("Id")) ?? "";
  const record = clinic.all(ENTITIES[screenName] ?? last.slice(0, -2)).at(0) ?? {};
  const known = {
    ...WORDS,
    horseId: record.horseId ?? record.mareId ?? clinic.all("horse")[0].id,
    id: clinic.all("horse")[0].id,
    clientId: record.clientId,
    month: (record.start ?? record.at ?? "2027-01").slice(0, 7),
    [last]: record[last] ?? record.id,
  };
  return Object.fromEntries(names.map((name) => [name, known[name] ?? newId()]));
}

/** Every read is answered from memory, so a few turns of the event loop see a screen through. */
async function settle() {
  for (let turn = 0; turn < 4; turn++) await act(() => jest.advanceTimersByTimeAsync(20));
}

function bareTextIn(node) {
  const holdsText = /Text|TSpan/.test(node.type);
  return (node.children ?? []).flatMap((child) =>
    typeof child === "string" ? (holdsText ? [] : [child]) : bareTextIn(child),
  );
}

/** What went wrong on each screen, by name. */
async function faultsOn(destinations) {
  const faults = {};
  for (const [name, params] of destinations) {
    complaints.mockClear();
    act(() => navigationRef.resetRoot({ routes: [{ name, params }] }));
    await settle();
    const found = [
      ...complaints.mock.calls.map((parts) => parts.join(" ").slice(0, 400)),
      ...[screen.toJSON()]
        .flat()
        .flatMap(bareTextIn)
        .map((text) => `"${text}" is outside any <Text>`),
      ...(screen.UNSAFE_queryAllByType("Text").length > 0 ? [] : ["It is blank"]),
    ];
    if (found.length > 0) faults[`${name} ${JSON.stringify(params)}`] = found;
  }
  return faults;
}

const screensOf = (routes) => Object.keys(routes).map((name) => [name, paramsOf(name)]);
const sectionsOf = (viewer) => sectionsFor(viewer).map(([name]) => ["Sections", { screen: name }]);

async function signInAs(viewer) {
  const answers = {
    "/me": { id: viewer.userId, displayName: "Lucía Prueba", email: "lucia@example.com" },
    "/me/memberships": [{ ...viewer, id: newId(), clinicId: clinic.clinicId, clinicName: "Equinos de Prueba" }],
    "/sync/pull": clinic.pageFor(viewer),
  };
  send.mockImplementation(async (_, url) => answers[url] ?? Promise.reject(new ApiError(0, { code: "unreachable" })));
  respond.mockRejectedValue(new ApiError(0, { code: "unreachable" }));
  await act(() => beginSession({ token: "token" }));
  await settle();
  delete answers["/sync/pull"];
  expect(useSession.getState().clinics[clinic.clinicId].clinic).toBeDefined();
}

beforeAll(async () => {
  process.env.EXPO_PUBLIC_SERVER_URL = "https://clinic.example.com";
  clinic = await sampleClinic();
  jest.useFakeTimers();
  complaints = jest.spyOn(console, "error").mockImplementation();
});

beforeEach(async () => {
  render(<App />);
  await settle();
});

afterEach(() => act(signOut));

test("the screens before signing in", async () => {
  expect(await faultsOn(screensOf(STAGES.signedOut))).toEqual({});
});

test("a vet's sections, every screen, and each part of a horse's record", async () => {
  await signInAs(clinic.viewer);
  const tabs = FEATURES.flatMap(({ horseTabs = {} }) => Object.keys(horseTabs));
  const horses = [clinic.all("horse")[0].id, clinic.all("reproEvent")[0].mareId];
  const routes = Object.entries(STAGES.clinic).filter(([, { allows }]) => allows?.(clinic.viewer) ?? true);
  expect(
    await faultsOn([
      ...sectionsOf(clinic.viewer),
      ...screensOf(Object.fromEntries(routes)),
      ...clinic.all("document").map(({ id, horseId }) => ["Document", { horseId, documentId: id }]),
      ["Service", { horseId: horses[0], itemId: clinic.all("catalogItem")[0].id }],
      ...horses.flatMap((horseId) => tabs.map((tab) => ["Horse", { horseId, tab }])),
    ]),
  ).toEqual({});
});

test("a note is written from the large plus, through two sheets, and waits to be sent", async () => {
  await signInAs(clinic.viewer);
  const tap = async (element) => {
    fireEvent.press(element);
    await settle();
  };
  await tap(screen.getByLabelText("Nuevo"));
  await tap(screen.getByText("Nota"));
  fireEvent.changeText(screen.getByLabelText("Buscar"), "zamb");
  await tap(screen.getAllByText("Zambra").at(-1));
  fireEvent.changeText(screen.UNSAFE_getByProps({ multiline: true }), "Come bien");
  await tap(screen.getByLabelText("Guardar"));
  const { state } = useSession.getState().clinics[clinic.clinicId].store;
  expect(JSON.stringify(state.unsent)).toContain("Come bien");
});

test("an owner's sections", async () => {
  const [{ id, clientId }] = clinic.all("horse");
  const owner = { userId: newId(), role: "owner", permissions: [], horseIds: [id], clientId };
  await signInAs(owner);
  expect(await faultsOn(sectionsOf(owner))).toEqual({});
});

test("a tablet's sections", async () => {
  act(() => Dimensions.set({ window: { width: 1180, height: 820, scale: 2, fontScale: 1 } }));
  await signInAs({ ...clinic.viewer, userId: newId() });
  expect(await faultsOn(sectionsOf(clinic.viewer))).toEqual({});
});
