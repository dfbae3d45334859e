import type * as ExpoAudio from 'expo-audio';
import type { PlatformOSType } from 'react-native';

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
  /** False when the system refuses, as it does during a call. */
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
  /** One more, for sound that is no child's. It lasts as long as the app. */
  addChannel(): Channel;
  /** The first call must come in the foreground. Null takes the card, or its title, off. */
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
        // and without it a call wouldn't pause the sound. The lock screen's Play never asks for it.
        const hasStarted = activity === 'sounding' && previous !== 'sounding' && player.playing;
        if (hasStarted && !play()) return player.pause();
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

/** On Android each player has a media session, so a headset's button may reach the wrong one. */
function secondChannelOf(player: ExpoAudio.AudioPlayer, main: Channel): Channel {
  const channel = channelOf(player);
  let expected: 'paused' | 'starting' | 'sounding' = 'paused';

  channel.onStatus(({ activity }) => {
    if (activity === 'paused' && expected === 'sounding') {
      expected = 'paused';
      main.pause();
    } else if (activity === 'sounding' && expected !== 'sounding' && player.playing) {
      if (expected === 'paused') main.play();
      expected = 'sounding';
    }
  });

  return {
    ...channel,
    load(uri, loop) {
      expected = 'paused';
      channel.load(uri, loop);
    },
    play() {
      expected = 'starting';
      return channel.play();
    },
    pause() {
      expected = 'paused';
      channel.pause();
    },
  };
}

export function createAudioOutput(library: AudioLibrary, platform: PlatformOSType): AudioOutput {
  // One call, since omitted fields reset.
  void library.setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
  const options = { updateInterval: STATUS_INTERVAL_MS, keepAudioSessionActive: true };
  const main = library.createAudioPlayer(null, options);
  const second = library.createAudioPlayer(null, options);
  const mainChannel = channelOf(main);
  let ownsLockScreen = false;
  return {
    main: mainChannel,
    ambience: platform === 'android' ? secondChannelOf(second, mainChannel) : channelOf(second),
    addChannel: () => channelOf(library.createAudioPlayer(null, options)),
    showOnLockScreen(card) {
      if (ownsLockScreen && !card && platform === 'android') {
        // Nothing else ends the notification. On iOS, the next activation would stack handlers.
        main.clearLockScreenControls();
        ownsLockScreen = false;
      } else if (ownsLockScreen) {
        // Activating twice can crash Android.
        main.updateLockScreenMetadata(card ?? { title: 'Fanoos', artist: '' });
      } else if (card) {
        // iOS would take a source that hasn't loaded yet for a live stream.
        main.setActiveForLockScreen(true, card, { showSeekBackward: true, isLiveStream: false });
        ownsLockScreen = true;
      }
    },
  };
}
