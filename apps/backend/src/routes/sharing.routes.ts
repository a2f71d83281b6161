import { createRoute } from "@hono/zod-openapi";
import {
  joinRequestSchema,
  shareChangeSchema,
  sharedViewSchema,
  sharingSchema,
} from "@kratje/schemas";
import { shareGroup, viewByInvite } from "../controllers/sharing.controller";
import { smallBody } from "../middleware/body-size.middleware";
import { compressed } from "../middleware/compression.middleware";
import { bodyMayBeEmpty } from "../middleware/empty-body.middleware";
import { signedIn } from "../middleware/session.middleware";
import type { Services } from "../services";
import { type Api, BY_ID, gives, mayTake, OR_AN_ERROR, takes, WITH_TOKEN } from "./api";
import { callerOf } from "./network";

export function addSharingRoutes(api: Api, services: Services): void {
  api.openapi(
    createRoute({
      method: "post",
      path: "/groups/{id}/share",
      summary: "Make or revoke a group's invite code and public link",
      security: WITH_TOKEN,
      middleware: [signedIn(services), smallBody, bodyMayBeEmpty] as const,
      request: { ...BY_ID, ...mayTake(shareChangeSchema) },
      responses: { 200: gives(sharingSchema, "How the group is now shared"), ...OR_AN_ERROR },
    }),
    async (c) => {
      const { id } = c.req.valid("param");
      return c.json(await shareGroup(services, c.get("userId"), id, c.req.valid("json")), 200);
    },
  );

  api.openapi(
    createRoute({
      method: "post",
      path: "/groups/join",
      summary: "View a group by its invite code",
      security: WITH_TOKEN,
      middleware: [signedIn(services), smallBody, compressed] as const,
      request: takes(joinRequestSchema),
      responses: { 200: gives(sharedViewSchema, "The shared view"), ...OR_AN_ERROR },
    }),
    async (c) =>
      c.json(await viewByInvite(services, callerOf(c, services), c.req.valid("json").code), 200),
  );
}
