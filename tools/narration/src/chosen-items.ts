import {
  failOn,
  type Listing,
  listItems,
  type Problem,
  readDua,
  readEach,
  readGlossary,
  readStory,
} from '@fanoos/content';
import type { Studio } from './studio';

/** The stories and du'as named. With no id: all but the withdrawn, and drafts that can't be read. */
export function chosenItems(ids: string[], { contentDir, progress }: Studio) {
  const { stories, duas } = listItems(contentDir);
  const unknown = ids.find((id) => ![...stories, ...duas].some((item) => item.id === id));
  if (unknown) throw new Error(`"${unknown}" is not a folder in content/stories or content/duas`);

  const faults: Problem[] = [];
  const draftFaults: Problem[] = [];
  const readChosen = <Item>(listings: Listing[], read: (folder: string) => Item) =>
    listings
      .filter(({ id, standing }) => (ids.length ? ids.includes(id) : standing !== 'withdrawn'))
      .flatMap(({ folder, standing }) =>
        readEach([folder], standing === 'draft' && !ids.length ? draftFaults : faults, read),
      );

  const glossary = readGlossary(contentDir);
  const items = {
    stories: readChosen(stories, (folder) => readStory(folder, glossary)),
    duas: readChosen(duas, readDua),
  };
  for (const fault of draftFaults) progress.warn(fault);
  failOn(faults);
  return items;
}
