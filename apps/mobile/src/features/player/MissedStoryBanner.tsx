import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useBusy } from '@/components/useBusy';
import { useApp } from '@/core/app-context';
import { missedStory } from '@/domain/playback/passing-over';
import { STORY_NEEDS_INTERNET } from '@/domain/routine/plan-words';
import { useControls, usePlayback } from './usePlayback';

/** Says why the story was passed over, and leads back to it. */
export function MissedStoryBanner() {
  const { catalog } = useApp();
  const { goTo } = useControls();
  const missed = usePlayback(missedStory);
  const [isBusy, runOnce] = useBusy();
  if (!missed) return null;
  const retry = () => catalog.refresh().then(() => goTo(missed.step, missed.positionMs));
  return (
    <Banner
      icon="cloud-offline"
      tone="quiet"
      message={STORY_NEEDS_INTERNET}
      action={
        <Button
          kind="link"
          size="small"
          label="Try it now"
          busy={isBusy}
          onPress={() => runOnce(retry)}
        />
      }
    />
  );
}
