/** For a list whose items have no name but their place. */
export const numbered = <T>(items: readonly T[]) => [...items.entries()];
