import { act, renderHook } from "@testing-library/react-native";
import { refuse } from "@equine/domain/common/refusal";
import native from "expo-haptics/src/ExpoHaptics";
import { useSession } from "@/context/session";
import { useAction } from "@/hooks/useAction";
import { useForm } from "@/hooks/useForm";
import { haptic } from "./haptics";

beforeEach(() => jest.clearAllMocks());

test("a step is a light tick, and a scan a heavy knock", () => {
  haptic("step");
  haptic("scan");
  expect(native.selectionAsync).toHaveBeenCalledTimes(1);
  expect(native.impactAsync.mock.calls).toEqual([["heavy"]]);
});

test("a form's save feels different from its refusal", async () => {
  const { result } = renderHook(() => useForm({ name: "" }, async ({ name }) => name || refuse("required", "name")));
  await act(() => result.current.submit());
  act(() => result.current.set("name", "Faraón"));
  await act(() => result.current.submit());
  expect(native.notificationAsync.mock.calls).toEqual([["error"], ["success"]]);
});

test("a tap is felt once if it saves, with a form or without, and not at all if it does not", async () => {
  const store = { saves: 0 };
  useSession.setState({ clinics: { open: { store } } });
  const save = async () => void (store.saves += 1);
  const { result } = renderHook(() => ({ ...useAction(), form: useForm({}, save) }));
  const feltAfter = async (action) => {
    native.notificationAsync.mockClear();
    await act(() => result.current.run(action));
    return native.notificationAsync.mock.calls.flat();
  };
  expect(await feltAfter(save)).toEqual(["success"]);
  expect(await feltAfter(result.current.form.submit)).toEqual(["success"]);
  expect(await feltAfter(async () => undefined)).toEqual([]);
  expect(await feltAfter(() => refuse("required", "name"))).toEqual(["error"]);
});

test("a save succeeds on a device that cannot vibrate", async () => {
  native.notificationAsync.mockRejectedValueOnce(new Error("No vibrator"));
  const { result } = renderHook(() => useForm({}, async () => undefined));
  await act(() => result.current.submit());
  expect(result.current.problem).toBeUndefined();
  expect(native.notificationAsync.mock.calls).toEqual([["success"]]);
});
