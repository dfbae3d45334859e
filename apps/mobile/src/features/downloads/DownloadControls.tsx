import type { Chapter, Story } from '@fanoos/catalog';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { RoundButton } from '@/components/RoundButton';
import { useApp } from '@/core/app-context';
import { isPending } from '@/domain/downloads/download';
import { useAnswerRefusal, useRefusal } from '@/features/access/useAccess';
import { percentText } from '@/lib/wording';
import { layout, target } from '@/theme/scale';
import { failureWords } from './failure-words';
import { useDownloadedFraction, useDownloads } from './useDownloads';

interface Subject {
  story: Story;
  chapters: Chapter[];
}

function useDownloadOf({ story, chapters }: Subject) {
  const { downloads } = useApp();
  const own = useDownloads().filter(({ chapter }) => chapters.some(({ id }) => id === chapter.id));
  const pending = own.filter(isPending);
  // Downloading needs Premium and a connection, just as a premium item that isn't here does.
  const refusal = useRefusal()({ isFree: false });
  const answerRefusal = useAnswerRefusal();
  return {
    own,
    isLocked: refusal === 'premium',
    isPending: pending.length > 0,
    isDone: own.filter(({ state }) => state === 'done').length === chapters.length,
    cancel: () => downloads.remove(pending.map(({ chapter }) => chapter.id)),
    start(wanted: Chapter[]) {
      if (refusal) answerRefusal(refusal, { story: story.id });
      else downloads.add(story, wanted);
    },
  };
}

export function StoryDownload(subject: Subject) {
  const { own, isLocked, isPending, isDone, start, cancel } = useDownloadOf(subject);
  const percent = percentText(useDownloadedFraction(own));
  if (isDone) {
    return <Button kind="plain" tone="done" icon="checkmark-circle" label="Downloaded" />;
  }
  if (isPending) {
    return (
      <Button
        kind="plain"
        icon="stop-circle-outline"
        label={percent}
        aria-label={`Cancel download, ${percent}`}
        onPress={cancel}
        style={{ minWidth: 136 }}
      />
    );
  }
  return (
    <Button
      kind="plain"
      icon={isLocked ? 'lock-closed-outline' : 'arrow-down-circle-outline'}
      label="Download"
      onPress={() => start(subject.chapters)}
    />
  );
}

export function ChapterDownload({ story, chapter }: { story: Story; chapter: Chapter }) {
  const { isLocked, isPending, isDone, start, cancel } = useDownloadOf({
    story,
    chapters: [chapter],
  });
  if (isDone) {
    return (
      <View
        accessible
        role="img"
        aria-label={`${chapter.title} is downloaded`}
        style={[layout.centre, { width: target.normal }]}
      >
        <Icon name="arrow-down-circle" tone="done" />
      </View>
    );
  }
  if (isLocked) return null;
  return (
    <RoundButton
      ground="none"
      tone={isPending ? 'action' : 'quiet'}
      icon={isPending ? 'stop-circle-outline' : 'arrow-down-circle-outline'}
      label={`${isPending ? 'Cancel' : 'Download'} ${chapter.title}`}
      onPress={isPending ? cancel : () => start([chapter])}
    />
  );
}

export function DownloadFailure(subject: Subject) {
  const { own, start } = useDownloadOf(subject);
  const failed = own.filter(({ state }) => state === 'failed');
  if (!failed[0]?.error) return null;
  const retry = () => start(failed.map(({ chapter }) => chapter));
  return (
    <Banner
      icon="alert-circle"
      message={failureWords[failed[0].error]}
      action={<Button kind="link" size="small" label="Retry" onPress={retry} />}
    />
  );
}
