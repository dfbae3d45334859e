import type { Problem } from '../content-error';
import { sentencesOf } from '../script';
import type { Sentence, Word } from '../sentences';
import type { StorySource } from '../story';
import { taleOf } from '../tales';
import { groupsOf } from './lists';

const RUN_WORDS = 6;
const MOST_TALES = 2;

/** Finds stock phrases. The first two tales to use a run of words may keep it. */
export function checkSharedRuns(stories: StorySource[]): Problem[] {
  const uses = stories.flatMap((story) =>
    story.chapters
      .flatMap(sentencesOf)
      .flatMap((sentence) => runsIn(sentence).map((run) => ({ run, sentence, story }))),
  );
  const refused = groupsOf(uses, ({ run }) => run).flatMap((group) => {
    const keepers = [...new Set(group.map(({ story }) => taleOf(story)))].slice(0, MOST_TALES);
    return group
      .filter(({ story }) => !keepers.includes(taleOf(story)))
      .map((use) => ({ ...use, keepers }));
  });
  // A longer phrase holds several runs, but is one thing to mend.
  return groupsOf(refused, ({ sentence }) => sentence).map(
    ([{ run, sentence, story, keepers }]) => ({
      file: story.file,
      line: sentence.line,
      message: `the words "${run}" are in the tales of ${keepers.join(' and ')} too; say it another way`,
    }),
  );
}

function runsIn(sentence: Sentence): string[] {
  const words = sentence.words.filter((word) => !isName(word)).map(withoutPunctuation);
  return words
    .slice(RUN_WORDS - 1)
    .map((_, start) => words.slice(start, start + RUN_WORDS).join(' '));
}

function isName({ term, text }: Word): boolean {
  return term !== undefined || /\bProphet\b/.test(text);
}

function withoutPunctuation({ text }: Word): string {
  return text.toLowerCase().replace(/^\P{L}+|\P{L}+$/gu, '');
}
