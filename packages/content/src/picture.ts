import { readdirSync } from 'node:fs';
import { basename, join, parse } from 'node:path';
import { ContentError } from './content-error';
import { readBytes, readText } from './files';

export type PictureName = 'cover' | 'picture';

/** The one file that an item's cover or picture is exported from. */
export function findPicture(folder: string, name: PictureName): string {
  const [file, rival] = readdirSync(folder)
    .filter((each) => parse(each).name.toLowerCase() === name)
    .sort()
    .map((each) => join(folder, each));
  if (!file) {
    const message = `this file is missing; a ${name}.png or ${name}.jpg will do as well`;
    throw new ContentError({ file: join(folder, `${name}.svg`), message });
  }
  if (rival) {
    const message = `${basename(file)} is the ${name} too; keep only one`;
    throw new ContentError({ file: rival, message });
  }
  if (/\.(?:svg|png|jpe?g)$/i.test(file)) return file;
  throw new ContentError({ file, message: `save this ${name} as SVG, PNG or JPEG` });
}

/** An SVG is text, so new line endings or a BOM don't make it another picture. */
export function readPicture(file: string): Buffer {
  return /\.svg$/i.test(file) ? Buffer.from(readText(file)) : readBytes(file);
}
