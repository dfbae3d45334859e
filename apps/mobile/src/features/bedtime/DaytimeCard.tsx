import { useWindowDimensions, View } from 'react-native';
import { Type } from '@/components/Type';
import { useNow } from '@/core/app-context';
import { partOfDay } from '@/domain/family/bedtime';
import { nameOf } from '@/domain/playlist/track';
import { leadOf, partStarts, stepsOf } from '@/domain/routine/plan';
import { describePlan } from '@/domain/routine/plan-words';
import { Picture } from '@/features/media/Picture';
import { useChild } from '@/features/profiles/useChild';
import { dotted } from '@/lib/wording';
import { layout, space, TABLET_WIDTH, target } from '@/theme/scale';
import { HomeCard } from './HomeCard';
import { MorningCard } from './MorningCard';
import { PlayBedtimeButton } from './PlayBedtimeButton';
import { useTonight } from './useTonight';

const MOST_PICTURES = 5;

function SoonCard() {
  const { plan } = useTonight();
  const lead = leadOf(plan);
  const isWide = useWindowDimensions().width >= TABLET_WIDTH;
  if (!lead) return null;
  const pictured = isWide ? partStarts(stepsOf(plan)).slice(0, MOST_PICTURES) : [lead];
  return (
    <HomeCard style={[layout.row, { padding: space.md }]}>
      {pictured.map(({ part, track }) => (
        <Picture key={part} path={track.picturePath} size={isWide ? 80 : target.large} />
      ))}
      <View style={layout.fill}>
        <Type role="heading" variant="strong">
          Nearly bedtime
        </Type>
        <Type variant="caption" tone="quiet">
          {dotted(nameOf(lead.track), isWide && describePlan(plan))}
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
