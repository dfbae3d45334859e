import type { Credits } from '@fanoos/catalog';

export type Credited = Record<'stories' | 'duas', Credits[]>;

type Share = 'none' | 'some' | 'all';

/** Of a catalog that hasn't loaded, it claims the least. */
function shareOf(items: Credits[], has: (item: Credits) => unknown, hasWholly = has): Share {
  if (!items.some(has)) return 'none';
  return items.every(hasWholly) ? 'all' : 'some';
}

const readByPeople = (items: Credits[]) =>
  shareOf(
    items,
    ({ voice }) => voice,
    ({ voice }) => voice === 'human',
  );

const reviewed = (items: Credits[]) => shareOf(items, ({ reviewer }) => reviewer);

const reading: Record<Share, string> = {
  none: 'read by a synthetic voice',
  some: 'read by people or by a synthetic voice',
  all: 'read by people',
};

const review: Record<Share, string> = {
  none: 'not yet reviewed by a scholar',
  some: 'not all reviewed by a scholar yet',
  all: 'reviewed by a scholar',
};

export const hasSyntheticVoice = ({ stories, duas }: Credited) =>
  readByPeople([...stories, ...duas]) !== 'all';

export const howStoriesAreMade = (stories: Credits[]) =>
  `Stories are written by an AI model from cited sources, ${reading[readByPeople(stories)]}, and ${review[reviewed(stories)]}.`;

export function howAllIsMade({ stories, duas }: Credited): string[] {
  const advice =
    readByPeople(duas) === 'all'
      ? ''
      : ' A synthetic voice’s Arabic has an accent, so they are best learned together with you.';
  return [
    `${howStoriesAreMade(stories)} A model checks each against the Qur’an and hadith passages that it cites.`,
    `Du’as are ${reading[readByPeople(duas)]}, and ${review[reviewed(duas)]}.${advice}`,
  ];
}

export function narratorOf({ voice, narrator = 'A person' }: Credits): string {
  if (!voice) return 'A synthetic voice';
  return voice === 'human' ? narrator : `${narrator}, and in parts a synthetic voice`;
}

export const reviewerOf = ({ reviewer }: Credits) => reviewer ?? 'No scholar has reviewed it yet';
