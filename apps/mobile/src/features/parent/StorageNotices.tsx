import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useApp, useStore } from '@/core/app-context';
import { useChildren } from '@/features/profiles/useChild';
import { lossSentences } from './loss-words';

export function StorageNotices() {
  const { storageHealth, losses, dismissLosses } = useApp();
  const { failing } = useStore(storageHealth);
  const lost = lossSentences(useStore(losses), useChildren());
  return (
    <>
      {failing && (
        <Banner
          icon="alert-circle"
          tone="danger"
          message="Fanoos can’t save on this device just now. Check that it has free space."
        />
      )}
      {lost.length > 0 && (
        <Banner
          icon="alert-circle"
          message={lost.join('\n')}
          action={<Button kind="link" size="small" label="OK" onPress={dismissLosses} />}
        />
      )}
    </>
  );
}
