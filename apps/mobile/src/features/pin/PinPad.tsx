import { selectionAsync } from 'expo-haptics';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RoundButton } from '@/components/RoundButton';
import { Screen } from '@/components/Screen';
import { TopBar, type TopBarProps } from '@/components/TopBar';
import { Type } from '@/components/Type';
import { PIN_LENGTH } from '@/domain/pin/pin-vault';
import { clamp, range } from '@/lib/numbers';
import { usePalette } from '@/theme/palettes';
import { layout, radius, space } from '@/theme/scale';
import { HardwareKeys } from './HardwareKeys';

const DIGITS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '0'];

interface PinPadProps extends Pick<TopBarProps, 'leading' | 'overline'> {
  title: string;
  hint: string;
  /** Stands in the hint's place. */
  problem?: string;
  disabled?: boolean;
  onEntered: (pin: string) => Promise<void> | void;
  link?: ReactNode;
}

export function PinPad({ title, hint, problem, disabled, onEntered, link, ...bar }: PinPadProps) {
  const palette = usePalette();
  const { height } = useWindowDimensions();
  const keySize = Math.round(clamp(height / 10.5, 54, 80));
  const gap = Math.round(keySize / 5);
  // A ref, because quick fingers can press two keys between renders.
  const typed = useRef('');
  const [count, setCount] = useState(0);

  const show = (pin: string) => {
    typed.current = pin;
    setCount(pin.length);
  };

  async function press(key: string) {
    if (disabled || typed.current.length === PIN_LENGTH) return;
    if (key !== 'Backspace' && !DIGITS.includes(key)) return;
    // Not every phone has a motor.
    selectionAsync().catch(() => {});
    show(key === 'Backspace' ? typed.current.slice(0, -1) : typed.current + key);
    if (typed.current.length < PIN_LENGTH) return;
    await onEntered(typed.current);
    show('');
  }

  return (
    <Screen>
      <View style={layout.formColumn}>
        <TopBar {...bar} trailing={link} />
      </View>
      <HardwareKeys onKey={press} />
      <View style={[layout.fill, layout.centre, layout.gutter, { gap: gap * 2 }]}>
        <View style={styles.words}>
          <Type role="heading" variant="title" centred maxFontSizeMultiplier={1.3}>
            {title}
          </Type>
          <Type
            aria-live="polite"
            tone={problem ? 'danger' : 'quiet'}
            centred
            maxFontSizeMultiplier={1.3}
            style={styles.hint}
          >
            {problem ?? hint}
          </Type>
        </View>
        <View
          accessible
          role="img"
          aria-label={`${count} of ${PIN_LENGTH} digits`}
          style={styles.dots}
        >
          {range(1, PIN_LENGTH).map((place) => (
            <View
              key={place}
              style={[
                styles.dot,
                { borderColor: palette.quiet },
                place <= count && { backgroundColor: palette.action, borderColor: palette.action },
              ]}
            />
          ))}
        </View>
        <View style={[styles.keys, { rowGap: gap, width: 3 * keySize + 2 * space.xl }]}>
          {DIGITS.map((digit) => (
            <RoundButton
              repeats
              key={digit}
              label={digit}
              size={keySize}
              disabled={disabled}
              onPress={() => press(digit)}
            >
              <Type variant="key" maxFontSizeMultiplier={1.3}>
                {digit}
              </Type>
            </RoundButton>
          ))}
          <RoundButton
            repeats
            label="Backspace"
            icon="backspace-outline"
            ground="none"
            tone="quiet"
            size={keySize}
            disabled={disabled}
            onPress={() => press('Backspace')}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  words: { gap: space.xs, maxWidth: 340 },
  hint: { minHeight: 46 },
  dots: { flexDirection: 'row', gap: space.lg },
  dot: { width: 16, height: 16, borderRadius: radius.pill, borderWidth: 2 },
  keys: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.xl,
    marginBottom: space.xl,
  },
});
