import * as field from "@equine/domain/common/fields";
import { newId } from "@equine/domain/common/ids";
import { refuse } from "@equine/domain/common/refusal";
import { LARGEST_FILE_MB } from "@equine/sync/protocol";
import { z } from "zod";
import { describe, idParams, memberOf, type Routes } from "../http/guards";
import { findMedia, mayReadFile, mayUpload } from "./access";
import { fileKey, storeFile } from "./storing";
import { uploadedFile } from "./upload";

export const mediaRoutes: Routes = (app, services) => {
  const { db, files } = services;

  app.post(
    "/media",
    {
      config: { access: "member", whileDisconnected: true },
      schema: {
        ...describe(
          "Media",
          `Upload a JPEG, PNG, WebP or PDF of up to ${LARGEST_FILE_MB} MB, as the multipart field "file"`,
        ),
        consumes: ["multipart/form-data"],
        querystring: z.object({
          id: field.id.optional().describe("Chosen by the sender, so that a retry stores one file"),
        }),
        response: { 200: z.object({ uri: z.string() }) },
      },
    },
    async (request) => {
      const { clinicId, viewer } = memberOf(request);
      const { id = newId() } = request.query;
      const uri = field.MEDIA_PATH + id;
      if (!(await mayUpload(db, clinicId, viewer, uri))) refuse("forbidden");
      const upload = await uploadedFile(request, LARGEST_FILE_MB);
      const existing = await findMedia(db, clinicId, uri);
      if (existing) return existing.uploaded_by === viewer.userId ? { uri } : refuse("already_exists");

      // Loaded when first used, so that the server starts without the image libraries.
      const { cleanFile } = await import("./cleaning");
      await storeFile(services, { clinicId, id, userId: viewer.userId }, await cleanFile(upload.bytes));
      return { uri };
    },
  );

  app.get(
    "/media/:id",
    {
      config: { access: "member" },
      schema: {
        ...describe("Media", "A file, for those who may read a record that shows it"),
        params: idParams,
        querystring: z.object({ size: z.enum(["full", "thumbnail"]).default("full") }),
      },
    },
    async (request, reply) => {
      const { clinicId, viewer } = memberOf(request);
      const uri = field.MEDIA_PATH + request.params.id;
      const media = await findMedia(db, clinicId, uri);
      if (!media || !(await mayReadFile(db, clinicId, viewer, uri, media))) refuse("not_found");
      const isThumbnail = request.query.size === "thumbnail" && media.type.startsWith("image/");
      const bytes = (await files.get(fileKey(clinicId, media.id, isThumbnail))) ?? refuse("not_found");
      return reply
        .type(isThumbnail ? "image/webp" : media.type)
        .header("content-disposition", "attachment")
        .send(bytes);
    },
  );
};
