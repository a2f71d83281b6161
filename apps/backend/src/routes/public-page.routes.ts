import { createRoute } from "@hono/zod-openapi";
import { sharedViewSchema } from "@kratje/schemas";
import { z } from "zod";
import { viewByLink } from "../controllers/sharing.controller";
import { compressed } from "../middleware/compression.middleware";
import { servedAsPage } from "../middleware/page.middleware";
import { groupPage } from "../pages/group-page";
import { languageWanted, PAGE_TYPE, wantsJson } from "../pages/negotiation";
import type { Services } from "../services";
import { type Api, OR_AN_ERROR } from "./api";
import { networkOf } from "./network";

export function addPublicPageRoutes(api: Api, services: Services): void {
  api.openapi(
    createRoute({
      method: "get",
      path: "/g/{slug}",
      summary: "View a group by its public link",
      description: "The page follows `?lang=en` or `?lang=nl`, and otherwise Accept-Language.",
      middleware: [compressed, servedAsPage],
      request: { params: z.object({ slug: z.string() }) },
      responses: {
        200: {
          description: "A page, or the shared view if JSON is asked for",
          content: {
            "text/html": { schema: z.string() },
            "application/json": { schema: sharedViewSchema },
          },
        },
        ...OR_AN_ERROR,
      },
    }),
    async (c) => {
      const { slug } = c.req.valid("param");
      const view = await viewByLink(services, networkOf(c, services.trustedProxies), slug);
      if (wantsJson(c)) return c.json(view, 200);
      return c.body(groupPage(view, slug, languageWanted(c)), 200, { "Content-Type": PAGE_TYPE });
    },
  );
}
