import { router } from 'expo-router';
import { useStore } from 'zustand';
import { RoundButton } from '@/components/RoundButton';
import { useApp } from '@/core/app-context';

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
