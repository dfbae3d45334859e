import { Section } from '@/components/Card';
import { Segmented } from '@/components/Choices';
import { useApp, useStore } from '@/core/app-context';
import type { LibraryStory } from '@/domain/catalog/library';
import { isolated } from '@/lib/wording';

/** Shows once someone in the family has recorded any of the story. */
export function VoiceChoice({ story: { id, speakers } }: { story: LibraryStory }) {
  const { shelf } = useApp().voices;
  const isNarrated = useStore(shelf.narrated, (ids) => ids.includes(id));
  if (!speakers) return null;
  return (
    <Section title="Told by">
      <Segmented
        label="Told by"
        options={[
          { value: false, label: speakers.map(isolated).join(' and ') },
          { value: true, label: 'Storyteller' },
        ]}
        value={isNarrated}
        onChange={(isChosen) => shelf.chooseNarrator(id, isChosen)}
      />
    </Section>
  );
}
