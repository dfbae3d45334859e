import type { Problem } from '../content-error';
import { sentencesOf } from '../script';
import type { StorySource } from '../story';
import { groupsOf } from './lists';

export function checkTitles(stories: StorySource[]): Problem[] {
  return groupsOf(stories, ({ title }) => title.toLowerCase()).flatMap(([first, ...others]) =>
    others.map(({ file, lineOf }) => ({
      file,
      line: lineOf('title'),
      message: `${first.id} has this title already; give this story one of its own`,
    })),
  );
}

export function checkOpeningsAndEndings(stories: StorySource[]): Problem[] {
  return [...repeatsAt(0, 'opens', stories), ...repeatsAt(-1, 'closes', stories)];
}

function repeatsAt(position: number, verb: string, stories: StorySource[]): Problem[] {
  const uses = stories.flatMap((story) =>
    story.chapters
      .flatMap((chapter) => sentencesOf(chapter).at(position) ?? [])
      .map((sentence) => ({ story, sentence })),
  );
  return groupsOf(uses, ({ sentence }) => sentence.text).flatMap(([first, ...others]) =>
    others
      .filter(({ story }) => story !== first.story)
      .map(({ story, sentence }) => ({
        file: story.file,
        line: sentence.line,
        message: `a chapter of ${first.story.id} ${verb} with this same sentence; write another`,
      })),
  );
}
