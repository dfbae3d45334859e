import { shallow } from 'zustand/vanilla/shallow';
import type { Profile } from '@/domain/family/profile';
import type { Situation } from '@/domain/routine/situation';

/** A step, and where it stands. */
export interface Placed<Step> {
  step: Step;
  child: Profile;
  situation: Situation;
  isLast: boolean;
}

export interface StepFormProps<Step> extends Placed<Step> {
  onChange: (step: Step) => void;
}

/** How a step reads in the editor's list. */
export interface StepLook {
  title: string;
  detail: string;
  /** Left out, it is the picture of whatever the step would play. */
  picturePath?: string;
}

/** What makes a row stand for the step with these choices. */
export const choosing = <Step extends object>(
  { step, onChange }: StepFormProps<Step>,
  choices: Partial<Step>,
) => ({
  isChosen: shallow(step, { ...step, ...choices }),
  onPress: () => onChange({ ...step, ...choices }),
});
