import { latestCode } from "@kratje/dev/backend/mailed-code";
import { expect, test, vi } from "vitest";
import { call } from "../support/calls";
import { newAddress } from "../support/quick-sign-in";
import { bothBackends } from "./both-backends";

const send = vi.fn();
const backends = await bothBackends({
  mailer: { send },
  logger: { info: vi.fn(), error: vi.fn() },
});

test.each(backends)(
  "on the %s backend a failed mail costs neither the last code nor a turn",
  async (_, backend) => {
    const email = newAddress();
    const ask = async () =>
      (await call(backend, "POST /auth/request-code", { body: { email } })).outcome;
    send.mockResolvedValue(undefined);
    await ask();
    const code = latestCode(send.mock.lastCall, email);

    send.mockRejectedValue(new Error("421 Try again later"));
    for (let turn = 0; turn < 6; turn++) expect(await ask()).toBe("502 mail_failed");

    const body = { email, code, sign_up: true };
    expect((await call(backend, "POST /auth/verify", { body })).outcome).toBe("200");
    send.mockResolvedValue(undefined);
    expect(await ask()).toBe("204");
  },
);
