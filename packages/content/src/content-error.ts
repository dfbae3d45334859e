import { sep } from 'node:path';

export interface Problem {
  file: string;
  /** Absent when the problem is with the file as a whole. */
  line?: number;
  message: string;
}

/** A problem in a file that the caller knows. */
export type Mistake = Omit<Problem, 'file'>;

/** Mistakes in the content folder, worded for the editor who has to mend them. */
export class ContentError extends Error {
  readonly problems: Problem[];

  constructor(...problems: Problem[]) {
    super(problems.map(describeProblem).join('\n'));
    this.name = 'ContentError';
    this.problems = problems;
  }
}

export function describeProblem({ file, line, message }: Problem): string {
  const here = process.cwd() + sep;
  const path = file.startsWith(here) ? file.slice(here.length) : file;
  return line === undefined ? `${path}: ${message}` : `${path}:${line}: ${message}`;
}

export function failOn(problems: Problem[]): void {
  if (problems.length > 0) throw new ContentError(...problems);
}

/** Maps the items that read well and notes why the others don't, so one run names every mistake. */
export function readEach<Item, Result>(
  items: Item[],
  problems: Problem[],
  read: (item: Item) => Result,
): Result[] {
  return items.flatMap((item) => {
    try {
      return [read(item)];
    } catch (error) {
      if (!(error instanceof ContentError)) throw error;
      problems.push(...error.problems);
      return [];
    }
  });
}
