import { type Href, router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Divider, RowCard, Section } from '@/components/Card';
import { useGoBack } from '@/components/navigation';
import { Page } from '@/components/Page';
import { Row } from '@/components/Row';
import { useApp, useStore } from '@/core/app-context';
import { useStorageUsed } from '@/features/downloads/useDownloads';
import { summaryText } from '@/features/premium/plan-words';
import { useAccount } from '@/features/premium/useAccount';
import { useChildren } from '@/features/profiles/useChild';
import { useReportView } from '@/features/report/useReportView';
import { WeekCard } from '@/features/report/WeekCard';
import { BedtimeSection } from '@/features/routine/BedtimeSection';
import { VoicesRow } from '@/features/voices/VoicesRow';
import { sizeText } from '@/lib/wording';
import { space } from '@/theme/scale';
import { ChildrenSection } from './ChildrenSection';
import { LimitChoices } from './LimitChoices';
import { StorageNotices } from './StorageNotices';

const opens = (href: Href) => () => router.navigate(href);

function ThisWeek({ childId }: { childId?: string }) {
  const view = useReportView({ child: childId });
  if (!view) return null;
  const params = { child: view.child.id, week: view.week };
  return (
    <WeekCard view={view}>
      <View>
        <Divider />
        <Row
          title="Weekly report"
          detail="What they finished and learned"
          onPress={opens({ pathname: '/parent/report', params })}
        />
      </View>
    </WeekCard>
  );
}

/** The child whose limit brought the parent here: the one tapped in the picker, or the listener. */
function useRestingChild() {
  const { limit, profiles } = useApp();
  const listener = useStore(profiles.active);
  const { resting = listener?.id } = useLocalSearchParams<{ resting?: string }>();
  const reached = useStore(limit.reached);
  return useChildren().find(({ id }) => id === resting && reached.includes(id));
}

export function ParentZoneScreen() {
  const account = useAccount();
  const restingChild = useRestingChild();
  const usedBytes = useStorageUsed();
  const leave = useGoBack();
  return (
    <Page
      title="Parent Zone"
      leading={null}
      trailing={
        <Button size="small" label="Done" onPress={leave} style={{ paddingHorizontal: space.xl }} />
      }
    >
      <StorageNotices />
      {restingChild && <LimitChoices child={restingChild} />}
      <ThisWeek childId={restingChild?.id} />
      <ChildrenSection />
      <BedtimeSection />
      <Section title="What they hear">
        <RowCard>
          <VoicesRow />
          <Row
            icon="library-outline"
            title="Library"
            detail="Hear, read or hide any story"
            onPress={opens('/parent/library')}
          />
        </RowCard>
      </Section>
      <Section title="This device">
        <RowCard>
          <Row
            icon="arrow-down-circle-outline"
            title="Downloads"
            detail="Stories kept for offline"
            value={sizeText(usedBytes)}
            onPress={opens('/parent/downloads')}
          />
          <Row
            icon="star-outline"
            title="Subscription"
            detail="Buy, restore or cancel"
            value={summaryText(account)}
            onPress={opens('/parent/subscription')}
          />
          <Row
            icon="keypad-outline"
            title="Change PIN"
            detail="Guards everything in here"
            onPress={opens('/parent/change-pin')}
          />
          <Row
            icon="shield-checkmark-outline"
            title="About and privacy"
            detail="Your data, and how stories are made"
            onPress={opens('/parent/about')}
          />
          <Row
            icon="trash-outline"
            tone="danger"
            title="Delete all data"
            detail="Start again from the beginning"
            onPress={opens('/parent/erase')}
          />
        </RowCard>
      </Section>
    </Page>
  );
}
