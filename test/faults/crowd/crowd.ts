import { inChunks } from "@kratje/rules/arrays";
import { randomInt } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { newAddress } from "../../support/quick-sign-in";
import { syncAround, TestDevice } from "../../support/test-device";
import type { Balancer } from "../server/balancer";
import { Person, pickAny } from "./person";
import { retrying } from "./retrying";
import { swap } from "./swap";

const ARRIVALS_AT_A_TIME = 20;

/** People with two devices each, signed in by mail. */
export class Crowd {
  people: Person[] = [];
  trades = 0;
  private readonly trading = new Set<Person>();
  private readonly backend: TestDevice["backend"];

  constructor(balancer: Balancer, codeFor: (email: string) => string) {
    this.backend = { fetch: (request) => balancer.fetch(request), clock: Date, codeFor };
  }

  get changes(): number {
    return this.people.reduce((total, person) => total + person.changes, 0);
  }

  async welcome(length: number): Promise<void> {
    for (const emails of inChunks(Array.from({ length }, newAddress), ARRIVALS_AT_A_TIME)) {
      this.people.push(...(await Promise.all(emails.map((email) => this.arrive(email)))));
    }
  }

  private async arrive(email: string): Promise<Person> {
    const phone = await TestDevice.signedIn(this.backend, email);
    const person = new Person(email, [phone, await TestDevice.signedIn(this.backend, email)]);
    await person.buy(phone);
    for (const device of person.devices) await device.sync();
    return person;
  }

  /** Everybody edits, syncs and trades for as long as `meanwhile` takes, and then syncs in peace. */
  async workDuring(meanwhile: () => Promise<void>): Promise<void> {
    let working = true;
    const over = meanwhile().finally(() => (working = false));
    async function repeat(longestPauseMs: number, step: () => Promise<void>): Promise<void> {
      const pause = () => Promise.race([sleep(randomInt(longestPauseMs)), over]);
      for (await pause(); working; await pause()) await step();
    }

    await Promise.all([
      over,
      ...this.people.flatMap((person) => [
        repeat(2000, () => person.changeSomething(pickAny(person.devices))),
        repeat(4000, () => this.trade(person)),
        ...person.devices.map((device) => repeat(4000, () => retrying(() => device.sync()))),
      ]),
    ]);
    await this.syncAll();
  }

  /** One trade at a time for each person, because starting another cancels the first. */
  private async trade(offerer: Person): Promise<void> {
    const free = this.people.filter((person) => person !== offerer && !this.trading.has(person));
    if (this.trading.has(offerer) || free.length === 0) return;
    const parties = [offerer, pickAny(free)] as const;
    for (const party of parties) this.trading.add(party);
    await swap(...parties);
    for (const party of parties) this.trading.delete(party);
    this.trades++;
  }

  async syncAll(): Promise<void> {
    await Promise.all(this.people.map(({ devices }) => retrying(() => syncAround(...devices))));
  }
}
