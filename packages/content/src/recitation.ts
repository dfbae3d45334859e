import { join } from 'node:path';
import {
  ARABIC_SCRIPT,
  composedText,
  countingNumber,
  displayText,
  exactText,
  keysOf,
  listOf,
  orNull,
} from './fields';
import { readText } from './files';
import { itemFolder } from './item-folder';
import { parseYamlRecord } from './yaml-record';

const lineSchema = keysOf({
  // Never normalised: that reorders the marks, and the text's terms allow no change.
  arabic: exactText.regex(ARABIC_SCRIPT, 'must be in Arabic script only'),
  transliteration: composedText,
});

const recitationSchema = keysOf({
  title: displayText,
  order: countingNumber,
  reference: displayText,
  source: displayText,
  count: orNull(countingNumber),
  meaning: displayText,
  basmalah: orNull(lineSchema),
  lines: listOf(lineSchema),
});

export type RecitationSource = ReturnType<typeof readRecitation>;

/** A passage of the Qur'an. It is never narrated. */
export function readRecitation(folder: string) {
  const item = itemFolder(folder, 'recitation.yaml');
  const details = parseYamlRecord(recitationSchema, readText(item.file), item.file);
  return { ...item, ...details, notice: readText(join(folder, '..', 'NOTICE.txt')).trim() };
}
