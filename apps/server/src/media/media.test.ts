import { randomUUID } from "node:crypto";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { newVet, sampleVet } from "../../testing/client";
import { startS3StandIn } from "../../testing/s3StandIn";
import { useServer } from "../../testing/useServer";

const photo = await sharp({ create: { width: 1200, height: 800, channels: 3, background: "brown" } })
  .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "37/1 23/1 0/1" } })
  .jpeg()
  .toBuffer();
const s3 = await startS3StandIn();

describe.each([
  ["a folder", {}],
  ["S3", s3.settings],
])("in %s", (_, settings) => {
  const server = useServer({ settings });

  test("a photo loses its location, gains a thumbnail, and a retry stores it once", async () => {
    const vet = await newVet(server);
    const id = randomUUID();
    const [first, again] = [await vet.upload(photo, `?id=${id}`), await vet.upload(photo, `?id=${id}`)];
    expect([first.body, again.body]).toEqual([{ uri: `/media/${id}` }, { uri: `/media/${id}` }]);
    const metadataOf = async (query) => sharp((await vet.call("GET", first.body.uri + query)).bytes).metadata();
    expect((await sharp(photo).metadata()).exif).toBeDefined();
    expect((await metadataOf("")).exif).toBeUndefined();
    expect([(await metadataOf("")).width, (await metadataOf("?size=thumbnail")).width]).toEqual([1200, 480]);
  });

  test("a file is read only through a record that the caller may read", async () => {
    const vet = await newVet(server);
    const { uri } = (await vet.upload(photo)).body;
    const [own, other] = [await vet.create("horse", { name: "Suyo" }), await vet.create("horse", { name: "Ajeno" })];
    const [owner, staff] = [
      await vet.invite({ role: "owner", horseIds: [own] }),
      await vet.invite({ role: "staff", permissions: ["records"] }),
    ];
    const statusFor = async (caller) => (await caller.call("GET", uri)).status;
    expect(await staff.attempt("update", "horse", { id: own, photoUri: uri })).toBe("forbidden");
    await vet.update("horse", other, { photoUri: uri });
    expect([await statusFor(owner), await statusFor(staff), await statusFor(await newVet(server))]).toEqual([
      404, 200, 404,
    ]);
    await vet.update("horse", own, { photoUri: uri });
    expect(await statusFor(owner)).toBe(200);
  });

  test("a page, a cut-off picture and an oversized file are refused", async () => {
    const vet = await newVet(server);
    const codes = [];
    for (const bytes of [Buffer.from("<svg><script/></svg>"), photo.subarray(0, 400), Buffer.alloc(26 * 1024 * 1024)])
      codes.push((await vet.upload(bytes)).body.code);
    expect(codes).toEqual(["unsupported_file", "unsupported_file", "file_too_large"]);
  });

  test("a sample clinic's files go with it", async () => {
    const vet = await sampleVet(server);
    const key = vet.clinicId + (await vet.upload(photo)).body.uri.replace("/media", "");
    expect(await server.services.files.get(key)).toBeDefined();
    await vet.ok("DELETE", `/clinics/${vet.clinicId}`);
    expect(await server.services.files.get(key)).toBeUndefined();
  });
});
