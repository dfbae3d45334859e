import { router } from 'expo-router';
import { Row } from '@/components/Row';
import { counted } from '@/lib/wording';
import { useRecordings, useTakes } from './useVoices';

export function VoicesRow() {
  const saved = useRecordings().length;
  const hasTake = useTakes().length > 0;
  const summary =
    saved > 0 ? counted(saved, 'recording') : 'A goodnight, du’as, Qur’an and stories';
  return (
    <Row
      icon="mic-outline"
      title="Family voices"
      detail={hasTake ? 'A take isn’t saved yet' : summary}
      detailTone={hasTake ? 'danger' : undefined}
      onPress={() => router.navigate('/parent/voices')}
    />
  );
}
