import { OpenAPIHono } from "@hono/zod-openapi";
import { answerErrors, errorAnswer, invalidFieldsAnswer } from "./middleware/errors.middleware";
import { neverCached, openToBrowsers } from "./middleware/headers.middleware";
import { logRequests } from "./middleware/log.middleware";
import { addAccountRoutes } from "./routes/account.routes";
import type { Api } from "./routes/api";
import { addCatalogRoutes } from "./routes/catalog.routes";
import { addMetaRoutes } from "./routes/meta.routes";
import { addProfileRoutes } from "./routes/profile.routes";
import { addPublicPageRoutes } from "./routes/public-page.routes";
import { addSharingRoutes } from "./routes/sharing.routes";
import { addSignInRoutes } from "./routes/sign-in.routes";
import { addSyncRoutes } from "./routes/sync.routes";
import { addTradeRoutes } from "./routes/trades.routes";
import type { Services } from "./services";

export function buildApp(services: Services): Api {
  const api: Api = new OpenAPIHono({
    defaultHook: (result, c) => (result.success ? undefined : invalidFieldsAnswer(c, result.error)),
  });
  api.use(logRequests(services), neverCached, openToBrowsers);
  api.onError(answerErrors(services.logger));
  api.notFound((c) => errorAnswer(c, "not_found"));

  addSignInRoutes(api, services);
  addSyncRoutes(api, services);
  addCatalogRoutes(api, services);
  addProfileRoutes(api, services);
  addTradeRoutes(api, services);
  addSharingRoutes(api, services);
  addPublicPageRoutes(api, services);
  addAccountRoutes(api, services);
  addMetaRoutes(api, services);
  return api;
}
