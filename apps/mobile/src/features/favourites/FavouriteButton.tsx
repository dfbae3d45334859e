import { RoundButton, type RoundButtonProps } from '@/components/RoundButton';
import { useApp, useStore } from '@/core/app-context';
import { useChild } from '@/features/profiles/useChild';

export const useIsFavourite = (storyId: string) =>
  useStore(useApp().finding.favourites.of(useChild().id), (ids) => ids.includes(storyId));

type FavouriteButtonProps = { storyId: string } & Pick<
  RoundButtonProps,
  'ground' | 'size' | 'style'
>;

export function FavouriteButton({ storyId, ...button }: FavouriteButtonProps) {
  const { favourites } = useApp().finding;
  const child = useChild();
  const isFavourite = useIsFavourite(storyId);
  return (
    <RoundButton
      {...button}
      role="switch"
      aria-checked={isFavourite}
      label="Favourite"
      icon={isFavourite ? 'heart' : 'heart-outline'}
      tone={isFavourite ? 'danger' : 'text'}
      onPress={() => favourites.mark(child.id, storyId, !isFavourite)}
    />
  );
}
