import type { Refusal } from '@/domain/access/refusal';
import type { Deck } from './deck';
import { currentTrack, isRunning, type Playback } from './playback';
import type { Ports, Ruling } from './ports';

interface Engine {
  playback(): Playback;
  refusal(): Refusal | null;
  update(changes?: Partial<Playback>): void;
  run(phase: 'loading'): void;
  load(positionMs: number, andPlay: boolean): void;
  giveUp(reason: Refusal, andPlay: boolean): void;
}

/** Keeps the loaded track in step with what changes under it: its file, the host and Premium. */
export function createRecovery({ admission, supply }: Ports, deck: Deck, engine: Engine) {
  const { playback } = engine;

  /** Plays on from the same place in the track's file, if that has come since the stream began. */
  function leaveStream(): boolean {
    const track = currentTrack(playback());
    if (!track || !supply.isAtHand(track.source)) return false;
    const uri = supply.locate(track.source);
    if (deck.uri() === null || deck.uri() === uri) return false;
    deck.load(uri, track, track.durationMs === null ? 0 : playback().positionMs);
    if (isRunning(playback())) engine.run('loading');
    return true;
  }

  function onAccessChange(refusedBefore: Ruling) {
    const { positionMs, problem } = playback();
    const track = currentTrack(playback());
    if (!track) return;
    if (isRunning(playback()) && engine.refusal() === 'premium') {
      engine.giveUp('premium', true);
    } else if (problem && refusedBefore(track) && !admission.toReach(track)) {
      // Loaded again, so that the lock screen's Play has something to start.
      engine.load(positionMs, false);
      engine.update({ problem: problem === 'offline' ? 'interrupted' : null });
    } else {
      // A streamed loop is fetched again on every turn, so it doesn't wait until it starves.
      if (track.durationMs === null) leaveStream();
      engine.update();
    }
  }

  return { leaveStream, onAccessChange };
}
