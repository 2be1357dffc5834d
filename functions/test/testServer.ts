import axios, { type AxiosRequestConfig, type AxiosResponse } from "axios";
import express from "express";
import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import type { Request } from "firebase-functions/https";
import { randomUUID } from "node:crypto";
import { listenOnLoopback } from "../../dev/standIns/listenOnLoopback";
import type { Adapters } from "../src/adapters";
import type { ServerContext } from "../src/context";
import { createRequestHandlers, type FunctionName } from "../src/createRequestHandlers";
import { FUNCTION_SECRETS } from "../src/functionSecrets";
import { resolveOptions, type OptionOverrides } from "../src/options";
import { restrictSecrets } from "./restrictSecrets";

for (const name of ["FIREBASE_AUTH_EMULATOR_HOST", "FIRESTORE_EMULATOR_HOST"]) {
  if (!process.env[name]) throw new Error(`${name} is not set. Run "npm run test:emulator".`);
}

const auth = getAuth(initializeApp({ projectId: "demo-softspoken" }, randomUUID()));

/** A clock that stands still, so that no quota day or lease ends during a test. */
export const FIXED_CLOCK = { getCurrentTime: (): Date => new Date("2027-01-11T12:00:00Z") };

function createMissingAdapter(name: string): () => Promise<never> {
  return () => Promise.reject(new Error(`${name} was not passed to createTestContext`));
}

/** Returns a context with the Auth emulator and an empty Firestore project of its own. */
export function createTestContext(
  adapters: Partial<Adapters> = {},
  options: OptionOverrides = {},
): ServerContext {
  const projectId = `demo-${randomUUID().slice(0, 13)}`;
  const firestore = getFirestore(initializeApp({ projectId }, projectId));
  return {
    getAuth: () => auth,
    getFirestore: () => firestore,
    getServerSecret: () => "test-server-secret-with-32-characters",
    getCurrentTime: () => new Date(),
    getMailer: createMissingAdapter("getMailer"),
    getLanguageModel: createMissingAdapter("getLanguageModel"),
    getSpeechSynthesizer: createMissingAdapter("getSpeechSynthesizer"),
    getFeedCatalog: createMissingAdapter("getFeedCatalog"),
    getWebClient: createMissingAdapter("getWebClient"),
    getWeatherProvider: createMissingAdapter("getWeatherProvider"),
    ...adapters,
    options: resolveOptions(options),
  };
}

export interface TestReader {
  uid: string;
  idToken: string;
}

export async function exchangeCustomToken(customToken: string): Promise<string> {
  const { data } = await axios.post<{ idToken: string }>(
    `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=test`,
    { token: customToken, returnSecureToken: true },
  );
  return data.idToken;
}

export async function createTestReader(): Promise<TestReader> {
  const uid = randomUUID();
  return { uid, idToken: await exchangeCustomToken(await auth.createCustomToken(uid)) };
}

export interface TestServer {
  /** Resolves with the response whatever its status. */
  callFunction<Data = unknown>(
    name: FunctionName,
    body: unknown,
    reader?: TestReader,
    config?: AxiosRequestConfig,
  ): Promise<AxiosResponse<Data>>;
  close(): Promise<void>;
}

/** Mounts the production handlers on a loopback port. Two servers may share one context. */
export async function startTestServer(context: ServerContext): Promise<TestServer> {
  const router = express.Router().use(
    express.json({
      limit: "32mb",
      verify: (request, _response, rawBody) => Object.assign(request, { rawBody }),
    }),
  );
  for (const name of Object.keys(FUNCTION_SECRETS) as FunctionName[]) {
    const handleRequest = createRequestHandlers(restrictSecrets(context, name))[name];
    router.all(`/${name}`, (request, response) => handleRequest(request as Request, response));
  }
  const server = await listenOnLoopback([router]);
  return {
    callFunction: (name, body, reader, config) =>
      axios.request({
        baseURL: server.url,
        url: name,
        method: "POST",
        data: body,
        validateStatus: null,
        ...config,
        headers: {
          ...(reader && { Authorization: `Bearer ${reader.idToken}` }),
          ...config?.headers,
        },
      }),
    close: () => server.close(),
  };
}
