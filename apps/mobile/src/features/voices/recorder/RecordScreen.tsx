import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';
import { useGoBack } from '@/components/navigation';
import { useApp, useStore } from '@/core/app-context';
import { withGoodnight } from '@/domain/routine/routine';
import { type Address, keyOf, subjectKinds } from '@/domain/voices/recording';
import { NotFoundScreen } from '@/features/catalog/NotFoundScreen';
import { useChildren } from '@/features/profiles/useChild';
import { useKept } from '../useVoices';
import { Ready } from './Ready';
import { Recording } from './Recording';
import { Review } from './Review';
import { type Saved, SavedSheet } from './SavedSheet';
import { useSubject } from './useSubject';

function Recorder({ address }: { address: Address }) {
  const { bedtime, voices } = useApp();
  const { saved, take } = useKept(address);
  const { title = saved?.title, subject } = useSubject(address);
  const reading = useStore(voices.recorder.live, (live) => live?.subject);
  const child = useChildren().find(({ id }) => address.kind === 'goodnight' && id === address.id);
  const [news, setNews] = useState<Saved>();
  const goBack = useGoBack();

  // The microphone is never on outside this screen.
  useFocusEffect(
    useCallback(() => {
      voices.dismissTrouble();
      return () => void voices.leave();
    }, [voices]),
  );

  function afterSaving(isFirst: boolean) {
    const routine = child && withGoodnight(bedtime.tonight.routine(child.id).getState());
    const offer = child && routine && routine !== 'there' ? { child, routine } : undefined;
    if (isFirst || offer) setNews({ isFirst, offer });
    else goBack();
  }

  if (reading) return <Recording subject={reading} />;
  if (take) {
    const again = typeof subject === 'string' ? undefined : () => voices.recorder.start(subject);
    return <Review take={take} onRecordAgain={again} onSaved={afterSaving} />;
  }
  if (!title) return <NotFoundScreen />;
  return (
    <>
      <Ready title={title} subject={subject} saved={saved} />
      {news && (
        <SavedSheet
          {...news}
          onClose={() => {
            setNews(undefined);
            goBack();
          }}
        />
      )}
    </>
  );
}

export function RecordScreen() {
  const { id, ...params } = useLocalSearchParams<{ kind?: string; id?: string }>();
  const kind = subjectKinds.find((known) => known === params.kind);
  if (!kind || !id) return <NotFoundScreen />;
  return <Recorder key={keyOf({ kind, id })} address={{ kind, id }} />;
}
