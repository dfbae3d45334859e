import type { Track } from '@/domain/playlist/track';
import { HOST_TIMEOUT_MS } from '@/lib/deadline';
import { SECOND } from '@/lib/numbers';
import type { Activity, ChannelStatus } from '@/services/audio';
import type { Clock } from '@/services/clock';
import { heardBetween, type Reading } from './heard-time';
import type { Splicer } from './splicer';

const STALLED_AFTER_MS = 1.5 * SECOND;
const NEAR_MS = SECOND;
const NEAR_END = 0.95;
const MAX_SEEKS = 5;
/** How far the last reading may lag behind a true ending. */
const ENDING_SLACK_MS = 5 * SECOND;
/** A stop this close to the end may be the ending, which iOS reports a moment later. */
const AT_END_MS = 250;

export interface DeckListener {
  /** `heardMs` is 0 when the position moved in silence. */
  moved(positionMs: number, heardMs: number): void;
  /** Whoever caused it: the app, the lock screen, a call or the network. */
  became(activity: Activity): void;
  /** The deck is empty again. */
  failed(uri: string): void;
  /** It jumped to its end from far before it, and the deck is empty again. */
  endedEarly(uri: string): void;
  /** Someone outside the app pressed Play while the deck was empty. */
  wanted(): void;
}

export type Deck = ReturnType<typeof createDeck>;

/**
 * Turns the main channel's raw statuses into facts about the loaded track. Statuses arrive late,
 * so those that describe a position from before a seek are dropped here.
 */
export function createDeck(channel: Splicer, clock: Clock, listener: DeckListener) {
  let source: { uri: string; durationMs: number | null } | null = null;
  let activity: Activity = 'paused';
  let last: Reading = { at: 0, positionMs: 0 };
  /** Set from a load or seek until the channel reports being there. */
  let target: (Reading & { seeks: number; isCue: boolean }) | null = null;
  let expectsSound = false;
  let isAtEnd = false;
  let stopWatching = () => {};

  function unload() {
    source = null;
    pause();
  }

  function fail() {
    const uri = source?.uri;
    unload();
    if (uri) listener.failed(uri);
  }

  function become(next: Activity) {
    if (next === activity) return;
    if (next === 'paused' || next === 'ended') unwatch();
    activity = next;
    listener.became(next);
  }

  function unwatch() {
    expectsSound = false;
    stopWatching();
  }

  /** iOS reports no stall. Android, where timers stop, reports its own. */
  function watch() {
    stopWatching();
    expectsSound = true;
    stopWatching = clock.after(STALLED_AFTER_MS, () => {
      stopWatching = clock.after(HOST_TIMEOUT_MS - STALLED_AFTER_MS, fail);
      become('waiting');
    });
  }

  function awaitEnding() {
    stopWatching();
    stopWatching = clock.after(STALLED_AFTER_MS, () => become('paused'));
    become('waiting');
  }

  function pause() {
    unwatch();
    channel.pause();
  }

  function hasArrived(status: ChannelStatus, at: number): boolean {
    if (!target) return true;
    const aheadMs = status.positionMs - target.positionMs;
    if (aheadMs > -NEAR_MS && aheadMs < NEAR_MS + at - target.at) {
      target = null;
      return true;
    }
    const needsSeek = target.seeks === 0 ? target.positionMs > 0 : at - target.at > NEAR_MS;
    if (needsSeek && target.seeks === MAX_SEEKS) {
      fail();
    } else if (needsSeek) {
      target = { ...target, at, seeks: target.seeks + 1 };
      channel.seek(target.positionMs);
    }
    return false;
  }

  function onStatus(status: ChannelStatus) {
    if (!source) {
      if (status.activity !== 'sounding') return;
      channel.pause();
      return listener.wanted();
    }
    if (status.activity === 'failed') return fail();
    const reading = { at: clock.monotonic(), positionMs: status.positionMs };
    // The end of a short wait, as at a loop's turn, may come with no status of its own.
    const mayHaveSounded = (activity === 'sounding' || activity === 'waiting') && !target;
    if (status.durationMs === 0 || !hasArrived(status, reading.at)) return;

    const { uri, durationMs } = source;
    if (status.activity === 'ended' && activity !== 'ended') {
      if (durationMs === null) return fail();
      const isNearEnd = (ms: number) => ms + ENDING_SLACK_MS >= durationMs * NEAR_END;
      if (!isNearEnd(last.positionMs)) {
        // A broken stream can end too, and then claims to be at its end.
        if (activity === 'waiting' || !isNearEnd(status.durationMs)) return fail();
        unload();
        return listener.endedEarly(uri);
      }
    }
    const loopMs = durationMs === null ? status.durationMs : null;
    const heardMs = mayHaveSounded ? heardBetween(last, reading, loopMs) : 0;
    const isNewSound = status.activity === 'sounding' && activity !== 'sounding';
    if (isNewSound || (expectsSound && heardMs > 0)) watch();
    last = reading;
    listener.moved(reading.positionMs, heardMs);
    isAtEnd = durationMs !== null && status.durationMs - status.positionMs < AT_END_MS;
    if (status.activity === 'paused' && expectsSound && isAtEnd) awaitEnding();
    else become(status.activity);
  }

  const unsubscribe = channel.onStatus(onStatus);

  return {
    pause,
    unload,
    uri: () => source?.uri ?? null,
    isAboutToEnd: () => isAtEnd,
    /** False while the channel would sound from anywhere but the right place. */
    isInPlace: () => source !== null && !target?.isCue,

    load(
      uri: string,
      { durationMs, edit }: Pick<Track, 'durationMs' | 'edit'>,
      positionMs: number,
    ) {
      unwatch();
      source = { uri, durationMs };
      activity = 'paused';
      isAtEnd = false;
      last = { at: clock.monotonic(), positionMs };
      // The seek waits for the first status: a player that is still loading may ignore it.
      target = { ...last, seeks: 0, isCue: positionMs >= NEAR_MS };
      channel.load(uri, durationMs === null, edit);
    },

    /** False when the system refuses. */
    play(): boolean {
      activity = 'waiting';
      watch();
      return channel.play();
    },

    seek(positionMs: number) {
      if (!source) return;
      last = { at: clock.monotonic(), positionMs };
      const isLoading = target?.seeks === 0;
      target = { ...last, seeks: isLoading ? 0 : 1, isCue: isLoading || !!target?.isCue };
      if (!isLoading) channel.seek(positionMs);
    },

    stop() {
      unload();
      unsubscribe();
    },
  };
}
