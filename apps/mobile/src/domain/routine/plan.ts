import type { LibraryStory } from '@/domain/catalog/library';
import { endOfNight } from '@/domain/family/bedtime';
import type { Profile } from '@/domain/family/profile';
import { allottedMs, lengthMs, type Playlist, type Step } from '@/domain/playlist/playlist';
import { MINUTE, sum } from '@/lib/numbers';
import { partOf, type RoutineStep } from './routine';
import { asIfOnline, type Situation } from './situation';
import type { Part, Setting } from './steps/part';
import { ALL_NIGHT_MINUTES } from './steps/soundscape';
import { storiesToSwapFor } from './steps/story';

/** Item ids, by the place of their step in the routine. */
export type Picks = Readonly<Record<string, string>>;

export interface Evening {
  steps: RoutineStep[];
  child: Profile;
  situation: Situation;
  picks: Picks;
}

/** A part for each of the routine's steps. */
export type Plan = Part[];

function settingOf({ steps, child, situation, picks }: Evening, slot: number): Setting {
  const taken = steps.flatMap((other, at) =>
    at !== slot && other.type === steps[slot]?.type ? (picks[at] ?? other.id ?? []) : [],
  );
  return { ...situation, child, taken, held: picks[slot], isLast: slot === steps.length - 1 };
}

export function planOf(evening: Evening): Plan {
  const picks = { ...evening.picks };
  return evening.steps.map((step, slot) => {
    const part = partOf(step, settingOf({ ...evening, picks }, slot));
    if (part.pick) picks[slot] = part.pick;
    const steps = part.steps.map((own): Step => ({ ...own, ifRefused: 'skip', part: slot }));
    return { ...part, steps };
  });
}

/** An ordinary night's plan, for a parent. */
export const previewOf = (steps: RoutineStep[], child: Profile, situation: Situation) =>
  planOf({ steps, child, situation: asIfOnline(situation), picks: {} });

export const picksOf = (plan: Plan): Picks =>
  Object.fromEntries(plan.flatMap(({ pick }, slot) => (pick ? [[slot, pick]] : [])));

export const stepsOf = (plan: Plan) => plan.flatMap(({ steps }) => steps);

/** The first step of each part, which stands for it on screen. */
export const partStarts = (steps: Step[]) =>
  steps.filter(({ part }, at) => part !== undefined && part !== steps[at - 1]?.part);

/** The step that stands for the whole routine: its first story, if it has one. */
export const leadOf = (plan: Plan): Step | undefined =>
  stepsOf(plan).find(({ track }) => track.type === 'chapter') ?? stepsOf(plan)[0];

/** For a plan in which nothing can play. */
export const whyEmpty = (plan: Plan) =>
  plan.some(({ obstacle }) => obstacle === 'premium') ? 'premium' : 'offline';

export const isAllNight = (step: Step) => allottedMs(step) === ALL_NIGHT_MINUTES * MINUTE;

/** Without a soundscape that lasts all night. */
export function minutesIn(plan: Plan): number {
  const timed = stepsOf(plan).filter((step) => !isAllNight(step));
  const ms = sum(timed.map(lengthMs)) - sum(plan.map(({ heardMs = 0 }) => heardMs));
  return Math.ceil(ms / MINUTE);
}

export interface Swap {
  slot: number;
  story: LibraryStory;
  others: LibraryStory[];
}

/** Each of tonight's stories that another could stand in for. */
export const swapsOf = (evening: Evening, plan: Plan): Swap[] =>
  evening.steps.flatMap((step, slot) => {
    const track = plan[slot]?.steps[0]?.track;
    if (step.type !== 'story' || track?.type !== 'chapter') return [];
    const others = storiesToSwapFor(step, settingOf({ ...evening, picks: picksOf(plan) }, slot));
    return others.length > 0 ? { slot, story: track.story, others } : [];
  });

/** It needs no timer, is over by morning, and a Play after its end brings back only its soundscape. */
export const nightPlaylist = (
  origin: Playlist['origin'],
  steps: Step[],
  now: number,
): Playlist => ({
  origin,
  steps,
  timer: 'off',
  expiresAt: endOfNight(now),
  replayFrom: steps.at(-1)?.track.type === 'soundscape' ? steps.length - 1 : undefined,
});

export const isForSleep = (playlist: Playlist | null) =>
  playlist?.origin === 'routine' || playlist?.origin === 'back-to-sleep';
