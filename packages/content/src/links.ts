import type { BuiltLibrary } from './built';

/** A draft or a withdrawn item leaves whatever names it, and a collection left empty goes too. */
export function withoutDeadLinks(library: BuiltLibrary): BuiltLibrary {
  const storyIds = new Set(library.stories.map(({ id }) => id));
  const stories = library.stories.map((story) => {
    const hasDua = library.duas.some(({ id }) => id === story.dua);
    const isRetold = library.stories.some((other) => other !== story && other.tale === story.tale);
    return { ...story, dua: hasDua ? story.dua : null, tale: isRetold ? story.tale : null };
  });
  const collections = library.collections
    .map((each) => ({ ...each, stories: each.stories.filter((id) => storyIds.has(id)) }))
    .filter((each) => each.stories.length > 0);
  return { ...library, stories, collections };
}
