import type { AgeLayer, ChapterKind } from '@fanoos/catalog';
import type { Circumstances } from '@/domain/access/refusal';
import type { Library, LibraryStory } from '@/domain/catalog/library';
import type { Places } from '@/domain/listening/place';
import type { Day } from '@/lib/calendar';

/** All that one child's shelves are arranged from. */
export interface Viewpoint {
  /** Without what is hidden from them. */
  library: Library;
  layer: AgeLayer;
  circumstances: Circumstances;
  places: Places;
  favourites: string[];
  arrivals: string[];
  today: Day;
}

export const fullestKind = ({ chapters }: LibraryStory): ChapterKind =>
  chapters.full.length > 0 ? 'full' : 'micro';
