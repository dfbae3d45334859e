import { basename, dirname } from 'node:path';
import { readLibrary } from '..';
import { sampleContent } from './sample-content';

/** Stories by id, each with the details and chapters given. Chapter 1's text is on line 20. */
export function sampleStories(stories) {
  const content = sampleContent();
  content.remove('stories/ship');
  for (const [index, [id, story]] of Object.entries(stories).entries()) {
    content.addStory(id, scriptOf(id, { order: index + 1, ...story }));
  }
  return readLibrary(content.dir).stories;
}

/** Each problem as "id:line: message". */
export function briefly(problems) {
  return problems.map(
    ({ file, line, message }) => `${basename(dirname(file))}:${line}: ${message}`,
  );
}

function scriptOf(id, { full = [`One ${id}.`, `Two ${id}.`], micro = `All ${id}.`, ...given }) {
  const details = {
    title: id,
    order: 1,
    figure: 'Nuh',
    honorific: "'alayhis-salam",
    category: 'prophets',
    layer: 'little',
    free: true,
    summary: 'A story.',
    value: 'Patience',
    question: 'Why?',
    note: '',
    tale: '',
    dua: '',
    sources: ["Qur'an 11:37"],
    ...given,
  };
  const head = Object.entries(details).map(([key, value]) => `${key}: ${JSON.stringify(value)}`);
  const chapters = full.map((text) => `## A Chapter\n\n${text}`);
  return [`---\n${head.join('\n')}\n---`, ...chapters, `## Micro: In Short\n\n${micro}`].join(
    '\n\n',
  );
}
