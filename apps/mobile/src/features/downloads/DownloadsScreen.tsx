import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowCard } from '@/components/Card';
import { Row } from '@/components/Row';
import { RowList } from '@/components/RowList';
import { Screen } from '@/components/Screen';
import { ConfirmSheet } from '@/components/Sheet';
import { StateView } from '@/components/StateView';
import { SwitchRow } from '@/components/SwitchRow';
import { TopBar } from '@/components/TopBar';
import { Type } from '@/components/Type';
import { useApp } from '@/core/app-context';
import { downloadedStories } from '@/domain/downloads/overview';
import { useLibrary } from '@/features/catalog/useLibrary';
import { counted, sizeText } from '@/lib/wording';
import { layout, space } from '@/theme/scale';
import { DownloadedStory } from './DownloadedStory';
import { PackCard } from './PackCard';
import { useStock, useStorageUsed } from './useDownloads';

function Head({ storyCount }: { storyCount: number }) {
  const { downloads } = useApp();
  const { orders, release } = useStock();
  const usedBytes = useStorageUsed();
  const [isConfirming, setConfirming] = useState(false);
  return (
    <View style={[layout.formColumn, layout.gutter, styles.head]}>
      {release.manifest && <PackCard />}
      <RowCard>
        <SwitchRow
          title="Use mobile data"
          detail="Or else large downloads wait until you are on Wi-Fi"
          isOn={orders.usesMobileData}
          onPress={() => downloads.allowMobileData(!orders.usesMobileData)}
        />
        {usedBytes + storyCount > 0 && (
          <Row
            tone="danger"
            title="Delete all downloads"
            detail={`${sizeText(usedBytes)} of storage used`}
            onPress={() => setConfirming(true)}
          />
        )}
      </RowCard>
      {storyCount > 0 && (
        <Type role="heading" variant="overline" tone="quiet" style={styles.heading}>
          {counted(storyCount, 'story', 'stories')}
        </Type>
      )}
      {isConfirming && (
        <ConfirmSheet
          title="Delete all downloads?"
          message="These stories will need internet again. Progress is kept."
          confirmLabel="Delete"
          onConfirm={downloads.removeAll}
          onClose={() => setConfirming(false)}
        />
      )}
    </View>
  );
}

export function DownloadsScreen() {
  const stories = downloadedStories(useStock(), useLibrary());
  return (
    <Screen>
      <View style={layout.formColumn}>
        <TopBar title="Downloads" />
      </View>
      <RowList
        items={stories}
        head={<Head storyCount={stories.length} />}
        rowOf={(story) => <DownloadedStory story={story} />}
        empty={
          <StateView
            scene="empty"
            title="No downloads yet"
            message="With Premium, tap Download on any story and it will play without internet."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: { gap: space.lg, paddingTop: space.xs },
  heading: { marginTop: space.sm },
});
