import { router } from 'expo-router';
import { RoundButton } from '@/components/RoundButton';

export function ParentZoneButton() {
  return (
    <RoundButton
      label="Parent Zone"
      icon="lock-closed-outline"
      tone="quiet"
      onPress={() => router.navigate('/parent')}
    />
  );
}
