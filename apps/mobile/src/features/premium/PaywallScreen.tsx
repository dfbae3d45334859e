import { Image } from 'expo-image';
import { router } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Page } from '@/components/Page';
import { BackButton } from '@/components/TopBar';
import { Type } from '@/components/Type';
import { useApp, useStore } from '@/core/app-context';
import { benefitsOf, canBuy } from '@/domain/premium/offer-rules';
import { useLibrary } from '@/features/catalog/useLibrary';
import type { Plan, PlanOffer } from '@/services/purchases';
import { scenes } from '@/theme/art';
import { usePalette } from '@/theme/palettes';
import { layout, space } from '@/theme/scale';
import { PlanChoice } from './PlanChoice';
import { planNames, STORE_UNAVAILABLE } from './plan-words';
import { useLeaveWhenUnlocked } from './useLeaveWhenUnlocked';
import { useStoreActions } from './useStoreActions';

function useOffers() {
  const { premium } = useApp();
  const [offers, setOffers] = useState<PlanOffer[] | 'loading' | 'unavailable'>('loading');
  const load = useCallback(() => {
    setOffers('loading');
    premium.offers().then(setOffers, () => setOffers('unavailable'));
  }, [premium]);
  useEffect(load, [load]);
  return [offers, load] as const;
}

function Benefits() {
  return (
    <Card style={styles.hero}>
      <Image accessibilityLabel="" source={scenes.premium} style={styles.lanterns} />
      <View style={[layout.wrap, styles.benefits]}>
        {benefitsOf(useLibrary()).map(({ icon, text }) => (
          <View key={text} style={[layout.tightRow, styles.benefit]}>
            <Icon name={icon} size={18} tone="done" />
            <Type variant="caption">{text}</Type>
          </View>
        ))}
      </View>
    </Card>
  );
}

export function PaywallScreen() {
  const owned = useStore(useApp().premium.entitlement);
  const palette = usePalette();
  const [offers, reload] = useOffers();
  const [picked, setPicked] = useState<Plan>('monthly');
  const { buy, restore, isBusy, message } = useStoreActions();
  useLeaveWhenUnlocked();

  const listed = Array.isArray(offers) ? offers : [];
  const open = listed.filter(({ plan }) => canBuy(plan, owned));
  const chosen = open.find(({ plan }) => plan === picked) ?? open[0];

  return (
    <Page
      title="Fanoos Premium"
      leading={<BackButton label="Close" icon="close" />}
      footer={
        <>
          {message && <Banner icon="information-circle" message={message} />}
          <View style={layout.tightRow}>
            <Button kind="plain" label="Restore" disabled={isBusy} onPress={restore} />
            <Button
              label={chosen ? `Buy for ${chosen.price}` : 'Buy'}
              disabled={!chosen}
              busy={isBusy}
              onPress={() => chosen && buy(chosen.plan)}
              style={layout.fill}
            />
          </View>
        </>
      }
    >
      <Benefits />
      {owned.subscription && (
        <Banner
          icon="information-circle"
          message={`You have a ${planNames[owned.subscription]} subscription. Buying Lifetime doesn’t cancel it: do that under Subscription, so that you don’t pay twice.`}
        />
      )}
      {offers === 'loading' && (
        <ActivityIndicator aria-label="Loading prices" color={palette.action} />
      )}
      {offers === 'unavailable' && (
        <Banner
          icon="cloud-offline"
          message={STORE_UNAVAILABLE}
          action={<Button kind="link" size="small" label="Try again" onPress={reload} />}
        />
      )}
      {listed.length > 0 && (
        <View role="radiogroup" aria-label="Plans" style={layout.tightStack}>
          {listed.map((offer) => (
            <PlanChoice
              key={offer.plan}
              offer={offer}
              isChosen={offer === chosen}
              disabled={!open.includes(offer)}
              onPress={() => setPicked(offer.plan)}
            />
          ))}
        </View>
      )}
      <View>
        <Type variant="caption" tone="quiet">
          The free library stays free. A subscription is charged to your store account and renews at
          the price shown until you cancel it there, at least 24 hours before it renews. Fanoos
          never sees your name or card.
        </Type>
        <View style={layout.row}>
          <Button
            kind="link"
            size="small"
            label="Terms"
            onPress={() => router.navigate('/parent/terms')}
          />
          <Button
            kind="link"
            size="small"
            label="Privacy"
            onPress={() => router.navigate('/parent/about')}
          />
        </View>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  hero: { padding: 0, gap: 0, overflow: 'hidden' },
  lanterns: { aspectRatio: 2.8 },
  benefits: { padding: space.md },
  benefit: { flexGrow: 1, flexBasis: 140, minWidth: '45%' },
});
