import { router } from 'expo-router';
import { RoundButton } from '@/components/RoundButton';

export function SearchButton() {
  return <RoundButton label="Search" icon="search" onPress={() => router.navigate('/search')} />;
}
