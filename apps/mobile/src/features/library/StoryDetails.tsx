import type { ChapterKind } from '@fanoos/catalog';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/Button';
import { Section } from '@/components/Card';
import { Segmented } from '@/components/Choices';
import { Type } from '@/components/Type';
import type { LibraryStory } from '@/domain/catalog/library';
import { storyPlaylist } from '@/domain/playlist/playlist';
import { useRefusal } from '@/features/access/useAccess';
import { categoryNames, kindOptions, layerBadges } from '@/features/catalog/labels';
import { useLibrary } from '@/features/catalog/useLibrary';
import {
  ChapterDownload,
  DownloadFailure,
  StoryDownload,
} from '@/features/downloads/DownloadControls';
import { DuaCard } from '@/features/duas/DuaCard';
import { ChapterList } from '@/features/player/ChapterList';
import { useControls } from '@/features/player/usePlayback';
import { useLayer } from '@/features/profiles/useChild';
import { dotted } from '@/lib/wording';
import { arabicType } from '@/theme/fonts';
import { layout, SHORT_HEIGHT, space, target } from '@/theme/scale';
import { OtherTellings } from './OtherTellings';
import { lengthOf, usePlayOn, useReadied } from './useStories';
import { VoiceChoice } from './VoiceChoice';

interface StoryDetailsProps {
  story: LibraryStory;
  firstKind: ChapterKind;
}

export function StoryDetails({ story, firstKind }: StoryDetailsProps) {
  const [kind, setKind] = useState(firstKind);
  const { playAndOpen } = useControls();
  const refusalOf = useRefusal();
  const playOn = usePlayOn();
  useReadied({ story, kind });
  const isLittle = useLayer() === 'little';
  const isShort = useWindowDimensions().height < SHORT_HEIGHT;
  // A story doesn't lead a child on to a padlock.
  const dua = useLibrary().duas.find(
    (known) => known.id === story.duaId && refusalOf(known) !== 'premium',
  );

  const chapters = story.chapters[kind];
  const everything = { story, chapters: [...story.chapters.full, ...story.chapters.micro] };
  const playFrom = (index: number) => playAndOpen(storyPlaylist(story, kind), index);

  return (
    <View style={[layout.formColumn, styles.details]}>
      <View>
        <Type variant="overline" tone="quiet">
          {dotted(
            categoryNames[story.category],
            layerBadges[story.ageLayer].label,
            lengthOf(story, kind),
          )}
        </Type>
        <Type role="heading" variant={isShort ? 'title' : 'display'}>
          {story.title}
        </Type>
        <View style={[layout.wrap, styles.figure]}>
          <Type tone="quiet" style={layout.shrink}>
            {story.honorific ? `${story.figure}, ${story.honorific}` : story.figure}
          </Type>
          <Type tone="done" style={[arabicType(18), layout.shrink]}>
            {story.figureArabic}
          </Type>
        </View>
      </View>
      <View style={[layout.wrap, styles.actions]}>
        <Button
          label="Play"
          icon={refusalOf(story) === 'premium' ? 'lock-closed' : 'play'}
          onPress={() => playOn({ story, kind })}
          style={[styles.play, isLittle && { minHeight: target.large }]}
        />
        <StoryDownload {...everything} />
      </View>
      <DownloadFailure {...everything} />
      <VoiceChoice story={story} />
      <View>
        <Segmented
          label="Length"
          options={kindOptions.filter(({ value }) => story.chapters[value].length > 0)}
          value={kind}
          onChange={setKind}
        />
        <ChapterList
          story={story}
          chapters={chapters}
          onPick={playFrom}
          actionsFor={(chapter) => <ChapterDownload story={story} chapter={chapter} />}
        />
      </View>
      <Section title="About this story">
        <Type tone="quiet">{story.summary}</Type>
      </Section>
      <OtherTellings story={story} />
      {dua && (
        <Section title="A du’a to go with it">
          <DuaCard dua={dua} />
        </Section>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: space.lg, paddingHorizontal: space.lg, paddingBottom: space.xl },
  figure: { alignItems: 'center', rowGap: 0 },
  actions: { gap: space.md },
  play: { flexGrow: 1 },
});
