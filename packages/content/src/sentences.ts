import type { Glossary, GlossaryEntry } from './glossary';
import { typeset } from './typography';

export interface Term {
  entry: GlossaryEntry;
  /** Display text joined to the front of the term, such as an opening quote. */
  leading: string;
  /** Display text joined to its end: a plural s or possessive ’s, then punctuation. */
  trailing: string;
}

/** What lights up as one in read-along. A glossary term is one word, however many it is made of. */
export interface Word {
  text: string;
  line: number;
  term?: Term;
}

export interface Sentence {
  /** Its words joined by spaces. */
  text: string;
  line: number;
  words: Word[];
}

/** A line of a script, already made `plain`. */
export interface SourceLine {
  text: string;
  line: number;
}

const LETTER = String.raw`[\p{L}\p{N}]`;
const MARK = String.raw`[^\p{L}\p{N}\s]`;
// Punctuation standing alone, like a dash, has no sound of its own: it joins the word before it.
const REST_OF_WORD = String.raw`\S*(?: ${MARK}+(?!\S))*`;
const SENTENCE_END = /[.!?…][”’)]*$/;
const SENTENCE_START = new RegExp(String.raw`^${MARK}*[\p{Lu}\p{N}]`, 'u');

/** Returns a function that cuts one paragraph into sentences and words. */
export function sentenceReader(glossary: Glossary): (paragraph: SourceLine[]) => Sentence[] {
  const entries = entriesBySpelling(glossary);
  const pattern = wordPattern([...entries.keys()]);

  return (paragraph) => {
    const source = paragraph.map(({ text }) => text).join(' ');
    const words = [...source.matchAll(pattern)].map((match): Word => {
      const word = { text: typeset(match[0]), line: lineAt(paragraph, match.index) };
      const { before = '', spelling = '' } = match.groups ?? {};
      const entry = entries.get(spelling);
      if (!entry) return word;
      const leading = word.text.slice(0, before.length);
      const trailing = word.text.slice(before.length + spelling.length);
      return { ...word, term: { entry, leading, trailing } };
    });
    return groupSentences(words);
  };
}

function entriesBySpelling(glossary: Glossary): Glossary {
  const capitalised = [...glossary].map(
    ([english, entry]) =>
      [english.replace(/\p{L}/u, (first) => first.toUpperCase()), entry] as const,
  );
  return new Map([...capitalised, ...glossary]);
}

function wordPattern(spellings: string[]): RegExp {
  const longestFirst = spellings
    .sort((a, b) => b.length - a.length)
    .map((spelling) => spelling.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'))
    .join('|');
  const term = `(?<!${LETTER}'?)(?<spelling>${longestFirst})(?:'?s)?(?!'?${LETTER})`;
  return new RegExp(String.raw`(?:(?<before>\S*?)${term}|\S)${REST_OF_WORD}`, 'gu');
}

function lineAt(paragraph: SourceLine[], offset: number): number {
  let end = 0;
  for (const { text, line } of paragraph) {
    end += text.length + 1;
    if (offset < end) return line;
  }
  throw new RangeError(`Offset ${offset} lies outside the paragraph`);
}

function groupSentences(words: Word[]): Sentence[] {
  const sentences: Sentence[] = [];
  for (const word of words) {
    const current = sentences.at(-1);
    if (!current || (SENTENCE_END.test(current.text) && SENTENCE_START.test(word.text))) {
      sentences.push({ text: word.text, line: word.line, words: [word] });
    } else {
      current.text += ` ${word.text}`;
      current.words.push(word);
    }
  }
  return sentences;
}
