import { findRegion, sectionIdSchema } from "@softspoken/domain";
import { Router } from "express";
import { listChannels, type Channel } from "./publishers";
import { renderArticlePage } from "./renderArticlePage";
import { renderFeed } from "./renderFeed";
import { loadStories } from "./stories";

/** `topic` is a section id or a region code. */
function findChannel(publisherId: string, topic: string): Channel | undefined {
  const region = findRegion(topic);
  const section = region ? "local" : sectionIdSchema.safeParse(topic).data;
  return (
    section && listChannels(section, region).find(({ publisher }) => publisher.id === publisherId)
  );
}

/** Serves the sample stories as RSS feeds and article pages, dated relative to each request. */
export function createNewsStandIn(getCurrentTime = (): Date => new Date()): { router: Router } {
  const router = Router();

  router.get("/robots.txt", (_request, response) => {
    response.type("text/plain").send("User-agent: *\nAllow: /news/\n");
  });

  router.get("/news/:publisherId/:topic", (request, response, next) => {
    const channel = findChannel(request.params.publisherId, request.params.topic);
    if (!channel) return next();
    const origin = `${request.protocol}://${request.host}`;
    const stories = loadStories(channel, getCurrentTime());
    response.type("application/rss+xml").send(renderFeed(stories, channel, origin));
  });

  router.get("/news/:publisherId/:topic/:slug", (request, response, next) => {
    const channel = findChannel(request.params.publisherId, request.params.topic);
    if (!channel) return next();
    const story = loadStories(channel, getCurrentTime()).find(
      ({ slug }) => slug === request.params.slug,
    );
    if (!story) return next();
    response.type("html").send(renderArticlePage(story, channel));
  });

  return { router };
}
