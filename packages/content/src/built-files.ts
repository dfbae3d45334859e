import { join } from 'node:path';
import { z } from 'zod';
import { ContentError } from './content-error';
import { readBytes, readText } from './files';
import { m4aDurationMs } from './m4a';

// The encoder pads a track to whole frames at both ends.
const ENCODER_SLACK_MS = 200;

/** Reads what one tool built in a media folder. Each complaint names the command that mends it. */
export function builtFiles(mediaFolder: string, command: string) {
  const advise = (fault: string) => `${fault}; run \`${command}\``;
  const missing = advise('this file has not been built');
  const pathOf = (name: string) => join(mediaFolder, name);
  const faulty = (name: string, fault: string) =>
    new ContentError({ file: pathOf(name), message: advise(fault) });

  return {
    advise,
    pathOf,
    faulty,

    json<Schema extends z.core.$ZodType>(name: string, schema: Schema): z.output<Schema> {
      const text = readText(pathOf(name), missing);
      try {
        return z.parse(schema, JSON.parse(text));
      } catch (error) {
        const [issue] = error instanceof z.core.$ZodError ? error.issues : [];
        const cause = issue ? `${issue.message}, at "${issue.path.join('.')}"` : 'it is not JSON';
        throw faulty(name, `this file is damaged (${cause})`);
      }
    },

    audio(name: string, expectedMs?: number): string {
      const durationMs = m4aDurationMs(readBytes(pathOf(name), missing));
      if (!durationMs) throw faulty(name, 'this is not a whole .m4a file');
      if (expectedMs && Math.abs(durationMs - expectedMs) > ENCODER_SLACK_MS) {
        throw faulty(name, `it lasts ${durationMs} ms, but its timings are for ${expectedMs} ms`);
      }
      return pathOf(name);
    },

    image(name: string): string {
      const bytes = readBytes(pathOf(name), missing);
      const isWebp = bytes.toString('latin1', 8, 12) === 'WEBP';
      if (isWebp && bytes.readUInt32LE(4) + 8 === bytes.length) return pathOf(name);
      throw faulty(name, 'this is not a whole .webp file');
    },
  };
}
