import { createRoute } from "@hono/zod-openapi";
import {
  acceptanceSchema,
  cancellationSchema,
  offerSchema,
  tradeSchema,
  typedCodeField,
} from "@kratje/schemas";
import { z } from "zod";
import {
  acceptTrade,
  cancelTrade,
  confirmTrade,
  offerTrade,
  readTrade,
} from "../controllers/trades.controller";
import { smallBody } from "../middleware/body-size.middleware";
import { bodyMayBeEmpty } from "../middleware/empty-body.middleware";
import { signedIn } from "../middleware/session.middleware";
import type { Services } from "../services";
import { type Api, BY_ID, gives, mayTake, OR_AN_ERROR, takes, WITH_TOKEN } from "./api";
import { callerOf } from "./network";

const THE_TRADE = { 200: gives(tradeSchema, "The trade as it now is"), ...OR_AN_ERROR };

export function addTradeRoutes(api: Api, services: Services): void {
  api.openapi(
    createRoute({
      method: "post",
      path: "/trades",
      summary: "Offer bottles from Stock",
      security: WITH_TOKEN,
      middleware: [signedIn(services), smallBody] as const,
      request: takes(offerSchema),
      responses: THE_TRADE,
    }),
    async (c) =>
      c.json(await offerTrade(services, c.get("userId"), c.req.valid("json").items), 200),
  );

  api.openapi(
    createRoute({
      method: "get",
      path: "/trades/{code}",
      summary: "Read a trade by its code",
      description: "Once it is accepted, only its two parties can.",
      security: WITH_TOKEN,
      middleware: signedIn(services),
      request: { params: z.object({ code: typedCodeField }) },
      responses: THE_TRADE,
    }),
    async (c) =>
      c.json(await readTrade(services, callerOf(c, services), c.req.valid("param").code), 200),
  );

  api.openapi(
    createRoute({
      method: "post",
      path: "/trades/{id}/accept",
      summary: "Accept an offer, with or without bottles in return",
      security: WITH_TOKEN,
      middleware: [signedIn(services), smallBody] as const,
      request: { ...BY_ID, ...takes(acceptanceSchema) },
      responses: THE_TRADE,
    }),
    async (c) => {
      const { id } = c.req.valid("param");
      const caller = callerOf(c, services);
      return c.json(await acceptTrade(services, caller, id, c.req.valid("json")), 200);
    },
  );

  api.openapi(
    createRoute({
      method: "post",
      path: "/trades/{id}/confirm",
      summary: "As the offerer, make the bottles change owner",
      security: WITH_TOKEN,
      middleware: signedIn(services),
      request: BY_ID,
      responses: THE_TRADE,
    }),
    async (c) =>
      c.json(await confirmTrade(services, c.get("userId"), c.req.valid("param").id), 200),
  );

  api.openapi(
    createRoute({
      method: "post",
      path: "/trades/{id}/cancel",
      summary: "Cancel your trade, or reject an open one by its code",
      security: WITH_TOKEN,
      middleware: [signedIn(services), smallBody, bodyMayBeEmpty] as const,
      request: { ...BY_ID, ...mayTake(cancellationSchema) },
      responses: THE_TRADE,
    }),
    async (c) => {
      const { id } = c.req.valid("param");
      const code = c.req.valid("json").code ?? "";
      return c.json(await cancelTrade(services, callerOf(c, services), id, code), 200);
    },
  );
}
