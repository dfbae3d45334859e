import { Image } from 'expo-image';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useGrid } from '@/components/Shelf';
import { Type } from '@/components/Type';
import { useApp, useStore } from '@/core/app-context';
import { NEEDS_INTERNET } from '@/domain/access/refusal';
import { nameOf } from '@/domain/playlist/track';
import { leadOf, partStarts, stepsOf, swapsOf, whyEmpty } from '@/domain/routine/plan';
import { describePlan, STORY_NEEDS_INTERNET } from '@/domain/routine/plan-words';
import { refusalIn } from '@/domain/routine/situation';
import { MissedStoryBanner } from '@/features/player/MissedStoryBanner';
import { scenes } from '@/theme/art';
import { layout, radius, SHORT_HEIGHT, space, TABLET_WIDTH, target } from '@/theme/scale';
import { HomeCard } from './HomeCard';
import { PlayBedtimeButton } from './PlayBedtimeButton';
import { RoutinePictures } from './RoutinePictures';
import { SwapButton } from './SwapButton';
import { useTonight } from './useTonight';

const emptyWords = { offline: NEEDS_INTERNET, premium: 'Ask a grown-up' };

/** On a tablet the pictures stand beside the words, and on a phone between them. */
function useCardSizes() {
  const { width, height } = useWindowDimensions();
  const isWide = width >= TABLET_WIDTH;
  const inner = useGrid().width - 2 * (isWide ? space.xxl : space.lg);
  const pictures = Math.floor(isWide ? inner * 0.68 : inner);
  return {
    isWide,
    pictures,
    lead: Math.floor(Math.min(pictures * (isWide ? 0.46 : 0.5), height / 3)),
    play: height < SHORT_HEIGHT ? target.large : isWide ? 96 : 76,
  };
}

export function TonightCard() {
  const { evening, plan } = useTonight();
  const { isWide, ...sizes } = useCardSizes();
  const lead = leadOf(plan);
  const { carrier } = useApp();
  const isCarried = useStore(carrier.paths, () => !!lead && carrier.carries(lead.track.source));
  const isOutOfReach = !!lead && !isCarried && refusalIn(evening.situation, lead.track) !== null;

  const heading = (
    <Type role="heading" variant={isWide ? 'display' : 'title'}>
      It’s bedtime
    </Type>
  );
  const pictures = lead ? (
    <RoutinePictures
      steps={partStarts(stepsOf(plan))}
      lead={lead}
      isLeadOutOfReach={isOutOfReach}
      width={sizes.pictures}
      leadSize={sizes.lead}
    >
      <SwapButton
        swaps={swapsOf(evening, plan)}
        size={sizes.lead > 200 ? target.large : target.normal}
      />
    </RoutinePictures>
  ) : (
    <Image
      accessibilityLabel=""
      source={scenes.bedtime}
      style={[styles.scene, { width: sizes.pictures }]}
    />
  );

  return (
    <HomeCard style={isWide && styles.roomy}>
      <View style={isWide ? styles.sideBySide : layout.stack}>
        {!isWide && heading}
        {pictures}
        <View style={isWide ? [layout.fill, layout.stack] : layout.row}>
          {isWide && heading}
          <View style={!isWide && layout.fill}>
            {lead && <Type variant="strong">{nameOf(lead.track)}</Type>}
            <Type variant="caption" tone="quiet">
              {isOutOfReach
                ? STORY_NEEDS_INTERNET
                : describePlan(plan) || emptyWords[whyEmpty(plan)]}
            </Type>
          </View>
          <PlayBedtimeButton size={sizes.play} />
        </View>
      </View>
      {!isOutOfReach && <MissedStoryBanner />}
    </HomeCard>
  );
}

const styles = StyleSheet.create({
  roomy: { padding: space.xxl },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: space.xxl },
  scene: { aspectRatio: 2, borderRadius: radius.card },
});
