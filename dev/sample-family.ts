import { eraseEverything } from '@/core/erase';
import { type App, openApp } from '@/core/open-app';
import { layerOf, type Profile, type ProfileFields } from '@/domain/family/profile';
import { dayOf } from '@/lib/calendar';
import { DAY, SECOND } from '@/lib/numbers';
import type { Services } from '@/services/services';

export const SAMPLE_PIN = '1234';

export const amina: ProfileFields = {
  name: 'Amina',
  avatar: 'cat',
  age: 5,
  layer: null,
  bedtime: '19:30',
  dailyLimitMin: null,
};

export interface Family {
  /** Each is Amina, but for the fields given. The first is listening. */
  children: Partial<ProfileFields>[];
  hasHistory?: boolean;
}

export const sampleFamily: Family = {
  children: [{ dailyLimitMin: 30 }, { name: 'Yusuf', avatar: 'whale', age: 9, bedtime: '20:30' }],
  hasHistory: true,
};

/** Minutes listened today, yesterday and so on back. */
const EVENINGS = [15, 22, 9, 26, 18, 0, 12, 28, 20, 0, 16, 24];
const SECONDS_A_MINUTE = [
  ['chapter', 26],
  ['dua', 6],
  ['soundscape', 28],
] as const;

async function addHistory(app: App, child: Profile, now: number) {
  const { stories, duas } = app.library.getState();
  const [finished, begun] = stories.filter((s) => s.isFree && s.ageLayer === layerOf(child));
  for (const { id } of finished?.chapters.full ?? []) app.progress.save(child.id, id, 0, true);
  const [first, second] = begun?.chapters.full ?? [];
  if (!first || !second) return;
  app.progress.save(child.id, first.id, 0, true);
  app.progress.save(child.id, second.id, Math.round(second.durationSec * 0.42 * SECOND), false);
  for (const { id } of duas.slice(0, 1)) app.learning.mark(child.id, id, true);
  const sessions = EVENINGS.flatMap((minutes, daysAgo) =>
    SECONDS_A_MINUTE.map(([itemType, seconds]) => ({
      id: `sample-${daysAgo}-${itemType}`,
      itemId: first.id,
      itemType,
      startedAt: now - daysAgo * DAY,
      day: dayOf(now - daysAgo * DAY),
      seconds: minutes * seconds,
    })),
  );
  await app.history.book(child.id, sessions);
}

/** Replaces all data with this family's, through the app's own stores. */
export async function seedFamily(services: Services, { children, hasHistory }: Family) {
  await eraseEverything(services);
  const app = await openApp(services);
  await Promise.all([app.gate.setPin(SAMPLE_PIN), app.catalog.refresh()]);
  for (const child of children) await app.profiles.add({ ...amina, ...child });
  const profiles = app.profiles.all.getState();
  app.profiles.choose(profiles[0]?.id ?? null);
  if (hasHistory) for (const child of profiles) await addHistory(app, child, services.clock.now());
  await app.close();
}
