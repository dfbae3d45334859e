import type { PickedFolder } from '@/services/sound-files';
import type { Recording, Take } from './recording';
import type { Shelf } from './shelf';

/** What some file system forbids, and the invisible marks that steer a name's direction. */
const UNFIT = /[\\/:*?"<>|#%\u200e\u2068\u2069]/g;

/** "Goodnight, Amina - Mama.m4a". No file that is there already is written over. */
function freeName(label: string, file: string, taken: string[]): string {
  const base = label
    .replace(UNFIT, '')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const extension = file.slice(file.lastIndexOf('.'));
  for (let copy = 1; ; copy++) {
    const name = `${base}${copy > 1 ? ` (${copy})` : ''}${extension}`;
    if (!taken.some((other) => other.toLowerCase() === name.toLowerCase())) return name;
  }
}

/** Writes out every file that is kept, even one whose record was lost. One failure costs no other. */
export async function copyAll(
  shelf: Shelf,
  folder: PickedFolder,
  titleOf: (recording: Recording | Take) => string,
) {
  const labels = new Map(shelf.strays.map((file) => [file, 'Recording']));
  for (const take of Object.values(shelf.takes.getState())) {
    labels.set(take.file, `${titleOf(take)} - not saved`);
  }
  for (const recording of Object.values(shelf.recordings.getState())) {
    labels.set(recording.file, `${titleOf(recording)} - ${recording.speaker}`);
  }

  const taken = [...folder.names];
  let failed = 0;
  for (const [file, label] of labels) {
    const name = freeName(label, file, taken);
    taken.push(name);
    await folder.add(file, name).catch(() => failed++);
  }
  return { copied: labels.size - failed, failed };
}
