import { failOn, type Mistake } from './content-error';
import type { Glossary } from './glossary';
import { type Sentence, type SourceLine, sentenceReader, type Word } from './sentences';
import { plain, typeset } from './typography';

export interface Paragraph {
  line: number;
  sentences: Sentence[];
}

export interface ChapterScript {
  kind: 'full' | 'micro';
  title: string;
  line: number;
  paragraphs: Paragraph[];
}

type Section = Omit<ChapterScript, 'paragraphs'> & { blocks: [SourceLine, ...SourceLine[]][] };

const HEADING = /^##(?!#) ?(?<micro>micro ?(?::|$))?(?<title>.*)$/i;
const INLINE_MARKUP = /[*_`~[\]<>|\\]|&#?\w+;|#$/;
const LIST_OR_RULE = /^(?:[-+]|\d+[.)])(?: |$)|^[-=]{3,}$/;
/** Anything but the letters, digits and punctuation of English prose. */
const UNSAYABLE = /[^\p{Script=Latin}\p{Mn}\d .,;:!?…'"()–—-]/u;

export function sentencesOf({ paragraphs }: Pick<ChapterScript, 'paragraphs'>): Sentence[] {
  return paragraphs.flatMap((paragraph) => paragraph.sentences);
}

export function wordsOf(chapter: Pick<ChapterScript, 'paragraphs'>): Word[] {
  return sentencesOf(chapter).flatMap((sentence) => sentence.words);
}

/** Reads the chapters of a story from the lines below its front matter. */
export function parseScript(body: SourceLine[], file: string, glossary: Glossary): ChapterScript[] {
  const lines = body.map(({ text, line }) => ({ text: plain(text), line })).filter((l) => l.text);
  const sections = splitSections(lines);
  const mistakes = [...lineMistakes(lines), ...outlineMistakes(sections)];
  failOn(mistakes.map((mistake) => ({ file, line: lines.at(-1)?.line, ...mistake })));

  const readSentences = sentenceReader(glossary);
  return sections.map(({ blocks, ...heading }) => ({
    ...heading,
    paragraphs: blocks.map((block) => ({ line: block[0].line, sentences: readSentences(block) })),
  }));
}

function splitSections(lines: SourceLine[]): Section[] {
  const sections: Section[] = [];
  for (const source of lines) {
    const heading = HEADING.exec(source.text)?.groups;
    const blocks = sections.at(-1)?.blocks;
    const block = blocks?.at(-1);
    if (heading) {
      const kind = heading.micro ? 'micro' : 'full';
      sections.push({ kind, title: typeset(heading.title ?? ''), line: source.line, blocks: [] });
    } else if (block?.at(-1)?.line === source.line - 1) {
      block.push(source);
    } else {
      blocks?.push([source]);
    }
  }
  return sections;
}

function lineMistakes(lines: SourceLine[]): Mistake[] {
  return lines.flatMap(({ text, line }, index) => {
    const title = HEADING.exec(text)?.groups?.title;
    const message = title === undefined ? proseFault(text, index === 0) : titleFault(title);
    return message ? [{ line, message }] : [];
  });
}

function titleFault(title: string): string | undefined {
  const markup = INLINE_MARKUP.exec(title)?.[0];
  return markup && `a chapter’s title is plain text; take out the "${markup}"`;
}

function proseFault(text: string, isFirstLine: boolean): string | undefined {
  if (text.startsWith('#')) return 'a chapter heading is written "## Title"';
  const markup = (LIST_OR_RULE.exec(text) ?? INLINE_MARKUP.exec(text))?.[0].trim();
  if (markup)
    return `scripts are plain paragraphs, with no lists or Markdown; take out the "${markup}"`;
  if (/\p{Script=Arabic}/u.test(text)) {
    return 'write Arabic words in English letters, as the glossary spells them';
  }
  const sign = UNSAYABLE.exec(text)?.[0];
  if (sign) return `the voice can’t say "${sign}"; write it in words, or take it out`;
  if (!/[\p{L}\p{N}]/u.test(text)) return 'this line has no words to say';
  return isFirstLine ? 'this text needs a "## Title" above it' : undefined;
}

function outlineMistakes(sections: Section[]): Mistake[] {
  const mistakes: Mistake[] = [];
  for (const { title, line, blocks } of sections) {
    if (!title) mistakes.push({ line, message: 'this chapter has no title' });
    if (blocks.length === 0) mistakes.push({ line, message: 'this chapter has no text' });
  }
  const [micro, ...extraMicros] = sections.filter(({ kind }) => kind === 'micro');
  for (const { line } of extraMicros) {
    mistakes.push({ line, message: 'a story has only one micro chapter' });
  }
  if (!sections.some(({ kind }) => kind === 'full')) {
    mistakes.push({ message: 'the story needs a full chapter, headed "## Title"' });
  }
  if (!micro) mistakes.push({ message: 'the story needs a chapter headed "## Micro: Title"' });
  return mistakes;
}
