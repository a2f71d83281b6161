import { createRoute } from "@hono/zod-openapi";
import {
  catalogConflictSchema,
  catalogEntrySchema,
  catalogMatchesSchema,
  catalogQuerySchema,
  submissionSchema,
} from "@kratje/schemas";
import { lookUpEntry, searchCatalog } from "../controllers/catalog.controller";
import { submitEntry } from "../controllers/contributions.controller";
import { smallBody } from "../middleware/body-size.middleware";
import { compressed } from "../middleware/compression.middleware";
import { signedIn } from "../middleware/session.middleware";
import type { Services } from "../services";
import { type Api, gives, OR_AN_ERROR, takes, WITH_TOKEN } from "./api";

export function addCatalogRoutes(api: Api, services: Services): void {
  api.openapi(
    createRoute({
      method: "get",
      path: "/catalog/{barcode}",
      summary: "Look up a barcode, in any form that can be typed",
      security: WITH_TOKEN,
      middleware: signedIn(services),
      request: { params: submissionSchema.pick({ barcode: true }) },
      responses: { 200: gives(catalogEntrySchema, "Its entry"), ...OR_AN_ERROR },
    }),
    async (c) => c.json(await lookUpEntry(services.store, c.req.valid("param").barcode), 200),
  );

  api.openapi(
    createRoute({
      method: "get",
      path: "/catalog",
      summary: "Search by name or brewery",
      security: WITH_TOKEN,
      middleware: [signedIn(services), compressed] as const,
      request: { query: catalogQuerySchema },
      responses: { 200: gives(catalogMatchesSchema, "The best matches"), ...OR_AN_ERROR },
    }),
    async (c) => c.json(await searchCatalog(services.store, c.req.valid("query").q), 200),
  );

  api.openapi(
    createRoute({
      method: "post",
      path: "/catalog",
      summary: "Add an entry, or correct one",
      security: WITH_TOKEN,
      middleware: [signedIn(services), smallBody] as const,
      request: takes(submissionSchema),
      responses: {
        200: gives(catalogEntrySchema, "The entry as it now is"),
        409: gives(catalogConflictSchema, "The entry is at another version than the one named"),
        ...OR_AN_ERROR,
      },
    }),
    async (c) => c.json(await submitEntry(services, c.get("userId"), c.req.valid("json")), 200),
  );
}
