import type { Chapter, Story } from '@fanoos/catalog';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { RoundButton } from '@/components/RoundButton';
import { useApp } from '@/core/app-context';
import { useAnswerRefusal, useRefusal } from '@/features/access/useAccess';
import { percentText } from '@/lib/wording';
import { layout, target } from '@/theme/scale';
import { obstacles, useRemedy } from './obstacles';
import { idsOf, useFraction, useStanding, useStock } from './useDownloads';

interface Subject {
  story: Story;
  chapters: Chapter[];
}

function useDownloadOf({ story, chapters }: Subject) {
  const { downloads } = useApp();
  const { chapters: asked, pending, status, tally } = useStanding(chapters);
  // Downloading needs Premium and a connection, just as a premium item that isn't here does.
  const refusal = useRefusal()({ isFree: false });
  const answerRefusal = useAnswerRefusal();
  return {
    tally,
    isLocked: refusal === 'premium',
    isPending: status === 'coming' || status === 'offline',
    isDone: status === 'done' && asked.length === chapters.length,
    cancel: () => downloads.remove(idsOf(pending)),
    start() {
      const isRetry = refusal === 'offline' && pending.length > 0;
      if (refusal && !isRetry) answerRefusal(refusal, { story: story.id });
      else downloads.add(idsOf(chapters));
    },
  };
}

export function StoryDownload(subject: Subject) {
  const { tally, isLocked, isPending, isDone, start, cancel } = useDownloadOf(subject);
  const percent = percentText(useFraction(tally));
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
      onPress={start}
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
      onPress={isPending ? cancel : start}
    />
  );
}

/** A pack's troubles are told in Downloads, and not on the page of each of its stories. */
export function DownloadFailure({ chapters }: Subject) {
  const { owed } = useStock();
  const { status } = useStanding(chapters.filter(({ id }) => owed.get(id) === 'single'));
  const remedy = useRemedy(status);
  if (status === 'done' || status === 'coming') return null;
  const { icon, message } = obstacles[status];
  return (
    <Banner
      icon={icon}
      message={message}
      action={remedy && <Button kind="link" size="small" {...remedy} />}
    />
  );
}
