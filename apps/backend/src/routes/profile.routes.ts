import { createRoute } from "@hono/zod-openapi";
import { profileChangeSchema, profileSchema, wallSchema } from "@kratje/schemas";
import { changeProfile, readProfile, readWall } from "../controllers/profile.controller";
import { smallBody } from "../middleware/body-size.middleware";
import { compressed } from "../middleware/compression.middleware";
import { signedIn } from "../middleware/session.middleware";
import type { Services } from "../services";
import { type Api, gives, OR_AN_ERROR, takes, WITH_TOKEN } from "./api";

const THE_PROFILE = { 200: gives(profileSchema, "The caller's profile"), ...OR_AN_ERROR };

export function addProfileRoutes(api: Api, services: Services): void {
  api.openapi(
    createRoute({
      method: "get",
      path: "/profile",
      summary: "Read your Caps and how you appear on the Wall of Fame",
      security: WITH_TOKEN,
      middleware: signedIn(services),
      responses: THE_PROFILE,
    }),
    async (c) => c.json(await readProfile(services, c.get("userId")), 200),
  );

  api.openapi(
    createRoute({
      method: "patch",
      path: "/profile",
      summary: "Choose a display name, or join or leave the Wall of Fame",
      security: WITH_TOKEN,
      middleware: [signedIn(services), smallBody] as const,
      request: takes(profileChangeSchema),
      responses: THE_PROFILE,
    }),
    async (c) => c.json(await changeProfile(services, c.get("userId"), c.req.valid("json")), 200),
  );

  api.openapi(
    createRoute({
      method: "get",
      path: "/wall",
      summary: "Read the Wall of Fame",
      security: WITH_TOKEN,
      middleware: [signedIn(services), compressed] as const,
      responses: { 200: gives(wallSchema, "The top 100. Ties share a rank"), ...OR_AN_ERROR },
    }),
    async (c) => c.json(await readWall(services, c.get("userId")), 200),
  );
}
