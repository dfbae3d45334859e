/** Moves the items that pass to the front, and otherwise keeps their order. */
export const firstThose = <T>(items: T[], passes: (item: T) => boolean): T[] => [
  ...items.filter(passes),
  ...items.filter((item) => !passes(item)),
];
