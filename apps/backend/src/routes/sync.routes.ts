import { createRoute } from "@hono/zod-openapi";
import {
  LIMITS,
  pullAnswerSchema,
  pullQuerySchema,
  pushAnswerSchema,
  pushSchema,
} from "@kratje/schemas";
import { pull, push } from "../controllers/sync.controller";
import { bodyOfAtMost } from "../middleware/body-size.middleware";
import { compressed } from "../middleware/compression.middleware";
import { signedIn } from "../middleware/session.middleware";
import { inUsersTurn, largeBodyInTurn } from "../middleware/turns.middleware";
import type { Services } from "../services";
import { type Api, gives, OR_AN_ERROR, takes, WITH_TOKEN } from "./api";

export function addSyncRoutes(api: Api, services: Services): void {
  api.openapi(
    createRoute({
      method: "get",
      path: "/sync",
      summary: "Pull what changed since a cursor",
      security: WITH_TOKEN,
      middleware: [signedIn(services), inUsersTurn(services), compressed] as const,
      request: { query: pullQuerySchema },
      responses: { 200: gives(pullAnswerSchema, "One page of changes"), ...OR_AN_ERROR },
    }),
    async (c) => c.json(await pull(services, c.get("userId"), c.req.valid("query").since), 200),
  );

  api.openapi(
    createRoute({
      method: "post",
      path: "/sync",
      summary: "Push changed records",
      description: "Records have the shapes that a pull gives. Each is judged by itself.",
      security: WITH_TOKEN,
      middleware: [
        signedIn(services),
        bodyOfAtMost(LIMITS.pushBytes),
        largeBodyInTurn(services),
      ] as const,
      request: takes(pushSchema),
      responses: { 200: gives(pushAnswerSchema, "Stored, except as listed"), ...OR_AN_ERROR },
    }),
    async (c) => {
      // Hono would keep the body's text, up to 10 MB in memory, while the database works.
      c.req.bodyCache = {};
      return c.json(await push(services, c.get("userId"), c.req.valid("json").changes), 200);
    },
  );
}
