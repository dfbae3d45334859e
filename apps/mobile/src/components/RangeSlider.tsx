import Slider from '@react-native-community/slider';
import { View } from 'react-native';
import { clamp } from '@/lib/numbers';
import { usePalette } from '@/theme/palettes';
import { target } from '@/theme/scale';
import { adjustableProps } from './adjustable';

interface RangeSliderProps {
  label: string;
  value: number;
  max: number;
  valueText: string;
  /** How far an arrow key or a screen reader's swipe moves it. */
  step: number;
  onGrab?: () => void;
  onSlide: (value: number) => void;
  onCommit: (value: number) => void;
}

export function RangeSlider({ step, onGrab, onSlide, onCommit, ...reading }: RangeSliderProps) {
  const { action, line } = usePalette();
  const { value, max } = reading;
  const onStep = (direction: number) => onCommit(clamp(value + direction * step, 0, max));
  return (
    <View {...adjustableProps({ ...reading, onStep })}>
      <View aria-hidden>
        <Slider
          tapToSeek
          // The library takes 0 for "no value", and would leave the thumb where it was.
          value={value || Number.EPSILON}
          maximumValue={max}
          step={1}
          onSlidingStart={onGrab}
          onValueChange={onSlide}
          onSlidingComplete={onCommit}
          minimumTrackTintColor={action}
          maximumTrackTintColor={line}
          thumbTintColor={action}
          style={{ height: target.normal }}
        />
      </View>
    </View>
  );
}
