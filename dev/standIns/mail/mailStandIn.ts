import { CODE_LENGTH, emailSchema } from "@softspoken/domain";
import { Router } from "express";
import { simpleParser } from "mailparser";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from "smtp-server";
import { renderInboxPage, type ReceivedEmail } from "./inboxPage";

interface MailStandInSettings {
  /** Port 0 selects a free port. */
  smtpPort: number;
  onCode?: (email: string, code: string) => void;
}

interface MailBehavior {
  isRejecting?: boolean;
}

export interface MailStandIn {
  router: Router;
  smtpUrl: string;
  setBehavior(behavior: MailBehavior): void;
  close(): Promise<void>;
}

const MAX_STORED_EMAILS = 200;
const CLOSE_TIMEOUT_MS = 100;
const CODE_PATTERN = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`);

/** Starts an SMTP server on 127.0.0.1 that keeps emails in memory and delivers none. */
export async function startMailStandIn({
  smtpPort,
  onCode,
}: MailStandInSettings): Promise<MailStandIn> {
  /** Newest first. */
  const emails: ReceivedEmail[] = [];
  let behavior: MailBehavior = { isRejecting: false };

  async function receiveEmail(
    stream: SMTPServerDataStream,
    session: SMTPServerSession,
  ): Promise<void> {
    const { subject = "", text = "", html } = await simpleParser(stream);
    const code = CODE_PATTERN.exec(text)?.[0];
    for (const { address } of session.envelope.rcptTo) {
      const to = address.toLowerCase();
      emails.unshift({
        id: randomUUID(),
        to,
        subject,
        html: html || "",
        code,
        receivedAt: new Date(),
      });
      if (code) onCode?.(to, code);
    }
    emails.splice(MAX_STORED_EMAILS);
  }

  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: CLOSE_TIMEOUT_MS,
    // The rejection quotes the recipient, as real servers do.
    onRcptTo: ({ address }, _session, callback) =>
      callback(behavior.isRejecting ? new Error(`<${address}>: Recipient rejected`) : null),
    onData: (stream, session, callback) => {
      receiveEmail(stream, session).then(() => callback(), callback);
    },
  });
  smtpServer.listen(smtpPort, "127.0.0.1");
  // Without a listener, a client that resets its connection would terminate the process.
  smtpServer.on("error", (error) => console.error(`Mail stand-in: ${error.message}`));
  await once(smtpServer.server, "listening");

  return {
    router: createInboxRouter(emails),
    smtpUrl: `smtp://127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`,
    setBehavior: (nextBehavior) => {
      behavior = nextBehavior;
    },
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

function createInboxRouter(emails: readonly ReceivedEmail[]): Router {
  const router = Router();
  router.get("/inbox", (_request, response) => {
    response.set("Cache-Control", "no-store").send(renderInboxPage(emails));
  });
  router.get("/inbox/latest", (request, response) => {
    const address = emailSchema.safeParse(request.query.email);
    if (!address.success) {
      response.status(400).json({ error: "query parameter email must be an email address" });
      return;
    }
    const code = emails.find(({ to }) => to === address.data)?.code;
    response.set("Cache-Control", "no-store");
    if (code) response.json({ code });
    else response.status(404).json({ error: `no code was sent to ${address.data}` });
  });
  router.get("/inbox/emails/:id", (request, response) => {
    const email = emails.find(({ id }) => id === request.params.id);
    // The sandbox disables any script in the email.
    if (email) response.set("Content-Security-Policy", "sandbox").send(email.html);
    else response.sendStatus(404);
  });
  return router;
}
