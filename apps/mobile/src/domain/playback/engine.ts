import { createStore } from 'zustand/vanilla';
import type { Refusal } from '@/domain/access/refusal';
import { isPastBedtime } from '@/domain/family/bedtime';
import { defaultPreferences } from '@/domain/family/preferences';
import { LIMIT_FADE_MS } from '@/domain/listening/limit';
import type { Activity } from '@/services/audio';
import type { Services } from '@/services/services';
import type { Records } from '@/storage/records';
import { createAdmission, type Surroundings } from './admission';
import { createBookkeeper } from './bookkeeper';
import { createDeck } from './deck';
import { createLockScreen } from './lock-screen';
import { createMixer } from './mix';
import { canPassOver, currentTrack, isRunning, type Playback, silence } from './playback';
import { noTimer, timerForLoop } from './sleep-timer';
import { createSoundLayer } from './sound-layer';
import { createTimerKeeper } from './timer-keeper';

/**
 * Moves playback from state to state. Everything that must happen with the screen locked hangs on
 * the deck's events, never on a timer or on React.
 */
export function createEngine({ audio, clock }: Services, records: Records, around: Surroundings) {
  const { catalog, media, meter, profiles, progress } = around;
  const state = createStore<Playback>(() => silence);
  const { getState: playback } = state;
  const timer = createTimerKeeper(clock, records);
  const admission = createAdmission(around);
  const books = createBookkeeper(meter, progress, timer);
  const layer = createSoundLayer(audio.layer, around, admission);
  const deck = createDeck(audio.main, clock, { moved, became, failed });
  const lockScreen = createLockScreen(audio, media);
  const mix = createMixer();

  /** Why the current track may not sound now. */
  function refusal(): Refusal | null {
    const track = currentTrack(playback());
    if (!track) return null;
    const isUnderWay = deck.uri() !== null && playback().phase !== 'ended';
    return isUnderWay ? admission.toGoOn(track) : admission.toStart(track);
  }

  function update(changes: Partial<Playback> = {}) {
    state.setState(changes);
    const child = profiles.active.getState();
    const preferences = child ? profiles.preferences(child.id).getState() : defaultPreferences;
    const volume = mix(playback(), timer.state.getState(), preferences);
    // The lock screen's Play bypasses us, so whatever may not sound waits at volume 0.
    const isMuted = !deck.isInPlace() || (!isRunning(playback()) && refusal() !== null);
    audio.main.setVolume(isMuted ? 0 : volume.main);
    const hasLayer = isRunning(playback()) && currentTrack(playback())?.type === 'chapter';
    layer.follow(
      hasLayer ? preferences.layerId : null,
      volume.layer,
      playback().phase === 'loading',
    );
  }

  function run(phase: 'loading' | 'playing') {
    if (!isRunning(playback())) timer.resume({ byItself: phase === 'playing' });
    const child = profiles.active.getState();
    if (child && currentTrack(playback())?.type === 'soundscape') {
      const isBedtime = playback().isWindDown || isPastBedtime(child.bedtime, clock.now());
      timer.set(timerForLoop(timer.state.getState(), isBedtime));
    }
    update({ phase, problem: null, isHushed: false });
    if (phase === 'loading' && !deck.play()) pause();
  }

  function rest(changes: Partial<Playback> = {}) {
    books.settle();
    if (isRunning(playback())) timer.save();
    update({ phase: 'paused', limitFadeLeftMs: null, ...changes });
  }

  function pause(changes?: Partial<Playback>) {
    rest(changes);
    deck.pause();
  }

  /** Loads a track of the queue, or stops at it with the reason why it can't play. */
  function cue(index: number, positionMs: number, andPlay: boolean) {
    const track = playback().queue[index];
    const child = profiles.active.getState();
    if (!track || !child) return pause({ phase: 'ended' });
    const refused = admission.toStart(track);
    if (refused && canPassOver(playback(), index)) {
      return cue(index + 1, 0, andPlay);
    }
    books.begin(child.id, track);
    state.setState({ index, positionMs, problem: null });
    if (refused) {
      deck.unload();
      return rest({ problem: refused === 'limit' ? null : refused });
    }
    deck.load(media.uri(track.audioPath), track.durationMs, positionMs);
    if (andPlay) run('loading');
    else rest();
    lockScreen.show(track);
  }

  function moved(positionMs: number, heardMs: number) {
    const child = profiles.active.getState();
    if (!child || heardMs === 0 || !isRunning(playback())) {
      // A slow save doesn't hold up the end of a fade.
      if (playback().isHushed) deck.pause();
      return update({ positionMs });
    }
    timer.countDown(heardMs);
    books.heard(positionMs, heardMs);
    catalog.retryIfDue();
    const fading = playback().limitFadeLeftMs;
    const limitFadeLeftMs =
      fading === null ? (meter.isAtLimit(child) ? LIMIT_FADE_MS : null) : fading - heardMs;
    const timerEnded = timer.state.getState().leftMs === 0;
    if (!timerEnded && (limitFadeLeftMs ?? 1) > 0) return update({ positionMs, limitFadeLeftMs });

    if (timerEnded) timer.set(noTimer);
    rest({ positionMs, isHushed: true });
    // iOS may suspend the app once it is silent, so the pause waits for the save.
    void records.flushed().then(() => playback().isHushed && deck.pause());
  }

  function ended() {
    const stopsHere =
      timer.state.getState().choice === 'chapter' && currentTrack(playback())?.type === 'chapter';
    books.ended();
    if (stopsHere) timer.set(noTimer);
    cue(playback().index + 1, 0, isRunning(playback()) && !stopsHere);
  }

  async function failed(uri: string) {
    const before = playback();
    const track = currentTrack(before);
    if (!track) return;
    void catalog.refresh();
    if (canPassOver(before, before.index)) {
      return cue(before.index + 1, 0, isRunning(before));
    }
    rest({ problem: admission.isOnDevice(track) ? 'unplayable' : 'offline' });
    await media.rescan();
    // The file may have vanished, or finished downloading, since it was loaded.
    const hasOtherSource = media.uri(track.audioPath) !== uri;
    if (hasOtherSource && playback().problem && currentTrack(playback()) === track) {
      cue(before.index, before.positionMs, isRunning(before));
    }
  }

  function became(activity: Activity) {
    if (activity === 'ended') ended();
    else if (activity === 'sounding') sounded();
    else if (!isRunning(playback())) update(activity === 'paused' ? { isHushed: false } : {});
    else if (activity === 'paused') rest();
    else update({ phase: 'loading' });
  }

  /** We may not have asked for it: the lock screen and the end of a call both start sound. */
  function sounded() {
    if (!isRunning(playback()) && refusal()) return deck.pause();
    run('playing');
    lockScreen.addCover();
    for (const track of playback().queue) if (track.type !== 'chapter') media.keep(track.audioPath);
  }

  return { state, timer, admission, books, deck, layer, refusal, update, run, pause, cue };
}
