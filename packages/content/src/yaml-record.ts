import { type Document, type ErrorCode, isNode, LineCounter, parseDocument } from 'yaml';
import type { z } from 'zod';
import { ContentError } from './content-error';

const VALUE_START = String.raw`(?<=^\s*(?:- +|\w+: +)+)`;
const CURLED_STRING = new RegExp(`${VALUE_START}“([^“”"\n]*)”(?= *(?:#.*)?$)`, 'gm');
const LEADING_AYN = new RegExp(`${VALUE_START}'(?=[a-z-]+ *$)`, 'gm');

const SYNTAX_ADVICE: Partial<Record<ErrorCode, string>> = {
  BLOCK_AS_IMPLICIT_KEY: 'a value with a colon in it needs "double quotes", and keys must line up',
  MULTILINE_IMPLICIT_KEY: 'this line must read "key: value", with a space after the colon',
  DUPLICATE_KEY: 'this key is given twice',
};

/** Reads YAML that starts on the file's first line, and gives each mistake its line. */
export function parseYamlRecord<Schema extends z.ZodType>(
  schema: Schema,
  text: string,
  file: string,
): z.output<Schema> {
  const { document, lineAt } = parseYaml(text);
  const [syntaxError] = document.errors;
  if (syntaxError) {
    throw new ContentError({
      file,
      line: lineAt(syntaxError.pos[0]),
      message: SYNTAX_ADVICE[syntaxError.code] ?? syntaxError.message,
    });
  }

  const result = schema.safeParse(document.toJS() ?? {});
  if (result.success) return result.data;
  const problems = result.error.issues.flatMap(splitUnknownKeys).map(({ path, message }) => ({
    file,
    line: lineAt(offsetOf(document, path)),
    message: `${path.filter((key) => typeof key === 'string').at(-1) ?? 'this file'} ${message}`,
  }));
  throw new ContentError(...problems);
}

export function lineOfValue(text: string, path: PropertyKey[]): number {
  const { document, lineAt } = parseYaml(text);
  return lineAt(offsetOf(document, path));
}

function parseYaml(text: string) {
  const lines = new LineCounter();
  const document = parseDocument(mendTyping(text), {
    lineCounter: lines,
    prettyErrors: false,
    // Every value stays text, so that the field decides what "1001" or "yes" means.
    schema: 'failsafe',
  });
  return { document, lineAt: (offset: number) => lines.linePos(offset).line || 1 };
}

/** Word processors restyle YAML's spaces and quotes, and YAML takes a bare 'alayhi for a quote. */
function mendTyping(text: string): string {
  return text
    .replace(/(?<=^\s*|[:-])\u00A0/gm, ' ')
    .replace(CURLED_STRING, '"$1"')
    .replace(LEADING_AYN, '‘');
}

function splitUnknownKeys(issue: z.core.$ZodIssue): { path: PropertyKey[]; message: string }[] {
  if (issue.code !== 'unrecognized_keys') return [issue];
  return issue.keys.map((key) => ({ path: [...issue.path, key], message: 'is not a known key' }));
}

/** Where a value stands or, when it is missing, where the record that lacks it begins. */
function offsetOf(document: Document, path: PropertyKey[]): number {
  const node = document.getIn(path, true);
  if (isNode(node) && node.range) return node.range[0];
  return path.length > 0 ? offsetOf(document, path.slice(0, -1)) : 0;
}
