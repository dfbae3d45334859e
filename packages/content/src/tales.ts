import type { Problem } from './content-error';
import type { StorySource } from './story';

/** A tale goes by the id of its first telling. */
export function taleOf({ id, tale }: StorySource): string {
  return tale ?? id;
}

/** Later tellings name the first. This gives the first their `tale` too, and notes a wrong name. */
export function joinTellings(stories: StorySource[], problems: Problem[]): StorySource[] {
  const tales = new Map(stories.map((story) => [story.id, taleOf(story)]));
  for (const { tale, file, lineOf } of stories) {
    const first = tale && tales.get(tale);
    if (!first || first === tale) continue;
    const message = `tale must name the first telling, and "${tale}" retells "${first}"`;
    problems.push({ file, line: lineOf('tale'), message });
  }
  const retold = new Set(stories.map(({ tale }) => tale));
  return stories.map((story) => (retold.has(story.id) ? { ...story, tale: taleOf(story) } : story));
}
