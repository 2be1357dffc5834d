import { expect, it } from "vitest";
import { z } from "zod";
import { createSignedInPhone, type FakePhone } from "../../../test/fakePhone";
import { openTestSession } from "../../../test/openTestSession";
import { MAX_CARD_PREFERENCE_COUNT } from "./cardPreferences";

async function openStore(phone: FakePhone) {
  return (await openTestSession(phone)).rewrites;
}

it("keeps the latest choice for each article across a restart", async () => {
  const phone = await createSignedInPhone();
  const { setCardPreference } = (await openStore(phone)).getState();
  await setCardPreference("storm", true);
  await setCardPreference("otters", true);
  await setCardPreference("storm", false);
  const { cardPreferences } = (await openStore(phone)).getState();
  expect(cardPreferences).toEqual({ storm: false, otters: true });
});

it("keeps a choice when the caches are evicted", async () => {
  const phone = await createSignedInPhone();
  await (await openStore(phone)).getState().setCardPreference("storm", false);
  const keys = await phone.storage.getAllKeys();
  await phone.storage.multiRemove(keys.filter((key) => key.includes("/cache/")));
  expect((await openStore(phone)).getState().cardPreferences).toEqual({ storm: false });
});

it("drops the oldest choice beyond the limit", async () => {
  const phone = await createSignedInPhone();
  const fullList = Array.from({ length: MAX_CARD_PREFERENCE_COUNT }, (_, index) => ({
    articleId: `story-${index}`,
    showRewritten: true,
  }));
  const session = await openTestSession(phone);
  await session.storage.updateValue(
    { key: "cardPreferences", schema: z.unknown() },
    () => fullList,
  );
  await session.rewrites.getState().setCardPreference("newest", true);
  const articleIds = Object.keys((await openStore(phone)).getState().cardPreferences);
  expect(articleIds).toHaveLength(MAX_CARD_PREFERENCE_COUNT);
  expect(articleIds).not.toContain("story-0");
});

it("applies a choice that storage refuses, and reports the failure", async () => {
  const phone = await createSignedInPhone();
  const store = await openStore(phone);
  phone.storage.isWriteFailing = () => true;
  await expect(store.getState().setCardPreference("storm", false)).rejects.toThrow("full");
  expect(store.getState().cardPreferences).toEqual({ storm: false });
});
