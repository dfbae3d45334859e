import type * as z from 'zod/mini';

const FORMAT_VERSION = 1;

export function seal(data: unknown): string {
  return JSON.stringify({ v: FORMAT_VERSION, data });
}

/** Undefined when the text is damaged or of another format version. */
export function unseal<T>(text: string, schema: z.ZodMiniType<T>): T | undefined {
  try {
    const { v, data } = JSON.parse(text);
    return v === FORMAT_VERSION ? schema.parse(data) : undefined;
  } catch {
    return undefined;
  }
}
