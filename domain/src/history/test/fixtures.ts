import type { CheckIn, ReadEvent, Reflection } from "../records";

const TIMESTAMP = { createdAt: "2026-06-10T08:00:00.000Z", utcOffsetMinutes: 0 };
const STORY = { articleId: "storm", section: "world", storyIntensity: 5 } as const;

export function createCheckIn(overrides: Partial<CheckIn> = {}): CheckIn {
  const mood = { preset: "neutral", customText: null, intensity: null } as const;
  return { id: "check-in", ...TIMESTAMP, source: "checkin", ...mood, ...overrides };
}

export function createReflection(overrides: Partial<Reflection> = {}): Reflection {
  return {
    id: "reflection",
    ...TIMESTAMP,
    source: "reflection",
    preset: "neutral",
    note: null,
    ...STORY,
    headline: "Gale cuts power in Tarn Bay",
    checkInId: "check-in",
    ...overrides,
  };
}

export function createReadEvent(overrides: Partial<ReadEvent> = {}): ReadEvent {
  return { id: "read", ...TIMESTAMP, ...STORY, ...overrides };
}
