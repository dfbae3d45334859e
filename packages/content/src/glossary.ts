import { join } from 'node:path';
import { CsvError, parse } from 'csv-parse/sync';
import { z } from 'zod';
import { ContentError, failOn, type Problem } from './content-error';
import { ARABIC_SCRIPT, composedText, plainText } from './fields';
import { readText } from './files';
import { plain, typeset } from './typography';

const REQUIRED_COLUMNS = ['english', 'arabic', 'phonemes', 'kind'];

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

interface Row {
  cells: Record<string, string>;
  line: number;
}

export function readGlossary(contentDir: string): Glossary {
  const file = join(contentDir, 'glossary.tsv');
  return parseGlossary(readText(file), file);
}

export function parseGlossary(text: string, file: string): Glossary {
  const glossary = new Map<string, GlossaryEntry>();
  const problems: Problem[] = [];
  for (const { cells, line } of parseRows(text, file)) {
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

function parseRows(text: string, file: string): Row[] {
  try {
    return parse<Row, Row['cells']>(text, {
      delimiter: '\t',
      columns: (header) => checkHeader(header, file),
      on_record: (cells, { lines }) => ({ cells, line: lines }),
      relax_column_count: true,
      relax_quotes: true,
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new ContentError({ file, line: Number(error.lines), message: error.message });
  }
}

function checkHeader(header: string[], file: string): string[] {
  const columns = header.map((name) => name.trim().toLowerCase());
  if (REQUIRED_COLUMNS.every((name) => columns.includes(name))) return columns;
  const message = `the first row must name the columns ${REQUIRED_COLUMNS.join(', ')}, with tabs between them`;
  throw new ContentError({ file, line: 1, message });
}
