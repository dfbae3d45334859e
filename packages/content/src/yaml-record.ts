import { type Document, isCollection, isNode, LineCounter, parseDocument } from 'yaml';
import type { z } from 'zod';
import { ContentError, failOn } from './content-error';
import { misreadings, quotingAdvice } from './yaml-as-typed';
import { OUT_OF_LINE } from './yaml-entries';

const VALUE_START = String.raw`(?<=^\s*(?:- +|\w+: +)+)`;
const CURLED_STRING = new RegExp(`${VALUE_START}“([^“”"\n]*)”(?= *$)`, 'gm');
const LEADING_AYN = new RegExp(`${VALUE_START}'(?=[a-z-]+ *$)`, 'gm');

/** Reads YAML that starts on the file's first line, and gives each mistake its line. */
export function parseYamlRecord<Schema extends z.ZodType>(
  schema: Schema,
  text: string,
  file: string,
): z.output<Schema> {
  const { document, source, lineAt } = parseYaml(text);
  failOn(misreadings(source).map((mistake) => ({ file, ...mistake })));
  const [syntaxError] = document.errors;
  if (syntaxError) {
    const message = syntaxError.code === 'DUPLICATE_KEY' ? 'this key is given twice' : OUT_OF_LINE;
    throw new ContentError({ file, line: lineAt(syntaxError.pos[0]), message });
  }

  const result = schema.safeParse(document.toJS() ?? {});
  if (result.success) return result.data;
  const problems = result.error.issues
    .flatMap((issue) => explain(issue, document, source))
    .map(({ path, message }) => ({ file, line: lineAt(offsetOf(document, path)), message }));
  throw new ContentError(...problems);
}

export function lineOfValue(text: string, path: PropertyKey[]): number {
  const { document, lineAt } = parseYaml(text);
  return lineAt(offsetOf(document, path));
}

function parseYaml(text: string) {
  const lines = new LineCounter();
  const source = mendTyping(text);
  const document = parseDocument(source, {
    lineCounter: lines,
    prettyErrors: false,
    // Every value stays text, so that the field decides what "1001" or "yes" means.
    schema: 'failsafe',
  });
  return { document, source, lineAt: (offset: number) => lines.linePos(offset).line || 1 };
}

/** Word processors restyle YAML's spaces and quotes, and YAML takes a bare 'alayhi for a quote. */
function mendTyping(text: string): string {
  return text
    .replace(/(?<=^\s*|[:-])\u00A0/gm, ' ')
    .replace(CURLED_STRING, '"$1"')
    .replace(LEADING_AYN, '‘');
}

function explain(issue: z.core.$ZodIssue, document: Document, source: string) {
  const { path } = issue;
  if (issue.code === 'unrecognized_keys') {
    return issue.keys.map((key) => ({
      path: [...path, key],
      message: `${key} is not a known key`,
    }));
  }
  const node = document.getIn(path, true);
  const wantsText = issue.code === 'invalid_type' && issue.expected === 'string';
  if (wantsText && isCollection(node) && node.range) {
    const label = source.slice(0, node.range[0]).split('\n').at(-1) ?? '';
    const typed = source.slice(node.range[0], node.range[1]);
    // Brackets or a colon made a list or a record of what was meant as text.
    if (label.trim()) return [{ path, message: quotingAdvice(label, typed) }];
  }
  const subject = path.findLast((key) => typeof key === 'string') ?? 'this file';
  return [{ path, message: `${subject} ${issue.message}` }];
}

/** Where a value stands or, when it is missing, where the record that lacks it begins. */
function offsetOf(document: Document, path: PropertyKey[]): number {
  const node = document.getIn(path, true);
  if (isNode(node) && node.range) return node.range[0];
  return path.length > 0 ? offsetOf(document, path.slice(0, -1)) : 0;
}
