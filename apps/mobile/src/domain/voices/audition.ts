import { createStore } from 'zustand/vanilla';
import { SECOND } from '@/lib/numbers';
import type { Watchable } from '@/lib/watchable';
import type { Channel, ChannelStatus } from '@/services/audio';
import type { Services } from '@/services/services';

const LOADS_WITHIN_MS = 10 * SECOND;

interface Hearing {
  file: string;
  phase: 'playing' | 'ended' | 'failed';
  positionMs: number;
}

export type Audition = ReturnType<typeof createAudition>;

/** Plays a recording to a parent. No child's limit, and no lapse or withdrawal, stands in its way. */
export function createAudition({ audio, clock, files }: Services, hush: () => void) {
  const store = createStore<Hearing | null>(() => null);
  const state: Watchable<Hearing | null> = store;
  let ownChannel: Channel | undefined;
  let unload = () => {};

  function stop() {
    unload();
    store.setState(null, true);
  }

  function load(file: string, hear: (status: ChannelStatus) => void, onUnload = () => {}) {
    stop();
    ownChannel ??= audio.addChannel();
    const channel = ownChannel;
    const unsubscribe = channel.onStatus(hear);
    unload = () => {
      unload = () => {};
      unsubscribe();
      channel.pause();
      onUnload();
    };
    channel.load(files.recordings.uri(file), false);
    return channel;
  }

  return {
    state,
    stop,

    play(file: string) {
      const channel = load(file, ({ activity, positionMs }) => {
        // A call, or headphones that were pulled out.
        if (activity === 'paused' && positionMs > 0) return stop();
        const isOver = activity === 'ended' || activity === 'failed';
        if (isOver) unload();
        store.setState({ file, phase: isOver ? activity : 'playing', positionMs }, true);
      });
      hush();
      store.setState({ file, phase: channel.play() ? 'playing' : 'failed', positionMs: 0 }, true);
    },

    /** Resolves to a file's length, or to null if it won't play. It makes no sound. */
    measure: (file: string) =>
      new Promise<number | null>((resolve) => {
        let lengthMs: number | null = null;
        const cancel = clock.after(LOADS_WITHIN_MS, stop);
        const hear = ({ activity, durationMs }: ChannelStatus) => {
          if (activity !== 'failed' && durationMs > 0) lengthMs = durationMs;
          if (activity === 'failed' || lengthMs) stop();
        };
        load(file, hear, () => {
          cancel();
          resolve(lengthMs);
        });
      }),
  };
}
