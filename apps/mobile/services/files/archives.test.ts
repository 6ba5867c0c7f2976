import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { saveArchive } from "./archives";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: Object.assign(
    function (...parts) {
      return { uri: parts.join("/"), create() {} };
    },
    { downloadFileAsync: jest.fn(async (_, file) => file) },
  ),
}));

const caller = { token: "token", clinicId: "clinic" };

test("an archive is downloaded to a file as its caller, then shared", async () => {
  await saveArchive(caller, "/export", "clinic.zip");
  expect(File.downloadFileAsync.mock.calls[0][2].headers).toEqual({
    Authorization: "Bearer token",
    "X-Clinic-Id": "clinic",
  });
  expect(shareAsync).toHaveBeenCalledWith(
    "file:///cache/Shared/clinic.zip",
    expect.objectContaining({ mimeType: "application/zip" }),
  );
});

test("a download that fails shares nothing", async () => {
  shareAsync.mockClear();
  File.downloadFileAsync.mockRejectedValueOnce(new Error("no signal"));
  await expect(saveArchive(caller, "/export", "clinic.zip")).rejects.toThrow("unreachable");
  expect(shareAsync).not.toHaveBeenCalled();
});
