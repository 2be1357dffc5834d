import { REGIONS, SECTION_IDS } from "@softspoken/domain";
import { expect, test } from "vitest";
import { PUBLISHER_CATALOG } from "./publisherCatalog";

const sectionSources = SECTION_IDS.map((id) => PUBLISHER_CATALOG.getSectionSources(id));
const regionSources = REGIONS.map(({ code }) => PUBLISHER_CATALOG.getRegionSources(code));

test("every section has several sources, so that one going stale does not empty it", () => {
  expect(Math.min(...sectionSources.map((sources) => sources.length))).toBeGreaterThanOrEqual(3);
});

test("every region has a source", () => {
  expect(regionSources.filter((sources) => sources.length === 0)).toEqual([]);
});

test("every source uses HTTPS", () => {
  const sources = [...sectionSources, ...regionSources].flat();
  expect(sources.filter(({ url }) => new URL(url).protocol !== "https:")).toEqual([]);
});
