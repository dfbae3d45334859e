import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useApp, useStore } from '@/core/app-context';
import { troubleWords } from './words';

export function TroubleBanner() {
  const { voices } = useApp();
  const trouble = useStore(voices.trouble);
  if (!trouble) return null;
  return (
    <Banner
      icon="alert-circle"
      tone="danger"
      message={troubleWords[trouble]}
      action={
        trouble === 'not-allowed' && (
          <Button kind="link" size="small" label="Settings" onPress={voices.showSettings} />
        )
      }
    />
  );
}
