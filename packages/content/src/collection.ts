import type { z } from 'zod';
import {
  countingNumber,
  displayText,
  folderIn,
  keysOf,
  listOf,
  orNull,
  trueOrFalse,
} from './fields';
import { readText } from './files';
import { type ItemFolder, itemFolder } from './item-folder';
import { parseYamlRecord } from './yaml-record';

export type CollectionSource = ItemFolder & z.output<ReturnType<typeof collectionSchema>>;

export function readCollection(folder: string, storyIds: string[]): CollectionSource {
  const item = itemFolder(folder, 'collection.yaml');
  const details = parseYamlRecord(collectionSchema(storyIds), readText(item.file), item.file);
  return { ...item, ...details };
}

function collectionSchema(storyIds: string[]) {
  return keysOf({
    title: displayText,
    order: countingNumber,
    summary: displayText,
    series: orNull(trueOrFalse),
    stories: listOf(folderIn('stories', storyIds)).superRefine((ids, context) => {
      for (const [index, id] of ids.entries()) {
        if (ids.indexOf(id) === index) continue;
        context.addIssue({ code: 'custom', path: [index], message: `lists "${id}" twice` });
      }
    }),
  });
}
