/** Returns text such as "2 rewrites" for a noun whose plural adds "s". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? "" : "s"}`;
}
