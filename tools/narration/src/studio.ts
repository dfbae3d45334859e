import type { Encoder } from './encoder';
import type { Voice } from './voice';

export interface Progress {
  /** What is happening now. The next message takes its place. */
  working(message: string): void;
  done(message: string): void;
}

/** All that narration is handed. */
export interface Studio {
  contentDir: string;
  voice: Voice;
  encoder: Encoder;
  progress: Progress;
  /** Builds tracks again though they are up to date, as after a change to this tool. */
  force?: boolean;
}
