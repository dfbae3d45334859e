import { type Document, isNode, LineCounter, parseDocument, type YAMLError } from 'yaml';
import type { z } from 'zod';
import { ContentError } from './content-error';

const VALUE_START = String.raw`(?<=^\s*(?:- +|\w+: +)+)`;
const CURLED_STRING = new RegExp(`${VALUE_START}“([^“”"\n]*)”(?= *(?:#.*)?$)`, 'gm');
const LEADING_AYN = new RegExp(`${VALUE_START}'(?=[a-z-]+ *$)`, 'gm');

/** Reads YAML that starts on the file's first line, and gives each mistake its line. */
export function parseYamlRecord<Schema extends z.ZodType>(
  schema: Schema,
  text: string,
  file: string,
): z.output<Schema> {
  const lines = new LineCounter();
  const document = parseDocument(mendQuotes(text), { lineCounter: lines, prettyErrors: false });
  const [syntaxError] = document.errors;
  if (syntaxError) {
    const { line } = lines.linePos(syntaxError.pos[0]);
    throw new ContentError({ file, line, message: explain(syntaxError) });
  }

  const result = schema.safeParse(document.toJS() ?? {});
  if (result.success) return result.data;
  const problems = result.error.issues.flatMap(splitUnknownKeys).map(({ path, message }) => ({
    file,
    line: lines.linePos(offsetOf(document, path)).line || 1,
    message: `${path.filter((key) => typeof key === 'string').at(-1) ?? 'this file'} ${message}`,
  }));
  throw new ContentError(...problems);
}

/** A word processor curls YAML's own quotes, and YAML takes a bare 'alayhi for an open quote. */
function mendQuotes(text: string): string {
  return text.replace(CURLED_STRING, '"$1"').replace(LEADING_AYN, '‘');
}

function explain(error: YAMLError): string {
  return error.code === 'BLOCK_AS_IMPLICIT_KEY'
    ? 'a value with a colon in it needs "double quotes" around it, and keys must line up'
    : error.message;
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
