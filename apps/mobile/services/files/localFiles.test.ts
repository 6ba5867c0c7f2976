import { File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import NativeFormData from "react-native/Libraries/Network/FormData";
import { addressOf, eraseCopies, formPartOf, readLocalFile } from "./localFiles";

jest.mock("expo-image", () => ({ Image: { clearDiskCache: jest.fn() } }));

const content = { bytes: new Uint8Array([1, 2, 3]), type: "text/csv" };

test("an upload goes by address, under the name that the user's file had", async () => {
  const address = addressOf(content, "import");
  const form = new NativeFormData();
  form.append("file", formPartOf(content, address, "yeguas.csv"));
  const [{ uri, headers }] = form.getParts();
  expect(headers["content-disposition"]).toContain('filename="yeguas.csv"');
  expect([...(await readLocalFile(uri))]).toEqual([1, 2, 3]);
});

test("erasing takes what was shared, picked and shown, and leaves what is not the clinic's", async () => {
  const files = [new File(Paths.cache, "ImagePicker", "photo.jpg"), new File(Paths.cache, "font.ttf")];
  for (const file of files) file.create({ intermediates: true });
  files.unshift(new File(addressOf(content, "factura.pdf").uri));
  await eraseCopies();
  expect(files.map(({ exists }) => exists)).toEqual([false, false, true]);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
