import { ContentError, failOn } from './content-error';

interface Columns {
  required: string[];
  optional: string[];
}

interface Row {
  cells: Record<string, string>;
  line: number;
}

/** How a spreadsheet saves a cell. Any other quote is part of the text. */
const QUOTED_CELL = /^"((?:[^"]|"")*)"$/;

/** Reads tab-separated text. Unlike in CSV, a stray quote never reaches past its own cell. */
export function parseTable(text: string, file: string, columns: Columns): Row[] {
  const [header, ...rows] = text
    .split('\n')
    .map((row, index) => ({ typed: row.split('\t').map((cell) => cell.trim()), line: index + 1 }))
    .map((row) => ({ ...row, values: row.typed.map(unquote) }))
    .filter(({ values }) => values.some(Boolean));
  const names = header?.values.map((name) => name.toLowerCase()) ?? [];
  const message = headerFault(names.filter(Boolean), columns);
  if (message) throw new ContentError({ file, line: header?.line ?? 1, message });

  failOn(
    rows.flatMap(({ typed, line }) => {
      const message = rowFault(typed, names);
      return message ? [{ file, line, message }] : [];
    }),
  );
  return rows.map(({ values, line }) => ({
    cells: Object.fromEntries(names.map((name, index) => [name, values[index] ?? ''])),
    line,
  }));
}

function unquote(cell: string): string {
  return QUOTED_CELL.exec(cell)?.[1]?.replaceAll('""', '"') ?? cell;
}

function headerFault(names: string[], { required, optional }: Columns): string | undefined {
  if (!required.every((name) => names.includes(name))) {
    return `the first row must name the columns ${required.join(', ')}, with tabs between them`;
  }
  const known = [...required, ...optional];
  const stray = names.find((name, index) => !known.includes(name) || names.indexOf(name) < index);
  return (
    stray &&
    `the column "${stray}" would not be read; name each of ${known.join(', ')} once at most`
  );
}

function rowFault(typed: string[], names: string[]): string | undefined {
  const unclosed = typed.find((cell) => /^"[^"]*$/.test(cell));
  if (unclosed)
    return `close the quote in ${unclosed} or take it out, and keep each row on one line`;
  const unnamed = typed.map(unquote).find((cell, index) => cell && !names[index]);
  return unnamed && `"${unnamed}" is in a column with no name; take out a tab before it`;
}
