import type { Circumstances } from '@/domain/access/refusal';
import type { Library } from '@/domain/catalog/library';
import { nightOf } from '@/domain/family/bedtime';
import type { Profiles } from '@/domain/family/profiles';
import type { Media } from '@/domain/media/media';
import type { Playback } from '@/domain/playback/playback';
import type { Listener } from '@/domain/playback/ports';
import { chapterTrack } from '@/domain/playlist/track';
import { createGuesses, type Offers } from '@/domain/readying/guesses';
import { startReadying } from '@/domain/readying/readying';
import { sweepUnlisted } from '@/domain/readying/unlisted';
import { derive, follow, type Watchable } from '@/lib/watchable';
import type { Services } from '@/services/services';
import type { Bedtime } from './bedtime';
import type { Finding } from './finding';

interface Sources {
  bedtime: Bedtime;
  circumstances: Watchable<Circumstances>;
  finding: Finding;
  gate: { state: Watchable<{ isOpen: boolean }> };
  library: Watchable<Library>;
  listener: Watchable<Listener | null>;
  media: Media;
  now: Watchable<number>;
  playback: Watchable<Playback>;
  profiles: Profiles;
}

/** Tells readying what the listening child is likely to play. */
export function createReadying(services: Services, sources: Sources) {
  const { bedtime, finding, gate, library, media, now, playback } = sources;
  const { active } = sources.profiles;

  const guesses = createGuesses(services.clock, (): Offers | null => {
    const child = active.getState();
    if (!child || gate.state.getState().isOpen) return null;
    const [begun] = finding.shelves(child.id).getState().underWay;
    return {
      routine: bedtime.tracksAhead(child),
      toContinue: begun && chapterTrack(begun.story, begun.chapter),
    };
  });

  const ofChild = [bedtime.situations, bedtime.tonight.routine, bedtime.tonight.stored].map((of) =>
    follow<{ id: string } | null, unknown>(active, (child) => child && of(child.id), null),
  );
  const night = derive([now], () => nightOf(now.getState()));
  for (const source of [...ofChild, active, gate.state, night])
    source.subscribe(guesses.reconsider);
  guesses.reconsider();

  const readying = startReadying(services, { ...sources, guesses: guesses.tracks });
  sweepUnlisted(media, library, playback);

  return {
    expect: guesses.expect,
    stop() {
      guesses.stop();
      return readying.stop();
    },
  };
}
