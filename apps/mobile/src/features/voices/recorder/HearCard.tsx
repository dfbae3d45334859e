import { View } from 'react-native';
import { Card } from '@/components/Card';
import { ProgressLine } from '@/components/ProgressLine';
import { RoundButton } from '@/components/RoundButton';
import { Type } from '@/components/Type';
import { useApp, useStore } from '@/core/app-context';
import type { Take } from '@/domain/voices/recording';
import { clockText } from '@/lib/wording';
import { layout, target } from '@/theme/scale';
import { troubleWords } from './words';

export function HearCard({
  title,
  sound,
}: {
  title: string;
  sound: Pick<Take, 'file' | 'durationMs'>;
}) {
  const { audition } = useApp().voices;
  const { file, durationMs } = sound;
  const hearing = useStore(audition.state, (now) => (now?.file === file ? now : null));
  const isPlaying = hearing?.phase === 'playing';
  const positionMs = isPlaying ? hearing.positionMs : 0;
  return (
    <Card>
      <View style={layout.row}>
        <RoundButton
          label={isPlaying ? 'Stop listening' : 'Listen'}
          icon={isPlaying ? 'stop' : 'play'}
          tone="action"
          size={target.large}
          onPress={isPlaying ? audition.stop : () => audition.play(file)}
        />
        <View style={[layout.fill, layout.tightStack]}>
          <View style={layout.tightRow}>
            <Type variant="strong" style={layout.fill}>
              {title}
            </Type>
            <Type variant="caption" tone="quiet">
              {clockText(isPlaying ? positionMs : durationMs)}
            </Type>
          </View>
          <ProgressLine fraction={Math.min(1, positionMs / durationMs)} />
        </View>
      </View>
      {hearing?.phase === 'failed' && (
        <Type role="alert" variant="caption" tone="danger">
          {troubleWords.unplayable}
        </Type>
      )}
    </Card>
  );
}
