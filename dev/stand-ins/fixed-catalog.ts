import type { Chapter, Dua, Manifest, Soundscape, Story } from '@fanoos/catalog';
import { toneBytes } from './tone';

const picturePath = 'picture.svg';

/** The path carries the length, so the fake host can make the file from it. */
const audioPath = (id: string, seconds: number) => `${id}.${seconds}s.wav`;

export const secondsIn = (path: string) => Number(/\.(\d+)s\./.exec(path)?.[1]);

const tales = [
  { id: 'ship', title: 'The Ship', category: 'prophets', ageLayer: 'reader', isFree: true },
  { id: 'milk', title: 'The Milk', category: 'sahabah', ageLayer: 'little', isFree: true },
  { id: 'gift', title: 'The Gift', category: 'women', ageLayer: 'little', isFree: true },
  { id: 'well', title: 'The Well', category: 'sahabah', ageLayer: 'little', isFree: false },
] as const;

function chapter(storyId: string, order: number | 'micro', durationSec: number): Chapter {
  const id = `${storyId}-${order}`;
  return {
    id,
    storyId,
    ...(order === 'micro' ? { kind: 'micro', order: 1 } : { kind: 'full', order }),
    title: order === 'micro' ? 'In short' : `Part ${order}`,
    durationSec,
    audioPath: audioPath(id, durationSec),
    transcriptPath: `${id}.${durationSec}s.json`,
    bytes: toneBytes(durationSec),
  };
}

const soundscape = (name: string, isFree: boolean): Soundscape => {
  const id = name.toLowerCase();
  return { id, name, isFree, picturePath, loopPath: audioPath(id, 20) };
};

function dua(id: string, title: string, isFree: boolean): Dua {
  const words = { arabic: 'بِسْمِ اللَّهِ', transliteration: 'Bismillāh', count: null };
  const span = { startMs: 0, endMs: 4000 };
  return {
    ...words,
    id,
    title,
    isFree,
    picturePath,
    occasion: 'sleep',
    when: 'On lying down',
    meaning: 'In the name of Allah.',
    source: 'Sample',
    audioPath: audioPath(id, 8),
    durationSec: 8,
    phrases: [{ ...words, ...span }],
    practice: { audioPath: audioPath(`${id}-practice`, 12), durationSec: 12, phrases: [span] },
  };
}

export function fixedCatalog(chapterSec = 30): Manifest {
  const chapters = tales.flatMap(({ id }) => [
    ...[1, 2, 3].map((order) => chapter(id, order, chapterSec)),
    chapter(id, 'micro', 20),
  ]);
  const stories = tales.map(
    (tale): Story => ({
      ...tale,
      summary: 'A sample story, hummed.',
      figure: 'Nuh',
      honorific: '‘alayhis-salam',
      figureArabic: 'نُوح عَلَيْهِ السَّلَام',
      chapterIds: chapters.filter(({ storyId }) => storyId === tale.id).map(({ id }) => id),
      coverPath: picturePath,
      tint: '#15214A',
      sources: ['Sample'],
      value: 'Patience',
      question: 'What did you hear?',
      duaId: null,
    }),
  );
  return {
    version: 1,
    stories,
    chapters,
    soundscapes: [soundscape('Rain', true), soundscape('Wind', true), soundscape('Ocean', false)],
    duas: [dua('lying-down', 'When I lie down', true), dua('last-words', 'Last words', false)],
    collections: [],
    withdrawn: [],
  };
}
