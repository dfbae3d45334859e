import { useEffect } from 'react';
import type { Library } from '@/domain/catalog/library';
import { indexOf, search } from '@/domain/finding/search';
import { motion } from '@/theme/scale';

export function useSearch(library: Library, query: string) {
  useEffect(() => {
    const timer = setTimeout(() => indexOf(library), motion.fade);
    return () => clearTimeout(timer);
  }, [library]);
  return search(library, query);
}
