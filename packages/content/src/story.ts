import { ageLayers, categories } from '@fanoos/catalog';
import { z } from 'zod';
import { ContentError } from './content-error';
import {
  calendarDay,
  countingNumber,
  displayText,
  folderIn,
  keysOf,
  listOf,
  oneOf,
  orNull,
  plainText,
  trueOrFalse,
} from './fields';
import { readText } from './files';
import { chapterFingerprint } from './fingerprint';
import type { Glossary } from './glossary';
import { type ItemFolder, itemFolder } from './item-folder';
import { type Recording, readRecordings } from './recording';
import { type ChapterScript, parseScript, sentencesOf } from './script';
import { editorialKeys } from './standing';
import { lineOfValue, parseYamlRecord } from './yaml-record';

export const STORY_FILE_NAME = 'story.md';

export interface ChapterSource extends ChapterScript {
  /** "nuh-ship-full-1" */
  id: string;
  /** "full-1" or "micro": the name of its media files and of its entry in narration.json. */
  track: string;
  /** From 1, within its kind. */
  order: number;
  recording: Recording | undefined;
  fingerprint: string;
}

type FrontMatter = z.output<ReturnType<typeof frontMatterSchema>>;

export interface StorySource extends ItemFolder, FrontMatter {
  /** The full chapters in order, then the micro one. */
  chapters: ChapterSource[];
  /** Where a value of the front matter stands: `lineOf('sources', 0)`. */
  lineOf(key: keyof FrontMatter, ...within: number[]): number;
}

type KnownIds = Record<'stories' | 'duas', string[]>;

/** With `known` ids, a link to any other story or du'a is a mistake. */
export function readStory(folder: string, glossary: Glossary, known?: KnownIds): StorySource {
  const item = itemFolder(folder, STORY_FILE_NAME);
  const { head, body } = splitFrontMatter(readText(item.file), item.file);
  const frontMatter = parseYamlRecord(frontMatterSchema(glossary, known), head, item.file);
  const scripts = numberTracks(parseScript(body, item.file, glossary));
  const sentenceCounts = scripts.map(
    (script) => [script.track, sentencesOf(script).length] as const,
  );
  const recordings = readRecordings(folder, new Map(sentenceCounts), 'sentence');

  const chapters = scripts.map((script) => {
    const recording = recordings.get(script.track);
    const fingerprint = chapterFingerprint(script, frontMatter.layer, recording);
    return { ...script, id: `${item.id}-${script.track}`, recording, fingerprint };
  });
  return { ...item, ...frontMatter, chapters, lineOf: (...path) => lineOfValue(head, path) };
}

function frontMatterSchema(glossary: Glossary, known: KnownIds | undefined) {
  const glossaryEntry = plainText.transform((english, context) => {
    const entry = glossary.get(english);
    if (entry) return entry;
    context.addIssue({ code: 'custom', message: `"${english}" is not in the glossary` });
    return z.NEVER;
  });
  return keysOf({
    title: displayText,
    order: countingNumber,
    figure: glossaryEntry,
    honorific: orNull(glossaryEntry),
    category: oneOf(categories),
    layer: oneOf(ageLayers),
    free: trueOrFalse,
    summary: displayText,
    value: displayText,
    question: displayText,
    note: orNull(displayText),
    tale: orNull(folderIn('stories', known?.stories)),
    dua: orNull(folderIn('duas', known?.duas)),
    added: orNull(calendarDay),
    sources: listOf(displayText),
    ...editorialKeys,
  });
}

function splitFrontMatter(text: string, file: string) {
  const lines = text.split('\n').map((row, index) => ({ text: row, line: index + 1 }));
  const [open, close] = lines.filter((row) => row.text.trim() === '---');
  if (!open || !close || open !== lines.find((row) => row.text.trim())) {
    const message = 'a story begins with its title and other details, between two lines of ---';
    throw new ContentError({ file, line: 1, message });
  }
  const details = lines.slice(open.line, close.line - 1).map((row) => row.text);
  // The blank lines keep YAML's line numbers the same as the file's.
  return { head: '\n'.repeat(open.line) + details.join('\n'), body: lines.slice(close.line) };
}

function numberTracks(scripts: ChapterScript[]) {
  const full = scripts.filter(({ kind }) => kind === 'full');
  const micro = scripts.filter(({ kind }) => kind === 'micro');
  return [
    ...full.map((script, index) => ({ ...script, order: index + 1, track: `full-${index + 1}` })),
    ...micro.map((script) => ({ ...script, order: 1, track: 'micro' })),
  ];
}
