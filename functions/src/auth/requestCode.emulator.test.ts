import { beforeEach, describe, expect, it } from "vitest";
import { captureLogs } from "../../test/captureLogs";
import {
  EMAIL,
  getOutcome,
  OWNER_IP,
  startSignInFixture,
  STRANGER_IP,
  type SignInFixture,
} from "../../test/signInFixture";

let fixture: SignInFixture;

beforeEach(async () => {
  fixture = await startSignInFixture({ maxSendsPerClient: 6 });
});

async function requestCodes(count: number, clientIp: string): Promise<void> {
  for (let index = 0; index < count; index++) await fixture.receiveCode(EMAIL, clientIp);
  fixture.advanceClock(30);
}

async function exhaustClientLimit(clientIp: string): Promise<void> {
  for (let index = 0; index < 6; index++) {
    await fixture.requestCode(`reader${index}@example.com`, clientIp);
  }
}

describe("requestCode", () => {
  it("emails the normalised address", async () => {
    await fixture.requestCode("  Ada@Example.COM ");
    expect(fixture.sendEmail).toHaveBeenCalledExactlyOnceWith(
      expect.objectContaining({ to: EMAIL }),
    );
  });

  it("stores no code, email address or IP address", async () => {
    const code = await fixture.receiveCode();
    const storedText = JSON.stringify(await fixture.readAllDocuments());
    expect(storedText).toContain("codeHmac");
    expect(storedText).not.toMatch(new RegExp(`\\b${code}\\b|${EMAIL}|${OWNER_IP}`));
  });

  it("responds identically with and without an account", async () => {
    await fixture.signIn();
    fixture.advanceClock(30);
    const responses = [await fixture.requestCode(), await fixture.requestCode("new@example.com")];
    expect(responses.map(({ status, data }) => [status, data])).toEqual([
      [200, {}],
      [200, {}],
    ]);
  });

  it.each([
    ["a line break", "ada@example.com\r\nBcc: eve@example.com"],
    ["a display name", "Ada <ada@example.com>"],
    ["a second recipient after a comma", "ada@example.com,eve@example.com"],
    ["a second recipient after a space", "ada@example.com eve@example.com"],
    ["no domain", "ada"],
  ])("refuses an address with %s", async (_description, email) => {
    expect(getOutcome(await fixture.requestCode(email))).toBe("invalid_request");
    expect(fixture.sendEmail).not.toHaveBeenCalled();
  });
});

describe("send limits", () => {
  it("returns 429 with the remaining cooldown in Retry-After", async () => {
    await fixture.requestCode();
    fixture.advanceClock(12);
    const response = await fixture.requestCode();
    expect([response.status, response.headers["retry-after"]]).toEqual([429, "18"]);
  });

  it("sends again after 30 seconds", async () => {
    await fixture.requestCode();
    fixture.advanceClock(30);
    expect(getOutcome(await fixture.requestCode())).toBe("ok");
  });

  it("sends one email for parallel requests", async () => {
    const responses = await Promise.all(Array.from({ length: 4 }, () => fixture.requestCode()));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 429, 429, 429]);
    expect(fixture.sendEmail).toHaveBeenCalledOnce();
  });

  it("allows one client five sends an hour to an address", async () => {
    await requestCodes(5, OWNER_IP);
    const response = await fixture.requestCode();
    expect([response.status, response.headers["retry-after"]]).toEqual([429, "3450"]);
  });

  it("allows all clients together eight sends an hour to an address", async () => {
    await requestCodes(5, STRANGER_IP);
    await requestCodes(3, OWNER_IP);
    expect(getOutcome(await fixture.requestCode(EMAIL, "203.0.113.1"))).toBe("rate_limited");
  });

  it("still sends for the owner after another client reached its limit", async () => {
    await requestCodes(5, STRANGER_IP);
    expect(getOutcome(await fixture.requestCode())).toBe("ok");
  });

  it("limits one client across addresses", async () => {
    await exhaustClientLimit(STRANGER_IP);
    const response = await fixture.requestCode(EMAIL, STRANGER_IP);
    expect([response.status, response.headers["retry-after"]]).toEqual([429, "3600"]);
  });

  it("ignores the client-controlled first X-Forwarded-For entry", async () => {
    await exhaustClientLimit(STRANGER_IP);
    const response = await fixture.requestCode(EMAIL, `203.0.113.9, ${STRANGER_IP}`);
    expect(getOutcome(response)).toBe("rate_limited");
  });

  it("limits the addresses of one IPv6 /64 together", async () => {
    await exhaustClientLimit("2001:db8:0:1::1");
    expect(getOutcome(await fixture.requestCode(EMAIL, "2001:db8:0:1::2"))).toBe("rate_limited");
  });
});

describe("when the mail server fails", () => {
  const smtpError = Object.assign(new Error(`550 <${EMAIL}> rejected`), {
    code: "EENVELOPE",
    rejected: [EMAIL],
  });
  let getLogText: () => string;

  beforeEach(() => {
    getLogText = captureLogs();
  });

  it("returns upstream_failed", async () => {
    fixture.sendEmail.mockRejectedValueOnce(smtpError);
    expect(getOutcome(await fixture.requestCode())).toBe("upstream_failed");
  });

  it("does not start the cooldown", async () => {
    fixture.sendEmail.mockRejectedValueOnce(smtpError);
    await fixture.requestCode();
    expect(getOutcome(await fixture.requestCode())).toBe("ok");
  });

  it("leaves the previous code valid", async () => {
    const previousCode = await fixture.receiveCode();
    fixture.advanceClock(30);
    fixture.sendEmail.mockRejectedValueOnce(smtpError);
    await fixture.requestCode();
    expect(getOutcome(await fixture.verifyCode(previousCode))).toBe("ok");
  });

  it("counts the request against the client's limit", async () => {
    fixture.sendEmail.mockRejectedValue(smtpError);
    await exhaustClientLimit(OWNER_IP);
    expect(getOutcome(await fixture.requestCode())).toBe("rate_limited");
  });

  it("logs the error code without the address or the sign-in code", async () => {
    fixture.sendEmail.mockRejectedValueOnce(smtpError);
    await fixture.requestCode();
    expect(getLogText()).toContain("EENVELOPE");
    expect(getLogText()).not.toMatch(new RegExp(`${EMAIL}|${fixture.getLatestCode()}`));
  });
});
