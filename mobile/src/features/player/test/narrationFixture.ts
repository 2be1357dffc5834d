import {
  getArticleText,
  type Entitlement,
  type NarrateRequest,
  type Settings,
} from "@softspoken/domain";
import { createSignedInPhone, type FakePhone } from "../../../../test/fakePhone";
import { createArticle, createDeferred, createEntitlement } from "../../../../test/fixtures";
import { openTestSession } from "../../../../test/openTestSession";
import { ApiError, type ApiErrorCode } from "../../../services/ApiError";
import { createServerBilling } from "../../../services/serverBilling";
import type { NarrationSource } from "../narrationSource";

export const DURATION_SEC = 120;

export function createSource(overrides: Parameters<typeof createArticle>[0] = {}): NarrationSource {
  const article = createArticle(overrides);
  return { article, title: article.title, text: getArticleText(article), isRewritten: false };
}

export const GALE = createSource();
export const OTTERS = createSource({ id: "otters", title: "Otters return to the estuary" });

function createAudioResponse(sizeBytes = 1000) {
  return { data: new ArrayBuffer(sizeBytes), headers: { "x-duration-sec": `${DURATION_SEC}.00` } };
}

export function serveNarrations(phone: FakePhone, sizeBytes?: number): void {
  phone.handlers.narrate = () => createAudioResponse(sizeBytes);
}

export function failNarrations(phone: FakePhone, code: ApiErrorCode): void {
  phone.handlers.narrate = () => Promise.reject(new ApiError(code, code));
}

/** Holds the next request until `respond` is called. Later requests succeed at once. */
export function holdNextNarration(phone: FakePhone) {
  const arrival = createDeferred();
  const response = createDeferred();
  phone.handlers.narrate = async () => {
    serveNarrations(phone);
    arrival.resolve();
    await response.promise;
    return createAudioResponse();
  };
  return { arrival: arrival.promise, respond: response.resolve };
}

export function serveEntitlement(phone: FakePhone, overrides: Partial<Entitlement>): void {
  phone.handlers.getEntitlement = () => ({ data: createEntitlement(overrides) });
}

export function sellPremium(phone: FakePhone): void {
  phone.services.createBilling = (callAsReader) => ({
    ...createServerBilling(callAsReader),
    getPlans: async () => [{ id: "yearly", price: "£36", pricePerMonth: "£3" }],
    async purchase() {
      serveEntitlement(phone, { tier: "premium" });
      return { status: "purchased", entitlement: createEntitlement({ tier: "premium" }) };
    },
  });
}

export function getNarrateRequests(phone: FakePhone): NarrateRequest[] {
  return phone.getRequests("narrate").map(({ body }) => body as NarrateRequest);
}

interface PhoneOptions {
  settings?: Partial<Settings>;
  entitlement?: Partial<Entitlement>;
}

export async function createNarratingPhone({ settings, entitlement = {} }: PhoneOptions = {}) {
  const phone = await createSignedInPhone(settings);
  serveNarrations(phone);
  serveEntitlement(phone, entitlement);
  return phone;
}

/** Calling it again with the same `phone` is a restart of the app. */
export async function openPlayer(phone: FakePhone) {
  const session = await openTestSession(phone);
  await session.entitlement.getState().refreshEntitlement();
  return { phone, session, getPlayer: session.player.getState, speaker: phone.audioPlayer.state };
}

export async function createPlayer(options?: PhoneOptions) {
  return openPlayer(await createNarratingPhone(options));
}

export async function startListening(options?: PhoneOptions) {
  const fixture = await createPlayer(options);
  await fixture.getPlayer().listen(GALE);
  return fixture;
}
