import { shallow } from 'zustand/vanilla/shallow';
import type { HeldFiles } from '@/domain/media/file-index';
import { folderHolding } from '@/domain/media/media';
import { audioOf, isDownloaded, type MediaFile, type Sound } from './files';
import type { SoundCopies } from './ledger';
import { isWithdrawn, type Release } from './release';

/** The records of the sounds that are on the device now. With nothing new it is the same object. */
export function nextSounds(
  copies: SoundCopies,
  release: Release,
  held: HeldFiles,
  keepsExtras: boolean,
): SoundCopies {
  const { manifest } = release;
  if (!manifest) return copies;
  const isHeld = (file?: MediaFile) => file && folderHolding(held, file.path);

  function follow<Item extends Sound>(old: Item[], latest: Item[]): Item[] {
    const listed = latest.flatMap((item) => {
      const audio = audioOf(item);
      const copy = old.find(({ id }) => id === item.id);
      if (copy && audioOf(copy).some((file, at) => isHeld(file) && !isHeld(audio[at])))
        return [copy];
      return audio.some(isHeld) ? [item] : [];
    });
    const unlisted = old
      .filter(({ id }) => keepsExtras && !latest.some((item) => item.id === id))
      .filter((copy) => audioOf(copy).every(({ path }) => isDownloaded(held, path)));
    return [...listed, ...unlisted];
  }

  const soundscapes = follow(copies.soundscapes, manifest.soundscapes);
  const duas = follow(copies.duas, manifest.duas).filter(({ id }) => !isWithdrawn(release, id));
  const isSame = shallow(soundscapes, copies.soundscapes) && shallow(duas, copies.duas);
  return isSame ? copies : { soundscapes, duas };
}
