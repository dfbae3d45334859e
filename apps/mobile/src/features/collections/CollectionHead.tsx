import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Type } from '@/components/Type';
import { isLocked } from '@/domain/access/refusal';
import type { LibraryStory } from '@/domain/catalog/library';
import { type CollectionPage, storiesToPlay } from '@/domain/finding/collections';
import { useCircumstances } from '@/features/access/useAccess';
import { CollectionDownload } from '@/features/downloads/CollectionDownload';
import { usePlayAll, usePlayOn } from '@/features/library/useStories';
import { useLayer } from '@/features/profiles/useChild';
import { dotted } from '@/lib/wording';
import { layout, space, target } from '@/theme/scale';
import { nightName, sizeOf } from './collection-words';

export function CollectionHead({ page }: { page: CollectionPage }) {
  const { collection, stories, nextNight } = page;
  const circumstances = useCircumstances();
  const playOn = usePlayOn();
  const playAll = usePlayAll();
  const size = [styles.button, useLayer() === 'little' && { minHeight: target.large }];
  const queue = storiesToPlay(page);
  const isOpen = (story: LibraryStory) => !isLocked(circumstances, story);
  const openCount = queue.filter(({ story }) => isOpen(story)).length;

  return (
    <View style={[layout.formColumn, styles.head]}>
      <View>
        <Type variant="overline" tone="quiet">
          {dotted(collection.isSeries ? 'Series' : 'Collection', sizeOf(page))}
        </Type>
        <Type role="heading" variant="display">
          {collection.title}
        </Type>
        <Type tone="quiet">{collection.summary}</Type>
      </View>
      <View style={[layout.wrap, styles.actions]}>
        {nextNight && (
          <Button
            label={nightName(stories.indexOf(nextNight))}
            icon={isOpen(nextNight) ? 'play' : 'lock-closed'}
            onPress={() => playOn({ story: nextNight, kind: 'full' })}
            style={size}
          />
        )}
        {(!nextNight || openCount > 1) && (
          <Button
            kind={nextNight ? 'plain' : 'action'}
            label="Play all"
            icon={openCount === 0 ? 'lock-closed' : nextNight ? 'play-forward' : 'play'}
            onPress={() => playAll(queue)}
            style={size}
          />
        )}
        <CollectionDownload collection={collection} style={size} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  head: { gap: space.lg, paddingHorizontal: space.lg, paddingBottom: space.md },
  actions: { gap: space.md },
  button: { flexGrow: 1 },
});
