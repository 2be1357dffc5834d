import { DEFAULT_SETTINGS } from "@softspoken/domain";
import { expect, it } from "vitest";
import { createFakePhone, createSignedInPhone } from "../../../test/fakePhone";
import { openTestSession } from "../../../test/openTestSession";

it("starts with the defaults when nothing is stored", async () => {
  const { settings } = await openTestSession(createFakePhone());

  expect(settings.getState().values).toEqual(DEFAULT_SETTINGS);
});

it("keeps a change across a restart", async () => {
  const phone = await createSignedInPhone();
  const { settings } = await openTestSession(phone);

  await settings.getState().updateSettings({ theme: "dark" });

  expect((await openTestSession(phone)).settings.getState().values.theme).toBe("dark");
});

it("applies concurrent changes in order", async () => {
  const { settings } = await openTestSession(await createSignedInPhone());
  const addWord = (word: string) =>
    settings.getState().updateSettings(({ mutedWords }) => ({ mutedWords: [...mutedWords, word] }));

  await Promise.all([addWord("storm"), addWord("strike")]);

  expect(settings.getState().values.mutedWords).toEqual(["storm", "strike"]);
});

it("changes nothing when the write fails", async () => {
  const phone = await createSignedInPhone();
  const { settings } = await openTestSession(phone);
  phone.storage.isWriteFailing = () => true;

  await expect(settings.getState().updateSettings({ theme: "dark" })).rejects.toThrow();

  expect(settings.getState().values.theme).toBe("system");
});

it("refuses an empty list of interests after Setup", async () => {
  const { settings } = await openTestSession(await createSignedInPhone({ interests: ["world"] }));

  await expect(settings.getState().updateSettings({ interests: [] })).rejects.toThrow();

  expect(settings.getState().values.interests).toEqual(["world"]);
});
