import { articleSectionSchema, type ArticleSection, type Region } from "@softspoken/domain";
import { z } from "zod";
import publisherData from "./publishers.json";

const publisherSchema = z.object({
  id: z.string(),
  name: z.string(),
  color: z.string(),
  /** Where the full text is available: in the feed, on the page only, or nowhere. */
  access: z.enum(["feed", "page", "paywall"]),
  sections: z.array(articleSectionSchema),
});

/** One publisher's coverage of one section, which is served as one feed. */
export interface Channel {
  publisher: z.infer<typeof publisherSchema>;
  section: ArticleSection;
  /** The region's main city in the "local" section, otherwise empty. */
  city: string;
  /** The path of the feed. Each article's path is below it. */
  path: string;
}

const PUBLISHERS = z.array(publisherSchema).parse(publisherData);

export function listChannels(section: ArticleSection, region?: Region): Channel[] {
  const city = region?.mainCity ?? "";
  return PUBLISHERS.filter(({ sections }) => sections.includes(section)).map((publisher) => ({
    publisher: { ...publisher, name: publisher.name.replace("{{city}}", city) },
    section,
    city,
    path: `/news/${publisher.id}/${region?.code ?? section}`,
  }));
}
