import type { Chapter } from '@fanoos/catalog';
import type { Library, LibraryStory } from '@/domain/catalog/library';
import type { Voiced } from '@/domain/catalog/voice';
import { bundledPicture } from '@/domain/media/bundled';
import { SECOND } from '@/lib/numbers';
import { derive, type Watchable } from '@/lib/watchable';
import { chaptersOf, type OwnStoryFields } from './own-story';
import { keyOf, type Recording } from './recording';
import type { Shelf } from './shelf';

interface Voices {
  recordings: Readonly<Record<string, Recording>>;
  stories: Readonly<Record<string, OwnStoryFields>>;
  /** The stories that are heard in their published voice, though the family has recorded them. */
  narrated: string[];
}

const speakersOf = (recordings: (Recording | undefined)[]) => [
  ...new Set(recordings.flatMap((recording) => recording?.speaker ?? [])),
];

function ownStory(id: string, { title, picture }: OwnStoryFields, told: Recording[]): LibraryStory {
  const full = told.map(
    (voice, at): Voiced<Chapter> => ({
      id: voice.id,
      storyId: id,
      kind: 'full',
      order: at + 1,
      title: told.length > 1 ? `Chapter ${at + 1}` : title,
      durationSec: Math.ceil(voice.durationMs / SECOND),
      audioPath: '',
      transcriptPath: '',
      bytes: 0,
      familyVoice: voice,
    }),
  );
  const speakers = speakersOf(told);
  return {
    id,
    title,
    speakers,
    chapters: { full, micro: [] },
    chapterIds: full.map((chapter) => chapter.id),
    coverPath: bundledPicture(picture),
    isFree: true,
    tint: '#1A2350',
    summary: 'A story of your family’s own.',
    sources: speakers.map((speaker) => `Told by ${speaker}`),
    question: 'Which part did you like best?',
    // The rest is for shelves and pages that it never stands on.
    category: 'sahabah',
    ageLayer: 'little',
    figure: '',
    honorific: '',
    figureArabic: '',
    value: '',
    duaId: null,
  };
}

function withVoices(library: Library, { recordings, stories, narrated }: Voices): Library {
  const all = Object.values(recordings);
  if (all.length === 0) return library;
  const recordingOf = (kind: Recording['kind'], id: string) => recordings[keyOf({ kind, id })];
  const voiced = <Item extends { id: string }>(kind: Recording['kind'], items: Item[]) =>
    items.map((item) => {
      const voice = recordingOf(kind, item.id);
      return voice ? { ...item, familyVoice: voice } : item;
    });

  function told(story: LibraryStory): LibraryStory {
    const { full, micro } = story.chapters;
    const speakers = speakersOf([...full, ...micro].map(({ id }) => recordingOf('chapter', id)));
    if (speakers.length === 0) return story;
    if (narrated.includes(story.id)) return { ...story, speakers };
    const chapters = { full: voiced('chapter', full), micro: voiced('chapter', micro) };
    return { ...story, speakers, chapters };
  }

  const published = library.stories.map(told);
  const ownStories = Object.entries(stories)
    .map(([id, fields]) => ownStory(id, fields, chaptersOf(id, all)))
    .filter(({ chapters }) => chapters.full.length > 0)
    .sort((a, b) => a.title.localeCompare(b.title));
  const everyStory = [...published, ...ownStories];
  const chapters = everyStory.flatMap(({ chapters: { full, micro } }) => [...full, ...micro]);
  return {
    ...library,
    stories: published,
    ownStories,
    duas: voiced('dua', library.duas),
    recitations: voiced('recitation', library.recitations),
    goodnights: new Map(all.filter(({ kind }) => kind === 'goodnight').map((it) => [it.id, it])),
    storyById: new Map(everyStory.map((story) => [story.id, story])),
    chapterById: new Map(chapters.map((chapter) => [chapter.id, chapter])),
  };
}

/** The library as this family hears it. */
export const watchVoicedLibrary = (
  published: Watchable<Library>,
  { recordings, stories, narrated }: Shelf,
) =>
  derive([published, recordings, stories, narrated], () =>
    withVoices(published.getState(), {
      recordings: recordings.getState(),
      stories: stories.getState(),
      narrated: narrated.getState(),
    }),
  );
