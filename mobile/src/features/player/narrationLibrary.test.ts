import { expect, it } from "vitest";
import { TEST_ACCOUNT } from "../../../test/fakePhone";
import { MAX_AUDIO_BYTES } from "./narrationRecords";
import {
  createPlayer,
  createSource,
  GALE,
  getNarrateRequests,
  holdNextNarration,
  openPlayer,
  OTTERS,
  serveNarrations,
  startListening,
} from "./test/narrationFixture";

it("replays a stored narration offline after a restart, without a request", async () => {
  const { phone, session } = await startListening();
  await session.close();
  phone.setOnline(false);
  const { getPlayer } = await openPlayer(phone);
  await getPlayer().listen(GALE);

  expect(getPlayer().item?.status).toBe("playing");
  expect(getNarrateRequests(phone)).toHaveLength(1);
});

it("records a file by name, not by URI", async () => {
  const { phone } = await startListening();
  const storedText = phone.storage.items.get(`reader/${TEST_ACCOUNT.uid}/cache/narrations`);

  expect(storedText).toMatch(/"fileName":"[0-9a-f]{64}-wren\.mp3"/);
  expect(storedText).not.toContain("file://");
});

it("generates a new narration after the publisher corrects the text", async () => {
  const { phone, getPlayer } = await startListening();
  await getPlayer().listen({ ...GALE, text: GALE.text.replace("3,100", "5,400") });

  expect(getNarrateRequests(phone)[1]?.text).toContain("5,400");
});

it("generates a missing file again", async () => {
  const { phone, getPlayer } = await startListening();
  phone.audioFiles.sizes.clear();
  await getPlayer().listen(GALE);

  expect(getNarrateRequests(phone)).toHaveLength(2);
  expect(getPlayer().item?.status).toBe("playing");
});

it("generates an unplayable file again", async () => {
  const { phone, getPlayer } = await startListening();
  phone.audioPlayer.emitEvent({ type: "failed" });
  expect(getPlayer().item).toMatchObject({ status: "failed", failure: "unplayable" });

  await getPlayer().listen(GALE);
  expect(getNarrateRequests(phone)).toHaveLength(2);
});

it("marks a narration left pending by a crash as failed at launch", async () => {
  const { phone, getPlayer } = await createPlayer();
  const held = holdNextNarration(phone);
  void getPlayer().listen(GALE);
  await held.arrival;
  const restarted = await openPlayer(phone);

  expect(restarted.getPlayer().library.getState().records).toMatchObject([{ status: "failed" }]);
});

it("deletes files without a record at launch", async () => {
  const { phone } = await startListening();
  const recordedPaths = [...phone.audioFiles.sizes.keys()];
  phone.audioFiles.sizes.set(`${TEST_ACCOUNT.uid}/interrupted.mp3.partial`, 10);
  await openPlayer(phone);

  expect([...phone.audioFiles.sizes.keys()]).toEqual(recordedPaths);
});

it("evicts the least recently played narration to stay within the size bound", async () => {
  const { phone, getPlayer } = await createPlayer();
  serveNarrations(phone, MAX_AUDIO_BYTES * 0.4);
  for (const source of [GALE, OTTERS, GALE, createSource({ title: "A third story" })]) {
    await getPlayer().listen(source);
  }
  const { findStoredNarratorIds } = getPlayer().library.getState();

  expect(await findStoredNarratorIds(OTTERS)).toEqual([]);
  expect(await findStoredNarratorIds(GALE)).toEqual(["wren"]);
  expect(phone.audioFiles.sizes.size).toBe(2);
});

it("deletes older narrations to make room on a full disk", async () => {
  const { phone, getPlayer } = await startListening();
  phone.audioFiles.disk.capacityBytes = 1500;
  await getPlayer().listen(OTTERS);

  expect(getPlayer().item).toMatchObject({ source: OTTERS, status: "playing" });
});

it("fails with storage_full when no room can be made", async () => {
  const { phone, getPlayer } = await createPlayer();
  phone.audioFiles.disk.capacityBytes = 0;
  await getPlayer().listen(GALE);

  expect(getPlayer().item).toMatchObject({ status: "failed", failure: "storage_full" });
});

it("plays when the records cannot be persisted", async () => {
  const { phone, getPlayer } = await createPlayer();
  phone.storage.isWriteFailing = () => true;
  await getPlayer().listen(GALE);

  expect(getPlayer().item?.status).toBe("playing");
});

it("neither stores nor plays a narration that arrives after sign-out", async () => {
  const { phone, session, getPlayer, speaker } = await createPlayer();
  const held = holdNextNarration(phone);
  const request = getPlayer().listen(GALE);
  await held.arrival;
  await session.close();
  held.respond();
  await request;

  expect([phone.audioFiles.sizes.size, speaker.track]).toEqual([0, null]);
});
