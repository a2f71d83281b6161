import type { Mail } from "@kratje/backend/mail/mailer";
import { simpleParser } from "mailparser";
import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { SMTPServer } from "smtp-server";

export interface ReceivedMail extends Mail {
  receivedAt: Date;
}

export interface Inbox {
  smtpUrl: string;
  /** Newest first. A mail is here before its sender hears that it was taken. */
  mails: ReceivedMail[];
  close(): Promise<void>;
}

/** An SMTP server on a free loopback port that keeps every mail and passes none on. */
export async function openInbox(onMail?: (mail: Mail) => void): Promise<Inbox> {
  const mails: ReceivedMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = "", text = "", html }) => {
        for (const { address } of envelope.rcptTo) {
          const mail = { to: address, subject, text, html: html || "", receivedAt: new Date() };
          mails.unshift(mail);
          onMail?.(mail);
        }
        done();
      }, done);
    },
  });
  // A sender that is killed in mid-mail resets its connection, which is no reason to stop.
  smtp.on("error", () => undefined);
  await once(smtp.listen(0, "127.0.0.1"), "listening");

  return {
    smtpUrl: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    mails,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
