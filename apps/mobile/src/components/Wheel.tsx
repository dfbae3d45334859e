import WheelPicker from '@quidone/react-native-wheel-picker';
import { useEffect, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { typeStyles } from '@/theme/fonts';
import { usePalette } from '@/theme/palettes';
import { layout, radius, space } from '@/theme/scale';
import { adjustableProps } from './adjustable';
import { Card } from './Card';
import type { ChoiceProps } from './Choices';
import { RoundButton } from './RoundButton';

interface WheelProps<T> extends ChoiceProps<T> {
  lessLabel: string;
  moreLabel: string;
}

export function Wheel<T>({ label, options, value, onChange, lessLabel, moreLabel }: WheelProps<T>) {
  const palette = usePalette();
  // In a browser the wheel opens at its first row whatever its value, but follows a change.
  const [isPlaced, setPlaced] = useState(Platform.OS !== 'web');
  useEffect(() => setPlaced(true), []);

  const index = options.findIndex((option) => option.value === value);
  const rows = options.map((option, row) => ({ value: row, label: option.label }));
  const choose = (row: number) => {
    const option = options[row];
    if (option) onChange(option.value);
  };
  // The wheel also reports the end of its own glide to a value, which a later step may have left.
  const isTurnedByHand = useRef(false);
  const takeHold = () => {
    isTurnedByHand.current = true;
  };
  const step = (direction: number) => {
    isTurnedByHand.current = false;
    choose(index + direction);
  };
  const slider = adjustableProps({
    label,
    value: index,
    max: options.length - 1,
    valueText: options[index]?.label ?? '',
    onStep: step,
  });

  return (
    <Card style={[layout.row, { paddingVertical: space.xs }]}>
      <RoundButton
        repeats
        label={lessLabel}
        icon="remove"
        disabled={index <= 0}
        onPress={() => step(-1)}
      />
      <View {...slider} style={layout.fill}>
        <View aria-hidden onTouchStart={takeHold} onPointerEnter={takeHold}>
          <WheelPicker
            data={rows}
            value={isPlaced ? index : 0}
            onValueChanged={({ index: row }) => isTurnedByHand.current && choose(row)}
            itemHeight={44}
            visibleItemCount={3}
            itemTextStyle={{ fontFamily: typeStyles.strong.fontFamily, color: palette.text }}
            overlayItemStyle={{
              backgroundColor: palette.action,
              opacity: 0.12,
              borderRadius: radius.small,
            }}
          />
        </View>
      </View>
      <RoundButton
        repeats
        label={moreLabel}
        icon="add"
        disabled={index >= options.length - 1}
        onPress={() => step(1)}
      />
    </Card>
  );
}
