import { View } from 'react-native';
import { Type } from '@/components/Type';
import { useNow } from '@/core/app-context';
import { partOfDay } from '@/domain/family/bedtime';
import { nameOf } from '@/domain/playlist/track';
import { leadOf } from '@/domain/routine/plan';
import { Picture } from '@/features/media/Picture';
import { useChild } from '@/features/profiles/useChild';
import { layout, space, target } from '@/theme/scale';
import { HomeCard } from './HomeCard';
import { MorningCard } from './MorningCard';
import { PlayBedtimeButton } from './PlayBedtimeButton';
import { useTonight } from './useTonight';

function SoonCard() {
  const { plan } = useTonight();
  const lead = leadOf(plan);
  if (!lead) return null;
  return (
    <HomeCard style={[layout.row, { padding: space.md }]}>
      <Picture path={lead.track.picturePath} size={target.large} />
      <View style={layout.fill}>
        <Type role="heading" variant="strong">
          Nearly bedtime
        </Type>
        <Type variant="caption" tone="quiet">
          {nameOf(lead.track)}
        </Type>
      </View>
      <PlayBedtimeButton size={target.large} />
    </HomeCard>
  );
}

/** What Home says of the night before it is bedtime: last night's story, or tonight's routine. */
export function DaytimeCard() {
  const { bedtime } = useChild();
  const part = useNow((now) => partOfDay(bedtime, now));
  if (part === 'morning') return <MorningCard />;
  return part === 'soon' && <SoonCard />;
}
