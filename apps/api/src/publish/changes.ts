import type { Catalog } from '../db/schema';

type Item = { id: string } & Record<string, unknown>;

/** What an editor calls a field, where the manifest has another name for it. */
const FIELD_NAMES: Record<string, string> = {
  addedOn: 'added',
  ageLayer: 'layer',
  audioPath: 'audio',
  bytes: 'audio',
  chapterIds: 'chapters',
  coverPath: 'cover',
  duaId: 'dua',
  durationSec: 'audio',
  figureArabic: 'figure',
  isFree: 'free',
  isSeries: 'series',
  loopPath: 'audio',
  otherNames: 'aliases',
  paragraphs: 'read-along',
  picturePath: 'picture',
  practice: 'audio',
  storyIds: 'stories',
  taleId: 'tale',
  tint: 'cover',
  transcriptPath: 'read-along',
};

/** What differs between two catalogs, in an editor's words and a line for each item. */
export function describeChanges(before: Catalog, after: Catalog): string[] {
  const stillListed = (items: Item[]) => items.filter(({ id }) => !after.withdrawn.includes(id));
  const newlyWithdrawn = after.withdrawn.filter((id) => !before.withdrawn.includes(id));
  return [
    ...shelfChanges('story', stillListed(before.stories), after.stories, (id) =>
      chapterChanges(id, before, after),
    ),
    ...shelfChanges('du’a', stillListed(before.duas), after.duas),
    ...shelfChanges('passage', before.recitations, after.recitations),
    ...shelfChanges('soundscape', before.soundscapes, after.soundscapes),
    ...shelfChanges('collection', before.collections, after.collections),
    ...newlyWithdrawn.map((id) => `Withdrawn: ${id}`),
  ];
}

function shelfChanges(
  kind: string,
  before: Item[],
  after: Item[],
  changesWithin: (id: string) => string[] = () => [],
): string[] {
  const [old, current] = [byId(before), byId(after)];
  const lines = after.flatMap((item) => {
    const earlier = old.get(item.id);
    if (!earlier) return `New ${kind}: ${item.id}`;
    const changes = [...changedFields(earlier, item), ...changesWithin(item.id)];
    return changes.length > 0 ? `Changed ${kind}: ${item.id} (${changes.join(', ')})` : [];
  });
  for (const { id } of before) if (!current.has(id)) lines.push(`Removed ${kind}: ${id}`);

  const orderOf = (items: Item[]) =>
    items.flatMap(({ id }) => (old.has(id) && current.has(id) ? id : [])).join();
  return orderOf(before) === orderOf(after) ? lines : [...lines, `Changed ${kind} order`];
}

function chapterChanges(storyId: string, before: Catalog, after: Catalog): string[] {
  const chaptersIn = ({ chapters }: Catalog) => chapters.filter((each) => each.storyId === storyId);
  const old = byId(chaptersIn(before));
  return chaptersIn(after).flatMap((chapter) => {
    const name = chapter.kind === 'micro' ? 'micro' : `chapter ${chapter.order}`;
    return changedFields(old.get(chapter.id) ?? chapter, chapter).map(
      (field) => `${name} ${field}`,
    );
  });
}

function changedFields(before: Item, after: Item): string[] {
  const changed = Object.keys({ ...before, ...after }).filter(
    (field) => JSON.stringify(before[field]) !== JSON.stringify(after[field]),
  );
  return [...new Set(changed.map((field) => FIELD_NAMES[field] ?? field))];
}

function byId(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}
