import type { Profile } from '@/domain/family/profile';
import type { Step } from '@/domain/playlist/playlist';
import { counted, dotted, isolated } from '@/lib/wording';
import { isAllNight, minutesIn, type Plan, stepsOf } from './plan';

const MOST_NAMED = 3;

export const STORY_NEEDS_INTERNET = 'The story needs internet';

function inTurn(phrases: string[]): string {
  const text = phrases.join(', ').replace(/, (?=[^,]*$)/, ', then ');
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "A du’a, a story, then rain · 22 min", or nothing when nothing can play. */
export function describePlan(plan: Plan): string {
  const phrases = plan.filter(({ steps }) => steps.length > 0).map(({ phrase }) => phrase);
  if (phrases.length === 0) return '';
  return dotted(
    phrases.length > MOST_NAMED ? counted(phrases.length, 'step') : inTurn(phrases),
    stepsOf(plan).some(isAllNight) ? 'all\u00a0night' : `${minutesIn(plan)}\u00a0min`,
  );
}

/** "A quiet du’a, then rain" */
export const describeBackToSleep = (steps: Step[]) =>
  inTurn(
    steps.map(({ track }) => (track.type === 'dua' ? 'a quiet du’a' : track.title.toLowerCase())),
  );

/** "About 24 of Amina’s 30 minutes a day." */
export function lengthAgainstLimit(plan: Plan, { name, dailyLimitMin }: Profile) {
  const minutes = minutesIn(plan);
  const about = `About ${counted(minutes, 'minute')}`;
  if (dailyLimitMin === null) {
    const parts = [minutes > 0 && about, stepsOf(plan).some(isAllNight) && 'sound all night'];
    const length = inTurn(parts.filter((part) => part !== false)) || 'Nothing here can play';
    return { isOver: false, text: `${length}. ${isolated(name)} has no daily limit.` };
  }
  const limit = `${isolated(name)}’s ${dailyLimitMin} minutes a day`;
  const isOver = minutes > dailyLimitMin;
  const text = isOver
    ? `${about}: more than ${limit}, so the limit will end it early.`
    : `About ${minutes} of ${limit}.`;
  return { isOver, text };
}
