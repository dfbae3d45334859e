import { basename } from 'node:path';
import { transcriptSchema } from '@fanoos/catalog';
import { z } from 'zod';
import { builtFiles } from './built-files';
import type { CollectionSource } from './collection';
import { ContentError, failOn, type Problem, readEach } from './content-error';
import type { DuaSource } from './dua';
import { sha256 } from './files';
import type { ItemFolder } from './item-folder';
import { type Library, readLibrary } from './library';
import { duaNarrationSchema, storyNarrationSchema } from './narration';
import { findPicture, type PictureName, readPicture } from './picture';
import { sentencesOf } from './script';
import type { SoundscapeSource } from './soundscape';
import type { StorySource } from './story';
import { spanFault, transcriptFault } from './timings';

// A built item is its source joined with its media, which is present, whole and up to date.
export type BuiltStory = ReturnType<typeof readBuiltStory>;
export type BuiltDua = ReturnType<typeof readBuiltDua>;
export type BuiltSoundscape = ReturnType<typeof readBuiltSoundscape>;
export type BuiltCollection = ReturnType<typeof readBuiltCollection>;
export type BuiltLibrary = ReturnType<typeof readBuiltLibrary>;

const artSchema = z.object({ source: z.hash('sha256'), tint: z.string().regex(/^#[0-9a-f]{6}$/i) });

/** Throws one `ContentError` that names every item unfit to publish. */
export function readBuiltLibrary(contentDir: string) {
  const problems: Problem[] = [];
  const library = readMedia(readLibrary(contentDir), problems);
  failOn(problems);
  return library;
}

/** Keeps the items that are built, and notes what the others lack. */
export function readMedia(library: Library, problems: Problem[]) {
  return {
    stories: readEach(library.stories, problems, readBuiltStory),
    duas: readEach(library.duas, problems, readBuiltDua),
    recitations: readEach(library.recitations, problems, (passage) => ({
      ...passage,
      ...readArt(passage, 'picture'),
    })),
    soundscapes: readEach(library.soundscapes, problems, readBuiltSoundscape),
    collections: readEach(library.collections, problems, readBuiltCollection),
  };
}

export function readBuiltStory(story: StorySource) {
  const files = narratedFiles(story);
  const narration = files.json('narration.json', storyNarrationSchema);
  const chapters = story.chapters.map((chapter) => {
    const built = narration[chapter.track];
    if (built?.fingerprint !== chapter.fingerprint) {
      const message = files.advise(`"${chapter.title}" has not been narrated as it now stands`);
      throw new ContentError({ file: story.file, line: chapter.line, message });
    }
    const { durationMs } = built;
    const transcript = `${chapter.track}.json`;
    const segments = files.json(transcript, transcriptSchema);
    const fault = transcriptFault(segments, sentencesOf(chapter), durationMs);
    if (fault) throw files.faulty(transcript, fault);
    const audioFile = files.audio(`${chapter.track}.m4a`, durationMs);
    return { ...chapter, durationMs, audioFile, transcriptFile: files.pathOf(transcript) };
  });
  return { ...story, chapters, ...readArt(story, 'cover') };
}

export function readBuiltDua(dua: DuaSource) {
  const files = narratedFiles(dua);
  const narration = files.json('narration.json', duaNarrationSchema);
  const readTrack = (track: keyof typeof narration) => {
    const { fingerprint, durationMs, phrases } = narration[track];
    if (fingerprint !== dua.fingerprint) {
      const message = files.advise('this du’a has not been narrated as it now stands');
      throw new ContentError({ file: dua.file, message });
    }
    const fault = spanFault(phrases, { startMs: 0, endMs: durationMs }, 'phrase');
    if (fault) throw files.faulty('narration.json', fault);
    const timed = dua.phrases.map((phrase, index) => {
      const span = phrases[index];
      if (!span) throw files.faulty('narration.json', `phrase ${index + 1} has no timing`);
      return { ...phrase, ...span };
    });
    return { durationMs, phrases: timed, audioFile: files.audio(`${track}.m4a`, durationMs) };
  };
  const tracks = { dua: readTrack('dua'), practice: readTrack('practice') };
  return { ...dua, tracks, ...readArt(dua, 'picture') };
}

function readBuiltSoundscape(soundscape: SoundscapeSource) {
  const loopFile = builtFiles(soundscape.mediaFolder, 'npm run soundscapes').audio('loop.m4a');
  return { ...soundscape, loopFile, ...readArt(soundscape, 'picture') };
}

function readBuiltCollection(collection: CollectionSource) {
  return { ...collection, ...readArt(collection, 'picture') };
}

function narratedFiles({ id, mediaFolder }: ItemFolder) {
  return builtFiles(mediaFolder, `npm run narrate -- ${id}`);
}

function readArt({ folder, mediaFolder }: ItemFolder, name: PictureName) {
  const picture = findPicture(folder, name);
  const files = builtFiles(mediaFolder, 'npm run art');
  const { source, tint } = files.json('art.json', artSchema);
  if (source !== sha256(readPicture(picture))) {
    throw files.faulty(`${name}.webp`, `${basename(picture)} has changed since it was exported`);
  }
  return { imageFile: files.image(`${name}.webp`), tint };
}
