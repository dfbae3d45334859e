import type { Mistake } from './content-error';

/** A key or a list item, with its value as it was typed. */
export interface Entry {
  line: number;
  /** What stands before the value: "title:", "-" or "- arabic:". */
  label: string;
  /** A line that is indented past this column belongs to the entry. */
  column: number;
  /** The rest of its own line, then each line that it runs on to. */
  lines: string[];
}

const LABEL = /^(?<dash>-(?:\s+|$))?(?<key>\w[\w-]* *:(?=\s|$))?/;
const NOTE = /^#+(?:\s|$)/;
/** After one of these, a line is text even when it looks like a key. */
const ENCLOSING_MARK = /^\s*[">|]/;

const NO_KEY =
  'this line must read "key: value", with a space after the colon; indent it if it continues the line above';
export const OUT_OF_LINE = 'keys must line up, and so must the items of a list; indent with spaces';

/** Cuts YAML into entries by its layout alone, so that no mark in a value can reach another. */
export function splitEntries(text: string): { entries: Entry[]; mistakes: Mistake[] } {
  const entries: Entry[] = [];
  const mistakes: Mistake[] = [];
  text.split('\n').forEach((row, index) => {
    const line = index + 1;
    const typed = row.trim();
    const above = entries.at(-1);
    if (!typed || (!above && typed === '---')) return;

    const entry = entryOn(row, line);
    const owner = above && indentOf(row) > above.column ? above : undefined;
    const ownersValue = owner?.lines.join('').trim() ?? '';
    if (NOTE.test(typed) && !ownersValue) return;
    if (owner && (!entry || ENCLOSING_MARK.test(ownersValue))) owner.lines.push(row);
    else if (!entry) mistakes.push({ line, message: NO_KEY });
    else if (ownersValue) mistakes.push({ line, message: OUT_OF_LINE });
    else entries.push(entry);
  });
  return { entries, mistakes };
}

function entryOn(row: string, line: number): Entry | undefined {
  const typed = row.trimStart();
  const { dash = '', key = '' } = LABEL.exec(typed)?.groups ?? {};
  const label = dash + key;
  if (!label) return undefined;
  const column = indentOf(row) + (key ? dash.length : 0);
  return { line, label: label.trim(), column, lines: [typed.slice(label.length)] };
}

function indentOf(row: string): number {
  return row.search(/\S/);
}
