import { router } from 'expo-router';
import { RoundButton } from '@/components/RoundButton';
import { useApp, useStore } from '@/core/app-context';

export function ParentZoneButton() {
  const hasNews = useStore(useApp().losses).length > 0;
  return (
    <RoundButton
      label="Parent Zone"
      accessibilityHint={hasNews ? 'Has a notice for you' : undefined}
      icon={hasNews ? 'lock-closed' : 'lock-closed-outline'}
      tone={hasNews ? 'danger' : 'quiet'}
      onPress={() => router.navigate('/parent')}
    />
  );
}
