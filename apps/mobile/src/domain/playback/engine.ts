import { createStore } from 'zustand/vanilla';
import type { Refusal } from '@/domain/access/refusal';
import type { Playlist, Step } from '@/domain/playlist/playlist';
import { SECOND } from '@/lib/numbers';
import type { Watchable } from '@/lib/watchable';
import type { Activity } from '@/services/audio';
import type { Services } from '@/services/services';
import type { Records } from '@/storage/records';
import { createDeck } from './deck';
import { createLockScreen } from './lock-screen';
import { watchLull } from './lull';
import { createMishaps } from './mishaps';
import { LIMIT_FADE_MS } from './mix';
import { passingOver, wayPast } from './passing-over';
import {
  currentStep,
  currentTrack,
  hasNextStep,
  isRunning,
  type Playback,
  type Problem,
  silence,
  turnedTo,
} from './playback';
import type { Ports } from './ports';
import { createRecovery } from './recovery';
import { countDown, isFading, noTimer, timerForLoop } from './sleep-timer';
import { createSpeakers } from './speakers';
import { createTimerKeeper } from './timer-keeper';

/** Sessions are kept in whole seconds, so this is what keeps a kill from costing more than 10. */
const SAVE_EVERY_MS = 9 * SECOND;

/**
 * Moves playback from state to state, and is the only writer of that state. Everything that must
 * happen with the screen locked hangs on the deck's events, never on a timer or on React.
 */
export function createEngine(services: Services, records: Records, ports: Ports) {
  const { audio, clock } = services;
  const { admission, books, supply } = ports;
  const store = createStore<Playback>(() => silence);
  const state: Watchable<Playback> = store;
  const playback = store.getState;
  const listener = ports.listener.getState;
  const timer = createTimerKeeper(clock, records);
  const speakers = createSpeakers(services, ports);
  const moves = { playback, refusal, update, run, load, runOn, giveUp };
  const { failed, endedEarly, outdate } = createMishaps(supply, moves);
  const lull = watchLull(clock, state);
  const deck = createDeck(speakers.main, clock, { moved, became, failed, endedEarly, wanted });
  const { leaveStream, onAccessChange } = createRecovery(ports, deck, moves);
  const lockScreen = createLockScreen(audio, supply);
  let unsavedMs = 0;
  /** While the scrubber is held, the track's end waits for it. */
  let scrub: { hasEnded: boolean } | null = null;

  /** Why the current track may not sound now. */
  function refusal(): Refusal | null {
    const track = currentTrack(playback());
    if (!track) return null;
    const isUnderWay = deck.uri() !== null && playback().phase !== 'ended';
    return isUnderWay ? admission.toGoOn(track) : admission.toReach(track);
  }

  function update(changes: Partial<Playback> = {}) {
    store.setState(changes);
    // The lock screen's Play bypasses us, so whatever may not sound waits at volume 0.
    const isMuted = !deck.isInPlace() || (!isRunning(playback()) && refusal() !== null);
    speakers.follow(playback(), timer.inForce(), isMuted);
  }

  function run(phase: 'loading' | 'playing') {
    if (!isRunning(playback())) timer.resume({ byItself: phase === 'playing' });
    if (currentStep(playback())?.until === 'timer') {
      timer.set(timerForLoop(timer.state.getState(), listener()?.isPastBedtime() ?? false));
    }
    update({ phase, problem: null, isHushed: false });
    if (phase === 'loading' && !deck.play()) pause();
  }

  function rest(changes: Partial<Playback> = {}, byItself = false) {
    unsavedMs = 0;
    books.settle();
    if (isRunning(playback())) timer.hold({ byItself });
    update({ phase: 'paused', limitFadeLeftMs: null, ...changes });
  }

  function pause(changes?: Partial<Playback>) {
    // Pausing ends a fade, and its volume mustn't come back before the sound has stopped.
    const endsFade = playback().phase === 'playing' && isFading(timer.state.getState());
    rest({ ...(endsFade && { isHushed: true }), ...changes });
    deck.pause();
  }

  function select(playlist: Playlist, index: number) {
    store.setState(turnedTo(playback(), playlist, index));
  }

  function startOf({ track, from }: Step, isChosen: boolean): number {
    const id = listener()?.id;
    const resumes = from === 'saved' || (from === 'saved-if-chosen' && isChosen);
    return id && resumes ? books.savedPosition(id, track) : 0;
  }

  function enter(playlist: Playlist, index: number, how: { isChosen: boolean; andPlay: boolean }) {
    const step = playlist.steps[index];
    if (!step) return pause({ phase: 'ended' });
    books.savePlace();
    select(playlist, index);
    load(startOf(step, how.isChosen), how.andPlay);
  }

  /** Loads the current step, or gives it up with the reason why it can't play. */
  function load(positionMs: number, andPlay: boolean, ruling = admission.toReach) {
    const track = currentTrack(playback());
    const id = listener()?.id;
    if (!track || !id) return;
    outdate();
    unsavedMs = 0;
    books.begin(id, track);
    store.setState({ positionMs, problem: null });
    const refused = ruling(track);
    if (refused) return giveUp(refused, andPlay);
    deck.load(supply.locate(track.source), track, positionMs);
    if (andPlay) run('loading');
    else rest();
    lockScreen.show(track);
  }

  function giveUp(reason: Refusal | Problem, andPlay: boolean, willDo?: (step: Step) => boolean) {
    const { playlist, index } = playback();
    const next = playlist && wayPast(playlist, index, willDo);
    if (next && reason !== 'limit') {
      store.setState(passingOver(playback(), next, reason));
      return enter(playlist, next, { isChosen: false, andPlay });
    }
    deck.unload();
    rest({ problem: reason === 'limit' ? null : reason });
  }

  function runOn() {
    const { playlist, index } = playback();
    if (!playlist) return;
    const sleepTimer = timer.state.getState();
    const stopsHere =
      sleepTimer.choice === 'chapter' && currentTrack(playback())?.type === 'chapter';
    if (stopsHere) timer.set(noTimer);
    const afterglow = speakers.afterglow(playback(), sleepTimer);
    enter(
      afterglow ? { ...playlist, steps: [...playlist.steps, afterglow] } : playlist,
      index + 1,
      {
        isChosen: false,
        andPlay: isRunning(playback()) && !stopsHere,
      },
    );
  }

  function moved(positionMs: number, heardMs: number) {
    if (heardMs === 0 || !isRunning(playback())) {
      // A slow save doesn't hold up the end of a fade.
      if (playback().isHushed) deck.pause();
      return update({ positionMs });
    }
    timer.countDown(heardMs);
    books.heard(positionMs, heardMs);
    supply.keepInTouch();
    unsavedMs += heardMs;
    if (unsavedMs >= SAVE_EVERY_MS) {
      unsavedMs = 0;
      books.checkpoint();
      timer.save();
    }
    const stepLeftMs = countDown(playback().stepLeftMs, heardMs);
    const limitFadeLeftMs =
      countDown(playback().limitFadeLeftMs, heardMs) ??
      (refusal() === 'limit' ? LIMIT_FADE_MS : null);
    update({ positionMs, stepLeftMs, limitFadeLeftMs });

    if (timer.state.getState().leftMs === 0 || limitFadeLeftMs === 0) fadedOut('paused');
    else if (stepLeftMs === 0 && hasNextStep(playback())) runOn();
    else if (stepLeftMs === 0) fadedOut('ended');
  }

  function fadedOut(phase: 'paused' | 'ended') {
    rest({ phase, isHushed: true });
    // iOS may suspend the app once it is silent, so the pause waits for the save.
    void records.flushed().then(() => playback().isHushed && deck.pause());
  }

  function ended() {
    if (scrub && isRunning(playback())) {
      scrub.hasEnded = true;
      return update({ phase: 'loading' });
    }
    books.ended();
    runOn();
  }

  /** The lock screen's Play, on a track that was given up. */
  function wanted() {
    if (playback().problem) load(playback().positionMs, true, admission.toRetry);
  }

  function became(activity: Activity) {
    if (activity === 'ended') ended();
    else if (activity === 'sounding') sounded();
    else if (!isRunning(playback())) update(activity === 'paused' ? { isHushed: false } : {});
    else if (activity === 'paused') rest({}, true);
    else if (deck.isAboutToEnd() || !leaveStream()) update({ phase: 'loading' });
  }

  /** We may not have asked for it: the lock screen and the end of a call both start sound. */
  function sounded() {
    if (!isRunning(playback()) && refusal()) return deck.pause();
    if (lull.hasExpired()) return stop();
    const { playlist, phase } = playback();
    if (phase === 'ended' && playlist?.replayFrom !== undefined) {
      return enter(playlist, playlist.replayFrom, { isChosen: true, andPlay: true });
    }
    run('playing');
    lockScreen.addCover();
  }

  const stopWatching = admission.onChange((refusedBefore) => {
    lockScreen.refresh();
    onAccessChange(refusedBefore);
  });

  function stop() {
    pause(silence);
    deck.unload();
    lockScreen.show(null);
  }

  return {
    state,
    timer,
    lull,
    refusal,
    startOf,
    select,
    enter,
    giveUp,
    stop,
    pause: () => pause(),
    /** Call it when something that the volumes depend on has changed. */
    refresh: () => update(),

    goOn() {
      if (deck.uri() === null) return load(playback().positionMs, true);
      if (!isRunning(playback())) leaveStream();
      run('loading');
    },

    seek(positionMs: number) {
      deck.seek(positionMs);
      books.sought(positionMs);
      update({ positionMs, ...(playback().phase === 'ended' && { phase: 'paused' }) });
      if (!scrub?.hasEnded) return;
      scrub.hasEnded = false;
      run('loading');
    },

    setScrubbing(isHeld: boolean) {
      const hasEnded = scrub?.hasEnded ?? false;
      scrub = isHeld ? { hasEnded } : null;
      if (hasEnded && !isHeld) ended();
    },

    close() {
      stopWatching();
      stop();
      deck.stop();
      speakers.stop();
    },
  };
}
