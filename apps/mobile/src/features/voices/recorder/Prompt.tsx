import { StateView } from '@/components/StateView';
import type { Subject } from '@/domain/voices/recording';

/** Stands in place of a text, where the words are the parent's own. */
export function Prompt({ subject }: { subject: Subject }) {
  return subject.kind === 'goodnight' ? (
    <StateView
      scene="goodnight"
      title="Say goodnight"
      message="Say their name, and what you say every night. Soft and slow is best."
    />
  ) : (
    <StateView
      scene="welcome"
      title="Tell it your way"
      message="A chapter can be up to ten minutes long."
    />
  );
}
