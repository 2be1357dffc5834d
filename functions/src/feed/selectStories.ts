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
