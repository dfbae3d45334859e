import { router } from 'expo-router';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card, RowCard, Section } from '@/components/Card';
import { Page } from '@/components/Page';
import { Row } from '@/components/Row';
import { Type } from '@/components/Type';
import { useApp, useStore } from '@/core/app-context';
import { canBuy } from '@/domain/premium/offer-rules';
import { planNames, stateText } from './plan-words';
import { useStoreActions } from './useStoreActions';

export function SubscriptionScreen() {
  const { premium } = useApp();
  const owned = useStore(premium.entitlement);
  const hasPremium = useStore(premium.isActive);
  const { restore, manage, isBusy, message } = useStoreActions();
  return (
    <Page
      title="Subscription"
      footer={
        <>
          {message && <Banner icon="information-circle" message={message} />}
          {canBuy('lifetime', owned) && (
            <Button
              kind={hasPremium ? 'plain' : 'action'}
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
          <Type tone={hasPremium ? 'done' : 'quiet'}>{stateText(owned, hasPremium)}</Type>
        </View>
      </Card>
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
