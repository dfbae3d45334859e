import type { DuaOccasion } from '@fanoos/catalog';
import * as z from 'zod/mini';
import { shallow } from 'zustand/vanilla/shallow';
import type { Library } from '@/domain/catalog/library';
import { defineRecord } from '@/storage/record-kind';
import { duaPart, duaStep, duaStepSchema } from './steps/dua';
import type { Part, Setting } from './steps/part';
import { soundscapePart, soundscapeStep, soundscapeStepSchema } from './steps/soundscape';
import { storyPart, storyStep, storyStepSchema } from './steps/story';

export const MAX_STEPS = 12;

const stepSchema = z.discriminatedUnion('type', [
  duaStepSchema,
  storyStepSchema,
  soundscapeStepSchema,
]);

export type RoutineStep = z.infer<typeof stepSchema>;

export function partOf(step: RoutineStep, setting: Setting): Part {
  switch (step.type) {
    case 'dua':
      return duaPart(step, setting);
    case 'story':
      return storyPart(step, setting);
    case 'soundscape':
      return soundscapePart(step, setting);
  }
}

export const routineRecord = defineRecord({
  key: 'routine',
  owner: 'child',
  schema: z.object({
    steps: z.array(stepSchema).check(z.minLength(1), z.maxLength(MAX_STEPS)),
    hasLightsOut: z.boolean(),
  }),
});

export type Routine = z.infer<typeof routineRecord.schema>;

export const defaultRoutine: Routine = {
  steps: [duaStep(), storyStep('micro'), soundscapeStep(30)],
  hasLightsOut: true,
};

export const areSameSteps = (these: RoutineStep[], those: RoutineStep[]) =>
  these.length === those.length && these.every((step, at) => shallow(step, those[at]));

/** A voice that came after the closing soundscape would wake the child. */
export const placeForNew = ({ type }: RoutineStep, steps: RoutineStep[]) =>
  steps.length - (type !== 'soundscape' && steps.at(-1)?.type === 'soundscape' ? 1 : 0);

/** Routines to start from. They use only what is free. */
export function starters({ duas }: Library): { name: string; steps: RoutineStep[] }[] {
  const firstDuaFor = (wanted: DuaOccasion) =>
    duas
      .filter(({ occasion, isFree }) => occasion === wanted && isFree)
      .slice(0, 1)
      .map(({ id }) => duaStep('listen', id));
  return [
    { name: 'Short', steps: [duaStep(), storyStep('micro'), soundscapeStep(5)] },
    { name: 'Story time', steps: [duaStep(), storyStep('full'), soundscapeStep(15)] },
    {
      name: 'With du’as',
      steps: [
        duaStep('practice'),
        storyStep('micro'),
        ...firstDuaFor('evening'),
        ...firstDuaFor('sleep'),
        soundscapeStep(15),
      ],
    },
  ];
}
