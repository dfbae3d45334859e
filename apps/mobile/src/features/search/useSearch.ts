import { useDeferredValue, useEffect } from 'react';
import type { Library } from '@/domain/catalog/library';
import { indexOf, search } from '@/domain/finding/search';
import { motion } from '@/theme/scale';

/** `query` and its matches follow the typing, so that drawing them never holds up a letter. */
export function useSearch(library: Library, typed: string) {
  const query = useDeferredValue(typed);
  useEffect(() => {
    const timer = setTimeout(() => indexOf(library), motion.fade);
    return () => clearTimeout(timer);
  }, [library]);
  return { query, matches: search(library, query) };
}
