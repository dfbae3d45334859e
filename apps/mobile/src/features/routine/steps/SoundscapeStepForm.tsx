import { Section } from '@/components/Card';
import { type Option, Pills } from '@/components/Choices';
import {
  ALL_NIGHT_MINUTES,
  mayLastAllNight,
  minutesOf,
  SOUNDSCAPE_MINUTES,
  type SoundscapeStep,
  soundscapeOf,
} from '@/domain/routine/steps/soundscape';
import { range } from '@/lib/numbers';
import { isolated } from '@/lib/wording';
import { PickList, PickRow } from './PickRow';
import { choosing, type Placed, type StepFormProps, type StepLook } from './step-form';

type Length = Option<SoundscapeStep['minutes']>;

const lengths = range(SOUNDSCAPE_MINUTES.min, SOUNDSCAPE_MINUTES.max, 5).map(
  (value): Length => ({ value, label: `${value} min` }),
);
const allNight: Length = { value: 'all-night', label: 'All night' };

export function soundscapeLook({ step, situation, ...standing }: Placed<SoundscapeStep>): StepLook {
  const soundscape = soundscapeOf(step, situation);
  const minutes = minutesOf(step, standing);
  return {
    title: soundscape?.name ?? 'A soundscape',
    detail: minutes === ALL_NIGHT_MINUTES ? allNight.label : `${minutes} min, then fades`,
    picturePath: soundscape?.picturePath,
  };
}

export function SoundscapeStepForm(props: StepFormProps<SoundscapeStep>) {
  const { step, situation, child, onChange } = props;
  const offersAllNight = mayLastAllNight(props);
  return (
    <>
      <Section
        title="Fades after"
        note={
          offersAllNight
            ? 'All night is ten hours at most.'
            : 'All night is for the last step of a child with no daily limit.'
        }
      >
        <Pills
          label="Fades after"
          options={offersAllNight ? [...lengths, allNight] : lengths}
          value={offersAllNight ? step.minutes : minutesOf(step, props)}
          onChange={(minutes) => onChange({ ...step, minutes })}
        />
      </Section>
      <PickList title="Which soundscape">
        <PickRow
          icon="happy-outline"
          title="Their own"
          detail={`The one that ${isolated(child.name)} last chose`}
          {...choosing(props, { id: null })}
        />
        {situation.library.soundscapes.map(({ id, name, picturePath, isFree }) => (
          <PickRow
            key={id}
            title={name}
            picturePath={picturePath}
            isFree={isFree}
            {...choosing(props, { id })}
          />
        ))}
      </PickList>
    </>
  );
}
