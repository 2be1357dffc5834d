import axios from "axios";
import { beforeEach, describe, expect, it, onTestFinished } from "vitest";
import { createCodeEmail } from "../../../functions/src/auth/codeEmail";
import { createSmtpMailer } from "../../../functions/src/auth/smtpMailer";
import type { Mailer } from "../../../functions/src/adapters";
import { listenOnLoopback } from "../listenOnLoopback";
import { startMailStandIn } from "./mailStandIn";

const MESSAGE = createCodeEmail("ada+news@example.com", "481907");

let mailer: Mailer;
let baseURL: string;

beforeEach(async () => {
  const standIn = await startMailStandIn({ smtpPort: 0 });
  const server = await listenOnLoopback([standIn.router]);
  onTestFinished(() => standIn.close());
  onTestFinished(() => server.close());
  mailer = createSmtpMailer({ smtpUrl: standIn.smtpUrl, from: "codes@example.com" });
  baseURL = server.url;
});

function getPath(path: string, email?: string) {
  return axios.get<string>(path, { baseURL, params: { email }, validateStatus: null });
}

describe("GET /inbox/latest", () => {
  it("returns the newest code of the address", async () => {
    await mailer.sendEmail(createCodeEmail(MESSAGE.to, "111111"));
    await mailer.sendEmail(MESSAGE);
    await mailer.sendEmail(createCodeEmail("eve@example.com", "222222"));
    expect((await getPath("/inbox/latest", MESSAGE.to)).data).toEqual({ code: "481907" });
  });

  it("ignores the letter case of the address", async () => {
    await mailer.sendEmail(MESSAGE);
    expect((await getPath("/inbox/latest", "Ada+News@Example.com")).data).toEqual({
      code: "481907",
    });
  });

  it("returns 404 when the address has no code", async () => {
    expect((await getPath("/inbox/latest", MESSAGE.to)).status).toBe(404);
  });

  it("returns 400 without an address", async () => {
    expect((await getPath("/inbox/latest")).status).toBe(400);
  });
});

describe("GET /inbox", () => {
  it("explains an empty inbox", async () => {
    expect((await getPath("/inbox")).data).toContain("No emails yet");
  });

  it("shows a received code", async () => {
    await mailer.sendEmail(MESSAGE);
    expect((await getPath("/inbox")).data).toContain("<code>481907</code>");
  });

  it("escapes markup in a subject", async () => {
    await mailer.sendEmail({ ...MESSAGE, subject: "<script>alert(1)</script>" });
    expect((await getPath("/inbox")).data).toContain("&lt;script&gt;alert(1)");
  });

  it("links to the HTML part, which it serves in a sandbox", async () => {
    await mailer.sendEmail(MESSAGE);
    const [emailPath = ""] = /\/inbox\/emails\/[\w-]+/.exec((await getPath("/inbox")).data) ?? [];
    expect(await getPath(emailPath)).toMatchObject({
      data: expect.stringContaining("Your sign-in code"),
      headers: { "content-security-policy": "sandbox" },
    });
  });
});
