import { createStore } from 'zustand/vanilla';
import { type Circumstances, refusalOf } from '@/domain/access/refusal';
import type { LibraryStory } from '@/domain/catalog/library';
import type { Media } from '@/domain/media/media';
import { createDeck, type DeckListener } from '@/domain/playback/deck';
import { isRunning } from '@/domain/playback/playback';
import type { Player } from '@/domain/playback/player';
import { fadeLevel } from '@/domain/playback/sleep-timer';
import { SECOND } from '@/lib/numbers';
import type { Watchable } from '@/lib/watchable';
import type { Services } from '@/services/services';

export const PREVIEW_SECONDS = 30;
const FADE_MS = 2 * SECOND;

interface Hearing {
  storyId: string;
  phase: 'loading' | 'playing' | 'offline' | 'failed';
  secondsLeft: number;
}

interface Parts {
  circumstances: Watchable<Circumstances>;
  gate: { state: Watchable<{ isOpen: boolean }> };
  media: Media;
  player: Player;
}

/**
 * A story's opening, for a parent. It has a channel of its own, so no child's time, place or timer
 * knows of it, and neither a padlock nor a limit stands in its way.
 */
export function createPreview({ audio, clock }: Services, parts: Parts) {
  const { circumstances, gate, media, player } = parts;
  const store = createStore<Hearing | null>(() => null);
  const state: Watchable<Hearing | null> = store;
  let output: ReturnType<typeof openOutput> | undefined;

  const update = (changes: Partial<Hearing>) =>
    store.setState((hearing) => hearing && { ...hearing, ...changes }, true);

  function stop() {
    output?.setVolume(0);
    output?.deck.unload();
    store.setState(null, true);
  }

  const listener: DeckListener = {
    moved(positionMs) {
      const leftMs = PREVIEW_SECONDS * SECOND - positionMs;
      if (leftMs <= 0) return stop();
      output?.setVolume(fadeLevel(leftMs, FADE_MS));
      update({ secondsLeft: Math.ceil(leftMs / SECOND) });
    },
    became(activity) {
      if (activity === 'sounding') update({ phase: 'playing' });
      else if (activity !== 'waiting') stop();
    },
    failed: () => update({ phase: 'failed' }),
    endedEarly: stop,
    wanted() {},
  };

  function openOutput() {
    const channel = audio.addChannel();
    return { deck: createDeck(channel, clock, listener), setVolume: channel.setVolume };
  }

  gate.state.subscribe(({ isOpen }) => isOpen || stop());
  player.state.subscribe((playback) => state.getState() && isRunning(playback) && stop());

  return {
    state,
    stop,
    close: () => output?.deck.stop(),

    play({ id, chapters }: LibraryStory) {
      const chapter = chapters.full[0] ?? chapters.micro[0];
      if (!chapter || !gate.state.getState().isOpen) return;
      stop();
      const source = { host: chapter.audioPath };
      const forParent = { ...circumstances.getState(), isAtLimit: false };
      const phase = refusalOf(forParent, { isFree: true }, source) ? 'offline' : 'loading';
      if (phase === 'loading') player.pause();
      store.setState({ storyId: id, phase, secondsLeft: PREVIEW_SECONDS }, true);
      if (phase === 'offline') return;
      output ??= openOutput();
      output.setVolume(1);
      output.deck.load(media.locate(source), chapter.durationSec * SECOND, 0);
      if (output.deck.play()) return;
      output.deck.unload();
      update({ phase: 'failed' });
    },
  };
}
