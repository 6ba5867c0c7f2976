import { act, render, screen } from "@testing-library/react-native";
import { CameraView, useCameraPermissions } from "expo-camera";
import { PackCamera } from "./PackCamera";

jest.mock("expo-camera", () => ({ CameraView: jest.fn(() => null), useCameraPermissions: jest.fn() }));

test("it asks for DataMatrix, and prefers Android's raw text, which keeps the separators", async () => {
  useCameraPermissions.mockReturnValue([{ granted: true }]);
  const onCode = jest.fn();
  render(<PackCamera onCode={onCode} />);
  await act(async () => undefined);
  const [camera] = CameraView.mock.lastCall;
  expect(camera.barcodeScannerSettings.barcodeTypes).toEqual(expect.arrayContaining(["datamatrix", "qr", "ean13"]));
  camera.onBarcodeScanned({ data: "10A17", raw: "10A\u001d17" });
  camera.onBarcodeScanned({ data: "9520001000010" });
  expect(onCode.mock.calls).toEqual([["10A\u001d17"], ["9520001000010"]]);
});

test("a denied camera is explained, with the way to the settings", async () => {
  useCameraPermissions.mockReturnValue([{ granted: false }]);
  render(<PackCamera onCode={jest.fn()} />);
  await act(async () => undefined);
  expect(screen.getByText(/Sin permiso para la cámara/)).toBeTruthy();
  expect(screen.getByLabelText("Abrir ajustes")).toBeTruthy();
});
