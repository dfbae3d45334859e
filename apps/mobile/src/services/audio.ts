import type * as ExpoAudio from 'expo-audio';

/** Status events are the only heartbeat that a locked Android phone leaves to JavaScript. */
export const STATUS_INTERVAL_MS = 200;

export type Activity = 'sounding' | 'waiting' | 'paused' | 'ended' | 'failed';

export interface ChannelStatus {
  activity: Activity;
  /** Both are meaningless, and the duration is 0, until the source has loaded. */
  positionMs: number;
  durationMs: number;
}

export interface Channel {
  /** Leaves the channel paused. */
  load(uri: string, loop: boolean): void;
  /** False when the system refuses, as iOS does during a call. */
  play(): boolean;
  pause(): void;
  seek(positionMs: number): void;
  setVolume(volume: number): void;
  onStatus(listener: (status: ChannelStatus) => void): () => void;
}

export interface AudioOutput {
  /** Owns the lock screen. */
  main: Channel;
  /** The soundscape under a story. */
  ambience: Channel;
  /** The first call must come in the foreground. Null takes the last title off. */
  showOnLockScreen(card: ExpoAudio.AudioMetadata | null): void;
}

export type AudioLibrary = Pick<typeof ExpoAudio, 'createAudioPlayer' | 'setAudioModeAsync'>;

function activityOf(status: ExpoAudio.AudioStatus, player: ExpoAudio.AudioPlayer): Activity {
  if (status.error) return 'failed';
  if (status.didJustFinish) return 'ended';
  // Android reports `playing` while it buffers; a browser reports neither.
  if (!status.isLoaded || status.isBuffering || status.duration <= 0) return 'waiting';
  if (status.playing) return 'sounding';
  // The status may be older than our last play().
  return player.paused && !player.isBuffering ? 'paused' : 'waiting';
}

function channelOf(player: ExpoAudio.AudioPlayer): Channel {
  let volume = 1;
  let isReplacing = false;

  /** Statuses of the old source still arrive after replace(). Only the player itself can tell. */
  function describesSource(status: ExpoAudio.AudioStatus): boolean {
    isReplacing &&= player.duration <= 0 || Math.abs(player.currentTime - status.currentTime) > 1;
    return !isReplacing || Boolean(status.error);
  }

  function play() {
    try {
      player.play();
      return true;
    } catch {
      return false;
    }
  }

  return {
    load(uri, loop) {
      // Otherwise replace() starts the new source by itself, even after the old one has ended.
      player.pause();
      player.replace({ uri });
      isReplacing = true;
      player.loop = loop;
      player.volume = volume;
    },
    play,
    pause: () => player.pause(),
    seek(positionMs) {
      // The default tolerance on iOS is unlimited. A failed seek shows in the next status.
      player.seekTo(positionMs / 1000, 0, 0).catch(() => {});
    },
    setVolume(next) {
      if (next === volume) return;
      volume = next;
      player.volume = next;
    },
    onStatus(listener) {
      let previous: Activity = 'paused';
      const subscription = player.addListener('playbackStatusUpdate', (status) => {
        if (!describesSource(status)) return;
        const activity = activityOf(status, player);
        // Android drops audio focus on a pause and while it buffers. Only play() takes it back,
        // and without it a call wouldn't pause the sound.
        if (activity === 'sounding' && previous !== 'sounding' && player.playing) play();
        previous = activity;
        listener({
          activity,
          positionMs: Math.round(status.currentTime * 1000),
          durationMs: Math.max(0, Math.round(status.duration * 1000)),
        });
      });
      return () => subscription.remove();
    },
  };
}

export function createAudioOutput(library: AudioLibrary): AudioOutput {
  // One call, since omitted fields reset.
  void library.setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
  const options = { updateInterval: STATUS_INTERVAL_MS, keepAudioSessionActive: true };
  const main = library.createAudioPlayer(null, options);
  let ownsLockScreen = false;
  return {
    main: channelOf(main),
    ambience: channelOf(library.createAudioPlayer(null, options)),
    showOnLockScreen(card) {
      // Activating twice can crash Android and stacks handlers on iOS.
      if (ownsLockScreen) {
        main.updateLockScreenMetadata(card ?? { title: 'Fanoos', artist: '' });
      } else if (card) {
        // iOS would take a source that hasn't loaded yet for a live stream.
        main.setActiveForLockScreen(true, card, { showSeekBackward: true, isLiveStream: false });
        ownsLockScreen = true;
      }
    },
  };
}
