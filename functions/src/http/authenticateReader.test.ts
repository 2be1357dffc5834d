// The Auth emulator always checks revocation and never checks signatures. These tests therefore
// run the Admin SDK in production mode, with its HTTPS agent connected to a loopback server.
import { Router } from "express";
import { initializeApp } from "firebase-admin/app";
import { getAuth, type Auth } from "firebase-admin/auth";
import { generateKeyPairSync, randomUUID, sign } from "node:crypto";
import { Agent } from "node:https";
import { connect } from "node:net";
import { beforeEach, describe, expect, it, onTestFinished, vi } from "vitest";
import { listenOnLoopback } from "../../../dev/standIns/listenOnLoopback";
import { captureLogs } from "../../test/captureLogs";
import { authenticateReader } from "./authenticateReader";

const PROJECT_ID = "demo-tokens";
const UID = "reader";
const NOW_SECONDS = Math.floor(Date.now() / 1000);
const GOOGLE_KEYS = generateKeyPairSync("rsa", { modulusLength: 2048 });

let auth: Auth;
let keysResponse: { status: number; body: object };
let lookupResponse: { status: number; body: object };

beforeEach(async () => {
  vi.stubEnv("FIREBASE_AUTH_EMULATOR_HOST", undefined);
  const publicKey = GOOGLE_KEYS.publicKey.export({ type: "spki", format: "pem" });
  keysResponse = { status: 200, body: { key1: publicKey } };
  lookupResponse = { status: 200, body: { users: [{ localId: UID }] } };
  const router = Router()
    .get(/x509/, (_request, response) =>
      response.status(keysResponse.status).json(keysResponse.body),
    )
    .post(/accounts:lookup/, (_request, response) =>
      response.status(lookupResponse.status).json(lookupResponse.body),
    );
  const server = await listenOnLoopback([router]);
  onTestFinished(() => server.close());

  const httpAgent = new Agent();
  httpAgent.createConnection = () => connect(Number(new URL(server.url).port), "127.0.0.1");
  const credential = { getAccessToken: async () => ({ access_token: "test", expires_in: 3600 }) };
  auth = getAuth(initializeApp({ projectId: PROJECT_ID, credential, httpAgent }, randomUUID()));
});

function encodeText(text: string): string {
  return Buffer.from(text).toString("base64url");
}

function createAuthorization(claims: object = {}, privateKey = GOOGLE_KEYS.privateKey): string {
  const header = { alg: "RS256", kid: "key1", typ: "JWT" };
  const payload = {
    iss: `https://securetoken.google.com/${PROJECT_ID}`,
    aud: PROJECT_ID,
    sub: UID,
    auth_time: NOW_SECONDS - 60,
    exp: NOW_SECONDS + 3600,
    firebase: { sign_in_provider: "custom" },
    ...claims,
  };
  const content = [header, payload].map((part) => encodeText(JSON.stringify(part))).join(".");
  const signature = sign("sha256", Buffer.from(content), privateKey).toString("base64url");
  return `Bearer ${content}.${signature}`;
}

async function expectErrorCode(authorization: string | undefined, code: string): Promise<void> {
  await expect(authenticateReader(auth, authorization)).rejects.toMatchObject({ code });
}

describe("authenticateReader", () => {
  it("returns the uid of a current token", async () => {
    expect(await authenticateReader(auth, createAuthorization())).toBe(UID);
  });

  it.each([
    ["no header", undefined],
    ["another scheme", "Basic YWRhOnNlY3JldA=="],
    ["a token that is not a JWT", "Bearer nonsense"],
    ["a payload that is not JSON", `Bearer ${encodeText('{"typ":"JWT"}')}.${encodeText("{")}.x`],
    ["an expired token", createAuthorization({ exp: NOW_SECONDS - 1 })],
    ["another project's token", createAuthorization({ aud: "demo-other" })],
    ["a password sign-in", createAuthorization({ firebase: { sign_in_provider: "password" } })],
    ["an anonymous sign-in", createAuthorization({ firebase: { sign_in_provider: "anonymous" } })],
  ])("refuses %s", async (_description, authorization) => {
    await expectErrorCode(authorization, "unauthenticated");
  });

  it("refuses a token signed with another key", async () => {
    const { privateKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });
    await expectErrorCode(createAuthorization({}, privateKey), "unauthenticated");
  });

  it.each([
    ["whose tokens were revoked", { users: [{ localId: UID, validSince: String(NOW_SECONDS) }] }],
    ["who is disabled", { users: [{ localId: UID, disabled: true }] }],
    ["who was deleted", {}],
  ])("refuses the unexpired token of a user %s", async (_description, body) => {
    lookupResponse = { status: 200, body };
    await expectErrorCode(createAuthorization(), "unauthenticated");
  });
});

describe("during a Firebase Auth outage", () => {
  const outageResponse = { status: 500, body: { error: { message: "INTERNAL_ERROR" } } };
  let getLogText: () => string;

  beforeEach(() => {
    getLogText = captureLogs();
  });

  it("reports a failed user lookup as upstream_failed", async () => {
    lookupResponse = outageResponse;
    await expectErrorCode(createAuthorization(), "upstream_failed");
  });

  it("reports a failed public key download as upstream_failed", async () => {
    keysResponse = outageResponse;
    await expectErrorCode(createAuthorization(), "upstream_failed");
  });

  it("logs the error code without the token", async () => {
    lookupResponse = outageResponse;
    const authorization = createAuthorization();
    await expectErrorCode(authorization, "upstream_failed");
    expect(getLogText()).toContain("auth/internal-error");
    expect(getLogText()).not.toContain(authorization.split(".")[1]);
  });
});
