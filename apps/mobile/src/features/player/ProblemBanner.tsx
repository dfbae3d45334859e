import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useBusy } from '@/components/useBusy';
import { useApp } from '@/core/app-context';
import { refusalMarks } from '@/features/access/useAccess';
import { useControls, usePlayback } from './usePlayback';

export const problemMarks = {
  ...refusalMarks,
  unplayable: { icon: 'alert-circle', label: 'This won’t play just now' },
} as const;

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
          label={problem === 'premium' ? 'Ask a grown-up' : 'Retry'}
          busy={isBusy}
          onPress={() => runOnce(() => catalog.refresh().then(resume))}
        />
      }
    />
  );
}
