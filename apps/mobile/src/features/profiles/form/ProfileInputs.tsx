import { type Control, useController } from 'react-hook-form';
import { RowCard, Section } from '@/components/Card';
import { Pills, Segmented } from '@/components/Choices';
import { Field } from '@/components/Field';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Wheel } from '@/components/Wheel';
import { useApp } from '@/core/app-context';
import { layerOf } from '@/domain/family/profile';
import { AvatarChoice } from './AvatarChoice';
import { ageOptions, bedtimeOptions, layerNotes, layerOptions, limitOptions } from './options';
import type { FormValues } from './values';

function useChoice<Name extends keyof FormValues>(control: Control<FormValues>, name: Name) {
  const { value, onChange } = useController({ control, name }).field;
  return { value, onChange };
}

export function ProfileInputs({ control }: { control: Control<FormValues> }) {
  const { field: name, fieldState } = useController({ control, name: 'name' });
  const avatar = useChoice(control, 'avatar');
  const age = useChoice(control, 'age');
  const layer = useChoice(control, 'layer');
  const bedtime = useChoice(control, 'bedtime');
  const limit = useChoice(control, 'dailyLimitMin');
  const pinToSwitch = useChoice(control, 'pinToSwitch');
  const { locale } = useApp();
  return (
    <>
      <Field
        ref={name.ref}
        label="Name"
        placeholder="First name or nickname"
        autoCapitalize="words"
        returnKeyType="done"
        value={name.value}
        onChangeText={name.onChange}
        error={fieldState.error?.message}
      />
      <Section title="Avatar">
        <AvatarChoice {...avatar} />
      </Section>
      <Section title="Age">
        <Pills label="Age" options={ageOptions} {...age} />
      </Section>
      <Section title="Stories" note={layerNotes[layerOf({ age: age.value, layer: layer.value })]}>
        <Segmented label="Stories" options={layerOptions} {...layer} />
      </Section>
      <Section title="Bedtime" note="From then on, Home leads with their bedtime routine.">
        <Wheel
          label="Bedtime"
          lessLabel="Earlier"
          moreLabel="Later"
          options={bedtimeOptions(locale.uses24Hours())}
          {...bedtime}
        />
      </Section>
      <Section title="Daily limit" note="Stories, soundscapes and du’as all count.">
        <Wheel
          label="Daily limit"
          lessLabel="Less time"
          moreLabel="More time"
          options={limitOptions}
          {...limit}
        />
      </Section>
      {pinToSwitch.value !== undefined && (
        <RowCard>
          <Row
            role="checkbox"
            aria-checked={pinToSwitch.value}
            title="Ask for the PIN to switch child"
            detail="For all children, so that nobody borrows another’s time"
            mark={
              <Icon
                name={pinToSwitch.value ? 'checkbox' : 'square-outline'}
                size={28}
                tone="action"
              />
            }
            onPress={() => pinToSwitch.onChange(!pinToSwitch.value)}
          />
        </RowCard>
      )}
    </>
  );
}
