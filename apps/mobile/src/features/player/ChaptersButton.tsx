import type { ChapterKind } from '@fanoos/catalog';
import { useState } from 'react';
import { RoundButton } from '@/components/RoundButton';
import { Sheet } from '@/components/Sheet';
import type { LibraryStory } from '@/domain/catalog/library';
import { storyPlaylist } from '@/domain/playlist/playlist';
import { ChapterList } from './ChapterList';
import { useControls } from './usePlayback';

export function ChaptersButton({ story, kind }: { story: LibraryStory; kind: ChapterKind }) {
  const { play } = useControls();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <RoundButton label="Chapters" icon="list" onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={story.title} onClose={() => setOpen(false)}>
          <ChapterList
            story={story}
            chapters={story.chapters[kind]}
            onPick={(index) => {
              setOpen(false);
              play(storyPlaylist(story, kind), index);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
