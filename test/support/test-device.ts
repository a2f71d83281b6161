import { type Account, accountOn, type LocalCopy } from "@kratje/client/account/account";
import type { TokenVault } from "@kratje/client/account/session";
import { type Server, serverAt } from "@kratje/client/api/server";
import type { Cellar } from "@kratje/client/cellar/cellar";
import { readCollection } from "@kratje/client/queries/records";
import { syncEngine, type SyncEngine, type SyncStatus } from "@kratje/client/sync/engine";
import { compareText } from "@kratje/rules/arrays";
import { recordKey } from "@kratje/rules/record-key";
import { type Collection, type Grant, TABLES } from "@kratje/schemas";
import { openTestCellar } from "./cellar-samples";
import { type MemorySqlite, openMemorySqlite } from "./memory-sqlite";
import { memoryVault } from "./memory-vault";

interface Backend {
  fetch(request: Request): Promise<Response> | Response;
  clock: { now(): number };
  codeFor(email: string): Promise<string> | string;
}

/** Sits between a device and the server. It may call `deliver` late, or not at all. */
type Network = (deliver: () => Promise<Response>, request: Request) => Promise<Response>;

export const RELIABLE: Network = (deliver) => deliver();
export const OFFLINE = (): Promise<never> => Promise.reject(new TypeError("fetch failed"));

/** The app without its screens: the real store, account and sync engine, on SQLite. */
export class TestDevice {
  cellar!: Cellar;
  server!: Server;
  account!: Account;
  engine!: SyncEngine;
  status: Partial<SyncStatus> = {};
  network: Network = RELIABLE;
  /** How far this device's clock is ahead of the server's, in milliseconds. */
  skew = 0;
  readonly vault: TokenVault = memoryVault();
  readonly backend: Backend;
  readonly sqlite: MemorySqlite;

  private constructor(backend: Backend, sqlite: MemorySqlite) {
    this.backend = backend;
    this.sqlite = sqlite;
  }

  static async install(backend: Backend, skew = 0, dump?: string): Promise<TestDevice> {
    const device = new TestDevice(backend, await openMemorySqlite());
    device.skew = skew;
    if (dump) device.sqlite.load(dump);
    await device.restart();
    return device;
  }

  static async signedIn(backend: Backend, email: string, skew = 0): Promise<TestDevice> {
    const device = await TestDevice.install(backend, skew);
    await device.signIn(email);
    await device.sync();
    return device;
  }

  /** Forgets all that was in memory. */
  async restart(): Promise<void> {
    const deviceTime = (): number => this.backend.clock.now() + this.skew;
    const fetch = (input: RequestInfo | URL): Promise<Response> => {
      const request = new Request(input);
      return this.network(async () => this.backend.fetch(request), request);
    };
    const server = serverAt({ baseURL: "http://localhost", adapter: "fetch", env: { fetch } });
    const cellar = await openTestCellar(this.sqlite, deviceTime);
    const account = accountOn({ cellar, server, vault: this.vault });
    const engine = syncEngine({
      cellar,
      account,
      deviceTime,
      onStatus: (change) => Object.assign(this.status, change),
    });
    Object.assign(this, { cellar, server, account, engine });
  }

  async grantFor(email: string): Promise<Grant> {
    await this.account.requestCode(email, "en");
    return this.account.verifyCode({
      email,
      code: await this.backend.codeFor(email),
      sign_up: true,
    });
  }

  async signIn(email: string, localCopy: LocalCopy = "keep"): Promise<void> {
    await this.account.signIn(await this.grantFor(email), email, localCopy);
  }

  sync(): Promise<void> {
    return this.engine.sync();
  }

  /** Every record, in an order that is the same on every device. */
  async records(): Promise<Collection> {
    const collection = await this.cellar.read(readCollection);
    for (const table of TABLES)
      collection[table].sort((a, b) => compareText(recordKey(a), recordKey(b)));
    return collection;
  }
}

/** Two rounds: in the first each pushes, and in the second each pulls what the others pushed. */
export async function syncAround(...devices: TestDevice[]): Promise<void> {
  for (const device of [...devices, ...devices]) await device.sync();
}
