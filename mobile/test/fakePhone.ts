import { DEFAULT_SETTINGS, settingsSchema, type Settings } from "@softspoken/domain";
import { createHash, randomUUID } from "node:crypto";
import { setMaxListeners } from "node:events";
import { createStore, type StoreApi } from "zustand";
import { ApiError } from "../src/services/ApiError";
import { createServerBilling } from "../src/services/serverBilling";
import type {
  DeviceLocale,
  FunctionRequest,
  FunctionResponse,
  Services,
} from "../src/services/types";
import { writeAccount } from "../src/storage/accountStorage";
import { createReaderStorage } from "../src/storage/readerStorage";
import { createFakeAudioFiles, createFakeAudioPlayer } from "./fakeAudio";
import { createArticle, createEntitlement } from "./fixtures";
import { createMemoryStorage } from "./memoryStorage";

// Every store listens to the session's abort signal, which exceeds Node's warning threshold of 10.
setMaxListeners(50);

export const TEST_ACCOUNT = {
  uid: "uid-of-sam@example.test",
  email: "sam@example.test",
  deletion: null,
};

type FunctionHandler = (
  request: FunctionRequest,
) => Partial<FunctionResponse> | Promise<Partial<FunctionResponse>>;

function observeValue<Value>(store: StoreApi<Value>, listener: (value: Value) => void) {
  listener(store.getState());
  return store.subscribe((value) => listener(value));
}

/** In-memory Services, with the controls that a test uses to play the phone and the server. */
export function createFakePhone() {
  const storage = createMemoryStorage();
  const isOnline = createStore<boolean>(() => true);
  const isForeground = createStore<boolean>(() => true);
  const signedInUid = createStore<string | null>(() => null);
  const locale: DeviceLocale = {
    country: "GB",
    timeZone: "Europe/London",
    temperatureUnit: "celsius",
    uses24HourClock: true,
  };
  const requests: FunctionRequest[] = [];
  const openedUrls: string[] = [];
  const sharedUrls: string[] = [];
  const audioPlayer = createFakeAudioPlayer();
  const audioFiles = createFakeAudioFiles();
  const files = { shared: null as string | null, toPick: null as string | null };

  /** Assign a handler to script a function; throw an ApiError to fail it. */
  const handlers: Record<string, FunctionHandler> = {
    requestCode: () => ({ data: {} }),
    verifyCode: ({ body }) => ({ data: { token: `uid-of-${(body as { email: string }).email}` } }),
    deleteAccount: () => ({ data: {} }),
    getEntitlement: () => ({ data: createEntitlement() }),
    feed: () => ({ data: { articles: [createArticle()], isStale: false } }),
  };

  const services: Services = {
    storage,
    audioPlayer,
    audioFiles,
    createBilling: createServerBilling,
    auth: {
      observeUid: (listener) => observeValue(signedInUid, listener),
      async signInWithToken(token) {
        signedInUid.setState(token);
        return token;
      },
      getIdToken: async (uid, forceRefresh) =>
        signedInUid.getState() === uid ? `${forceRefresh ? "refreshed" : "cached"}:${uid}` : null,
      signOut: async () => signedInUid.setState(null),
    },
    functions: {
      async callFunction(request) {
        requests.push(request);
        const handler = handlers[request.name];
        if (!handler || !isOnline.getState())
          throw new ApiError("unreachable", `${request.name} sent no response`);
        return { data: undefined, headers: {}, ...(await handler(request)) };
      },
    },
    device: {
      getLocale: () => locale,
      createId: randomUUID,
      hashText: async (text) => createHash("sha256").update(text).digest("hex"),
      observeConnection: (listener) => observeValue(isOnline, listener),
      observeForeground: (listener) => observeValue(isForeground, listener),
      openUrl: async (url) => void openedUrls.push(url),
      shareUrl: async (url) => void sharedUrls.push(url),
      setColorScheme: () => undefined,
    },
    documents: {
      shareJsonFile: async (_fileName, content) => void (files.shared = content),
      deleteSharedFiles: async () => void (files.shared = null),
      pickJsonFile: async () => files.toPick,
    },
  };

  return {
    services,
    storage,
    handlers,
    locale,
    audioPlayer,
    audioFiles,
    files,
    openedUrls,
    sharedUrls,
    getRequests: (name: string) => requests.filter((request) => request.name === name),
    setOnline: (value: boolean) => isOnline.setState(value),
    setForeground: (value: boolean) => isForeground.setState(value),
    setSignedInUid: (uid: string | null) => signedInUid.setState(uid),
  };
}

export type FakePhone = ReturnType<typeof createFakePhone>;

/** Returns a phone on which TEST_ACCOUNT is signed in and has finished Setup. */
export async function createSignedInPhone(settings: Partial<Settings> = {}): Promise<FakePhone> {
  const phone = createFakePhone();
  phone.setSignedInUid(TEST_ACCOUNT.uid);
  await writeAccount(phone.storage, TEST_ACCOUNT);
  await createReaderStorage(phone.storage, TEST_ACCOUNT.uid, async () => undefined).updateValue(
    { key: "settings", schema: settingsSchema },
    (): Settings => ({
      ...DEFAULT_SETTINGS,
      onboardedAt: new Date().toISOString(),
      interests: ["world"],
      hasSeenToggleHint: true,
      ...settings,
    }),
  );
  return phone;
}
