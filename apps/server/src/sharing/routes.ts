import { PLANS, statusOf, subscriptionStatus } from "@equine/domain/sharing/subscription/billing";
import type { FastifyRequest } from "fastify";
import { z } from "zod";
import { describe, type Routes, sessionOf } from "../http/guards";
import { nowOf } from "../services";
import { purchase, startTrial, termOf } from "./subscriptions";

const config = { access: "account" } as const;
const about = (summary: string) => ({ ...describe("Subscription", summary), response: { 200: subscriptionStatus } });

export const sharingRoutes: Routes = (app, services) => {
  const { db } = services;
  const userIdOf = (request: FastifyRequest) => sessionOf(request).user.id;
  const status = async (request: FastifyRequest) => statusOf(await termOf(db, userIdOf(request)), nowOf(services));

  app.get("/me/subscription", { config, schema: about("The caller's subscription") }, status);

  app.post(
    "/me/subscription/trial",
    { config, schema: about("Start the account's one trial; creating a first clinic does it too") },
    async (request) => {
      await startTrial(db, userIdOf(request), nowOf(services));
      return status(request);
    },
  );

  app.post(
    "/me/subscription/purchase",
    {
      config,
      schema: { ...about("Add a month. Simulated: it takes no money"), body: z.object({ plan: z.enum(PLANS) }) },
    },
    async (request) => {
      await purchase(db, userIdOf(request), request.body.plan, nowOf(services));
      return status(request);
    },
  );
};
