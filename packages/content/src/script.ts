import { failOn, type Problem } from './content-error';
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
type Mistake = Omit<Problem, 'file'>;

const HEADING = /^##(?!#) ?(?<micro>micro ?(?::|$))?(?<title>.*?)(?: #+)?$/i;
const UNSPEAKABLE: [RegExp, string][] = [
  [/^#/, 'a chapter heading is written "## Title"'],
  [/^[-+] |^[-=]{3,}$|[*_`[\]<>|\\]/, 'scripts are plain paragraphs; take out the Markdown'],
  [/\p{Script=Arabic}/u, 'write Arabic words in English letters, as the glossary spells them'],
  [/^[^\p{L}\p{N}]+$/u, 'this line has no words to say'],
];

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
    if (HEADING.test(text)) return [];
    const reason = UNSPEAKABLE.find(([pattern]) => pattern.test(text))?.[1];
    if (reason) return [{ line, message: reason }];
    return index === 0 ? [{ line, message: 'this text needs a "## Title" above it' }] : [];
  });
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
