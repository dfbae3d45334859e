import { View } from 'react-native';
import { ProgressLine } from '@/components/ProgressLine';
import { Type } from '@/components/Type';
import type { packUnderWay } from '@/domain/downloads/overview';
import { percentText, sizeText } from '@/lib/wording';
import { obstacles } from './obstacles';
import { useFraction } from './useDownloads';

export type UnderWay = NonNullable<ReturnType<typeof packUnderWay>>;

export function PackProgress({ status, tally }: UnderWay) {
  const fraction = useFraction(tally);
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
    </>
  );
}
