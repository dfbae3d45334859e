import { StateView } from '@/components/StateView';

export function NothingFound({ onClear }: { onClear: () => void }) {
  return (
    <StateView
      scene="empty"
      title="Nothing found"
      message="Try one word, such as a name."
      action={{ label: 'Start again', onPress: onClear }}
    />
  );
}
