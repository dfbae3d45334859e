import { Type, type TypeProps } from '@/components/Type';
import { howStoriesAreMade } from '@/domain/catalog/credits';
import { useLibrary } from './useLibrary';

export function HowItIsMade(type: TypeProps) {
  return (
    <Type variant="caption" tone="quiet" {...type}>
      {howStoriesAreMade(useLibrary().stories)}
    </Type>
  );
}
