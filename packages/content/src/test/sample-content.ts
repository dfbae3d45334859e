import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { buildMedia } from './sample-media';
import { atFullLength, COLLECTION, DUA, GLOSSARY, SOUNDSCAPE, STORY } from './samples';

export const STORY_FILE = 'stories/ship/story.md';
export const DUA_FILE = 'duas/rain/dua.yaml';
export const COLLECTION_FILE = 'collections/sea/collection.yaml';

const SVG = '<svg viewBox="0 0 600 600">\n</svg>\n';
const FILES = {
  'glossary.tsv': GLOSSARY,
  [STORY_FILE]: STORY,
  'stories/ship/cover.svg': SVG,
  [DUA_FILE]: DUA,
  'duas/rain/picture.svg': SVG,
  'soundscapes/wind/soundscape.yaml': SOUNDSCAPE,
  'soundscapes/wind/picture.svg': SVG,
};

const scratch = mkdtempSync(join(tmpdir(), 'fanoos-'));
afterAll(() => rmSync(scratch, { recursive: true }));

/** A new content folder with one story, one du'a and one soundscape, not yet built. */
export function sampleContent() {
  const dir = join(mkdtempSync(join(scratch, 'case-')), 'content');
  const content = {
    dir,
    read: (path) => readFileSync(join(dir, path)),
    remove: (path) => rmSync(join(dir, path), { recursive: true }),
    write(path, data) {
      mkdirSync(dirname(join(dir, path)), { recursive: true });
      writeFileSync(join(dir, path), data);
      return content;
    },
    edit(path, from, to) {
      const text = content.read(path).toString();
      expect(text).toMatch(from);
      return content.write(path, text.replace(from, to));
    },
    addStory: (id, text) =>
      content.write(`stories/${id}/story.md`, text).write(`stories/${id}/cover.svg`, SVG),
    addFullStory: (id, text = STORY) =>
      content.addStory(id, atFullLength(text, id).replace(/title: .*/, `title: The ${id}`)),
    addCollection: () =>
      content.write(COLLECTION_FILE, COLLECTION).write('collections/sea/picture.svg', SVG),
    build(audioBytes?) {
      buildMedia(dir, audioBytes);
      return content;
    },
  };
  for (const [path, text] of Object.entries(FILES)) content.write(path, text);
  return content;
}

/** The same, with a story that keeps the content check's rules. */
export const publishableContent = () => sampleContent().addFullStory('ship');
