import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { typeStyles } from '@/theme/fonts';
import { usePalette } from '@/theme/palettes';
import { radius, space } from '@/theme/scale';
import { Section } from './Card';
import { Type } from './Type';

interface FieldProps extends TextInputProps {
  label: string;
  error?: string;
  ref?: Ref<TextInput>;
}

/** Typing in the app is names and numbers, which nothing should correct or remember. */
export function useInputDefaults(): TextInputProps {
  const palette = usePalette();
  return {
    autoCorrect: false,
    autoComplete: 'off',
    keyboardAppearance: palette.isDark ? 'dark' : 'light',
    placeholderTextColor: palette.quiet,
    selectionColor: palette.action,
  };
}

export function Field({ label, error, ...input }: FieldProps) {
  const palette = usePalette();
  return (
    <Section title={label}>
      <TextInput
        aria-label={label}
        aria-invalid={!!error}
        {...useInputDefaults()}
        {...input}
        style={[
          styles.input,
          {
            color: palette.text,
            backgroundColor: palette.card,
            borderColor: error ? palette.danger : palette.line,
          },
        ]}
      />
      {error && (
        <Type role="alert" variant="caption" tone="danger">
          {error}
        </Type>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 56,
    borderWidth: 1,
    borderRadius: radius.card,
    paddingHorizontal: space.lg,
    fontFamily: typeStyles.lead.fontFamily,
    fontSize: typeStyles.lead.fontSize,
  },
});
