import { describe, expect, it } from "vitest";
import {
  findActiveCheckIn,
  getDisplayMood,
  isSupportNeeded,
  parseCheckInDraft,
  parseReflectionDraft,
} from "./entries";
import { createCheckIn, createReflection } from "./test/fixtures";

describe("parseCheckInDraft", () => {
  const draft = { preset: null, text: "", intensity: null };

  it("trims custom text", () => {
    expect(parseCheckInDraft({ ...draft, text: "  a bit   scattered " })?.customText).toBe(
      "a bit scattered",
    );
  });

  it("finds no mood in blank text", () => {
    expect(parseCheckInDraft({ ...draft, text: " \u00a0 ", intensity: 3 })).toBeNull();
  });

  it("treats a typed preset name as the preset", () => {
    expect(parseCheckInDraft({ ...draft, text: " ANXIOUS" })).toMatchObject({
      preset: "anxious",
      customText: null,
    });
  });

  it("prefers a chosen tile to leftover text", () => {
    expect(parseCheckInDraft({ ...draft, preset: "tired", text: "meh" })).toMatchObject({
      preset: "tired",
      customText: null,
    });
  });
});

it("stores a blank note as null", () => {
  expect(parseReflectionDraft({ preset: "low", text: " \n" })).toEqual({
    preset: "low",
    note: null,
  });
});

it("displays custom text as typed", () => {
  expect(getDisplayMood({ preset: null, customText: "scattered" })).toEqual({
    name: "scattered",
    preset: null,
  });
});

it("displays custom text about self-harm as Low", () => {
  expect(getDisplayMood({ preset: null, customText: "kms" })).toEqual({
    name: "Low",
    preset: "low",
  });
});

it("needs support for a note about self-harm", () => {
  expect(isSupportNeeded(createReflection({ note: "I want to hurt myself" }))).toBe(true);
});

it("does not take a headline for the reader's words", () => {
  expect(isSupportNeeded(createReflection({ headline: "Suicide rate falls" }))).toBe(false);
});

it("does not activate a check-in that is dated in the future", () => {
  const entries = [
    createCheckIn({ id: "future", createdAt: "2030-01-01T00:00:00.000Z" }),
    createCheckIn({ id: "past" }),
  ];

  expect(findActiveCheckIn(entries, new Date("2026-06-11"))?.id).toBe("past");
});
