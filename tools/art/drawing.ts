/** One source picture and the files exported from it. */
export interface Drawing {
  /** The source's path from the repository's root. */
  path: string;
  /** The names that select it on the command line. */
  ids: string[];
  read(): Buffer;
  isUpToDate(source: Buffer): Promise<boolean>;
  export(source: Buffer): Promise<void>;
}
