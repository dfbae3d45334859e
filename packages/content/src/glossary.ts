import { join } from 'node:path';
import { z } from 'zod';
import { ContentError, failOn, type Problem } from './content-error';
import { ARABIC_SCRIPT, composedText, plainText } from './fields';
import { readText } from './files';
import { parseTable } from './table';
import { plain, typeset } from './typography';

const COLUMNS = {
  required: ['english', 'arabic', 'phonemes', 'kind'],
  optional: ['note', 'aliases'],
};

const entrySchema = z.object({
  english: plainText,
  arabic: plainText.pipe(z.string().regex(ARABIC_SCRIPT, 'must be in Arabic script')),
  phonemes: composedText,
  kind: composedText.toLowerCase().regex(/^[a-z ]+$/, 'must be plain words, such as prophet'),
  note: z.string().default('').transform(plain),
  /** What else people call this figure. */
  aliases: z
    .string()
    .default('')
    .transform((names) => names.split(',').map(typeset).filter(Boolean)),
});

/** An Arabic name or term: `english` is its spelling in scripts, with straight apostrophes. */
export type GlossaryEntry = z.output<typeof entrySchema> & { line: number };

/** Entries by their `english` spelling. */
export type Glossary = ReadonlyMap<string, GlossaryEntry>;

export function readGlossary(contentDir: string): Glossary {
  const file = join(contentDir, 'glossary.tsv');
  return parseGlossary(readText(file), file);
}

export function parseGlossary(text: string, file: string): Glossary {
  const glossary = new Map<string, GlossaryEntry>();
  const problems: Problem[] = [];
  for (const { cells, line } of parseTable(text, file, COLUMNS)) {
    const { data: entry, error } = entrySchema.safeParse(cells);
    if (error) {
      for (const { path, message } of error.issues) {
        problems.push({ file, line, message: `${String(path[0])} ${message}` });
      }
    } else if (glossary.has(entry.english)) {
      problems.push({ file, line, message: `"${entry.english}" is listed twice` });
    } else {
      glossary.set(entry.english, { ...entry, line });
    }
  }
  failOn(problems);
  if (glossary.size === 0) throw new ContentError({ file, message: 'the glossary has no entries' });
  return glossary;
}
