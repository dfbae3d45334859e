import type { Circumstances } from '@/domain/access/refusal';
import { isOnDevice, type Media } from '@/domain/media/media';
import type { Playback } from '@/domain/playback/playback';
import type { Listener } from '@/domain/playback/ports';
import type { Track } from '@/domain/playlist/track';
import type { Watchable } from '@/lib/watchable';
import type { Services } from '@/services/services';
import { createLane, type Errand } from './lane';
import { watchRightOfWay } from './right-of-way';
import { soundsToKeep, tracksAhead, type Wish, wishesFor } from './wishes';

interface Sources {
  circumstances: Watchable<Circumstances>;
  /** What may be played next, the likeliest first. */
  guesses: Watchable<Track[]>;
  listener: Watchable<Listener | null>;
  media: Media;
  playback: Watchable<Playback>;
}

/** Fetches audio before it is due: the rest of the playlist, then the guesses. */
export function startReadying({ clock, lifecycle, network }: Services, sources: Sources) {
  const { circumstances, guesses, listener, media, playback } = sources;
  const keepOffMs = watchRightOfWay(clock, media, playback);
  const lane = createLane(clock, { errands, keepOffMs });
  /** By path. */
  const toKeep = new Map<string, Track>();

  function errands(): Errand[] {
    const { held } = circumstances.getState();
    for (const [path, { source }] of toKeep) if (isOnDevice(held, source)) toKeep.delete(path);
    const isMetered = network.isMetered();
    const tracks = [
      ...tracksAhead(playback.getState(), isMetered),
      ...toKeep.values(),
      ...(isMetered || !lifecycle.isInForeground() ? [] : guesses.getState()),
    ];
    const wishes = wishesFor(tracks, circumstances.getState());
    const fitting = media.ready.reserve(wishes);
    const copies = [...toKeep.keys()]
      .filter(media.ready.has)
      .map((path) => ({ ...errand({ path }), isLocal: true }));
    const fetches = wishes
      .filter(
        (wish) => !media.ready.has(wish.path) && (toKeep.has(wish.path) || fitting.includes(wish)),
      )
      .map(errand);
    return [...copies, ...fetches];
  }

  function errand(wish: Wish): Errand {
    const fetch = toKeep.has(wish.path) ? media.keep : media.ready.fetch;
    const onProgress = () => keepOffMs() > 0 && lane.review();
    return { path: wish.path, run: (signal) => fetch({ ...wish, signal, onProgress }) };
  }

  function onTurn() {
    const sounds = soundsToKeep(playback.getState(), listener.getState()?.ambience ?? null);
    for (const track of sounds) if ('host' in track.source) toKeep.set(track.source.host, track);
    lane.review();
  }

  const subscriptions = [
    playback.subscribe(({ playlist, index, phase }, before) =>
      playlist === before.playlist && index === before.index && phase === before.phase
        ? lane.reviewIfDue()
        : onTurn(),
    ),
    listener.subscribe(onTurn),
    guesses.subscribe(lane.review),
    circumstances.subscribe(({ isOnline }, before) =>
      isOnline && !before.isOnline ? lane.tryAgain() : lane.review(),
    ),
    network.onChange(lane.tryAgain),
    lifecycle.onForeground(lane.tryAgain),
    lifecycle.onBackground(lane.review),
  ];

  return {
    stop() {
      for (const stop of subscriptions) stop();
      return lane.stop();
    },
  };
}
