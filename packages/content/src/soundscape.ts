import type { z } from 'zod';
import { countingNumber, displayText, keysOf, trueOrFalse } from './fields';
import { readText } from './files';
import { type ItemFolder, itemFolder } from './item-folder';
import { parseYamlRecord } from './yaml-record';

const soundscapeSchema = keysOf({ name: displayText, order: countingNumber, free: trueOrFalse });

export type SoundscapeSource = ItemFolder & z.output<typeof soundscapeSchema>;

export function readSoundscape(folder: string): SoundscapeSource {
  const item = itemFolder(folder, 'soundscape.yaml');
  return { ...item, ...parseYamlRecord(soundscapeSchema, readText(item.file), item.file) };
}
