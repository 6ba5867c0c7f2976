import { rideAt, START, TEN_MINUTES } from "../../../../packages/domain/src/sharing/rides/testing/rides";
import { MemoryStorage } from "../../../../packages/sync/testing/memoryStorage";

/** What outlives the app: its disk, and the system's services. */
let mockPhone;

jest.mock("../deviceStorage", () => ({ openStorage: async () => mockPhone.disk }));
jest.mock("expo-task-manager", () => ({ defineTask: (_, task) => (mockPhone.task = task) }));
jest.mock("expo-location", () => ({
  Accuracy: {},
  ActivityType: {},
  requestForegroundPermissionsAsync: async () => ({ granted: mockPhone.granted, ...mockPhone.precision }),
  hasServicesEnabledAsync: async () => mockPhone.gpsOn,
  startLocationUpdatesAsync: async (_, options) => void (mockPhone.updates = options),
  stopLocationUpdatesAsync: async () => void (mockPhone.updates = undefined),
}));
jest.mock("expo-sensors", () => ({
  Accelerometer: {
    isAvailableAsync: async () => true,
    setUpdateInterval() {},
    addListener: (listener) => ((mockPhone.shake = listener), { remove: () => (mockPhone.shake = undefined) }),
  },
}));

function launch() {
  jest.resetModules();
  mockPhone.shake = undefined;
  const { useJournal } = require("./journal");
  const recorder = require("./recorder");
  const finish = () => recorder.finishRecording(store, useJournal.getState().recording);
  return { ...recorder, finish, useJournal, useSession: require("@/context/session").useSession };
}

const { fixes } = rideAt(TEN_MINUTES);
const store = { clinicId: "clinic", viewer: { userId: "ana" }, save: jest.fn() };
const saved = () => store.save.mock.lastCall[0][0].payload;

function deliver(some) {
  jest.setSystemTime(some.at(-1).t);
  const locations = some.map(({ lat, lng, t }) => ({
    timestamp: t,
    coords: { latitude: lat, longitude: lng, speed: -1 },
  }));
  return mockPhone.task({ data: { locations } });
}

beforeEach(() => {
  jest.useFakeTimers({ now: START });
  mockPhone = { disk: new MemoryStorage(), granted: true, gpsOn: true };
});

test("goes on with the phone locked and the app killed, and saves the whole ride", async () => {
  await launch().startRecording(store, "horse");
  expect(mockPhone.updates).toMatchObject({
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: "Grabando la ruta" },
  });
  await deliver(fixes.slice(0, 200));
  // The system starts the app with no screen.
  launch();
  await deliver(fixes.slice(200, 400));
  const app = launch();
  await app.resumeRecording("ana");
  await deliver(fixes.slice(400));
  await app.finish();
  expect(saved()).toMatchObject({
    horseId: "horse",
    distanceM: 1920,
    gaitSeconds: { walk: 300, trot: 180, canter: 120 },
  });
  expect([mockPhone.updates, mockPhone.shake, await mockPhone.disk.keys("")]).toEqual([undefined, undefined, []]);
});

test("a ride found the next day ends at its last fix, and outlives a refused save", async () => {
  await launch().startRecording(store, "horse");
  await deliver(fixes.slice(0, 301));
  jest.setSystemTime(START + 86_400_000);
  let app = launch();
  await app.resumeRecording("ana");
  store.save.mockRejectedValueOnce(new Error("storage_failed"));
  await expect(app.finish()).rejects.toThrow("storage_failed");
  app = launch();
  await app.resumeRecording("ana");
  await app.finish();
  expect(saved()).toMatchObject({ durationS: 300, distanceM: 450 });
});

test("with no GPS the accelerometer gives the gait", async () => {
  const app = launch();
  await app.startRecording(store, "horse");
  for (let ms = 0; ms <= 20_000; ms += 20) {
    await jest.advanceTimersByTimeAsync(ms && 20);
    mockPhone.shake({ x: 0, y: 1 + 0.9 * Math.sin((2 * Math.PI * 2.6 * ms) / 1000), z: 0, timestamp: 500 + ms / 1000 });
  }
  await app.finish();
  expect(saved().gaitSeconds.trot).toBeGreaterThanOrEqual(18);
  expect(saved().distanceM).toBeUndefined();
});

test.each([
  [{ granted: false }, "permission_denied"],
  [{ gpsOn: false }, "location_off"],
])("with %j nothing starts", async (state, code) => {
  Object.assign(mockPhone, state);
  const app = launch();
  await expect(app.startRecording(store, "horse")).rejects.toThrow(code);
  expect([mockPhone.updates, app.useJournal.getState().recording]).toEqual([undefined, undefined]);
});

test("signing out stops the GPS and keeps what was recorded", async () => {
  const app = launch();
  await app.startRecording(store, "horse");
  await deliver(fixes.slice(0, 61));
  app.useSession.setState({ phase: "signedOut" });
  await jest.advanceTimersByTimeAsync(0);
  expect(mockPhone.updates).toBeUndefined();
  expect(app.useJournal.getState().recording.endedAt).toBe(START + 60_000);
});

test("an unsaved ride outlasts another user's ride on the same phone", async () => {
  let app = launch();
  await app.startRecording(store, "horse");
  await deliver(fixes.slice(0, 301));
  app.useSession.setState({ phase: "signedOut" });
  await jest.advanceTimersByTimeAsync(0);
  await app.resumeRecording("luis");
  await app.startRecording({ ...store, viewer: { userId: "luis" } }, "other");
  await deliver(fixes.slice(301, 400));
  await app.finish();
  app = launch();
  await app.resumeRecording("ana");
  await app.finish();
  expect(saved()).toMatchObject({ horseId: "horse", durationS: 300, distanceM: 450 });
});

test("a forgotten ride stops the GPS after two days, and can still be saved", async () => {
  const app = launch();
  await app.startRecording(store, "horse");
  await deliver(fixes.slice(0, 301));
  await deliver([{ ...fixes[300], t: START + 3 * 86_400_000 }]);
  expect(mockPhone.updates).toBeUndefined();
  await app.finish();
  expect(saved()).toMatchObject({ durationS: 2 * 86_400, distanceM: 450 });
});

test.each([{ android: { accuracy: "coarse" } }, { ios: { accuracy: "reduced" } }])(
  "an approximate location is refused before the ride, not found useless after it: %j",
  async (precision) => {
    mockPhone.precision = precision;
    await expect(launch().startRecording(store, "horse")).rejects.toThrow("location_approximate");
    expect(mockPhone.updates).toBeUndefined();
  },
);
