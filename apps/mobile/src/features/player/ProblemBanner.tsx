import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useBusy } from '@/components/useBusy';
import { useApp } from '@/core/app-context';
import { refusalMarks } from '@/features/access/useAccess';
import { useControls, usePlayback } from './usePlayback';

export const problemMarks = {
  ...refusalMarks,
  unplayable: { icon: 'alert-circle', label: 'This won’t play just now' },
  interrupted: { icon: 'cloud-done', label: 'Paused when the internet dropped' },
} as const;

const waysOn = {
  premium: 'Ask a grown-up',
  offline: 'Retry',
  unplayable: 'Retry',
  interrupted: 'Go on',
};

export function ProblemBanner() {
  const { catalog } = useApp();
  const { resume } = useControls();
  const problem = usePlayback((playback) => playback.problem);
  const [isBusy, runOnce] = useBusy();
  if (!problem) return null;
  return (
    <Banner
      icon={problemMarks[problem].icon}
      message={problemMarks[problem].label}
      action={
        <Button
          kind="link"
          size="small"
          label={waysOn[problem]}
          busy={isBusy}
          onPress={() => runOnce(() => catalog.refresh().then(resume))}
        />
      }
    />
  );
}
