import { createTransport } from "nodemailer";
import type { Mailer } from "./mailer";

/** The app stops waiting after ten seconds, and should hear of a failure before then. */
const PATIENCE_MS = 8000;

export function smtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: PATIENCE_MS,
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: PATIENCE_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({ from, ...mail });
    },
  };
}
