import { buildWebApp, serveWebApp } from "./web-app";

export default async function globalSetup(): Promise<() => Promise<void>> {
  await buildWebApp();
  const app = await serveWebApp();
  process.env.KRATJE_APP_URL = app.url;
  return app.close;
}
