import { router } from 'expo-router';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Type } from '@/components/Type';
import type { Profile } from '@/domain/family/profile';
import { isolated } from '@/lib/wording';

/** Answers a tap on a child who is at their limit. Choosing them would shut the app behind the PIN. */
export function RestingSheet({ child, onClose }: { child: Profile; onClose: () => void }) {
  return (
    <Sheet title={`${isolated(child.name)} is resting`} onClose={onClose}>
      <Type tone="quiet">That’s all their listening for today.</Type>
      <Button label="OK" onPress={onClose} />
      <Button
        kind="plain"
        icon="lock-closed-outline"
        label="Ask a grown-up"
        onPress={() => {
          onClose();
          router.navigate({ pathname: '/parent', params: { resting: child.id } });
        }}
      />
    </Sheet>
  );
}
