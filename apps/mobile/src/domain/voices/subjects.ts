import type { Chapter, Segment } from '@fanoos/catalog';
import type { Library } from '@/domain/catalog/library';
import type { Line } from '@/domain/catalog/voice';
import type { Profile } from '@/domain/family/profile';
import { linesOf } from '@/domain/playlist/saying';
import { goodnightLook } from '@/domain/playlist/track';
import { range, sum } from '@/lib/numbers';
import { derive, type Watchable } from '@/lib/watchable';
import { isolated } from '@/lib/wording';
import { type OwnStoryFields, placeOf } from './own-story';
import type { Address, Subject } from './recording';

/** For a chapter that was published without its paragraphs. */
const SENTENCES_AT_A_TIME = 3;

interface Household {
  library: Library;
  children: Profile[];
  stories: Readonly<Record<string, OwnStoryFields>>;
}

export const watchHousehold = (
  library: Watchable<Library>,
  children: Watchable<Profile[]>,
  stories: Watchable<Household['stories']>,
): Watchable<Household> =>
  derive([library, children, stories], () => ({
    library: library.getState(),
    children: children.getState(),
    stories: stories.getState(),
  }));

/** A subject as it stands today. A chapter's lines have to be loaded. */
interface Offer extends Subject {
  isFree: boolean;
  chapter?: Chapter;
}

/** Undefined once the item has gone. */
export function offerAt(address: Address, household: Household): Offer | undefined {
  const { library, children, stories } = household;
  const { kind, id } = address;
  const found = <Item extends { id: string }>(items: Item[]) => items.find((it) => it.id === id);
  const offer = (title: string, details?: Partial<Offer>): Offer => ({
    kind,
    id,
    title,
    lines: [],
    isFree: true,
    ...details,
  });

  switch (kind) {
    case 'goodnight': {
      const child = found(children);
      return child && offer(goodnightLook(child.name).title);
    }
    case 'recitation': {
      const passage = found(library.recitations);
      return passage && offer(passage.title, { lines: linesOf(passage.lines) });
    }
    case 'dua': {
      const dua = found(library.duas);
      return dua && offer(dua.title, { lines: linesOf(dua.phrases), isFree: dua.isFree });
    }
    case 'chapter': {
      const chapter = library.chapterById.get(id);
      const story = chapter && library.storyById.get(chapter.storyId);
      const part = chapter?.kind === 'micro' ? 'micro' : `chapter ${chapter?.order}`;
      return story && offer(`${story.title}, ${part}`, { chapter, isFree: story.isFree });
    }
    case 'own-chapter': {
      const { storyId, order } = placeOf(address);
      const story = stories[storyId];
      return story && offer(`${isolated(story.title)}, chapter ${order}`);
    }
  }
}

export function paragraphsOf({ paragraphs = [] }: Chapter, sentences: Segment[]): Line[] {
  const sizes =
    sum(paragraphs) === sentences.length
      ? paragraphs
      : range(1, sentences.length, SENTENCES_AT_A_TIME).map(() => SENTENCES_AT_A_TIME);
  const left = sentences.map(({ text }) => text);
  return sizes.map((size) => ({ text: left.splice(0, size).join(' '), arabic: null, count: null }));
}
