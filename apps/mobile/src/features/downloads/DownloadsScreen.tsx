import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card, RowCard, Section } from '@/components/Card';
import { Page } from '@/components/Page';
import { RoundButton } from '@/components/RoundButton';
import { Row } from '@/components/Row';
import { ConfirmSheet } from '@/components/Sheet';
import { StateView } from '@/components/StateView';
import { Type } from '@/components/Type';
import { useApp } from '@/core/app-context';
import { type Download, isPending } from '@/domain/downloads/download';
import { useRefusal } from '@/features/access/useAccess';
import { Picture } from '@/features/media/Picture';
import { counted, dotted, percentText, sizeText } from '@/lib/wording';
import { failureWords } from './failure-words';
import { useDownloadedFraction, useDownloads, useStorageUsed } from './useDownloads';

function DownloadRow({ download }: { download: Download }) {
  const { downloads } = useApp();
  const { story, chapter, state, error } = download;
  const isLocked = useRefusal()(story, chapter.audioPath) === 'premium';
  const status = {
    queued: 'Waiting',
    downloading: percentText(useDownloadedFraction([download])),
    done: isLocked && 'Locked until Premium is restored',
    failed: error && failureWords[error],
  }[state];
  return (
    <Row
      leading={<Picture path={story.coverPath} size={44} />}
      title={chapter.title}
      detail={dotted(chapter.kind === 'micro' && 'Micro', sizeText(chapter.bytes), status)}
      detailTone={error ? 'danger' : undefined}
      actions={
        <>
          {error && (
            <RoundButton
              ground="none"
              tone="action"
              icon="refresh"
              label={`Retry ${chapter.title}`}
              onPress={() => downloads.add(story, [chapter])}
            />
          )}
          <RoundButton
            ground="none"
            tone="quiet"
            icon={isPending(download) ? 'close' : 'trash-outline'}
            label={`${isPending(download) ? 'Cancel' : 'Delete'} ${chapter.title}`}
            onPress={() => downloads.remove([chapter.id])}
          />
        </>
      }
    />
  );
}

export function DownloadsScreen() {
  const { downloads } = useApp();
  const all = useDownloads();
  const usedBytes = useStorageUsed();
  const [isConfirming, setConfirming] = useState(false);
  const titles = new Map(all.map(({ story }) => [story.id, story.title]));

  if (all.length === 0) {
    return (
      <Page title="Downloads">
        <StateView
          scene="empty"
          title="No downloads yet"
          message="With Premium, tap Download on any story and it will play without internet."
        />
      </Page>
    );
  }
  return (
    <Page title="Downloads">
      <Card>
        <View>
          <Type variant="display">{sizeText(usedBytes)}</Type>
          <Type variant="caption" tone="quiet">
            Storage used by {counted(all.length, 'chapter')}
          </Type>
        </View>
      </Card>
      {[...titles].map(([storyId, title]) => (
        <Section key={storyId} title={title}>
          <RowCard>
            {all
              .filter(({ story }) => story.id === storyId)
              .map((download) => (
                <DownloadRow key={download.chapter.id} download={download} />
              ))}
          </RowCard>
        </Section>
      ))}
      <Button
        kind="plain"
        tone="danger"
        icon="trash-outline"
        label="Delete all downloads"
        onPress={() => setConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Delete all downloads?"
          message="These stories will need internet again. Progress is kept."
          confirmLabel="Delete"
          onConfirm={downloads.removeAll}
          onClose={() => setConfirming(false)}
        />
      )}
    </Page>
  );
}
