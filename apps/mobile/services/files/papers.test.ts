import { ApiError } from "@equine/sync/transport";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { sharePaper } from "./papers";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn(async () => ({ uri: "file:///printed.pdf" })) }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: function (...parts) {
    return { uri: parts.join("/"), create() {}, write() {}, bytes: async () => new Uint8Array() };
  },
}));

const paper = {
  language: "es",
  title: "Factura",
  reference: "A/1",
  letterhead: { name: "Equinos", lines: [] },
  blocks: [],
};
const failing = (status, code) => ({ download: () => Promise.reject(new ApiError(status, { code })) });

beforeEach(() => jest.clearAllMocks());

test("shares the server's PDF under a safe name", async () => {
  await sharePaper(paper, { download: async () => ({ bytes: new Uint8Array(), type: "application/pdf" }) }, "/pdf");
  expect(shareAsync).toHaveBeenCalledWith(
    "file:///cache/Shared/Factura-A-1.pdf",
    expect.objectContaining({ mimeType: "application/pdf" }),
  );
  expect(printToFileAsync).not.toHaveBeenCalled();
});

test("prints its own copy with no signal, but not when the server refuses", async () => {
  await sharePaper(paper, failing(0, "unreachable"), "/pdf");
  expect(printToFileAsync.mock.calls[0][0].html).toContain("Equinos");
  await expect(sharePaper(paper, failing(403, "forbidden"), "/pdf")).rejects.toThrow("forbidden");
  expect(shareAsync).toHaveBeenCalledTimes(1);
});
