import { useState } from 'react';
import { Section } from '@/components/Card';
import { Segmented } from '@/components/Choices';
import { Field } from '@/components/Field';

export const USUAL_SPEAKERS = ['Mama', 'Baba'] as const;

const options = [
  ...USUAL_SPEAKERS.map((name) => ({ value: name, label: name })),
  { value: '', label: 'Other' },
];

interface SpeakerChoiceProps {
  value: string;
  error?: string;
  onChange: (speaker: string) => void;
}

export function SpeakerChoice({ value, error, onChange }: SpeakerChoiceProps) {
  // Held apart from the name, which passes through "Mama" on its way to "Mama Huda".
  const [isTyped, setTyped] = useState(!USUAL_SPEAKERS.some((name) => name === value));
  return (
    <>
      <Section title="Who is speaking?">
        <Segmented
          label="Who is speaking?"
          options={options}
          value={isTyped ? '' : value}
          onChange={(name) => {
            if (name === '' && isTyped) return;
            setTyped(name === '');
            onChange(name);
          }}
        />
      </Section>
      {isTyped && (
        <Field
          label="Their name"
          autoFocus={value === ''}
          value={value}
          error={error}
          onChangeText={onChange}
        />
      )}
    </>
  );
}
