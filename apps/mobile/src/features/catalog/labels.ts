import type { AgeLayer, Category } from '@fanoos/catalog';
import type { IconName } from '@/components/Icon';

export const categoryNames: Record<Category, string> = {
  prophets: 'Prophets',
  sahabah: 'Sahabah',
  women: 'Women in Islam',
};

export const layerBadges: Record<AgeLayer, { label: string; icon: IconName }> = {
  little: { label: 'Little', icon: 'star' },
  reader: { label: 'Reader', icon: 'book' },
};

export const kindOptions = [
  { value: 'full', label: 'Full' },
  { value: 'micro', label: 'Micro' },
] as const;
