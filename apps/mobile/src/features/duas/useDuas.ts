import { playableFirst } from '@/domain/access/refusal';
import { useRefusal } from '@/features/access/useAccess';
import { useLibrary } from '@/features/catalog/useLibrary';

export function useDuas() {
  const refusalOf = useRefusal();
  return playableFirst(useLibrary().duas, (dua) => refusalOf(dua, dua.audioPath));
}
