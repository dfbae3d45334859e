import type { ReactNode } from 'react';
import { RowCard, Section } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Type } from '@/components/Type';
import { childPack, collectionPack, type Pack } from '@/domain/downloads/packs';
import type { Profile } from '@/domain/family/profile';
import { useLibrary } from '@/features/catalog/useLibrary';
import { useRoutine, useSituation } from '@/features/listening/useNight';
import { Picture } from '@/features/media/Picture';
import { Avatar } from '@/features/profiles/Avatar';
import { useChildren } from '@/features/profiles/useChild';
import { counted, dotted, isolated } from '@/lib/wording';
import { useOffer } from './useDownloads';

export const WITH_EXTRAS = 'Every du’a, soundscape and picture comes too.';

export const useChildPack = (child: Profile) =>
  childPack(child, useSituation(child.id), useRoutine(child.id).steps);

interface PackRowProps {
  pack: Pack;
  title: string;
  leading: ReactNode;
  onChosen: () => void;
}

function PackRow({ pack, onChosen, ...row }: PackRowProps) {
  const { size, icon, start } = useOffer(pack);
  const choose = () => {
    onChosen();
    start();
  };
  return (
    <Row
      {...row}
      detail={dotted(counted(pack.storyIds.length, 'story', 'stories'), size ?? 'Downloaded')}
      mark={<Icon name={size ? icon : 'checkmark-circle'} tone={size ? 'action' : 'done'} />}
      onPress={size ? choose : undefined}
    />
  );
}

function ChildRow({ child, onChosen }: { child: Profile; onChosen: () => void }) {
  return (
    <PackRow
      pack={useChildPack(child)}
      title={`${isolated(child.name)}’s stories`}
      leading={<Avatar name={child.avatar} size={44} />}
      onChosen={onChosen}
    />
  );
}

export function PackSheet({ onClose }: { onClose: () => void }) {
  const family = useChildren();
  const { collections } = useLibrary();
  return (
    <Sheet title="Choose stories" onClose={onClose}>
      <Type tone="quiet">{WITH_EXTRAS}</Type>
      {family.length > 0 && (
        <Section title="For a child">
          <RowCard>
            {family.map((child) => (
              <ChildRow key={child.id} child={child} onChosen={onClose} />
            ))}
          </RowCard>
        </Section>
      )}
      {collections.length > 0 && (
        <Section title="A collection">
          <RowCard>
            {collections.map((collection) => (
              <PackRow
                key={collection.id}
                pack={collectionPack(collection)}
                title={collection.title}
                leading={<Picture path={collection.picturePath} size={44} />}
                onChosen={onClose}
              />
            ))}
          </RowCard>
        </Section>
      )}
    </Sheet>
  );
}
