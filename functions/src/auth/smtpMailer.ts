import { createTransport } from "nodemailer";
import type { Mailer } from "../adapters";

interface SmtpSettings {
  /** Such as smtps://user:password@mail.example.com:465. */
  smtpUrl: string;
  from: string;
  /** Applies separately to the DNS lookup, the connection and each server reply. */
  timeoutMs?: number;
}

const DEFAULT_TIMEOUT_MS = 8000;

export function createSmtpMailer({
  smtpUrl,
  from,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: SmtpSettings): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    // Without this, smtp:// sends the password in plain text when STARTTLS is not offered.
    requireTLS: new URL(smtpUrl).username !== "",
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    sendEmail: async ({ to, ...content }) => {
      // An address object is one recipient, whereas a string is parsed as an address list.
      await transport.sendMail({ ...content, from, to: { name: "", address: to } });
    },
  };
}
