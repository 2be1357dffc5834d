import type { Settings } from "@softspoken/domain";
import { afterEach, describe, expect, it, vi } from "vitest";
import { createSignedInPhone, type FakePhone } from "../../../test/fakePhone";
import { createArticle, createDeferred } from "../../../test/fixtures";
import { openTestSession } from "../../../test/openTestSession";
import { ApiError } from "../../services/ApiError";
import type { Session } from "../../session/openSession";

function createResponse(...ids: string[]) {
  return { data: { articles: ids.map((id) => createArticle({ id })), isStale: false } };
}

function getStoryIds({ feed }: Session) {
  return feed.getState().snapshot?.articles.map((article) => article.id);
}

async function waitUntilLoaded({ feed }: Session) {
  await vi.waitFor(() => expect(feed.getState().isLoading).toBe(false), { interval: 1 });
}

/** Opens a session that has loaded the story "first". The next response holds "second". */
async function openLoadedSession(settings: Partial<Settings> = {}) {
  const phone = await createSignedInPhone(settings);
  phone.handlers.feed = () => createResponse("first");
  const session = await openTestSession(phone);
  await waitUntilLoaded(session);
  phone.handlers.feed = () => createResponse("second");
  return { phone, session };
}

function resumeAfter(phone: FakePhone, minutes: number) {
  phone.setForeground(false);
  vi.setSystemTime(Date.now() + minutes * 60_000);
  phone.setForeground(true);
}

afterEach(() => vi.useRealTimers());

describe("loading", () => {
  it("requests the saved interests and region", async () => {
    const { phone } = await openLoadedSession({ interests: ["food"], regionCode: "GB-LDS" });

    expect(phone.getRequests("feed").map((request) => request.body)).toEqual([
      { sections: ["food"], regionCode: "GB-LDS" },
    ]);
  });

  it("makes its first request when Setup finishes", async () => {
    const { phone, session } = await openLoadedSession({ onboardedAt: null });
    expect(phone.getRequests("feed")).toEqual([]);

    await session.settings.getState().updateSettings({ onboardedAt: new Date().toISOString() });
    await waitUntilLoaded(session);

    expect(getStoryIds(session)).toEqual(["second"]);
  });

  it("holds the cached stories in full before any response after a restart", async () => {
    const { phone, session } = await openLoadedSession();
    phone.handlers.feed = () => new Promise(() => undefined);

    const restartedSession = await openTestSession(phone);

    expect(restartedSession.feed.getState().snapshot).toEqual(session.feed.getState().snapshot);
  });

  it("shows new stories when the cache write fails", async () => {
    const { phone, session } = await openLoadedSession();
    phone.storage.isWriteFailing = () => true;

    await session.feed.getState().refreshFeed();

    expect(getStoryIds(session)).toEqual(["second"]);
  });

  it("keeps the stories and reports the error code when a refresh fails", async () => {
    const { phone, session } = await openLoadedSession();
    phone.handlers.feed = () => Promise.reject(new ApiError("rate_limited", "busy"));

    await session.feed.getState().refreshFeed();

    expect(getStoryIds(session)).toEqual(["first"]);
    expect(session.feed.getState().errorCode).toBe("rate_limited");
  });

  it("treats a malformed response as a failure", async () => {
    const { phone, session } = await openLoadedSession();
    phone.handlers.feed = () => ({ data: "<html>Sign in to this Wi-Fi</html>" });

    expect(await session.feed.getState().refreshFeed()).toBe("failed");
  });
});

describe("a change of settings", () => {
  it.each<Partial<Settings>>([{ interests: ["world", "food"] }, { regionCode: "GB-LDS" }])(
    "reloads for %j",
    async (change) => {
      const { session } = await openLoadedSession();

      await session.settings.getState().updateSettings(change);
      await waitUntilLoaded(session);

      expect(getStoryIds(session)).toEqual(["second"]);
    },
  );

  it("does not reload for muted words", async () => {
    const { session } = await openLoadedSession();

    await session.settings.getState().updateSettings({ mutedWords: ["war"] });

    expect(session.feed.getState().isLoading).toBe(false);
  });

  it("discards an earlier request's response that arrives last", async () => {
    const { phone, session } = await openLoadedSession();
    const slowResponse = createDeferred<ReturnType<typeof createResponse>>();
    phone.handlers.feed = ({ body }) =>
      JSON.stringify(body).includes("food") ? createResponse("latest") : slowResponse.promise;
    const earlierRefresh = session.feed.getState().refreshFeed();
    await session.settings.getState().updateSettings({ interests: ["food"] });
    await waitUntilLoaded(session);

    slowResponse.resolve(createResponse("earlier"));
    await earlierRefresh;

    expect(getStoryIds(session)).toEqual(["latest"]);
  });
});

describe("resuming", () => {
  it("does not reload a feed under 10 minutes old", async () => {
    const { phone, session } = await openLoadedSession();

    resumeAfter(phone, 9);

    expect(session.feed.getState().isLoading).toBe(false);
  });

  it("replaces an older feed that the reader has not touched", async () => {
    const { phone, session } = await openLoadedSession();

    resumeAfter(phone, 11);
    await waitUntilLoaded(session);

    expect(getStoryIds(session)).toEqual(["second"]);
  });

  it("withholds new stories while the order is locked, until they are requested", async () => {
    const { phone, session } = await openLoadedSession();
    session.feed.getState().lockStoryOrder();

    resumeAfter(phone, 11);
    await waitUntilLoaded(session);
    expect(getStoryIds(session)).toEqual(["first"]);

    session.feed.getState().showPendingStories();
    expect(getStoryIds(session)).toEqual(["second"]);
  });

  it("retries a failed request when the connection returns", async () => {
    const { phone, session } = await openLoadedSession();
    phone.setOnline(false);
    await session.feed.getState().refreshFeed();

    phone.setOnline(true);
    await waitUntilLoaded(session);

    expect(getStoryIds(session)).toEqual(["second"]);
  });
});

it("applies the reader's own refresh while the order is locked", async () => {
  const { session } = await openLoadedSession();
  session.feed.getState().lockStoryOrder();

  await session.feed.getState().refreshFeed();

  expect(getStoryIds(session)).toEqual(["second"]);
});
