import { RowCard } from '@/components/Card';
import { Page } from '@/components/Page';
import { Type } from '@/components/Type';
import { useLibrary } from '@/features/catalog/useLibrary';
import { WhenLibraryLoaded } from '@/features/catalog/WhenLibraryLoaded';
import { Picture } from '@/features/media/Picture';
import { useIsUnlocked } from './useIsUnlocked';
import { VoiceRow } from './VoiceRow';

export function DuaListScreen() {
  const duas = useLibrary().duas.filter(useIsUnlocked());
  return (
    <Page title="Du’as" overline="Family voices">
      <WhenLibraryLoaded>
        <Type tone="quiet">Your voice takes the place of ours wherever the du’a is heard.</Type>
        <RowCard>
          {duas.map(({ id, title, when, picturePath }) => (
            <VoiceRow
              key={id}
              address={{ kind: 'dua', id }}
              title={title}
              detail={when}
              leading={<Picture path={picturePath} size={44} />}
            />
          ))}
        </RowCard>
      </WhenLibraryLoaded>
    </Page>
  );
}
