import { findRegion } from "@softspoken/domain";
import type { FeedCatalog, FeedSource } from "../../../functions/src/adapters";
import { listChannels, type Channel } from "./publishers";

/** Lists the feeds of the news stand-in that listens at `baseUrl`. */
export function createSampleFeedCatalog(baseUrl: string): FeedCatalog {
  const createSource = ({ publisher, path }: Channel): FeedSource => ({
    publisher: publisher.name,
    url: new URL(path, baseUrl).href,
  });
  return {
    getSectionSources: (sectionId) => listChannels(sectionId).map(createSource),
    getRegionSources: (regionCode) => {
      const region = findRegion(regionCode);
      return region ? listChannels("local", region).map(createSource) : [];
    },
  };
}
