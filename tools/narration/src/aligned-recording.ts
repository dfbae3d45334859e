import { basename } from 'node:path';
import {
  type ChapterSource,
  ContentError,
  failOn,
  type Sentence,
  type StorySource,
  sentencesOf,
} from '@fanoos/content';
import { align, type Reading } from './align/align';
import { hear } from './align/hear';
import { LISTENING_RATE } from './listener';
import { cutToSpeech } from './recorded';
import { shifted } from './samples';
import type { Studio } from './studio';
import { zip } from './zip';

/** The search's memory grows with the square of a chapter's length, to about 1 GB at this. */
const LONGEST_MINUTES = 15;

/** A person's reading with no labels, and when each of its sentences and words is heard. */
export async function alignedRecording(
  audioFile: string,
  { file }: StorySource,
  chapter: ChapterSource,
  studio: Studio,
) {
  const [name, sentences] = [basename(audioFile), sentencesOf(chapter)];
  const readings = align(await listenTo(audioFile, chapter, studio), sentences);
  if (readings.length < sentences.length / 2) {
    const message = `most of "${chapter.title}" can't be heard in ${name}; is it the right recording?`;
    throw new ContentError({ file, line: chapter.line, message });
  }

  for (const reading of readings) {
    const { line } = reading.sentence;
    for (const message of doubtsAbout(reading, name)) studio.progress.warn({ file, line, message });
  }
  const isSkipped = (sentence: Sentence) => !readings.some((each) => each.sentence === sentence);
  failOn(
    sentences.filter(isSkipped).map(({ text, line }) => ({
      file,
      line,
      message: `"${text}" seems skipped in ${name}; record it, or take it out of the script`,
    })),
  );

  const { cutMs, ...track } = cutToSpeech(await studio.encoder.decode(audioFile), readings, name);
  const times = zip(track.spans, readings, (span, { words }) => ({
    span,
    words: words.map((word) => shifted(word, -cutMs)),
  }));
  return { ...track, times };
}

async function listenTo(file: string, { id }: ChapterSource, studio: Studio) {
  const samples = await studio.encoder.decode(file, LISTENING_RATE);
  if (samples.length > LONGEST_MINUTES * 60 * LISTENING_RATE) {
    const message = `this runs over ${LONGEST_MINUTES} minutes; cut it to one chapter, or give it labels`;
    throw new ContentError({ file, message });
  }
  return hear(samples, studio.listener, (share) =>
    studio.progress.working(`${id}: listening, ${Math.round(share * 100)}%`),
  );
}

function doubtsAbout({ sentence, startMs, misreadAs, strayBefore }: Reading, name: string) {
  const place = `at ${new Date(startMs).toISOString().slice(14, 19)} in ${name}`;
  return [
    strayBefore &&
      `"${sentence.text}" ${place} follows words that the script lacks: "${strayBefore}"`,
    misreadAs && `"${sentence.text}" seems misread ${place}; it sounds like "${misreadAs}"`,
  ].flatMap((doubt) => doubt || []);
}
