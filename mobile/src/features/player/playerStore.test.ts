import { describe, expect, it, vi } from "vitest";
import { ApiError } from "../../services/ApiError";
import {
  createPlayer,
  failNarrations,
  GALE,
  getNarrateRequests,
  holdNextNarration,
  openPlayer,
  OTTERS,
  serveEntitlement,
  serveNarrations,
  startListening,
} from "./test/narrationFixture";

describe("listen", () => {
  it("requests the headline and the text in the reader's voice", async () => {
    const { phone } = await startListening({ settings: { narratorId: "alder" } });

    expect(getNarrateRequests(phone)).toEqual([
      { sourceId: GALE.article.id, narratorId: "alder", text: `${GALE.title}\n\n${GALE.text}` },
    ]);
  });

  it("plays with the headline, publisher and narrator for the lock screen", async () => {
    const { speaker } = await startListening();

    expect(speaker).toMatchObject({
      isPlaying: true,
      track: { metadata: { title: GALE.title, artist: "Coast Courier · Wren" } },
    });
  });

  it("refreshes the entitlement after a narration", async () => {
    const { phone, session, getPlayer } = await createPlayer();
    serveEntitlement(phone, { narrationsUsedToday: 1 });
    await getPlayer().listen(GALE);

    await vi.waitFor(() =>
      expect(session.entitlement.getState().current?.narrationsUsedToday).toBe(1),
    );
  });

  it("sends one request for a double tap", async () => {
    const { phone, getPlayer } = await createPlayer();
    await Promise.all([getPlayer().listen(GALE), getPlayer().listen(GALE)]);

    expect(getNarrateRequests(phone)).toHaveLength(1);
    expect(getPlayer().item?.status).toBe("playing");
  });

  it("silences the previous story while the next is preparing", async () => {
    const { phone, getPlayer, speaker } = await startListening();
    holdNextNarration(phone);
    void getPlayer().listen(OTTERS);

    expect(getPlayer().item).toMatchObject({ source: OTTERS, status: "preparing" });
    expect(speaker.isPlaying).toBe(false);
  });

  it("plays the latest request when an earlier one finishes after it", async () => {
    const { phone, getPlayer, speaker } = await createPlayer();
    const held = holdNextNarration(phone);
    const firstRequest = getPlayer().listen(GALE);
    await held.arrival;
    await getPlayer().listen(OTTERS);
    held.respond();
    await firstRequest;

    expect(speaker.track?.metadata?.title).toBe(OTTERS.title);
  });

  it("stores but does not play a narration that was closed while preparing", async () => {
    const { phone, getPlayer, speaker } = await createPlayer();
    const request = getPlayer().listen(GALE);
    getPlayer().close();
    await request;

    expect([getPlayer().item, speaker.track]).toEqual([null, null]);
    expect(phone.audioFiles.sizes.size).toBe(1);
  });

  it.each(["timeout", "rate_limited", "text_too_long"] as const)("fails with %s", async (code) => {
    const { phone, getPlayer } = await createPlayer();
    failNarrations(phone, code);
    await getPlayer().listen(GALE);

    expect(getPlayer().item).toMatchObject({ status: "failed", failure: code });
  });

  it("fails when the response has no duration", async () => {
    const { phone, getPlayer } = await createPlayer();
    phone.handlers.narrate = () => ({ data: new ArrayBuffer(10) });
    await getPlayer().listen(GALE);

    expect(getPlayer().item?.status).toBe("failed");
  });

  it("returns to the previous story and position at the daily limit", async () => {
    const { phone, getPlayer } = await startListening();
    getPlayer().seekTo(40);
    failNarrations(phone, "quota_exceeded");

    expect(await getPlayer().listen(OTTERS)).toBe("limitReached");
    expect(getPlayer()).toMatchObject({
      item: { source: GALE, status: "paused" },
      positionSec: 40,
    });
  });
});

describe("after premium has lapsed", () => {
  it("reads in a free voice", async () => {
    const { getPlayer } = await startListening({
      settings: { narratorId: "sol" },
      entitlement: { tier: "premium", expiresAt: "2020-01-01T00:00:00.000Z" },
    });

    expect(getPlayer().item).toMatchObject({ narratorId: "wren", status: "playing" });
  });

  it("reads in a free voice when only the server knows", async () => {
    const { phone, getPlayer } = await createPlayer({
      settings: { narratorId: "sol" },
      entitlement: { tier: "premium" },
    });
    phone.handlers.narrate = () => {
      serveNarrations(phone);
      throw new ApiError("premium_required", "narrator sol requires premium");
    };
    await getPlayer().listen(GALE);

    expect(getPlayer().item).toMatchObject({ narratorId: "wren", status: "playing" });
  });
});

describe("changeNarrator", () => {
  it("restarts the story in the new voice", async () => {
    const { getPlayer, speaker } = await startListening();
    getPlayer().seekTo(40);
    await getPlayer().changeNarrator("alder");

    expect(speaker).toMatchObject({
      isPlaying: true,
      positionSec: 0,
      track: { source: expect.stringMatching(/-alder\.mp3$/) },
    });
  });

  it("does not restart for the current voice", async () => {
    const { getPlayer, speaker } = await startListening();
    getPlayer().seekTo(40);
    await getPlayer().changeNarrator("wren");

    expect(speaker.positionSec).toBe(40);
  });

  it("sends no request for a stored voice", async () => {
    const { phone, getPlayer } = await startListening();
    await getPlayer().changeNarrator("alder");
    await getPlayer().changeNarrator("wren");

    expect(getNarrateRequests(phone).map(({ narratorId }) => narratorId)).toEqual([
      "wren",
      "alder",
    ]);
  });
});

describe("offline", () => {
  it("refuses a story that is not stored", async () => {
    const { phone, getPlayer } = await createPlayer();
    phone.setOnline(false);

    expect(await getPlayer().listen(GALE)).toBe("offline");
  });

  it("plays a story that is stored only in another voice", async () => {
    const { phone, session, getPlayer } = await startListening();
    getPlayer().close();
    await session.settings.getState().updateSettings({ narratorId: "alder" });
    phone.setOnline(false);
    await getPlayer().listen(GALE);

    expect(getPlayer().item).toMatchObject({ narratorId: "wren", status: "playing" });
  });

  it("keeps playing when the new voice is not stored", async () => {
    const { phone, getPlayer, speaker } = await startListening();
    phone.setOnline(false);

    expect(await getPlayer().changeNarrator("alder")).toBe("offline");
    expect(speaker.isPlaying).toBe(true);
  });
});

it("remembers the speed after a restart", async () => {
  const { phone, session, getPlayer } = await createPlayer();
  getPlayer().setSpeed(1.5);
  await session.close();
  const restarted = await openPlayer(phone);
  await restarted.getPlayer().listen(GALE);

  expect(restarted.speaker.speed).toBe(1.5);
});
