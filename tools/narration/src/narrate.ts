import { join } from 'node:path';
import {
  type ChapterSource,
  ContentError,
  type DuaNarration,
  type DuaSource,
  describeProblem,
  failOn,
  type Problem,
  readText,
  type StoryNarration,
  type StorySource,
  sentencesOf,
  storyNarrationSchema,
} from '@fanoos/content';
import { writeAtomically } from './atomic-file';
import { chapterTrack } from './chapter-track';
import { chosenItems } from './chosen-items';
import { STORY_DELIVERY } from './delivery';
import { duaTracks } from './dua-tracks';
import { countWords } from './pacing';
import { type Job, runPipeline } from './pipeline';
import { lengthMs } from './samples';
import type { Studio } from './studio';
import { isChapterUpToDate, isDuaUpToDate } from './up-to-date';

const RECORD = 'narration.json';

type ChapterTrack = Awaited<ReturnType<typeof chapterTrack>>;

/**
 * Builds the speech of the stories and du'as named, or of all when none is. A mistake costs only
 * its own track, and in a draft that wasn't named it is only a warning.
 */
export async function narrate(ids: string[], studio: Studio): Promise<void> {
  const { stories, duas } = chosenItems(ids, studio);
  // Keyed by their wording, as every chapter that uses a faulty glossary entry finds the same fault.
  const faults = new Map<string, Problem>();
  const noteFaults = (item: StorySource | DuaSource) => (error: unknown) => {
    if (!(error instanceof ContentError)) throw error;
    for (const problem of error.problems) {
      if (item.draft && !ids.length) studio.progress.warn(problem);
      else faults.set(describeProblem(problem), problem);
    }
    return undefined;
  };

  let built = 0;
  const jobs = stories.flatMap((story) =>
    chapterJobs(story, studio).map((job) => async () => {
      const save = await job().catch(noteFaults(story));
      if (save) built++;
      return async () => save?.();
    }),
  );
  await runPipeline(jobs);
  for (const dua of duas) built += (await narrateDua(dua, studio).catch(noteFaults(dua))) ?? 0;
  failOn([...faults.values()]);
  studio.progress.done(built ? `Tracks built: ${built}` : 'All speech is up to date');
}

function chapterJobs(story: StorySource, studio: Studio): Job[] {
  const stale = story.chapters.filter((each) => studio.force || !isChapterUpToDate(story, each));
  const kept = story.chapters.filter((each) => !stale.includes(each)).map(({ track }) => track);
  const narration = readEntries(story, kept);

  const save = async (chapter: ChapterSource, { samples, segments, speaker }: ChapterTrack) => {
    const { id, track, fingerprint } = chapter;
    const audio = await master(id, samples, studio);
    const durationMs = lengthMs(samples);
    // The record lacks this track while its files change, so a run cut off here builds it again.
    saveJson(story, RECORD, narration);
    writeAtomically(join(story.mediaFolder, `${track}.m4a`), audio);
    saveJson(story, `${track}.json`, segments);
    narration[track] = { fingerprint, durationMs, ...speaker };
    saveJson(story, RECORD, narration);

    const pace = Math.round((countWords(sentencesOf(chapter)) * 60_000) / durationMs);
    const { min, max } = STORY_DELIVERY[story.layer].wordsAMinute;
    const warning = pace < min || pace > max ? `, outside this layer's ${min} to ${max}` : '';
    studio.progress.done(`${id}: ${seconds(durationMs)}, ${pace} words a minute${warning}`);
  };
  return stale.map((chapter) => async () => {
    const spoken = await chapterTrack(story, chapter, studio);
    return () => save(chapter, spoken);
  });
}

async function narrateDua(dua: DuaSource, studio: Studio): Promise<number> {
  if (!studio.force && isDuaUpToDate(dua)) return 0;
  const { speaker, ...tracks } = await duaTracks(dua, studio);
  const save = async (track: keyof DuaNarration) => {
    const { samples, spans: phrases } = tracks[track];
    writeAtomically(join(dua.mediaFolder, `${track}.m4a`), await master(dua.id, samples, studio));
    return { fingerprint: dua.fingerprint, durationMs: lengthMs(samples), phrases, ...speaker };
  };
  const narration: DuaNarration = { dua: await save('dua'), practice: await save('practice') };
  saveJson(dua, RECORD, narration);
  studio.progress.done(`${dua.id}: ${seconds(narration.dua.durationMs)}, and a practice track`);
  return Object.keys(narration).length;
}

function readEntries({ mediaFolder }: StorySource, tracks: string[]): StoryNarration {
  if (tracks.length === 0) return {};
  const record = storyNarrationSchema.parse(JSON.parse(readText(join(mediaFolder, RECORD))));
  return Object.fromEntries(Object.entries(record).filter(([track]) => tracks.includes(track)));
}

function master(id: string, samples: Float32Array, { encoder, progress }: Studio) {
  progress.working(`${id}: mastering`);
  return encoder.master(samples).catch((cause: Error) => {
    throw new Error(`${id}: ${cause.message}`, { cause });
  });
}

function saveJson({ mediaFolder }: StorySource | DuaSource, name: string, value: unknown): void {
  writeAtomically(join(mediaFolder, name), `${JSON.stringify(value)}\n`);
}

function seconds(ms: number): string {
  return `${Math.round(ms / 1000)} s`;
}
