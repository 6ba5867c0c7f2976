import { act, renderHook } from "@testing-library/react-native";
import { refuse } from "@equine/domain/common/refusal";
import native from "expo-haptics/src/ExpoHaptics";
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

test("a save succeeds on a device that cannot vibrate", async () => {
  native.notificationAsync.mockRejectedValueOnce(new Error("No vibrator"));
  const { result } = renderHook(() => useForm({}, async () => undefined));
  await act(() => result.current.submit());
  expect(result.current.problem).toBeUndefined();
  expect(native.notificationAsync.mock.calls).toEqual([["success"]]);
});
