/** Binary search in `items`, sorted by `getTimeMs`. Returns -1 if every item is after `timeMs`. */
export function findLastIndexAtOrBefore<Item>(
  items: readonly Item[],
  timeMs: number,
  getTimeMs: (item: Item) => number,
): number {
  let lowIndex = 0;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if (getTimeMs(items[middleIndex] as Item) <= timeMs) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex - 1;
}
