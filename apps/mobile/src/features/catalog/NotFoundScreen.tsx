import { useGoBack } from '@/components/navigation';
import { Screen } from '@/components/Screen';
import { StateView } from '@/components/StateView';
import { TopBar } from '@/components/TopBar';
import { WhenLibraryLoaded } from './WhenLibraryLoaded';

export function NotFoundScreen() {
  const goBack = useGoBack();
  return (
    <Screen>
      <TopBar />
      <WhenLibraryLoaded>
        <StateView
          scene="empty"
          title="Nothing is here"
          message="It may have moved. The rest is just where you left it."
          action={{ label: 'Go back', onPress: goBack }}
        />
      </WhenLibraryLoaded>
    </Screen>
  );
}
