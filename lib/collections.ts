/** Returns the integers from `first` to `last`, inclusive. */
export function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
}

/** Returns `items[index]`, for callers that treat a missing element as a programming error. */
export function getElement<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`index must be between 0 and ${items.length - 1}, received ${index}`);
  }
  return item;
}

interface Cache<Key, Value> {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
}

/** Returns the cached value of `key`, computing and caching it on first use. */
export function getOrCompute<Key, Value>(
  cache: Cache<Key, Value>,
  key: Key,
  computeValue: () => NoInfer<Value>,
): Value {
  const cachedValue = cache.get(key);
  if (cachedValue !== undefined) return cachedValue;
  const value = computeValue();
  cache.set(key, value);
  return value;
}

/** Equivalent to `Map.groupBy`, which Hermes lacks. */
export function groupByKey<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) getOrCompute(groups, getKey(item), () => []).push(item);
  return groups;
}

/** Returns the index of the first item for which `isBefore` is false, by binary search. */
export function findPartitionIndex<Item>(
  sortedItems: readonly Item[],
  isBefore: (item: Item) => boolean,
): number {
  let low = 0;
  let high = sortedItems.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isBefore(getElement(sortedItems, middle))) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns the first item with the lowest score, or undefined when no score is finite. */
export function findMinimum<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item | undefined {
  let minimumItem: Item | undefined;
  let minimumScore = Infinity;
  for (const item of items) {
    const score = getScore(item);
    if (score < minimumScore) {
      minimumItem = item;
      minimumScore = score;
    }
  }
  return minimumItem;
}
