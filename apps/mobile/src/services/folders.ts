/** Files are known by name alone, because iOS moves the app's container on update. */
export interface Folder {
  /** Each file's size in bytes, by name. */
  list(): Promise<Record<string, number>>;
  /** Null when there is no such file. */
  size(name: string): Promise<number | null>;
  uri(name: string): string;
  read(name: string): Promise<Uint8Array<ArrayBuffer>>;
  readText(name: string): Promise<string>;
  append(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  rename(from: string, to: string): Promise<void>;
  remove(name: string): Promise<void>;
}

/** The system may empty `cache` and `ready`. `recordings` holds sound that the host never had. */
export const folderNames = ['catalog', 'downloads', 'cache', 'ready', 'recordings'] as const;

export interface Files extends Record<(typeof folderNames)[number], Folder> {
  freeBytes(): Promise<number | null>;
  clearImageCaches(): Promise<void>;
}
