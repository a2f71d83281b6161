import { afterAll, beforeEach } from "vitest";
import { createFakeBackend } from "../fake-backend/fake-backend";
import { startRealBackend } from "../support/real-backend";
import type { Overrides, TestBackend } from "../support/test-backend";
import { NOW } from "../support/wire-samples";

/** For `describe.each`. Every test starts with the clock at `NOW`. */
export async function bothBackends(overrides?: Overrides): Promise<[string, TestBackend][]> {
  const real = await startRealBackend(overrides);
  const fake = createFakeBackend(overrides);
  beforeEach(() => [real, fake].forEach(({ clock }) => clock.set(NOW)));
  afterAll(() => real.stop());
  return Object.entries({ real, fake });
}
