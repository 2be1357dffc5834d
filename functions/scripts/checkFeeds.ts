import { REGIONS, SECTION_IDS } from "@softspoken/domain";
import { parseArgs } from "node:util";
import type { FeedSource } from "../src/adapters";
import { checkSources } from "../src/feed/checkSources";
import { DEFAULT_FEED_OPTIONS } from "../src/feed/options";
import { PUBLISHER_CATALOG } from "../src/feed/publisherCatalog";
import { createWebClient } from "../src/feed/webClient";

const USAGE = `Usage: npm run check:feeds -- [--user-agent TEXT] [--allow-address IP] [URL...]
Lists dead and stale feeds among the given URLs, or in the whole catalog when none is given.`;

function listCatalogSources(): FeedSource[] {
  const sources = [
    ...SECTION_IDS.flatMap((sectionId) => PUBLISHER_CATALOG.getSectionSources(sectionId)),
    ...REGIONS.flatMap((region) => PUBLISHER_CATALOG.getRegionSources(region.code)),
  ];
  return [...new Map(sources.map((source) => [source.url, source])).values()];
}

/** Resolves to the exit code: 1 when a source is dead or stale. */
async function checkFeeds(): Promise<number> {
  const { values, positionals: urls } = parseArgs({
    allowPositionals: true,
    options: {
      "user-agent": { type: "string", default: "Softspoken/1.0 (feed check)" },
      "allow-address": { type: "string", multiple: true },
      help: { type: "boolean" },
    },
  });
  if (values.help) {
    console.log(USAGE);
    return 0;
  }
  const sources =
    urls.length > 0 ? urls.map((url) => ({ publisher: "", url })) : listCatalogSources();
  const webClient = createWebClient({
    userAgent: values["user-agent"],
    allowedPrivateAddresses: values["allow-address"],
  });

  const problems = await checkSources(webClient, DEFAULT_FEED_OPTIONS, sources, new Date());
  for (const { kind, url, publisher, reason } of problems) {
    console.log([kind, url, reason, publisher].join("\t").trimEnd());
  }
  console.log(`${sources.length - problems.length} of ${sources.length} sources are healthy`);
  return problems.length > 0 ? 1 : 0;
}

process.exitCode = await checkFeeds().catch((error: Error) => {
  console.error(`${error.message}\n${USAGE}`);
  return 2;
});
