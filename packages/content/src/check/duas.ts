import type { Problem } from '../content-error';
import type { DuaSource } from '../dua';
import { sha256 } from '../files';

const MOST_TITLE_CHARACTERS = 26;
const MOST_WORDS_A_PHRASE = 4;
const CHECKSUM_LENGTH = 32;

export function checkDua(dua: DuaSource): Problem[] {
  const problems: Problem[] = [];
  const note = (message: string, ...path: Parameters<DuaSource['lineOf']>) =>
    problems.push({ file: dua.file, line: dua.lineOf(...path), message });

  const checksum = checksumOf(dua.arabic);
  if (dua.checksum !== checksum) {
    const state = dua.checksum ? 'has changed since it was checked' : 'has not been checked yet';
    const advice = `compare each letter and mark with its source, then write: checksum: ${checksum}`;
    note(`this Arabic ${state}; ${advice}`, 'arabic');
  }
  if (!/ \d+$/.test(dua.source)) note('end the source with its hadith number', 'source');
  if (dua.title.length > MOST_TITLE_CHARACTERS) {
    note(`shorten this title to ${MOST_TITLE_CHARACTERS} characters`, 'title');
  }
  for (const [index, { arabic }] of dua.phrases.entries()) {
    if (arabic.split(' ').length <= MOST_WORDS_A_PHRASE) continue;
    note(
      `a child repeats ${MOST_WORDS_A_PHRASE} words at most; split this phrase`,
      'phrases',
      index,
    );
  }
  return problems;
}

/** Changes with any letter or mark, which the eye can miss. */
export function checksumOf(arabic: string): string {
  return sha256(arabic).slice(0, CHECKSUM_LENGTH);
}

export function checkFreeDuas(duas: DuaSource[], contentDir: string): Problem[] {
  if (duas.some(({ free, occasion }) => free && occasion === 'sleep')) return [];
  return [{ file: contentDir, message: 'no du’a for sleep is free, and a routine needs one' }];
}
