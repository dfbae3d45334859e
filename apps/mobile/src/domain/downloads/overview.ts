import type { Chapter } from '@fanoos/catalog';
import { chaptersOf, type Library, type LibraryStory } from '@/domain/catalog/library';
import { firstThose } from '@/lib/first-those';
import { clamp, sum } from '@/lib/numbers';
import type { Received } from './fetcher';
import { pathsOf, weightOf } from './files';
import { holdOf, type Status, type Stock, statusOf } from './stock';

/** How far some files had got at the last review. */
export interface Tally {
  bytes: number;
  lackingBytes: number;
  lackingPaths: ReadonlySet<string>;
}

/** In whole percents, so that not every chunk causes a render. */
export function fractionOf({ bytes, lackingBytes, lackingPaths }: Tally, received: Received) {
  const since = sum(
    Object.entries(received).map(([path, got]) => (lackingPaths.has(path) ? got : 0)),
  );
  return clamp(Math.floor((100 * (bytes - lackingBytes + since)) / (bytes || 1)), 0, 100) / 100;
}

/** Where these chapters stand together. Those that nobody asked for are left out. */
export function standingOf(stock: Stock, all: Chapter[]) {
  const chapters = all.filter((chapter) => statusOf(stock, chapter));
  const pending = chapters.filter((chapter) => statusOf(stock, chapter) !== 'done');
  const statuses = pending.map((chapter) => statusOf(stock, chapter));
  const failure = pending
    .map(({ id }) => stock.failures.get(id))
    .find((own) => own && statuses.includes(own));
  const bytesOf = (some: Chapter[]) => sum(some.map(({ bytes }) => bytes));
  const status: Status = failure ?? statuses[0] ?? 'done';
  const tally: Tally = {
    bytes: bytesOf(chapters),
    lackingBytes: bytesOf(pending),
    lackingPaths: new Set(pending.map(({ audioPath }) => audioPath)),
  };
  return { chapters, pending, status, tally };
}

/** Null when no pack is under way. */
export function packUnderWay(stock: Stock) {
  const { pack } = stock.orders;
  if (!pack) return null;
  const needs = stock.needs.filter(({ reason }) => reason === 'pack' || reason === 'single');
  const tally: Tally = {
    bytes: pack.bytes,
    lackingBytes: weightOf(needs),
    lackingPaths: new Set(pathsOf(needs)),
  };
  const failures = needs.map(({ owner }) => stock.failures.get(owner));
  // While any of it still comes, a failure waits its turn. A full disk is worth knowing at once.
  const failure = failures.every(Boolean)
    ? failures[0]
    : failures.find((own) => own === 'no-space');
  const status: Exclude<Status, 'done'> = holdOf(stock, 'pack') ?? failure ?? 'coming';
  return { status, tally };
}

/** The stories with a chapter downloaded or asked for, by title. Offline, those that play lead. */
export function downloadedStories(stock: Stock, { stories }: Library): LibraryStory[] {
  const listed = stories
    .filter((story) => chaptersOf(story).some((chapter) => statusOf(stock, chapter)))
    .sort((a, b) => (a.title < b.title ? -1 : 1));
  return stock.isOnline ? listed : firstThose(listed, ({ id }) => stock.stories.has(id));
}
