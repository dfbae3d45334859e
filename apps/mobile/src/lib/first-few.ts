/** The first items that pass, without looking at the rest. */
export function firstFew<T>(items: Iterable<T>, count: number, passes: (item: T) => boolean): T[] {
  const found: T[] = [];
  for (const item of items) if (passes(item) && found.push(item) === count) break;
  return found;
}
