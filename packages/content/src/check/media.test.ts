import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { readBuiltDua, readBuiltSoundscape, readBuiltStory, readLibrary, sentencesOf } from '..';
import { CONTENT_DIR } from '../test/content-dir';

const LIMITS = {
  little: { chapters: [2, 2], minutes: [4, 7], microMinutes: [1, 2], wordsAMinute: [105, 125] },
  reader: {
    chapters: [2, 3],
    minutes: [7, 13],
    microMinutes: [1.5, 2.5],
    wordsAMinute: [120, 140],
  },
};

const { stories, duas, soundscapes } = readLibrary(CONTENT_DIR);

const sum = (items, amountOf) => items.reduce((total, item) => total + amountOf(item), 0);
const minutesOf = (chapters) => sum(chapters, ({ durationMs }) => durationMs) / 60_000;
const megabytesOf = (files) => sum(files, (file) => statSync(file).size) / 1e6;
const paceOf = (chapters) =>
  sum(chapters.flatMap(sentencesOf), ({ text }) => text.split(' ').length) / minutesOf(chapters);

describe.each(stories)('the story $id', (story) => {
  test('has a cover, audio and transcripts that match its source', () => {
    expect(() => readBuiltStory(story)).not.toThrow();
  });

  test('has the length and pace of its layer', () => {
    const { chapters } = readBuiltStory(story);
    const [full, micro] = [chapters.slice(0, -1), chapters.slice(-1)];
    const limits = LIMITS[story.layer];
    const measures = [
      ['full chapters', full.length, limits.chapters],
      ['full minutes', minutesOf(full), limits.minutes],
      ['full pace', paceOf(full), limits.wordsAMinute],
      ['micro minutes', minutesOf(micro), limits.microMinutes],
      ['micro pace', paceOf(micro), limits.wordsAMinute],
    ];
    expect(measures.filter(([, value, [least, most]]) => value < least || value > most)).toEqual(
      [],
    );
  });
});

test.each(duas)('the du’a $id has a picture and both tracks, matching its source', (dua) => {
  expect(() => readBuiltDua(dua)).not.toThrow();
});

test.each(soundscapes)('the soundscape $id has its picture and loop', (soundscape) => {
  expect(() => readBuiltSoundscape(soundscape)).not.toThrow();
});

test('there are three hours of narration, in at most 20 MB an hour', () => {
  const chapters = stories.flatMap((story) => readBuiltStory(story).chapters);
  const hours = minutesOf(chapters) / 60;
  expect(hours).toBeGreaterThanOrEqual(3);
  expect(megabytesOf(chapters.map(({ audioFile }) => audioFile)) / hours).toBeLessThanOrEqual(20);
});

test('all media stays under 100 MB', () => {
  const files = [...stories, ...duas, ...soundscapes].flatMap(({ mediaFolder }) =>
    readdirSync(mediaFolder).map((name) => join(mediaFolder, name)),
  );
  expect(megabytesOf(files)).toBeLessThan(100);
});
