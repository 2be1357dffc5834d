/** Keeps the first story with each id. */
export function removeDuplicates<Item extends { id: string }>(stories: Item[]): Item[] {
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
