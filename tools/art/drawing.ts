/** One SVG source and the files exported from it. */
export interface Drawing {
  /** The SVG's path from the repository's root. */
  path: string;
  /** The names that select it on the command line. */
  ids: string[];
  isUpToDate(svg: string): Promise<boolean>;
  export(svg: string): Promise<void>;
}
