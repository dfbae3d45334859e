import { shallow } from 'zustand/vanilla/shallow';
import type { Circumstances } from '@/domain/access/refusal';
import type { Catalog } from '@/domain/catalog/catalog';
import type { Profiles } from '@/domain/family/profiles';
import type { DailyLimit } from '@/domain/listening/limit';
import type { Media } from '@/domain/media/media';
import { derive, type Watchable } from '@/lib/watchable';

interface Sources {
  catalog: Catalog;
  hasPremium: Watchable<boolean>;
  limit: DailyLimit;
  media: Media;
  profiles: Profiles;
}

/** What the access rule is asked with. */
export const watchCircumstances = ({ catalog, hasPremium, limit, media, profiles }: Sources) =>
  derive(
    [hasPremium, catalog.online, limit.reached, profiles.active, media.held],
    (): Circumstances => ({
      hasPremium: hasPremium.getState(),
      isOnline: catalog.online.getState(),
      isAtLimit: limit.reached.getState().some((id) => id === profiles.active.getState()?.id),
      held: media.held.getState(),
    }),
    shallow,
  );
