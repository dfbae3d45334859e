import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RangeSlider } from '@/components/RangeSlider';
import { Type } from '@/components/Type';
import { useApp } from '@/core/app-context';
import { SECOND } from '@/lib/numbers';
import { clockText } from '@/lib/wording';
import { space } from '@/theme/scale';
import { usePlayback } from './usePlayback';

export function Scrubber({ durationMs }: { durationMs: number }) {
  const { player } = useApp();
  const playedSeconds = usePlayback(({ positionMs }) => Math.floor(positionMs / SECOND));
  const [heldSeconds, setHeldSeconds] = useState<number | null>(null);
  const shownMs = Math.floor(heldSeconds ?? playedSeconds) * SECOND;
  useEffect(() => () => player.setScrubbing(false), [player]);
  return (
    <View>
      <RangeSlider
        label="Position"
        value={heldSeconds ?? playedSeconds}
        max={durationMs / SECOND}
        valueText={`${clockText(shownMs)} of ${clockText(durationMs)}`}
        step={10}
        onGrab={() => player.setScrubbing(true)}
        onSlide={setHeldSeconds}
        onCommit={(seconds) => {
          player.seek(seconds * SECOND);
          player.setScrubbing(false);
          setHeldSeconds(null);
        }}
      />
      <View aria-hidden style={styles.clocks}>
        {[clockText(shownMs), `−${clockText(durationMs - shownMs)}`].map((clock) => (
          <Type key={clock} variant="caption" tone="quiet" maxFontSizeMultiplier={1.4}>
            {clock}
          </Type>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clocks: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -space.md,
    pointerEvents: 'none',
  },
});
