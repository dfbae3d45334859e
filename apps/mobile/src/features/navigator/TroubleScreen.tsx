import { Screen } from '@/components/Screen';
import { StateView } from '@/components/StateView';

/** For a launch that can't read the device, and for a screen that throws. */
export function TroubleScreen({ retry }: { retry: () => void }) {
  return (
    <Screen>
      <StateView
        scene="offline"
        title="The lantern flickered"
        message="Something went wrong. Try again, or close Fanoos and open it once more."
        action={{ label: 'Try again', onPress: retry }}
      />
    </Screen>
  );
}
