interface Story {
  source: string;
  publishedAt: string;
}

/** The sort is stable, so stories with equal dates keep their order. */
export function sortStoriesNewestFirst<Item extends Story>(stories: readonly Item[]): Item[] {
  return [...stories].sort((a, b) => Date.parse(b.publishedAt) - Date.parse(a.publishedAt));
}

/** Takes the first item of each list, then the second of each, and so on. */
export function interleaveLists<Item>(lists: Item[][]): Item[] {
  return lists
    .flatMap((list) => list.map((item, index) => ({ item, index })))
    .sort((a, b) => a.index - b.index)
    .map(({ item }) => item);
}

/** Orders stories so that any prefix holds each publisher's newest in equal shares. */
export function interleavePublishers<Item extends Story>(stories: readonly Item[]): Item[] {
  const sortedStories = sortStoriesNewestFirst(stories);
  const publishers = [...new Set(sortedStories.map((story) => story.source))];
  return interleaveLists(
    publishers.map((publisher) => sortedStories.filter((story) => story.source === publisher)),
  );
}
