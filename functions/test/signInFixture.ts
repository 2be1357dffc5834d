import { errorResponseSchema } from "@softspoken/domain";
import type { AxiosResponse } from "axios";
import { onTestFinished, vi } from "vitest";
import type { EmailMessage } from "../src/adapters";
import type { Options } from "../src/options";
import {
  createTestContext,
  exchangeCustomToken,
  FIXED_CLOCK,
  startTestServer,
  type TestReader,
} from "./testServer";

export const EMAIL = "ada@example.com";
export const OWNER_IP = "192.0.2.1";
export const STRANGER_IP = "198.51.100.1";

export type SignInFixture = Awaited<ReturnType<typeof startSignInFixture>>;

/** Serves the functions with a manual clock and a recording mailer until the test finishes. */
export async function startSignInFixture(auth: Partial<Options["auth"]> = {}) {
  let nowMs = FIXED_CLOCK.getCurrentTime().getTime();
  const sendEmail = vi.fn<(message: EmailMessage) => Promise<void>>().mockResolvedValue();
  const context = createTestContext(
    { getCurrentTime: () => new Date(nowMs), getMailer: async () => ({ sendEmail }) },
    { auth },
  );
  const server = await startTestServer(context);
  onTestFinished(() => server.close());

  function advanceClock(seconds: number): void {
    nowMs += seconds * 1000;
  }

  function requestCode(email = EMAIL, forwardedFor = OWNER_IP) {
    const config = { headers: { "X-Forwarded-For": forwardedFor } };
    return server.callFunction("requestCode", { email }, undefined, config);
  }

  function verifyCode(code: string, email = EMAIL, forwardedFor = OWNER_IP) {
    const config = { headers: { "X-Forwarded-For": forwardedFor } };
    return server.callFunction<{ token: string }>("verifyCode", { email, code }, undefined, config);
  }

  function getLatestCode(): string {
    const code = sendEmail.mock.lastCall?.[0].text.match(/\d{6}/)?.[0];
    if (!code) throw new Error("no code was sent");
    return code;
  }

  /** Advances the clock past the cooldown, requests a code and returns it. */
  async function receiveCode(email = EMAIL, clientIp = OWNER_IP): Promise<string> {
    advanceClock(30);
    const { status } = await requestCode(email, clientIp);
    if (status !== 200) throw new Error(`requestCode returned status ${status}`);
    return getLatestCode();
  }

  /** Requests a code and submits `count` incorrect guesses. Returns the correct code. */
  async function submitIncorrectCodes(count: number, clientIp = OWNER_IP): Promise<string> {
    const code = await receiveCode(EMAIL, clientIp);
    for (let index = 0; index < count; index++) {
      await verifyCode(getIncorrectCode(code), EMAIL, clientIp);
    }
    return code;
  }

  async function signIn(email = EMAIL): Promise<TestReader> {
    const { data } = await verifyCode(await receiveCode(email), email);
    const idToken = await exchangeCustomToken(data.token);
    return { idToken, uid: (await context.getAuth().verifyIdToken(idToken)).uid };
  }

  /** Returns the fields of every stored document by its path. */
  async function readAllDocuments(): Promise<Record<string, unknown>> {
    const collections = await context.getFirestore().listCollections();
    const snapshots = await Promise.all(collections.map((collection) => collection.get()));
    const documents = snapshots.flatMap(({ docs }) => docs);
    return Object.fromEntries(documents.map((document) => [document.ref.path, document.data()]));
  }

  return {
    context,
    server,
    sendEmail,
    advanceClock,
    requestCode,
    verifyCode,
    getLatestCode,
    receiveCode,
    submitIncorrectCodes,
    signIn,
    readAllDocuments,
  };
}

export function getIncorrectCode(code: string, offset = 1): string {
  return String((Number(code) + offset) % 1_000_000).padStart(6, "0");
}

/** Returns "ok" or the response's error code. */
export function getOutcome({ status, data }: AxiosResponse): string {
  return status === 200 ? "ok" : errorResponseSchema.parse(data).error.code;
}
