import { View } from 'react-native';
import { Button } from '@/components/Button';
import { useApp } from '@/core/app-context';
import { layout } from '@/theme/scale';
import { useRemedy } from './obstacles';
import type { UnderWay } from './PackProgress';

const half = { size: 'small', style: { flexGrow: 1 } } as const;

/** For the Parent Zone alone: a collection's download may be part of a whole trip's. */
export function PackControls({ status }: UnderWay) {
  const { downloads } = useApp();
  const remedy = useRemedy(status);
  const pause = () => downloads.pausePack(true);
  return (
    <View style={layout.wrap}>
      {remedy ? (
        <Button {...half} {...remedy} />
      ) : (
        <Button {...half} kind="raised" icon="pause" label="Pause" onPress={pause} />
      )}
      <Button {...half} kind="raised" icon="close" label="Cancel" onPress={downloads.cancelPack} />
    </View>
  );
}
