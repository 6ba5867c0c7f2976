import { newClinic, newSampleClinic } from "@equine/domain/clinic/requests";
import { refuse } from "@equine/domain/common/refusal";
import { SMALL_SAMPLE } from "@equine/domain/sample/sampleClinic";
import { z } from "zod";
import { describe, idParams, memberOf, type Routes, sessionOf } from "../http/guards";
import { createClinic, createSampleClinic, deleteSampleClinic } from "./clinics";

const about = (summary: string) => describe("Clinics", summary);
const response = { 200: z.object({ id: z.string() }) };

export const clinicRoutes: Routes = (app, services) => {
  app.post(
    "/clinics",
    {
      config: { access: "account" },
      schema: { ...about("Create a clinic, with the caller as its vet"), body: newClinic, response },
    },
    async (request) => {
      const { language, ...fields } = request.body;
      return { id: await createClinic(services, sessionOf(request).user, fields, language) };
    },
  );

  app.post(
    "/clinics/sample",
    {
      config: { access: "account" },
      schema: { ...about("Create a clinic of invented data"), body: newSampleClinic, response },
    },
    async (request) => ({
      id: await createSampleClinic(services, sessionOf(request).user, request.body.language, SMALL_SAMPLE),
    }),
  );

  app.delete(
    "/clinics/:id",
    { config: { access: ["vet"] }, schema: { ...about("Delete a sample clinic"), params: idParams } },
    async (request) => {
      if (request.params.id !== memberOf(request).clinicId) refuse("wrong_clinic");
      await deleteSampleClinic(services, memberOf(request));
      return {};
    },
  );
};
