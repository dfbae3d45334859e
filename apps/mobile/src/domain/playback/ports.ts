import type { Refusal } from '@/domain/access/refusal';
import type { Source } from '@/domain/media/media';
import type { Step } from '@/domain/playlist/playlist';
import type { Track } from '@/domain/playlist/track';
import type { Watchable } from '@/lib/watchable';

/** Who is listening, and how they like it. */
export interface Listener {
  id: string;
  /** The soundscape under their stories. */
  ambience: Track | null;
  /** The ambience plays at `quiet`. */
  loopVolumes: Record<Step['level'], number>;
  isPastBedtime(): boolean;
}

export type Ruling = (track: Track) => Refusal | null;

/** May this play? */
interface Admission {
  toStart: Ruling;
  /** For a step of the playlist that is under way. */
  toReach: Ruling;
  /** As `toStart`, but for someone who asks again: the host may be back before we know. */
  toRetry: Ruling;
  toGoOn: Ruling;
  toAccompany: Ruling;
  onChange(listener: (refusedBefore: Ruling) => void): () => void;
}

/** Where is its file? */
interface Supply {
  locate(source: Source): string;
  isAtHand(source: Source): boolean;
  /** Fetches a copy to keep. `Admission.onChange` fires when it has arrived. */
  keepPicture(path: string): void;
  rescan(): Promise<void>;
  /** Resolves to whether the host answers now. */
  reachHost(): Promise<boolean>;
  /** Called while sound plays, since no timer can look for a lost host on a locked phone. */
  keepInTouch(): void;
}

/** This was heard. */
interface Books {
  savedPosition(listenerId: string, track: Track): number;
  begin(listenerId: string, track: Track): void;
  heard(positionMs: number, heardMs: number): void;
  sought(positionMs: number): void;
  ended(): void;
  /** A small save, for the next launch to take in after a kill. */
  checkpoint(): void;
  savePlace(): void;
  /** The sound has stopped. */
  settle(): void;
}

/** All that playback sees of the rest of the app. */
export interface Ports {
  listener: Watchable<Listener | null>;
  admission: Admission;
  supply: Supply;
  books: Books;
}
