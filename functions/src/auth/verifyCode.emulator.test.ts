import { timingSafeEqual } from "node:crypto";
import { beforeEach, describe, expect, it, vi } from "vitest";
import { captureLogs } from "../../test/captureLogs";
import {
  EMAIL,
  getIncorrectCode,
  getOutcome,
  OWNER_IP,
  startSignInFixture,
  STRANGER_IP,
  type SignInFixture,
} from "../../test/signInFixture";
import { getCodeReference, isMatchingCode, type StoredCode } from "./signInCodes";

vi.mock("node:crypto", async (importOriginal) => {
  const crypto = await importOriginal<typeof import("node:crypto")>();
  return { ...crypto, timingSafeEqual: vi.fn(crypto.timingSafeEqual) };
});

let fixture: SignInFixture;

beforeEach(async () => {
  vi.mocked(timingSafeEqual).mockClear();
  fixture = await startSignInFixture();
});

describe("verifyCode", () => {
  it("returns a token whose sign-in the other functions accept", async () => {
    const response = await fixture.server.callFunction(
      "getEntitlement",
      {},
      await fixture.signIn(),
    );
    expect(response.data).toMatchObject({ tier: "free" });
  });

  it("compares the code in constant time", async () => {
    await fixture.submitIncorrectCodes(1);
    expect(timingSafeEqual).toHaveBeenCalledOnce();
  });

  it("accepts a code one second before it is 10 minutes old", async () => {
    const code = await fixture.receiveCode();
    fixture.advanceClock(599);
    expect(getOutcome(await fixture.verifyCode(code))).toBe("ok");
  });

  it("refuses a code that is 10 minutes old", async () => {
    const code = await fixture.receiveCode();
    fixture.advanceClock(600);
    expect(getOutcome(await fixture.verifyCode(code))).toBe("code_expired");
  });

  it("refuses a used code", async () => {
    const code = await fixture.receiveCode();
    await fixture.verifyCode(code);
    expect(getOutcome(await fixture.verifyCode(code))).toBe("code_expired");
  });

  it("refuses a code that a newer one replaced", async () => {
    const previousCode = await fixture.receiveCode();
    await fixture.receiveCode();
    expect(getOutcome(await fixture.verifyCode(previousCode))).toBe("code_incorrect");
  });

  it("refuses the code of another address", async () => {
    await fixture.receiveCode();
    const otherCode = await fixture.receiveCode("eve@example.com");
    expect(getOutcome(await fixture.verifyCode(otherCode))).toBe("code_incorrect");
  });

  it("stores an HMAC that does not match under another server secret", async () => {
    const code = await fixture.receiveCode();
    const storedCode = (await getCodeReference(fixture.context, EMAIL).get()).data() as StoredCode;
    const otherContext = { ...fixture.context, getServerSecret: () => "another-secret" };
    expect(isMatchingCode(otherContext, storedCode, EMAIL, code)).toBe(false);
  });

  it("responds identically with and without an account", async () => {
    await fixture.signIn();
    const withAccount = await fixture.verifyCode("123456");
    const withoutAccount = await fixture.verifyCode("123456", "new@example.com");
    expect(withAccount.data).toEqual(withoutAccount.data);
  });

  it("leaves the code valid when signing the token fails", async () => {
    captureLogs();
    const code = await fixture.receiveCode();
    vi.spyOn(fixture.context.getAuth(), "createCustomToken").mockRejectedValueOnce(new Error());
    const responses = [await fixture.verifyCode(code), await fixture.verifyCode(code)];
    expect(responses.map(getOutcome)).toEqual(["internal", "ok"]);
  });

  it("logs nothing during an incorrect guess and a sign-in", async () => {
    const getLogText = captureLogs();
    await fixture.verifyCode(await fixture.submitIncorrectCodes(1));
    expect(getLogText()).toBe("[]");
  });
});

describe("attempts per code", () => {
  it("reports the attempts left after an incorrect guess", async () => {
    const code = await fixture.submitIncorrectCodes(1);
    const response = await fixture.verifyCode(getIncorrectCode(code));
    expect(response.data).toMatchObject({ error: { code: "code_incorrect", attemptsLeft: 3 } });
  });

  it("accepts the correct code at the fifth attempt", async () => {
    const code = await fixture.submitIncorrectCodes(4);
    expect(getOutcome(await fixture.verifyCode(code))).toBe("ok");
  });

  it("reports exhaustion at the fifth incorrect guess", async () => {
    const code = await fixture.submitIncorrectCodes(4);
    expect(getOutcome(await fixture.verifyCode(getIncorrectCode(code)))).toBe("code_exhausted");
  });

  it("refuses the correct code after five incorrect guesses", async () => {
    const code = await fixture.submitIncorrectCodes(5);
    expect(getOutcome(await fixture.verifyCode(code))).toBe("code_exhausted");
  });

  it("does not count a malformed code", async () => {
    const code = await fixture.submitIncorrectCodes(4);
    const responses = [await fixture.verifyCode("12345"), await fixture.verifyCode(code)];
    expect(responses.map(getOutcome)).toEqual(["invalid_request", "ok"]);
  });

  it("compares at most five of 20 parallel guesses", async () => {
    const code = await fixture.receiveCode();
    const guesses = Array.from({ length: 20 }, (_, index) => getIncorrectCode(code, index + 1));
    const responses = await Promise.all(guesses.map((guess) => fixture.verifyCode(guess)));
    const comparisonCount = vi.mocked(timingSafeEqual).mock.calls.length;
    const storedCode = await getCodeReference(fixture.context, EMAIL).get();
    expect(comparisonCount).toBeLessThanOrEqual(5);
    expect(storedCode.get("attemptCount")).toBe(comparisonCount);
    expect(responses.filter(({ status }) => status !== 400 && status !== 429)).toEqual([]);
  });

  it("gives two parallel correct submissions one token", async () => {
    const code = await fixture.receiveCode();
    const responses = await Promise.all([fixture.verifyCode(code), fixture.verifyCode(code)]);
    expect(responses.map(getOutcome).sort()).toEqual(["code_expired", "ok"]);
  });
});

describe("failures across codes", () => {
  async function exhaustCodes(clientIps: string[]): Promise<void> {
    for (const clientIp of clientIps) await fixture.submitIncorrectCodes(5, clientIp);
  }

  it("refuses even the correct code from a client with ten failures", async () => {
    await exhaustCodes([STRANGER_IP, STRANGER_IP]);
    const response = await fixture.verifyCode(await fixture.receiveCode(), EMAIL, STRANGER_IP);
    expect([response.status, response.headers["retry-after"]]).toEqual([429, "3540"]);
  });

  it("lets the owner sign in while another client is locked out", async () => {
    await exhaustCodes([STRANGER_IP, STRANGER_IP]);
    expect(getOutcome(await fixture.verifyCode(await fixture.receiveCode()))).toBe("ok");
  });

  it("refuses every client after 15 failures for the address", async () => {
    await exhaustCodes(["203.0.113.1", "203.0.113.2"]);
    await fixture.submitIncorrectCodes(3, "203.0.113.3");
    const code = await fixture.submitIncorrectCodes(2, "203.0.113.4");
    expect(getOutcome(await fixture.verifyCode(code))).toBe("rate_limited");
  });

  it("sends no code during a lockout", async () => {
    await exhaustCodes([OWNER_IP, OWNER_IP]);
    fixture.advanceClock(30);
    expect(getOutcome(await fixture.requestCode())).toBe("rate_limited");
  });

  it("ends a lockout within an hour", async () => {
    await exhaustCodes(["203.0.113.1", "203.0.113.2", "203.0.113.3"]);
    fixture.advanceClock(3600);
    expect(getOutcome(await fixture.verifyCode(await fixture.receiveCode()))).toBe("ok");
  });

  it("does not count a correct code as a failure", async () => {
    await exhaustCodes([OWNER_IP]);
    await fixture.verifyCode(await fixture.submitIncorrectCodes(4));
    expect(getOutcome(await fixture.verifyCode(await fixture.receiveCode()))).toBe("ok");
  });
});
