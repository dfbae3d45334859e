import { router } from 'expo-router';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card, RowCard, Section } from '@/components/Card';
import { Page } from '@/components/Page';
import { Row } from '@/components/Row';
import { Type } from '@/components/Type';
import { canBuy } from '@/domain/premium/offer-rules';
import { planNames, stateText } from './plan-words';
import { OutcomeBanner, WaitingBanner } from './StoreBanners';
import { useAccount } from './useAccount';
import { useStoreActions } from './useStoreActions';

export function SubscriptionScreen() {
  const account = useAccount();
  const { owned, standing, waiting } = account;
  const { restore, manage, isBusy } = useStoreActions();
  return (
    <Page
      title="Subscription"
      footer={
        <>
          <OutcomeBanner />
          {standing === 'on-hold' && <Button label="Open the store" onPress={manage} />}
          {standing !== 'on-hold' && canBuy('lifetime', account) && (
            <Button
              kind={standing === 'free' && waiting.length === 0 ? 'action' : 'plain'}
              label={owned.subscription ? 'Buy Lifetime' : 'Buy Premium'}
              onPress={() => router.navigate('/parent/premium')}
            />
          )}
          <Button kind="plain" label="Restore" busy={isBusy} onPress={restore} />
        </>
      }
    >
      <Card>
        <View>
          <Type variant="overline" tone="quiet">
            Your plan
          </Type>
          <Type variant="display">{planNames[owned.plan]}</Type>
          <Type tone={standing === 'active' ? 'done' : 'quiet'}>{stateText(account)}</Type>
        </View>
      </Card>
      <WaitingBanner />
      {owned.plan === 'lifetime' && owned.subscription && (
        <Banner
          icon="alert-circle"
          tone="danger"
          message={`You also have a ${planNames[owned.subscription]} subscription. Cancel it below if you haven’t yet, so that you don’t pay twice.`}
        />
      )}
      <Section
        title="In the store"
        note="Deleting Fanoos doesn’t cancel a subscription. If Premium ends, downloads stay on the device and open again when it is restored."
      >
        <RowCard>
          {owned.subscription && (
            <Row
              icon="open-outline"
              title="Manage or cancel"
              detail="Opens your subscriptions in the store"
              onPress={manage}
            />
          )}
          <Row
            icon="document-text-outline"
            title="Terms"
            detail="Renewal, cancelling and refunds"
            onPress={() => router.navigate('/parent/terms')}
          />
        </RowCard>
      </Section>
    </Page>
  );
}
