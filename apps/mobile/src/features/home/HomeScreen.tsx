import { useNow } from '@/core/app-context';
import { isPastBedtime } from '@/domain/family/bedtime';
import { layerOf } from '@/domain/family/profile';
import { BedtimeHome } from '@/features/bedtime/BedtimeHome';
import { useChild } from '@/features/profiles/useChild';
import { LittleHome } from './LittleHome';
import { ReaderHome } from './ReaderHome';

export function HomeScreen() {
  const child = useChild();
  const isBedtime = useNow((now) => isPastBedtime(child.bedtime, now));
  if (isBedtime) return <BedtimeHome />;
  return layerOf(child) === 'little' ? <LittleHome /> : <ReaderHome />;
}
