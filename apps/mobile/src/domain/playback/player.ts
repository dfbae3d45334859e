import type { Refusal } from '@/domain/access/refusal';
import type { Playlist, Step, TimerChoice } from '@/domain/playlist/playlist';
import { isSameSound } from '@/domain/playlist/track';
import { clamp, SECOND } from '@/lib/numbers';
import type { Services } from '@/services/services';
import type { Records } from '@/storage/records';
import { withoutSteps } from './dropping';
import { createEngine } from './engine';
import { watchHostWait } from './host-wait';
import { atSameLevel, joined } from './joining';
import { wayPast } from './passing-over';
import { currentStep, currentTrack, hasNextStep, isRunning } from './playback';
import type { Ports, Ruling } from './ports';
import { noTimer, restarted, startTimer } from './sleep-timer';

const SKIP_BACK_MS = 15 * SECOND;

export type Player = ReturnType<typeof createPlayer>;

/** What the rest of the app can ask of playback. Every kind of sound goes through it. */
export function createPlayer(services: Services, records: Records, ports: Ports) {
  const { admission, books, listener } = ports;
  const engine = createEngine(services, records, ports);
  const { timer } = engine;
  const playback = engine.state.getState;

  /** Why nothing would play from this step on. */
  function refusalFrom(playlist: Playlist, index: number, ruling: Ruling): Refusal | null {
    const step = playlist.steps[index];
    const refusal = step ? ruling(step.track) : null;
    const next = refusal && wayPast(playlist, index);
    return next && !refusalFrom(playlist, next, ruling) ? null : refusal;
  }

  /** A refusal leaves whatever is playing alone. */
  function choose(playlist: Playlist, index: number, { isNew = true } = {}): Refusal | null {
    const refusal = refusalFrom(playlist, index, isNew ? admission.toStart : admission.toReach);
    if (refusal) return refusal;
    if (isNew) timer.beginPlaylist(playlist.timer);
    engine.enter(playlist, index, { isChosen: true, andPlay: true });
    return null;
  }

  function resume(): Refusal | null {
    dropExpired();
    const { playlist, phase } = playback();
    if (!playlist || isRunning(playback())) return null;
    if (phase === 'ended') return choose(playlist, playlist.replayFrom ?? 0);
    const refusal = engine.refusal();
    if (!refusal) engine.goOn();
    return refusal;
  }

  /** Whether the step's sound is loaded already, at the place where it would start. */
  function isCued(step: Step): boolean {
    const { phase, positionMs } = playback();
    if (phase === 'ended' || !isSameSound(currentTrack(playback()), step.track)) return false;
    books.savePlace();
    const isLoop = step.track.durationMs === null;
    return isLoop || Math.abs(engine.startOf(step, true) - positionMs) < SECOND;
  }

  function begin(playlist: Playlist, index: number): Refusal | null {
    const step = playlist.steps[index];
    if (!step || !listener.getState()) return null;
    if (!isCued(step) || engine.refusal()) return choose(playlist, index);
    timer.beginPlaylist(playlist.timer);
    engine.select(playlist, index);
    engine.goOn();
    return null;
  }

  function play(wanted: Playlist, index = 0): Refusal | null {
    if (!wanted.joins || engine.lull.isLong()) return begin(wanted, index);
    const joint = joined(playback(), wanted, index);
    if (!joint) return begin(atSameLevel(playback(), wanted, index), index);
    return joint === playback().playlist
      ? resume()
      : choose(joint, playback().index, { isNew: false });
  }

  /** Moves within the playlist. */
  function goTo(step: Step | undefined, positionMs = 0): Refusal | null {
    const { playlist } = playback();
    if (!step || !playlist?.steps.includes(step)) return null;
    const refusal =
      admission.toReach(step.track) ??
      choose(playlist, playlist.steps.indexOf(step), { isNew: false });
    if (!refusal && positionMs > 0) seek(positionMs);
    return refusal;
  }

  function next(): Refusal | null {
    const { playlist, index } = playback();
    if (!playlist || !hasNextStep(playback())) return null;
    return choose(playlist, index + 1, { isNew: false });
  }

  function seek(wantedMs: number) {
    const durationMs = currentTrack(playback())?.durationMs;
    if (!durationMs || engine.refusal() === 'premium') return;
    // The manifest rounds durations, and a seek past the real end would never arrive.
    engine.seek(Math.round(clamp(wantedMs, 0, durationMs - SECOND)));
  }

  function dropStaleTimer() {
    if (isRunning(playback())) return;
    timer.dropIfStale();
    engine.refresh();
  }

  function dropExpired() {
    if (!engine.lull.hasExpired()) return;
    engine.stop();
    dropStaleTimer();
  }

  dropStaleTimer();
  watchHostWait(services.clock, ports.supply, engine.state, (willDo) =>
    engine.giveUp('offline', true, willDo),
  );
  listener.subscribe((now, before) => {
    if (now?.id === before?.id) return engine.refresh();
    const sleepTimer = timer.state.getState();
    engine.stop();
    // The next child gets the whole timer, not what is left of it.
    timer.set(restarted(sleepTimer));
  });

  return {
    state: engine.state,
    sleepTimer: timer.state,
    play,
    resume,
    seek,
    goTo,
    next,
    dropExpired,
    dropStaleTimer,
    stop: engine.stop,
    close: engine.close,
    setScrubbing: engine.setScrubbing,
    skipBack: () => seek(playback().positionMs - SKIP_BACK_MS),
    /** Brings the saved place up to date for a screen that is about to show it. */
    savePlace: books.savePlace,

    pause() {
      if (isRunning(playback())) engine.pause();
    },

    /** Ends this step, and not the ones after it. */
    leaveStep() {
      if (!hasNextStep(playback()) || next()) engine.stop();
    },

    /** Takes steps out of the playlist. The sound stops only if its own is among them. */
    dropSteps(isGone: (step: Step) => boolean) {
      if (!playback().playlist?.steps.some(isGone)) return;
      const step = currentStep(playback());
      // A routine goes on without it.
      if (step && isGone(step) && isRunning(playback()))
        engine.giveUp('unplayable', true, (next) => !isGone(next));
      const rest = withoutSteps(playback(), isGone);
      if (rest) engine.select(rest.playlist, rest.index);
      else engine.stop();
    },

    setTimer(choice: TimerChoice) {
      // An "off" from the daytime mustn't stand in the way of bedtime's own timer.
      const isIdle = choice === 'off' && !listener.getState()?.isPastBedtime();
      timer.set(isIdle ? noTimer : startTimer(choice));
      engine.refresh();
    },
  };
}
