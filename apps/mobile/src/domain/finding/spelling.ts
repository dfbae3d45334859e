const APOSTROPHES = /['`\u00b4\u02bb-\u02bf\u2018\u2019]/g;
/** Accents; Arabic's vowel marks, hamza and stretching line; and the marks of text direction. */
const MARKS =
  /[\u0300-\u036f]|[\u064b-\u065f]|[\u06d6-\u06ed]|\u0670|\u0621|\u0640|[\u200c-\u200f]/g;
const WORD = /[\p{L}\p{N}]+/gu;
const ARABIC_LETTER = /[\u0600-\u06ff]/g;
const ARABIC_ARTICLE = /^ال(?=.{3})/;

/** Letters that keyboards and writers put for one another. */
const ALIKE: Record<string, string> = { ٱ: 'ا', ى: 'ي', ی: 'ي', ک: 'ك', ة: 'ه', ہ: 'ه' };

/** A text's words, without case, accents, apostrophes or Arabic marks. */
export function plainWords(text: string): string[] {
  const bare = text.replace(APOSTROPHES, '').normalize('NFKD').toLowerCase().replace(MARKS, '');
  const unified = bare.replace(ARABIC_LETTER, (letter) => ALIKE[letter] ?? letter);
  return (unified.match(WORD) ?? []).map((word) => word.replace(ARABIC_ARTICLE, ''));
}

/** Arabic has three vowels, which English spells many ways: Nooh is Nuh, and Ayesha is Aishah. */
export const soundOf = (word: string) =>
  word
    .replace(/[ow]/g, 'u')
    .replace(/[ey]/g, 'i')
    .replace(/q/g, 'k')
    .replace(/(.)\1+/g, '$1')
    .replace(/ah$/, 'a');
