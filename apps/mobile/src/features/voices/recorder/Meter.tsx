import { View } from 'react-native';
import { Type } from '@/components/Type';
import { useApp, useStore } from '@/core/app-context';
import { heightOf, verdictOn } from '@/domain/voices/levels';
import { range } from '@/lib/numbers';
import { layout, radius, space } from '@/theme/scale';
import { themedStyles } from '@/theme/styles';

const BARS = 28;
const BAR = { width: 5, height: 40 };

const verdicts = {
  listening: { text: 'Listening', tone: 'quiet' },
  good: { text: 'A good level', tone: 'quiet' },
  quiet: { text: 'Too quiet. Come a little closer.', tone: 'danger' },
  loud: { text: 'Too loud. Move back a little.', tone: 'danger' },
} as const;

export function Meter() {
  const styles = useStyles();
  const levels = useStore(useApp().voices.recorder.live, (take) => take?.recent) ?? [];
  const { text, tone } = verdicts[verdictOn(levels)];
  return (
    <View style={layout.tightStack}>
      <View aria-hidden style={[layout.centre, styles.bars]}>
        {range(-BARS, -1).map((back) => {
          const level = levels.at(back);
          const height = Math.max(BAR.width, level ? heightOf(level) * BAR.height : 0);
          return <View key={back} style={[styles.bar, { height }]} />;
        })}
      </View>
      <Type variant="caption" tone={tone} centred maxFontSizeMultiplier={1.4}>
        {text}
      </Type>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bars: { flexDirection: 'row', gap: BAR.width, height: BAR.height, marginTop: space.xs },
  bar: { width: BAR.width, borderRadius: radius.pill, backgroundColor: palette.action },
}));
