import { expect, it } from "vitest";
import { findHelpline } from "./helplines";

it.each([
  ["US", "988"],
  ["CA", "988"],
  ["GB", "116 123"],
  ["IE", "116 123"],
  ["AU", "13 11 14"],
  ["NZ", "1737"],
])("gives %s the number %s", (country, phoneNumber) => {
  expect(findHelpline(country)?.phoneNumber).toBe(phoneNumber);
});

it.each(["FR", null])("has no number for %s", (country) => {
  expect(findHelpline(country)).toBeNull();
});
