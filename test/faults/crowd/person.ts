import { editBeer } from "@kratje/client/edits/beers";
import { addBottles, takeOut } from "@kratje/client/edits/bottles";
import { readCollection } from "@kratje/client/queries/records";
import { randomInt, randomUUID } from "node:crypto";
import { stockBeer } from "../../support/cellar-samples";
import type { TestDevice } from "../../support/test-device";

/** So many that none runs out, and the order of two devices' changes can't matter. */
const BOTTLES_BOUGHT = 2000;

export const pickAny = <T>(items: readonly T[]): T => items[randomInt(items.length)] as T;
export const aFew = (): number => randomInt(1, 4);

export interface Purchase {
  name: string;
  beerId: string;
  batchId: string;
}

/** By the beer's name: what the person did, kept by plain arithmetic outside the product. */
export type Diary = Record<string, { bottles: number; drunk: number; notes: string | null }>;

export class Person {
  readonly email: string;
  readonly devices: TestDevice[];
  readonly diary: Diary = {};
  changes = 0;
  private readonly purchases: Purchase[] = [];

  constructor(email: string, devices: TestDevice[]) {
    this.email = email;
    this.devices = devices;
  }

  pageOf(name: string): Diary[string] {
    return (this.diary[name] ??= { bottles: 0, drunk: 0, notes: null });
  }

  async buy(device: TestDevice): Promise<void> {
    const name = randomUUID();
    const ids = await stockBeer(device.cellar, { name }, { count: BOTTLES_BOUGHT });
    this.purchases.push({ name, ...ids });
    this.pageOf(name).bottles += BOTTLES_BOUGHT;
  }

  /** One of the purchases that have reached this device. */
  async pickOn(device: TestDevice): Promise<Purchase> {
    const { batches } = await device.cellar.read(readCollection);
    const here = new Set(batches.filter(({ count }) => count > 0).map(({ id }) => id));
    return pickAny(this.purchases.filter(({ batchId }) => here.has(batchId)));
  }

  async changeSomething(device: TestDevice): Promise<void> {
    const { name, beerId, batchId } = await this.pickOn(device);
    const page = this.pageOf(name);
    const quantity = aFew();
    await pickAny([
      () => this.buy(device),
      async () => {
        await device.cellar.write((edit) => takeOut(edit, batchId, quantity));
        page.bottles -= quantity;
        page.drunk += quantity;
      },
      async () => {
        await device.cellar.write((edit) => addBottles(edit, batchId, quantity));
        page.bottles += quantity;
      },
      async () => {
        const notes = randomUUID();
        await device.cellar.write((edit) => editBeer(edit, beerId, { notes }));
        page.notes = notes;
      },
    ])();
    this.changes++;
  }
}
