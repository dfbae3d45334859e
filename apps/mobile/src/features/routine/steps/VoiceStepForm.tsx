import { Section } from '@/components/Card';
import { Segmented } from '@/components/Choices';
import { Type } from '@/components/Type';
import { goodnightLook } from '@/domain/playlist/track';
import { type VoiceStep, voiceStep } from '@/domain/routine/steps/voice';
import { dotted, isolated } from '@/lib/wording';
import { PickList, PickRow } from './PickRow';
import type { Placed, StepFormProps, StepLook } from './step-form';

const whose = (...speakers: (string | undefined)[]) =>
  dotted(...speakers.map((speaker) => speaker && isolated(speaker))) || 'Not recorded';

/** All that the step could be, recorded or not. */
function choicesFor({ step, child, situation: { library } }: Placed<VoiceStep>) {
  return [
    {
      ...goodnightLook(child.name),
      step: voiceStep('goodnight'),
      detail: whose(library.goodnights.get(child.id)?.speaker),
    },
    ...library.recitations.map(({ id, title, picturePath, count, familyVoice }) => ({
      title,
      picturePath,
      step: voiceStep('recitation', id, count ?? 1),
      detail: whose(familyVoice?.speaker),
    })),
    ...library.ownStories.map(({ id, title, coverPath, speakers = [] }) => ({
      title,
      picturePath: coverPath,
      step: voiceStep('story', id),
      detail: whose(...speakers),
    })),
  ].map((it) => ({ ...it, isChosen: it.step.of === step.of && it.step.id === step.id }));
}

export function voiceLook(placed: Placed<VoiceStep>): StepLook {
  const chosen = choicesFor(placed).find(({ isChosen }) => isChosen);
  const { times } = placed.step;
  return {
    title: chosen?.title ?? 'A family voice',
    detail: dotted(chosen?.detail, times > 1 && `${times} times`),
    picturePath: chosen?.picturePath,
    ifGone: 'Not recorded',
  };
}

export function VoiceStepForm(props: StepFormProps<VoiceStep>) {
  const { step, onChange } = props;
  return (
    <>
      <Type variant="caption" tone="quiet">
        Record these in Family voices. Until then, the step is left out.
      </Type>
      <PickList title="Which one">
        {choicesFor(props).map(({ step: choice, ...row }) => (
          <PickRow key={`${choice.of}/${choice.id}`} {...row} onPress={() => onChange(choice)} />
        ))}
      </PickList>
      {step.of === 'recitation' && (
        <Section title="How often">
          <Segmented
            label="How often"
            options={[
              { value: 1, label: 'Once' },
              { value: 3, label: '3 times' },
            ]}
            value={step.times}
            onChange={(times) => onChange({ ...step, times })}
          />
        </Section>
      )}
    </>
  );
}
