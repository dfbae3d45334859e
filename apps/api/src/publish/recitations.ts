import type { Recitation } from '@fanoos/catalog';
import type { BuiltLibrary } from '@fanoos/content';
import type { PathOf } from './catalog';

export const toRecitations = ({ recitations }: BuiltLibrary, pathOf: PathOf): Recitation[] =>
  recitations.map(({ basmalah, lines, ...passage }) => ({
    id: passage.id,
    title: passage.title,
    reference: passage.reference,
    source: passage.source,
    count: passage.count,
    ayat: basmalah ? lines.length : null,
    picturePath: pathOf(`recitations/${passage.id}`, passage.imageFile),
    meaning: passage.meaning,
    lines: basmalah ? [basmalah, ...lines] : lines,
    notice: passage.notice,
  }));
