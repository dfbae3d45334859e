import type { Edit } from '@/domain/playlist/edit';
import { clamp, SECOND } from '@/lib/numbers';
import { type Channel, type ChannelStatus, STATUS_INTERVAL_MS } from '@/services/audio';
import type { Clock } from '@/services/clock';
import { type Cut, cutsOf } from './cuts';

/** How far a player may stand from where it was sent. */
const SLACK_MS = 250;
const SEEK_MS = SECOND;

export type Splicer = ReturnType<typeof createSplicer>;

/** A channel on which an edit plays, and reports, as if it were one file. */
export function createSplicer(channel: Channel, clock: Clock) {
  let reel: ReturnType<typeof cutsOf> | null = null;
  /** Undefined once the last has played. */
  let cut: Cut | undefined;
  /** Where the channel is wanted. `since` is null until it has loaded, and can be sent there. */
  let target: { ms: number; since: number | null } | null = null;
  let soughtAt = Number.NEGATIVE_INFINITY;
  let isPlaying = false;
  let volume = 1;
  let isMuted = false;
  let cancelMuting = () => {};

  function mute(now: boolean) {
    cancelMuting();
    isMuted = now;
    channel.setVolume(isMuted ? 0 : volume);
  }

  function goTo(next: Cut | undefined, ms = next?.fromMs ?? 0) {
    soughtAt = clock.monotonic();
    cut = next;
    target = { ms, since: soughtAt };
    mute(true);
    channel.seek(ms);
  }

  /** Statuses from before a seek still arrive after it. */
  function hasArrived({ positionMs, durationMs }: ChannelStatus): boolean {
    if (!target) return true;
    const waitedMs = target.since === null ? 0 : clock.monotonic() - target.since;
    const aheadMs = positionMs - Math.min(target.ms, durationMs);
    if (aheadMs > -SLACK_MS && aheadMs < SLACK_MS + waitedMs) target = null;
    else if (target.since === null || waitedMs > SEEK_MS) goTo(cut, target.ms);
    return target === null;
  }

  /** The lock screen's Play starts an edit that has ended again. */
  function afterTheEnd({ activity }: ChannelStatus, first: Cut | undefined) {
    if (activity === 'sounding' && clock.monotonic() - soughtAt > SEEK_MS) goTo(first);
  }

  function splice(status: ChannelStatus): ChannelStatus | undefined {
    if (!reel || status.activity === 'failed' || status.durationMs === 0) return status;
    const { cuts, rate, lengthMs: durationMs } = reel;
    if (!cut) return void afterTheEnd(status, cuts[0]);
    if (!hasArrived(status)) return;

    const { fromMs, toMs, atMs, isSilent } = cut;
    const positionMs = Math.round(atMs + (clamp(status.positionMs, fromMs, toMs) - fromMs) / rate);
    // iOS says that it has stopped before it says that the file has ended.
    const hasStoppedAtEnd =
      status.activity === 'paused' && status.durationMs - status.positionMs < SLACK_MS;
    const hasRunOut = isPlaying && (status.activity === 'ended' || hasStoppedAtEnd);
    if (status.activity !== 'waiting') isPlaying = hasRunOut || status.activity === 'sounding';

    if (hasRunOut || (isPlaying && status.positionMs >= toMs)) {
      const next = cuts[cuts.indexOf(cut) + 1];
      // What ran on past the cut was silent, and so is part of any room that follows.
      const overMs = next?.isSilent ? clamp(status.positionMs - toMs, 0, SLACK_MS) : 0;
      if (!next) channel.pause();
      goTo(next, (next?.fromMs ?? 0) + overMs);
      if (next && hasRunOut) channel.play();
      return {
        activity: next ? 'sounding' : 'ended',
        positionMs: positionMs + Math.round(overMs / rate),
        durationMs,
      };
    }
    // The lock screen's skip back knows nothing of cuts.
    if (status.positionMs < fromMs - SLACK_MS) return void goTo(cut);

    mute(isSilent);
    const leftMs = (toMs - status.positionMs) / rate;
    if (status.activity === 'sounding' && leftMs < 2 * STATUS_INTERVAL_MS) {
      // By the next status, the following phrase may have begun.
      cancelMuting = clock.after(leftMs, () => mute(true));
    }
    const isOwnSeek = status.activity === 'waiting' && clock.monotonic() - soughtAt < SEEK_MS;
    return isOwnSeek ? undefined : { activity: status.activity, positionMs, durationMs };
  }

  return {
    load(uri: string, loop: boolean, edit?: Edit) {
      reel = edit ? cutsOf(edit) : null;
      cut = reel?.cuts[0];
      target = cut ? { ms: cut.fromMs, since: null } : null;
      isPlaying = false;
      channel.load(uri, loop, edit?.rate);
      mute((cut?.fromMs ?? 0) >= SLACK_MS);
    },

    play() {
      isPlaying = true;
      return channel.play();
    },

    pause() {
      isPlaying = false;
      channel.pause();
    },

    seek(positionMs: number) {
      const within = reel?.cuts.filter(({ atMs }) => atMs <= positionMs).at(-1);
      if (reel && within) goTo(within, within.fromMs + (positionMs - within.atMs) * reel.rate);
      else channel.seek(positionMs);
    },

    setVolume(next: number) {
      volume = next;
      channel.setVolume(isMuted ? 0 : volume);
    },

    /** For one listener alone. */
    onStatus: (listener: (status: ChannelStatus) => void) =>
      channel.onStatus((status) => {
        const spliced = splice(status);
        if (spliced) listener(spliced);
      }),
  };
}
