import type { Chapter } from '@fanoos/catalog';
import { type ComponentProps, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { RoundButton } from '@/components/RoundButton';
import { Row } from '@/components/Row';
import { useApp } from '@/core/app-context';
import { chaptersOf, type LibraryStory } from '@/domain/catalog/library';
import { layerBadges } from '@/features/catalog/labels';
import { Picture } from '@/features/media/Picture';
import { dotted, percentText, sizeText } from '@/lib/wording';
import { space } from '@/theme/scale';
import { obstacles } from './obstacles';
import { idsOf, useFraction, useStanding, useStock } from './useDownloads';

const COVER_SIZE = 44;

interface DownloadRowProps extends ComponentProps<typeof Row> {
  chapters: Chapter[];
  isLocked?: boolean;
}

/** One chapter, or all that were asked for of a story. */
function DownloadRow({ chapters, isLocked, detail, ...row }: DownloadRowProps) {
  const { downloads } = useApp();
  const { pending, status, tally } = useStanding(chapters);
  const fraction = useFraction(tally);
  const isDone = status === 'done';
  const obstacle = isDone || status === 'coming' ? null : obstacles[status];
  const state = isDone
    ? isLocked && 'Locked until Premium is restored'
    : (obstacle?.message ?? (fraction > 0 ? percentText(fraction) : 'Waiting'));
  return (
    <Row
      {...row}
      detail={dotted(!obstacle && detail, sizeText(tally.bytes), state)}
      detailTone={obstacle?.isFailure && 'danger'}
      actions={
        <>
          {obstacle?.isFailure && (
            <RoundButton
              ground="none"
              tone="action"
              icon="refresh"
              label={`Retry ${row.title}`}
              onPress={downloads.retry}
            />
          )}
          <RoundButton
            ground="none"
            tone="quiet"
            icon={isDone ? 'trash-outline' : 'close'}
            label={`${isDone ? 'Delete' : 'Cancel'} ${row.title}`}
            onPress={() => downloads.remove(idsOf(isDone ? chapters : pending))}
          />
        </>
      }
    />
  );
}

/** A story's row, which opens on its chapters. */
export function DownloadedStory({ story }: { story: LibraryStory }) {
  const [isOpen, setOpen] = useState(false);
  const { hasPremium } = useStock();
  const all = chaptersOf(story);
  const { chapters } = useStanding(all);
  return (
    <>
      <DownloadRow
        chapters={chapters}
        isLocked={!story.isFree && !hasPremium}
        leading={<Picture path={story.coverPath} size={COVER_SIZE} />}
        title={story.title}
        detail={
          chapters.length < all.length
            ? `${chapters.length} of ${all.length} chapters`
            : layerBadges[story.ageLayer].label
        }
        mark={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} tone="quiet" />}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && (
        <View style={styles.chapters}>
          {chapters.map((chapter) => (
            <DownloadRow
              key={chapter.id}
              chapters={[chapter]}
              title={chapter.title}
              detail={chapter.kind === 'micro' ? 'Micro' : `Chapter ${chapter.order}`}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ chapters: { paddingLeft: COVER_SIZE + space.md } });
