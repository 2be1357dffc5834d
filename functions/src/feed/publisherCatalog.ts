import type { FeedCatalog, FeedSource } from "../adapters";
import catalog from "./publisherCatalog.json";

const sourcesByRegion: Record<string, FeedSource[]> = catalog.regions;

export const PUBLISHER_CATALOG: FeedCatalog = {
  getSectionSources: (sectionId) => catalog.sections[sectionId],
  getRegionSources: (regionCode) => sourcesByRegion[regionCode] ?? [],
};
