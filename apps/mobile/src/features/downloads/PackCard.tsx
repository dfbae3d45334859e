import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card, Divider } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Type } from '@/components/Type';
import { packUnderWay } from '@/domain/downloads/overview';
import { childPackId, collectionPack, type Pack, wholePack } from '@/domain/downloads/packs';
import type { Profile } from '@/domain/family/profile';
import { useLibrary } from '@/features/catalog/useLibrary';
import { useChildren } from '@/features/profiles/useChild';
import { counted, isolated } from '@/lib/wording';
import { layout } from '@/theme/scale';
import { PackControls } from './PackControls';
import { PackProgress } from './PackProgress';
import { PackSheet, useChildPack } from './PackSheet';
import { useOffer, useStock } from './useDownloads';

function Finished({ name }: Pack) {
  return (
    <View style={layout.row}>
      <Icon name="checkmark-circle" size={32} tone="done" />
      <Type role="status" variant="strong" style={layout.fill}>
        {name ? `Everything is downloaded for ${isolated(name)}` : 'Everything is downloaded'}
      </Type>
    </View>
  );
}

/** How a smaller pack ends, above the offer of the rest. */
function LastPack({ pack }: { pack: Pack }) {
  if (useOffer(pack).size) return null;
  return (
    <>
      <Finished {...pack} />
      <Divider />
    </>
  );
}

const LastChildPack = ({ child }: { child: Profile }) => <LastPack pack={useChildPack(child)} />;

function Offer() {
  const library = useLibrary();
  const { lastPackId } = useStock().orders;
  const lastChild = useChildren().find((child) => childPackId(child) === lastPackId);
  const lastCollection = library.collections
    .map(collectionPack)
    .find(({ id }) => id === lastPackId);
  const [isChoosing, setChoosing] = useState(false);
  const pack = wholePack(library);
  const { size, icon, start } = useOffer(pack);
  if (!size) return <Finished {...pack} />;
  return (
    <>
      {lastChild && <LastChildPack child={lastChild} />}
      {lastCollection && <LastPack pack={lastCollection} />}
      <View>
        <Type variant="heading">Pack for a trip</Type>
        <Type variant="strong">{size}</Type>
        <Type variant="caption" tone="quiet">
          {`Have ${counted(pack.storyIds.length, 'story', 'stories')}, and every du’a and soundscape, without internet.`}
        </Type>
      </View>
      <Button size="small" icon={icon} label="Download everything" onPress={start} />
      <Button kind="raised" size="small" label="Choose stories" onPress={() => setChoosing(true)} />
      {isChoosing && <PackSheet onClose={() => setChoosing(false)} />}
    </>
  );
}

export function PackCard() {
  const underWay = packUnderWay(useStock());
  return (
    <Card>
      {underWay ? (
        <>
          <PackProgress {...underWay} />
          <PackControls {...underWay} />
        </>
      ) : (
        <Offer />
      )}
    </Card>
  );
}
