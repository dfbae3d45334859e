import type { Story } from '@fanoos/catalog';
import { useState } from 'react';
import { RoundButton } from '@/components/RoundButton';
import { Sheet } from '@/components/Sheet';
import { ChapterList } from './ChapterList';
import { useControls, usePlayback } from './usePlayback';

export function ChaptersButton({ story }: { story: Story }) {
  const queue = usePlayback((playback) => playback.queue);
  const { play } = useControls();
  const [isOpen, setOpen] = useState(false);
  const chapters = queue.flatMap((track) => (track.type === 'chapter' ? [track.chapter] : []));
  return (
    <>
      <RoundButton label="Chapters" icon="list" onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={story.title} onClose={() => setOpen(false)}>
          <ChapterList
            story={story}
            chapters={chapters}
            onPick={(index) => {
              setOpen(false);
              play(queue, index);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
