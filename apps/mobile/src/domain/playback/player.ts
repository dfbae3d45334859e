import type { Refusal } from '@/domain/access/refusal';
import type { Preferences } from '@/domain/family/preferences';
import { resumePosition } from '@/domain/listening/place';
import type { Track } from '@/domain/playlist/track';
import { clamp, SECOND } from '@/lib/numbers';
import type { Watchable } from '@/lib/watchable';
import type { Services } from '@/services/services';
import type { Records } from '@/storage/records';
import type { Surroundings } from './admission';
import { createEngine } from './engine';
import { currentTrack, isRunning, nextTrack, type Playback, silence } from './playback';
import {
  BEDTIME_MINUTES,
  noTimer,
  type SleepTimer,
  startTimer,
  type TimerChoice,
} from './sleep-timer';

const SKIP_BACK_MS = 15 * SECOND;

/** What screens can ask of playback. Chapters, du'as and soundscapes all go through it. */
export function createPlayer(services: Services, records: Records, around: Surroundings) {
  const { catalog, hasPremium, media, profiles, progress } = around;
  const engine = createEngine(services, records, around);
  const { books, deck, timer } = engine;
  const state: Watchable<Playback> = engine.state;
  const sleepTimer: Watchable<SleepTimer> = timer.state;
  const { getState: playback } = state;

  function savedPosition(track: Track): number {
    const child = profiles.active.getState();
    if (!child || track.type !== 'chapter' || playback().isWindDown) return 0;
    return resumePosition(track.chapter, progress.places(child.id).getState()[track.id]);
  }

  function resume(): Refusal | null {
    const { index, phase, positionMs } = playback();
    if (!currentTrack(playback()) || isRunning(playback())) return null;
    const refusal = engine.refusal();
    if (refusal) return refusal;
    if (phase === 'ended') engine.cue(0, 0, true);
    else if (deck.uri() === null) engine.cue(index, positionMs, true);
    else engine.run('loading');
    return null;
  }

  /** A refusal leaves whatever is playing alone. */
  function start(queue: Track[], index: number, isWindDown: boolean): Refusal | null {
    const track = queue[index];
    if (!track || !profiles.active.getState()) return null;
    const isCurrent = currentTrack(playback())?.audioPath === track.audioPath;
    if (isCurrent && !isWindDown && playback().phase !== 'ended') {
      engine.update({ queue, index, isWindDown });
      return resume();
    }
    const refusal = engine.admission.toStart(track);
    if (refusal) return refusal;

    const { choice } = sleepTimer.getState();
    if (isWindDown) timer.set(startTimer(typeof choice === 'number' ? choice : BEDTIME_MINUTES));
    else if (choice === 'off') timer.set(noTimer);
    engine.state.setState({ queue, index, isWindDown });
    engine.cue(index, savedPosition(track), true);
    return null;
  }

  function seek(wantedMs: number) {
    const durationMs = currentTrack(playback())?.durationMs;
    if (!durationMs || engine.refusal() === 'premium') return;
    // The manifest rounds durations, and a seek past the real end would never arrive.
    const positionMs = Math.round(clamp(wantedMs, 0, durationMs - SECOND));
    deck.seek(positionMs);
    books.sought(positionMs);
    engine.update({ positionMs, ...(playback().phase === 'ended' && { phase: 'paused' }) });
  }

  function stop() {
    engine.pause(silence);
    deck.unload();
    services.audio.showOnLockScreen(null);
  }

  function dropStaleTimer() {
    if (isRunning(playback())) return;
    timer.dropIfStale();
    engine.update();
  }

  dropStaleTimer();
  profiles.active.subscribe((child, before) => {
    if (child?.id === before?.id) return engine.update();
    stop();
    // The next child gets the whole timer, not what is left of it.
    const { choice } = sleepTimer.getState();
    if (choice !== null) timer.set(startTimer(choice));
  });
  hasPremium.subscribe(() =>
    isRunning(playback()) && engine.refusal() === 'premium'
      ? engine.pause()
      : engine.update({ problem: null }),
  );
  catalog.online.subscribe((isOnline) => {
    if (isOnline && playback().problem === 'offline') engine.update({ problem: null });
  });
  // A streamed loop is fetched again on every turn, so it moves to its cached copy at once.
  media.held.subscribe(() => {
    const track = currentTrack(playback());
    if (track?.type !== 'soundscape' || !engine.admission.isOnDevice(track)) return;
    if (deck.uri() !== null && deck.uri() !== media.uri(track.audioPath)) {
      engine.cue(playback().index, 0, isRunning(playback()));
    }
  });

  return {
    state,
    sleepTimer,
    resume,
    seek,
    stop,
    dropStaleTimer,
    play: (queue: Track[], index = 0) => start(queue, index, false),
    windDown: (queue: Track[]) => start(queue, 0, true),
    skipBack: () => seek(playback().positionMs - SKIP_BACK_MS),
    /** Brings the saved place up to date for a screen that is about to show it. */
    savePlace: books.savePlace,

    pause() {
      if (isRunning(playback())) engine.pause();
    },

    next(): Refusal | null {
      const track = nextTrack(playback());
      const refusal = track ? engine.admission.toStart(track) : null;
      if (track && !refusal) engine.cue(playback().index + 1, savedPosition(track), true);
      return refusal;
    },

    setTimer(choice: TimerChoice) {
      timer.set(startTimer(choice));
      engine.update();
    },

    /** Remembers the active child's choice and lets them hear it at once. */
    prefer(changes: Partial<Preferences>) {
      const child = profiles.active.getState();
      if (child) profiles.prefer(child.id, changes);
      engine.update();
    },

    close() {
      stop();
      deck.stop();
      engine.layer.stop();
    },
  };
}
