import { z } from 'zod';
import { plain, typeset } from './typography';

export const ARABIC_SCRIPT = /^[\p{Script_Extensions=Arabic} ]*$/u;

/** Zod's wording speaks of types; an editor needs to hear what to write. */
function expecting(wanted: string) {
  return {
    error: ({ input }: { input?: unknown }) =>
      input === undefined || input === null ? 'is missing' : `must be ${wanted}`,
  };
}

export const exactText = z
  .string(expecting('text'))
  .trim()
  .min(1, { error: 'is empty', abort: true });
export const composedText = exactText
  .normalize('NFC')
  .overwrite((text) => text.replace(/\s+/g, ' '));
export const plainText = exactText.transform(plain);
export const displayText = exactText.transform(typeset);
export const trueOrFalse = exactText.pipe(z.stringbool('must be true or false'));
export const countingNumber = exactText
  .regex(/^0*[1-9]\d{0,5}$/, 'must be a whole number from 1')
  .transform(Number);
export const calendarDay = exactText.pipe(z.iso.date('must be a date, written like 2026-03-21'));

/** The id of another item. Where `ids` are not given, any will do. */
export function folderIn(shelf: string, ids: string[] | undefined) {
  return plainText.refine((id) => ids?.includes(id) ?? true, {
    error: ({ input }) => `"${input}" is not the name of a folder in ${shelf}`,
  });
}

/** Null when the key is left out or left blank. */
export function orNull<Value extends z.ZodType>(value: Value) {
  return z.preprocess((text) => text || null, value.nullable()).default(null);
}

export function oneOf<Choice extends string>(choices: readonly Choice[]) {
  return exactText.toLowerCase().pipe(z.enum(choices, `must be one of ${choices.join(', ')}`));
}

export function listOf<Item extends z.ZodType>(item: Item) {
  return z
    .array(item, expecting('a list, each item on a line that begins "- "'))
    .min(1, 'is empty');
}

export function keysOf<Shape extends z.ZodRawShape>(shape: Shape) {
  return z.strictObject(shape, expecting('lines of "key: value"'));
}
