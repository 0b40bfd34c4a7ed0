/** Sorts by a timestamp or local date, latest first. */
export function sortNewestFirst<T>(
  items: Iterable<T>,
  getTime: (item: T) => string,
): T[] {
  return [...items].sort(
    (a, b) => Number(getTime(b) > getTime(a)) - Number(getTime(b) < getTime(a)),
  );
}

/** Groups `items` in their order. Hermes has no `Map.groupBy`. */
export function groupItems<T>(
  items: Iterable<T>,
  getKey: (item: T) => string,
): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}
