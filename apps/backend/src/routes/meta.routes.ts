import { createRoute } from "@hono/zod-openapi";
import { errorAnswerSchema } from "@kratje/schemas";
import { z } from "zod";
import { databaseAnswers } from "../controllers/upkeep.controller";
import { compressed } from "../middleware/compression.middleware";
import type { Services } from "../services";
import { type Api, gives } from "./api";

const UNHEALTHY = { code: "server_error", message: "The database does not answer." } as const;

export function addMetaRoutes(api: Api, services: Services): void {
  api.openapi(
    createRoute({
      method: "get",
      path: "/health",
      summary: "Whether this process can serve requests",
      responses: {
        200: gives(z.object({ status: z.literal("ok") }), "It can"),
        503: gives(errorAnswerSchema, UNHEALTHY.message),
      },
    }),
    async (c) =>
      (await databaseAnswers(services))
        ? c.json({ status: "ok" as const }, 200)
        : c.json({ error: UNHEALTHY }, 503),
  );

  api.openAPIRegistry.registerComponent("securitySchemes", "token", {
    type: "http",
    scheme: "bearer",
  });
  api.get("/openapi.json", compressed);
  api.doc31("/openapi.json", {
    openapi: "3.1.0",
    info: { title: "Kratje", version: "1" },
    servers: [{ url: services.publicUrl }],
  });
}
