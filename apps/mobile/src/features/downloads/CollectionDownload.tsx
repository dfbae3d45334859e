import type { Collection } from '@fanoos/catalog';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import type { TouchProps } from '@/components/Touch';
import { Type } from '@/components/Type';
import { packUnderWay } from '@/domain/downloads/overview';
import { collectionPack, lackOf } from '@/domain/downloads/packs';
import { useAnswerRefusal, useRefusal } from '@/features/access/useAccess';
import { PackProgress } from './PackProgress';
import { WITH_EXTRAS } from './PackSheet';
import { useOffer, useStock } from './useDownloads';

export function CollectionDownload({
  collection,
  style,
}: { collection: Collection } & Pick<TouchProps, 'style'>) {
  const [isOpen, setOpen] = useState(false);
  const stock = useStock();
  const pack = collectionPack(collection);
  const { size, icon, start } = useOffer(pack);
  const refusal = useRefusal()({ isFree: false });
  const answerRefusal = useAnswerRefusal();
  const isAsked = lackOf(stock, pack.storyIds)?.chapterIds.every((id) => stock.owed.has(id));
  const underWay = isAsked ? packUnderWay(stock) : null;
  const close = () => setOpen(false);

  const askParent = () => {
    close();
    router.navigate('/parent/downloads');
  };

  return (
    <>
      <Button
        kind="plain"
        tone={size ? undefined : 'done'}
        icon={size ? icon : 'checkmark-circle'}
        label={(underWay && 'Downloading') || (size ? 'Download' : 'Downloaded')}
        onPress={() => (refusal && size && !underWay ? answerRefusal(refusal) : setOpen(true))}
        style={style}
      />
      {isOpen && (
        <Sheet title={collection.title} onClose={close}>
          {underWay ? (
            <PackProgress {...underWay} />
          ) : (
            <>
              <Type tone="quiet">
                {size ? `${size}. ${WITH_EXTRAS}` : 'Everything is downloaded'}
              </Type>
              <Button label={size ? 'Download now' : 'Done'} onPress={size ? start : close} />
            </>
          )}
          {underWay && (
            <Button
              kind="link"
              size="small"
              icon="lock-closed-outline"
              label={underWay.status === 'needs-wifi' ? 'Use mobile data' : 'Manage downloads'}
              onPress={askParent}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
