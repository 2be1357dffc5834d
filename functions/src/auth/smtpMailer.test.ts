import { once } from "node:events";
import { createServer, type AddressInfo, type Socket } from "node:net";
import { afterEach, beforeEach, describe, expect, it, onTestFinished, vi } from "vitest";
import { startMailStandIn, type MailStandIn } from "../../../dev/standIns/mail/mailStandIn";
import { createCodeEmail } from "./codeEmail";
import { createSmtpMailer } from "./smtpMailer";

const SETTINGS = { from: "Softspoken <codes@example.com>", timeoutMs: 60_000 };
const MESSAGE = createCodeEmail("ada@example.com", "481907");

const onCode = vi.fn();
let standIn: MailStandIn;

beforeEach(async () => {
  onCode.mockClear();
  standIn = await startMailStandIn({ smtpPort: 0, onCode });
});

afterEach(() => standIn.close());

async function startTcpServer(onConnection: (socket: Socket) => void): Promise<string> {
  const server = createServer(onConnection).listen(0, "127.0.0.1");
  onTestFinished(() => void server.close());
  await once(server, "listening");
  return `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

describe("createSmtpMailer", () => {
  it("delivers a message to its recipient", async () => {
    await createSmtpMailer({ ...SETTINGS, smtpUrl: standIn.smtpUrl }).sendEmail(MESSAGE);
    expect(onCode).toHaveBeenCalledExactlyOnceWith("ada@example.com", "481907");
  });

  it.each(["ada+news@example.com", "o'brien@example.com"])("delivers to %s", async (to) => {
    await createSmtpMailer({ ...SETTINGS, smtpUrl: standIn.smtpUrl }).sendEmail({ ...MESSAGE, to });
    expect(onCode).toHaveBeenCalledExactlyOnceWith(to, "481907");
  });

  it("rejects when the server refuses the recipient", async () => {
    standIn.setBehavior({ isRejecting: true });
    const mailer = createSmtpMailer({ ...SETTINGS, smtpUrl: standIn.smtpUrl });
    await expect(mailer.sendEmail(MESSAGE)).rejects.toMatchObject({ code: "EENVELOPE" });
  });

  it("refuses to use a password without TLS", async () => {
    const smtpUrl = standIn.smtpUrl.replace("//", "//user:password@");
    const mailer = createSmtpMailer({ ...SETTINGS, smtpUrl });
    await expect(mailer.sendEmail(MESSAGE)).rejects.toMatchObject({ code: "ETLS" });
  });

  it.each([
    ["sends no greeting", ""],
    ["stops replying after its greeting", "220 ready\r\n"],
  ])("times out when the server %s", async (_description, greeting) => {
    const smtpUrl = await startTcpServer((socket) => socket.resume().write(greeting));
    const mailer = createSmtpMailer({ ...SETTINGS, smtpUrl, timeoutMs: 100 });
    await expect(mailer.sendEmail(MESSAGE)).rejects.toMatchObject({ code: "ETIMEDOUT" });
  });
});
