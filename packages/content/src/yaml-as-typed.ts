import { isScalar, isSeq, parseDocument } from 'yaml';
import type { Mistake } from './content-error';
import { type Entry, splitEntries } from './yaml-entries';

const DOUBLE_QUOTED = /^"((?:[^"\\]|\\["\\])*)"$/;
const BLOCK_HEADER = /^\s*[>|][-+]?\s*$/;

/**
 * YAML gives meaning to marks that an editor means as text, and drops many in silence. So each
 * value is read on its own and compared with what was typed.
 */
export function misreadings(text: string): Mistake[] {
  const { entries, mistakes } = splitEntries(text);
  const misread = entries.filter((entry) => !isReadAsTyped(entry));
  return [
    ...mistakes,
    ...misread.map(({ line, label, lines }) => ({
      line,
      message: quotingAdvice(label, lines.join(' ')),
    })),
  ];
}

/** Ends with the very line to type. */
export function quotingAdvice(label: string, value: string): string {
  const aside = /(?:^|\s)#/.test(value) ? ' (a # note needs a line of its own)' : '';
  const quoted = `"${squeeze(value).replace(/["\\]/g, '\\$&')}"`;
  return `this would not be read as typed${aside}; if each mark in it is meant, write: ${squeeze(`${label} ${quoted}`)}`;
}

function isReadAsTyped({ lines }: Entry): boolean {
  const document = parseDocument(`value: ${lines.join('\n')}`, { schema: 'failsafe' });
  if (document.errors.length > 0) return false;
  const node = document.get('value', true);
  const meant = meantBy(lines);
  if (!isSeq(node)) return textOf(node) === meant;
  const unspaced = (list: string) => list.replace(/[\s"]/g, '');
  return unspaced(`[${node.items.map(textOf).join()}]`) === unspaced(meant);
}

/** Double quotes around a whole value, or a `>-` above it, are not part of it. */
function meantBy([first = '', ...rest]: string[]): string {
  if (BLOCK_HEADER.test(first) && rest.length > 0) return squeeze(rest.join(' '));
  const typed = squeeze([first, ...rest].join(' '));
  return squeeze(DOUBLE_QUOTED.exec(typed)?.[1]?.replace(/\\(.)/g, '$1') ?? typed);
}

function textOf(node: unknown): string | undefined {
  return isScalar(node) ? squeeze(String(node.value ?? '')) : undefined;
}

function squeeze(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}
