import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';
import { sha256 } from '@fanoos/content';
import { writeAtomically } from './atomic-file';
import type { Speech, Utterance, Voice } from './voice';

/** Keeps each utterance on disk, so an edit or an interrupted run costs only what is new. */
export function cachedVoice(voice: Voice, cacheDir: string): Voice {
  // A refrain is asked for again before its first rendering has finished.
  const renderings = new Map<string, Promise<void>>();
  const render = async (utterance: Utterance, file: string) =>
    writeAtomically(file, serialize(await voice.speak(utterance)));

  return {
    ...voice,
    async speak(utterance): Promise<Speech> {
      const { speaker, speed, phonemes } = utterance;
      const file = join(cacheDir, sha256(JSON.stringify([speaker, speed, phonemes])));
      if (!existsSync(file) && !renderings.has(file)) renderings.set(file, render(utterance, file));
      await renderings.get(file);
      return deserialize(readFileSync(file));
    },
  };
}
