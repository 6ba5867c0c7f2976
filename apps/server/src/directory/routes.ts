import { mergeRequest } from "@equine/domain/directory/merging";
import { changeClinic } from "../data/clinicTransaction";
import { describe, memberOf, type Routes } from "../http/guards";
import { mergeRecords } from "./merging";

export const directoryRoutes: Routes = (app, services) => {
  app.post(
    "/merges",
    {
      config: { access: ["vet"] },
      schema: { ...describe("Records", "Merge two records of one horse or client"), body: mergeRequest },
    },
    async (request) => {
      await changeClinic(services, memberOf(request), (transaction) => mergeRecords(transaction, request.body));
      return { id: request.body.keptId };
    },
  );
};
