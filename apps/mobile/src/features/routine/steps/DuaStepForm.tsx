import { Section } from '@/components/Card';
import { Segmented } from '@/components/Choices';
import type { DuaStep } from '@/domain/routine/steps/dua';
import { useDuas } from '@/features/duas/useDuas';
import { PickList, PickRow } from './PickRow';
import { choosing, type Placed, type StepFormProps, type StepLook } from './step-form';

const modeNames = { listen: 'Listen', practice: 'Say it with me' };
const modeOptions = (['listen', 'practice'] as const).map((value) => ({
  value,
  label: modeNames[value],
}));
const modeNotes = {
  listen: 'It is said once through.',
  practice: 'Each phrase is followed by room to say it back.',
};

export function duaLook({ step, situation }: Placed<DuaStep>): StepLook {
  const dua = situation.library.duas.find(({ id }) => id === step.id);
  return {
    title: dua?.title ?? (step.id === null ? 'A du’a to learn' : 'A du’a'),
    detail: modeNames[step.mode],
    picturePath: dua?.picturePath,
  };
}

export function DuaStepForm(props: StepFormProps<DuaStep>) {
  const { step, onChange } = props;
  const duas = useDuas();
  return (
    <>
      <Section title="How" note={modeNotes[step.mode]}>
        <Segmented
          label="How"
          options={modeOptions}
          value={step.mode}
          onChange={(mode) => onChange({ ...step, mode })}
        />
      </Section>
      <PickList title="Which du’a">
        <PickRow
          icon="star-outline"
          title="The one being learned"
          detail="Each night, until it is marked learned"
          {...choosing(props, { id: null })}
        />
        {duas.map(({ id, title, when, picturePath, isFree }) => (
          <PickRow
            key={id}
            title={title}
            detail={when}
            picturePath={picturePath}
            isFree={isFree}
            {...choosing(props, { id })}
          />
        ))}
      </PickList>
    </>
  );
}
