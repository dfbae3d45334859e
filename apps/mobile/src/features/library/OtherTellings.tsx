import { RowCard, Section } from '@/components/Card';
import type { LibraryStory } from '@/domain/catalog/library';
import { otherTellings } from '@/domain/finding/shelves';
import { StoryRow } from './StoryRow';
import { useShelves } from './useStories';

export function OtherTellings({ story }: { story: LibraryStory }) {
  const others = otherTellings(story, useShelves());
  if (others.length === 0) return null;
  return (
    <Section title="Told another way">
      <RowCard>
        {others.map((other) => (
          <StoryRow key={other.id} story={other} />
        ))}
      </RowCard>
    </Section>
  );
}
