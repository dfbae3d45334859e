import { readEach } from './content-error';
import { displayText, keysOf, orNull, trueOrFalse } from './fields';
import { readText } from './files';
import { parseYamlRecord } from './yaml-record';

export type Standing = 'released' | 'draft' | 'withdrawn';

/** The keys that stories and du'as share. */
export const editorialKeys = {
  draft: orNull(trueOrFalse),
  withdrawn: orNull(trueOrFalse),
  narrator: orNull(displayText),
  reviewer: orNull(displayText),
};

const standingSchema = keysOf(editorialKeys);
const END_OF_DETAILS = /^(?<=\S\s+)--- *$/m;
const STANDING_ENTRY = /^( *)(?:draft|withdrawn) *:.*(?:\n+\1 +\S.*)*/gim;

/**
 * Reads only the lines that say so, because no other mistake in a draft or a withdrawn item may
 * hold up a release. When even they can't be read, the item's own reader says why.
 */
export function standingOf(file: string): Standing {
  const [keys] = readEach([file], [], () => {
    const [details = ''] = readText(file).split(END_OF_DETAILS);
    return parseYamlRecord(standingSchema, details.match(STANDING_ENTRY)?.join('\n') ?? '', file);
  });
  if (keys?.withdrawn) return 'withdrawn';
  return keys?.draft ? 'draft' : 'released';
}
