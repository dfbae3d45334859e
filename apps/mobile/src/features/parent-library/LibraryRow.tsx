import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { useApp, useStore } from '@/core/app-context';
import type { LibraryStory } from '@/domain/catalog/library';
import { type Item, isStory } from '@/domain/finding/search';
import { fullestKind } from '@/domain/finding/viewpoint';
import { layerBadges } from '@/features/catalog/labels';
import { lengthOf } from '@/features/library/useStories';
import { Picture } from '@/features/media/Picture';
import { dotted, isolated } from '@/lib/wording';

export const useIsLocked = ({ isFree }: Item) => !useStore(useApp().hasPremium) && !isFree;

export const layerAndLength = (story: LibraryStory) =>
  dotted(layerBadges[story.ageLayer].label, lengthOf(story, fullestKind(story)));

export function LibraryRow({ item, onPress }: { item: Item; onPress: () => void }) {
  const hiddenFrom = useStore(useApp().finding.hiding.hiddenFrom);
  const children = isStory(item) ? hiddenFrom.get(item.id) : undefined;
  const facts = dotted(
    isStory(item) ? dotted(layerAndLength(item), item.value) : item.when,
    useIsLocked(item) && 'Premium',
  );
  const names = children?.map(({ name }) => isolated(name)).join(', ');
  return (
    <Row
      title={item.title}
      detail={names ? `Hidden from ${names}` : facts}
      leading={<Picture path={isStory(item) ? item.coverPath : item.picturePath} size={60} />}
      mark={children && <Icon name="eye-off-outline" tone="quiet" />}
      onPress={onPress}
    />
  );
}
