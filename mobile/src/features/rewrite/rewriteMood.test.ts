import { expect, it, vi } from "vitest";
import { createArticle, createDeferred } from "../../../test/fixtures";
import { openTestSession } from "../../../test/openTestSession";
import type { Session } from "../../session/openSession";
import type { RewriteMood } from "./rewriteMood";
import { createRewritingPhone } from "./test/rewriteFixtures";

const ARTICLE = createArticle();

function saveCustomMood({ history }: Session, customText: string) {
  return history.getState().saveCheckIn({ preset: null, customText, intensity: null });
}

function waitForMood({ rewrites }: Session, name: string): Promise<RewriteMood> {
  return vi.waitUntil(() => {
    const { mood } = rewrites.getState();
    return mood?.name === name && mood;
  });
}

async function rewriteForCustomMood(session: Session, customText: string) {
  const entry = await saveCustomMood(session, customText);
  await session.rewrites.getState().requestRewrite(ARTICLE, await waitForMood(session, customText));
  return entry;
}

it("sends a hash as the key of a custom mood", async () => {
  const phone = await createRewritingPhone();
  await rewriteForCustomMood(await openTestSession(phone), "Scattered");
  const moodKey = await phone.services.device.hashText("scattered");
  expect(phone.getRequests("rewrite")[0]?.body).toMatchObject({ mood: "Scattered", moodKey });
});

it("reuses a rewrite after a restart for a custom mood typed with other capitals", async () => {
  const phone = await createRewritingPhone();
  await rewriteForCustomMood(await openTestSession(phone), "Worn out");
  await rewriteForCustomMood(await openTestSession(phone), "worn OUT");
  expect(phone.getRequests("rewrite")).toHaveLength(1);
});

it("leaves no word of a deleted check-in in storage", async () => {
  const phone = await createRewritingPhone();
  const session = await openTestSession(phone);
  const entry = await rewriteForCustomMood(session, "homesick");
  await session.history.getState().deleteEntry(entry);
  expect(JSON.stringify([...phone.storage.items])).not.toContain("homesick");
});

it("has the active mood as soon as the session opens", async () => {
  const phone = await createRewritingPhone();
  await saveCustomMood(await openTestSession(phone), "homesick");
  expect((await openTestSession(phone)).rewrites.getState().mood?.name).toBe("homesick");
});

it("ignores a hash that arrives after a later check-in", async () => {
  const phone = await createRewritingPhone();
  const session = await openTestSession(phone);
  const lateHash = createDeferred<string>();
  vi.spyOn(phone.services.device, "hashText").mockReturnValueOnce(lateHash.promise);
  await saveCustomMood(session, "homesick");
  await saveCustomMood(session, "settled");
  await waitForMood(session, "settled");

  lateHash.resolve("0".repeat(64));
  await new Promise(setImmediate);

  expect(session.rewrites.getState().mood?.name).toBe("settled");
});
