import type { BrowserContext } from "@playwright/test";

const LOCAL_HOSTS = ["localhost", "127.0.0.1", "[::1]"];

function isElsewhere({ hostname }: URL): boolean {
  return hostname !== "" && !LOCAL_HOSTS.includes(hostname);
}

/** Returns a list that grows with each crash, and each blocked call to another host. */
export async function watchProblems(context: BrowserContext): Promise<string[]> {
  const problems: string[] = [];
  context.on("weberror", (event) => {
    problems.push(`Uncaught ${event.error().stack || event.error().message}`);
  });
  context.on("console", (message) => {
    if (message.text().startsWith("Crash report:")) problems.push(message.text());
  });
  await context.route(isElsewhere, (route) => {
    problems.push(`Request to ${route.request().url()}`);
    return route.abort();
  });
  await context.routeWebSocket(isElsewhere, (socket) => {
    problems.push(`WebSocket to ${socket.url()}`);
    return socket.close();
  });
  return problems;
}
