import { createRoute } from "@hono/zod-openapi";
import { codeRequestSchema, grantSchema, verificationSchema } from "@kratje/schemas";
import { endSession } from "../controllers/sessions.controller";
import { requestCode, verifyCode } from "../controllers/sign-in.controller";
import { smallBody } from "../middleware/body-size.middleware";
import { signedIn } from "../middleware/session.middleware";
import type { Services } from "../services";
import { type Api, gives, OR_AN_ERROR, takes, WITH_TOKEN } from "./api";
import { networkOf } from "./network";

export function addSignInRoutes(api: Api, services: Services): void {
  api.openapi(
    createRoute({
      method: "post",
      path: "/auth/request-code",
      summary: "Mail a one-time code",
      middleware: smallBody,
      request: takes(codeRequestSchema),
      responses: { 204: { description: "Sent, with or without an account" }, ...OR_AN_ERROR },
    }),
    async (c) => {
      await requestCode(services, c.req.valid("json"), networkOf(c, services.trustedProxies));
      return c.body(null, 204);
    },
  );

  api.openapi(
    createRoute({
      method: "post",
      path: "/auth/verify",
      summary: "Sign in or sign up with a mailed code",
      middleware: smallBody,
      request: takes(verificationSchema),
      responses: { 200: gives(grantSchema, "A new session"), ...OR_AN_ERROR },
    }),
    async (c) => {
      const network = networkOf(c, services.trustedProxies);
      return c.json(await verifyCode(services, c.req.valid("json"), network), 200);
    },
  );

  api.openapi(
    createRoute({
      method: "post",
      path: "/auth/sign-out",
      summary: "End this session",
      security: WITH_TOKEN,
      middleware: signedIn(services),
      responses: { 204: { description: "The token no longer works" }, ...OR_AN_ERROR },
    }),
    async (c) => {
      await endSession(services, c.get("token"));
      return c.body(null, 204);
    },
  );
}
