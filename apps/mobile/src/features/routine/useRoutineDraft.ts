import { useRoute } from 'expo-router';
import { useState } from 'react';
import {
  areSameSteps,
  placeForNew,
  type Routine,
  type RoutineStep,
} from '@/domain/routine/routine';

/** The key follows a step as it moves, and so does the focus. */
interface Line {
  key: number;
  step: RoutineStep;
}

interface Draft {
  lines: Line[];
  hasLightsOut: boolean;
}

const linesOf = (steps: RoutineStep[]) => steps.map((step, key): Line => ({ key, step }));

const inserted = (lines: Line[], index: number, line: Line) => [
  ...lines.slice(0, index),
  line,
  ...lines.slice(index),
];

/** The gate unmounts the editor when it shuts. A draft waits for as long as its route does. */
const drafts = new WeakMap<object, Draft>();

export function useRoutineDraft(saved: Routine) {
  const route = useRoute();
  const [draft, setDraft] = useState<Draft>(
    () => drafts.get(route) ?? { lines: linesOf(saved.steps), hasLightsOut: saved.hasLightsOut },
  );
  const { lines, hasLightsOut } = draft;
  const steps = lines.map(({ step }) => step);
  const without = (line: Line) => lines.filter((other) => other !== line);

  function change(changes: Partial<Draft>) {
    const next = { ...draft, ...changes };
    drafts.set(route, next);
    setDraft(next);
  }

  return {
    lines,
    routine: { steps, hasLightsOut },
    hasChanges: hasLightsOut !== saved.hasLightsOut || !areSameSteps(steps, saved.steps),
    toggleLightsOut: () => change({ hasLightsOut: !hasLightsOut }),
    startFrom: (starter: RoutineStep[]) => change({ lines: linesOf(starter) }),
    remove: (line: Line) => change({ lines: without(line) }),
    moveTo: (line: Line, index: number) => change({ lines: inserted(without(line), index, line) }),
    edit: (line: Line, step: RoutineStep) =>
      change({ lines: lines.map((other) => (other === line ? { ...line, step } : other)) }),

    /** Returns the new line's key. */
    add(step: RoutineStep) {
      const key = Math.max(...lines.map((line) => line.key)) + 1;
      change({ lines: inserted(lines, placeForNew(step, steps), { key, step }) });
      return key;
    },
  };
}

export type RoutineDraft = ReturnType<typeof useRoutineDraft>;
