export interface PickedFile {
  uri: string;
  name: string;
  mimeType: string;
  bytes: number;
}

export interface PickedFolder {
  /** Of the files that it already holds. */
  names: string[];
  /** Writes a copy of one of the recordings under a new name. */
  add(recording: string, name: string): Promise<void>;
}

/** The ways into and out of the recordings folder. A picker resolves to null when it is cancelled. */
export interface SoundFiles {
  pickFile(): Promise<PickedFile | null>;
  pickFolder(): Promise<PickedFolder | null>;
  moveIn(uri: string, name: string): Promise<void>;
  copyIn(uri: string, name: string): Promise<void>;
  /** For a take that is still in the system's cache. */
  discard(uri: string): Promise<void>;
}
