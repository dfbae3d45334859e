/** Moves the items that pass to the front, and otherwise keeps their order. */
export function firstThose<T>(items: T[], passes: (item: T) => boolean): T[] {
  const [those, others]: [T[], T[]] = [[], []];
  for (const item of items) (passes(item) ? those : others).push(item);
  return those.concat(others);
}
