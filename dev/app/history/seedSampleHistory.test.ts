import { summarizePeriod } from "@softspoken/domain";
import { expect, it } from "vitest";
import { createSignedInPhone, TEST_ACCOUNT } from "../../../mobile/test/fakePhone";
import { openTestSession } from "../../../mobile/test/openTestSession";
import { createSampleHistory } from "./sampleHistory";
import { seedSampleHistory } from "./seedSampleHistory";

it.each([
  [7, ["science"]],
  [30, ["science", "highIntensity"]],
])("has findings over %i days", (dayCount, groups) => {
  const history = createSampleHistory(new Date(2026, 5, 10, 12));

  const { findings } = summarizePeriod(history, "2026-06-10", dayCount);

  expect(findings.map(({ group }) => group)).toEqual(groups);
});

it("seeds a reader without history", async () => {
  const phone = await createSignedInPhone();

  await seedSampleHistory(phone.storage, TEST_ACCOUNT.uid);

  const { entries } = (await openTestSession(phone)).history.getState();
  expect(entries).toHaveLength(createSampleHistory(new Date()).entries.length);
});

it("adds nothing to an existing history", async () => {
  const phone = await createSignedInPhone();
  const { history } = await openTestSession(phone);
  await history.getState().saveCheckIn({ preset: "low", customText: null, intensity: null });

  await seedSampleHistory(phone.storage, TEST_ACCOUNT.uid);

  expect((await openTestSession(phone)).history.getState().entries).toHaveLength(1);
});
