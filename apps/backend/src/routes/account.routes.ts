import { createRoute } from "@hono/zod-openapi";
import { deleteAccount } from "../controllers/account.controller";
import { signedIn } from "../middleware/session.middleware";
import type { Services } from "../services";
import { type Api, OR_AN_ERROR, WITH_TOKEN } from "./api";

export function addAccountRoutes(api: Api, services: Services): void {
  api.openapi(
    createRoute({
      method: "delete",
      path: "/account",
      summary: "Delete the account, its sessions, collection and profile",
      security: WITH_TOKEN,
      middleware: signedIn(services),
      responses: { 204: { description: "All of it is gone" }, ...OR_AN_ERROR },
    }),
    async (c) => {
      await deleteAccount(services, c.get("userId"));
      return c.body(null, 204);
    },
  );
}
