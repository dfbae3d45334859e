import { currentTrack, isRunning, type Playback, type Problem } from './playback';
import type { Ports } from './ports';

interface Engine {
  playback(): Playback;
  update(changes: Partial<Playback>): void;
  load(positionMs: number, andPlay: boolean): void;
  runOn(): void;
  giveUp(reason: Problem, andPlay: boolean): void;
}

/** Finds out why the deck has lost its track, and tells the engine how to go on. */
export function createMishaps(supply: Ports['supply'], engine: Engine) {
  const { playback } = engine;
  /** Tells an answer that took a while whether another track has been loaded since. */
  let loads = 0;

  /** A scrub to the very end and a broken stream look alike. Only the stream has lost its host. */
  async function endedEarly(uri: string) {
    const { source } = currentTrack(playback()) ?? {};
    const isFromFile = source && supply.isAtHand(source) && supply.locate(source) === uri;
    if (isFromFile) return engine.runOn();
    const thisLoad = loads;
    if (isRunning(playback())) engine.update({ phase: 'loading' });
    const hasHost = await supply.reachHost();
    if (loads !== thisLoad) return;
    if (hasHost) engine.runOn();
    else await failed(uri);
  }

  async function failed(uri: string) {
    const before = playback();
    const track = currentTrack(before);
    if (!track) return;
    const thisLoad = loads;
    void supply.reachHost();
    await supply.rescan();
    if (loads !== thisLoad || currentTrack(playback()) !== track) return;
    const andPlay = isRunning(before) && isRunning(playback());
    // The file may have vanished, or finished downloading, since it was loaded.
    if (supply.locate(track.source) !== uri) engine.load(playback().positionMs, andPlay);
    else engine.giveUp(supply.isAtHand(track.source) ? 'unplayable' : 'offline', andPlay);
  }

  return {
    endedEarly,
    failed,
    /** Call it on every load. */
    outdate() {
      loads += 1;
    },
  };
}
