interface Selectable {
  id: string;
  source: string;
  publishedAt: string;
}

/** The sort is stable, so stories with equal dates keep their feed order. */
export function sortNewestFirst<Item extends Selectable>(stories: Item[]): Item[] {
  return stories.toSorted((a, b) => Date.parse(b.publishedAt) - Date.parse(a.publishedAt));
}

/** Takes the first item of each list, then the second of each, and so on. */
export function interleaveLists<Item>(lists: Item[][]): Item[] {
  return lists
    .flatMap((list) => list.map((item, index) => ({ item, index })))
    .sort((a, b) => a.index - b.index)
    .map(({ item }) => item);
}

/** Orders stories so that any prefix holds each publisher's newest in equal shares. */
export function interleavePublishers<Item extends Selectable>(stories: Item[]): Item[] {
  const sortedStories = sortNewestFirst(stories);
  const publishers = [...new Set(sortedStories.map((story) => story.source))];
  return interleaveLists(
    publishers.map((publisher) => sortedStories.filter((story) => story.source === publisher)),
  );
}

/** Keeps the first story with each id. */
export function removeDuplicates<Item extends Selectable>(stories: Item[]): Item[] {
  const storiesById = new Map<string, Item>();
  for (const story of stories) {
    if (!storiesById.has(story.id)) storiesById.set(story.id, story);
  }
  return [...storiesById.values()];
}

/** Takes stories in order up to `maxCount`, skipping any that would exceed `maxBytes` of JSON. */
export function takeWithinLimit<Item>(
  stories: Item[],
  { maxCount, maxBytes }: { maxCount: number; maxBytes: number },
): Item[] {
  const selectedStories: Item[] = [];
  let byteCount = 0;
  for (const story of stories) {
    if (selectedStories.length === maxCount) break;
    const storyByteCount = Buffer.byteLength(JSON.stringify(story));
    if (byteCount + storyByteCount > maxBytes) continue;
    selectedStories.push(story);
    byteCount += storyByteCount;
  }
  return selectedStories;
}
