import { parseArgs } from "node:util";
import { BROWSER_PROJECT, spawnExpo } from "./expo-cli";
import { isListening, untilListening } from "./ports";

const { values } = parseArgs({ options: { port: { type: "string", default: "8081" } } });
const port = Number(values.port);

if (await isListening(port)) {
  console.error(
    `Port ${port} is in use. Stop what runs there, or: npm run dev -- --port ${port + 1}`,
  );
  process.exit(1);
}

const app = spawnExpo(BROWSER_PROJECT, ["start", "--localhost", "--port", String(port)]);
app.on("exit", (code) => process.exit(code ?? 0));
for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"] as const) {
  process.on(signal, () => app.kill());
}

await untilListening(port);
console.log(`\nKratje is at http://localhost:${port}`);
console.log("The first load takes a moment to bundle. Ctrl-C stops it.\n");
