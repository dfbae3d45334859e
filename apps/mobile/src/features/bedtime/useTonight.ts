import { useEffect } from 'react';
import { useApp, useNow, useStore } from '@/core/app-context';
import { nightOf } from '@/domain/family/bedtime';
import { planOf } from '@/domain/routine/plan';
import { choicesOn } from '@/domain/routine/tonight';
import { useRoutine, useSituation } from '@/features/listening/useNight';
import { useChild } from '@/features/profiles/useChild';

/** Tonight's routine, for a card that shows it. What a child has been shown holds for the night. */
export function useTonight() {
  const { bedtime } = useApp();
  const child = useChild();
  const night = useNow(nightOf);
  const { picks } = choicesOn(night, useStore(bedtime.tonight.stored(child.id)));
  const { steps } = useRoutine(child.id);
  const evening = { child, steps, picks, situation: useSituation(child.id) };
  const plan = planOf(evening);
  useEffect(() => bedtime.tonight.hold(child, plan, night), [bedtime, child, plan, night]);
  return { evening, plan };
}
