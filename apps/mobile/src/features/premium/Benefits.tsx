import { Image } from 'expo-image';
import { useLocalSearchParams } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/Card';
import { Type } from '@/components/Type';
import type { LibraryStory } from '@/domain/catalog/library';
import { benefitsOf } from '@/domain/premium/offer-rules';
import type { Wanted } from '@/features/access/useAccess';
import { useLibrary } from '@/features/catalog/useLibrary';
import { Picture } from '@/features/media/Picture';
import { PreviewButton } from '@/features/preview/PreviewButton';
import { clamp, range } from '@/lib/numbers';
import { counted, dotted } from '@/lib/wording';
import { scenes } from '@/theme/art';
import { layout, radius, space, TABLET_WIDTH } from '@/theme/scale';

function TappedStory({ story, more }: { story: LibraryStory; more: string | false }) {
  const { width } = useWindowDimensions();
  return (
    <View style={layout.row}>
      <Picture path={story.coverPath} size={Math.round(clamp(width / 2 - 80, 80, 140))} />
      <View style={layout.fill}>
        <Type variant="heading">{story.title}</Type>
        {more && (
          <Type variant="caption" tone="quiet">
            and {more}
          </Type>
        )}
        <PreviewButton story={story} kind="link" size="small" style={styles.hear} />
      </View>
    </View>
  );
}

/** The story that was tapped, if one was, and what else opens. */
export function Benefits() {
  const library = useLibrary();
  const story = library.storyById.get(useLocalSearchParams<Wanted>().story ?? '');
  const { stories, extras } = benefitsOf(library, story);
  const more = stories.length > 0 && counted(stories.length, 'more story', 'more stories');
  const places = range(0, useWindowDimensions().width >= TABLET_WIDTH ? 7 : 4);
  return (
    <Card style={styles.hero}>
      {!story && <Image accessibilityLabel="" source={scenes.premium} style={styles.lanterns} />}
      <View style={styles.body}>
        {story ? (
          <TappedStory story={story} more={more} />
        ) : (
          more && <Type variant="heading">{more}</Type>
        )}
        <View style={layout.tightRow}>
          {places.map((place) => (
            <View key={place} style={layout.fill}>
              {stories[place] && <Picture path={stories[place].coverPath} style={styles.cover} />}
            </View>
          ))}
        </View>
        <Type variant="caption" tone="quiet">
          {dotted(...extras)}
        </Type>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { padding: 0, gap: 0, overflow: 'hidden' },
  lanterns: { aspectRatio: 2.8 },
  body: { gap: space.md, padding: space.lg },
  hear: { alignSelf: 'flex-start', maxWidth: '100%', paddingHorizontal: 0 },
  cover: { aspectRatio: 1, borderRadius: radius.small },
});
