import type { Problem } from '@fanoos/content';
import type { Encoder } from './encoder';
import type { Listener } from './listener';
import type { Voice } from './voice';

export interface Progress {
  /** What is happening now. The next message takes its place. */
  working(message: string): void;
  done(message: string): void;
  /** What the editor should look at, though the run goes on. */
  warn(problem: Problem): void;
}

/** All that narration is handed. */
export interface Studio {
  contentDir: string;
  voice: Voice;
  listener: Listener;
  encoder: Encoder;
  progress: Progress;
  /** Builds tracks again though they are up to date, as after a change to this tool. */
  force?: boolean;
}
