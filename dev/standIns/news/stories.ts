import { splitParagraphs } from "@softspoken/domain";
import { addDays, addYears, format, subMinutes } from "date-fns";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { parse as parseYaml } from "yaml";
import { z } from "zod";
import type { Channel } from "./publishers";

const STORY_DIRECTORY = path.join(__dirname, "stories");

const frontMatterSchema = z.object({
  title: z.string(),
  summary: z.string(),
  publisher: z.string(),
  author: z.string(),
  ageMinutes: z.number().positive(),
});

export interface Story {
  slug: string;
  title: string;
  summary: string;
  author: string;
  publishedAt: Date;
  paragraphs: string[];
}

/**
 * Fills {{city}}, {{weekday}}, {{date}} and {{year}}. An offset from `publishedAt` counts days in
 * {{weekday-1}} and {{date+21}}, and years in {{year-7}}.
 */
function fillTemplate(template: string, city: string, publishedAt: Date): string {
  return template.replace(/\{\{([a-z]+)([+-]\d+)?\}\}/g, (token, name: string, offset = "0") => {
    if (name === "city") return city;
    if (name === "weekday") return format(addDays(publishedAt, Number(offset)), "EEEE");
    if (name === "date") return format(addDays(publishedAt, Number(offset)), "d MMMM");
    if (name === "year") return format(addYears(publishedAt, Number(offset)), "yyyy");
    throw new Error(`Unknown story template token ${token}`);
  });
}

/** Reads the channel's stories from stories/<section>/<slug>.md, newest first. */
export function loadStories(channel: Channel, now: Date): Story[] {
  const sectionDirectory = path.join(STORY_DIRECTORY, channel.section);
  return readdirSync(sectionDirectory)
    .filter((fileName) => fileName.endsWith(".md"))
    .flatMap((fileName): Story[] => {
      const source = readFileSync(path.join(sectionDirectory, fileName), "utf8");
      const [, frontMatter = "", body = ""] = source.split(/^---$/m);
      const metadata = frontMatterSchema.parse(parseYaml(frontMatter));
      if (metadata.publisher !== channel.publisher.id) return [];

      const publishedAt = subMinutes(now, metadata.ageMinutes);
      const fillText = (text: string): string => fillTemplate(text, channel.city, publishedAt);
      return [
        {
          slug: path.basename(fileName, ".md"),
          title: fillText(metadata.title),
          summary: fillText(metadata.summary),
          author: metadata.author,
          publishedAt,
          paragraphs: splitParagraphs(fillText(body)),
        },
      ];
    })
    .sort((first, second) => second.publishedAt.getTime() - first.publishedAt.getTime());
}
