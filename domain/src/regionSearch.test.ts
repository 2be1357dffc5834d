import { describe, expect, it } from "vitest";
import { REGIONS } from "./regions";
import { getCountryName, searchRegions, suggestRegions } from "./regionSearch";

it("names the country of every region", () => {
  expect(REGIONS.filter((region) => getCountryName(region) === region.country)).toEqual([]);
});

describe("searchRegions", () => {
  it.each([
    ["  LEEDS ", "GB-LDS"],
    ["Québec", "CA-QC"],
    ["montreal", "CA-QC"],
    ["new york, usa", "US-NY"],
    ["birmingham uk", "GB-BIR"],
    ["nsw", "AU-NSW"],
  ])("finds %j", (query, expectedCode) => {
    expect(searchRegions(query, null)[0]?.code).toBe(expectedCode);
  });

  it("ranks a name above a main city", () => {
    expect(searchRegions("Birmingham", "US").map((region) => region.code)).toEqual([
      "GB-BIR",
      "US-AL",
    ]);
  });

  it("lists the preferred country first for an empty query", () => {
    expect(
      searchRegions("", "NZ")
        .slice(0, 2)
        .map((region) => region.code),
    ).toEqual(["NZ", "NZ-OTA"]);
  });

  it("returns nothing for an unknown place", () => {
    expect(searchRegions("Atlantis", null)).toEqual([]);
  });
});

describe("suggestRegions", () => {
  it("prefers the time zone to the country setting", () => {
    expect(
      suggestRegions({ country: "US", timeZone: "Africa/Nairobi" }).map((region) => region.code),
    ).toEqual(["KE"]);
  });

  it("accepts an older identifier of a time zone", () => {
    expect(suggestRegions({ country: "US", timeZone: "Asia/Calcutta" })[0]?.country).toBe("IN");
  });

  it("uses the country when the time zone is an offset", () => {
    expect(
      suggestRegions({ country: "IE", timeZone: "GMT+1" }).map((region) => region.code),
    ).toEqual(["IE-D", "IE"]);
  });

  it("suggests nothing outside the supported regions", () => {
    expect(suggestRegions({ country: "FR", timeZone: "Europe/Paris" })).toEqual([]);
  });
});
