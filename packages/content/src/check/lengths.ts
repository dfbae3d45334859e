import type { BuiltStory } from '../built';
import type { Problem } from '../content-error';
import { sentencesOf } from '../script';
import type { StorySource } from '../story';
import { groupsOf, sum } from './lists';

type Range = readonly [least: number, most: number];

interface Form {
  name: string;
  chapters: Range;
  minutes: Record<'full' | 'micro', Range>;
  wordsAMinute: Range;
}

const LITTLE: Form = {
  name: 'a little story',
  chapters: [2, 2],
  minutes: { full: [4, 7], micro: [1, 2] },
  wordsAMinute: [105, 125],
};
const READER: Form = {
  name: 'a reader story',
  chapters: [2, 3],
  minutes: { full: [6, 13], micro: [1.5, 2.5] },
  wordsAMinute: [120, 140],
};
const LONG: Form = {
  ...READER,
  name: 'a long telling',
  chapters: [4, 7],
  minutes: { ...READER.minutes, full: [15, 25] },
};

/** A reader story becomes a long telling by its number of chapters. */
function formOf(story: StorySource): Form {
  if (story.layer === 'little') return LITTLE;
  return countFullChapters(story) < LONG.chapters[0] ? READER : LONG;
}

export function checkChapterCount(story: StorySource): Problem[] {
  const { name, chapters } = formOf(story);
  const count = countFullChapters(story);
  if (isWithin(count, chapters)) return [];
  const message = `${name} has ${describe(chapters)} full chapters, but this has ${count}`;
  return [{ file: story.file, line: story.lineOf('layer'), message }];
}

export function checkLengths(story: BuiltStory): Problem[] {
  return findMisfits(story).flatMap(({ problem, isAdvice }) => (isAdvice ? [] : problem));
}

/** A person reads at a pace of their own, which no command can mend. */
export function checkNarratorsPace(story: BuiltStory): Problem[] {
  return findMisfits(story).flatMap(({ problem, isAdvice }) => (isAdvice ? problem : []));
}

function findMisfits(story: BuiltStory) {
  const form = formOf(story);
  return groupsOf(story.chapters, ({ kind }) => kind).flatMap((chapters) => {
    const [{ kind, line }] = chapters;
    const minutes = sum(chapters, ({ durationMs }) => durationMs) / 60_000;
    const words = sum(chapters.flatMap(sentencesOf), ({ text }) => text.split(' ').length);
    const [[slowest, quickest], [shortest, longest]] = [form.wordsAMinute, form.minutes[kind]];
    const scriptFits = isWithin(words, [slowest * shortest, quickest * longest]);
    const measures = [
      { value: minutes, unit: 'minutes', range: form.minutes[kind], isFromPace: scriptFits },
      {
        value: words / minutes,
        unit: 'words a minute',
        range: form.wordsAMinute,
        isFromPace: true,
      },
    ];
    return measures
      .filter(({ value, range }) => !isWithin(value, range))
      .map(({ value, unit, range, isFromPace }) => {
        const isAdvice = isFromPace && chapters.some(({ recording }) => recording);
        const rule = `${form.name} ${isAdvice ? 'is best at' : 'needs'} ${describe(range)}`;
        const message = `the ${kind} version runs to ${value.toFixed(2)} ${unit}, but ${rule}`;
        return { problem: { file: story.file, line, message }, isAdvice };
      });
  });
}

function countFullChapters({ chapters }: StorySource): number {
  return chapters.filter(({ kind }) => kind === 'full').length;
}

function isWithin(value: number, [least, most]: Range): boolean {
  return value >= least && value <= most;
}

function describe([least, most]: Range): string {
  return least === most ? `${least}` : `${least} to ${most}`;
}
