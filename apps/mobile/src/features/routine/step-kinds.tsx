import type { IconName } from '@/components/Icon';
import type { RoutineStep } from '@/domain/routine/routine';
import { duaStep } from '@/domain/routine/steps/dua';
import { soundscapeStep } from '@/domain/routine/steps/soundscape';
import { storyStep } from '@/domain/routine/steps/story';
import { DuaStepForm, duaLook } from './steps/DuaStepForm';
import { SoundscapeStepForm, soundscapeLook } from './steps/SoundscapeStepForm';
import { StoryStepForm, storyLook } from './steps/StoryStepForm';
import type { Placed, StepFormProps, StepLook } from './steps/step-form';

interface StepKind {
  name: string;
  icon: IconName;
  /** What a new step of this kind starts as. */
  blank: RoutineStep;
}

/** This file is all that the editor knows of the kinds of step. */
export const stepKinds: Record<RoutineStep['type'], StepKind> = {
  dua: { name: 'A du’a', icon: 'sparkles-outline', blank: duaStep() },
  story: { name: 'A story', icon: 'book-outline', blank: storyStep('full') },
  soundscape: { name: 'A soundscape', icon: 'rainy-outline', blank: soundscapeStep(15) },
};

export function lookOf({ step, ...place }: Placed<RoutineStep>): StepLook {
  switch (step.type) {
    case 'dua':
      return duaLook({ step, ...place });
    case 'story':
      return storyLook({ step, ...place });
    case 'soundscape':
      return soundscapeLook({ step, ...place });
  }
}

export function StepForm({ step, ...form }: StepFormProps<RoutineStep>) {
  switch (step.type) {
    case 'dua':
      return <DuaStepForm step={step} {...form} />;
    case 'story':
      return <StoryStepForm step={step} {...form} />;
    case 'soundscape':
      return <SoundscapeStepForm step={step} {...form} />;
  }
}
