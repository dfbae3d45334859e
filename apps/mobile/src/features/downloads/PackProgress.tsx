import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { ProgressLine } from '@/components/ProgressLine';
import { Type } from '@/components/Type';
import { useApp } from '@/core/app-context';
import type { packUnderWay } from '@/domain/downloads/overview';
import { percentText, sizeText } from '@/lib/wording';
import { layout } from '@/theme/scale';
import { obstacles, useRemedy } from './obstacles';
import { useFraction } from './useDownloads';

export type UnderWay = NonNullable<ReturnType<typeof packUnderWay>>;

export function PackProgress({ status, tally }: UnderWay) {
  const { downloads } = useApp();
  const fraction = useFraction(tally);
  const remedy = useRemedy(status);
  return (
    <>
      <View>
        <Type role="status" variant="heading">
          {status === 'coming' ? 'Downloading' : obstacles[status].message}
        </Type>
        <Type variant="caption" tone="quiet">
          {`${percentText(fraction)} of about ${sizeText(tally.bytes)}`}
          {status === 'coming' && '. Keep Fanoos open.'}
        </Type>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label="Downloaded"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(fraction * 100)}
      >
        <ProgressLine fraction={fraction} height={8} />
      </View>
      <View style={layout.wrap}>
        {remedy ? (
          <Button size="small" {...remedy} style={styles.button} />
        ) : (
          <Button
            kind="raised"
            size="small"
            icon="pause"
            label="Pause"
            onPress={() => downloads.pausePack(true)}
            style={styles.button}
          />
        )}
        <Button
          kind="raised"
          size="small"
          icon="close"
          label="Cancel"
          onPress={downloads.cancelPack}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
