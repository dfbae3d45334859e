import { useEffect, useState } from 'react';
import { BackButton } from '@/components/TopBar';
import { useApp } from '@/core/app-context';
import { withMark } from '@/domain/voices/levels';
import type { Take } from '@/domain/voices/recording';
import { Reading } from './Reading';
import { unitOf } from './words';

/** A file comes with no marks. The parent listens, and taps as they would have while reading. */
export function Marking({ take, onDone }: { take: Take; onDone: () => void }) {
  const { audition, markLines } = useApp().voices;
  const [marks, setMarks] = useState<number[]>([]);

  useEffect(() => {
    audition.play(take.file);
    return audition.stop;
  }, [audition, take.file]);

  function next() {
    const hearing = audition.state.getState();
    if (hearing?.phase === 'playing' && marks.length + 1 < take.lines.length) {
      return setMarks(withMark(marks, hearing.positionMs));
    }
    void markLines(take, marks);
    onDone();
  }

  return (
    <Reading
      subject={take}
      marked={marks.length}
      hint={`Listen, and tap Next as the marked ${unitOf(take)} ends.`}
      leading={<BackButton onPress={onDone} />}
      onNext={next}
      onStartAgain={() => {
        setMarks([]);
        audition.play(take.file);
      }}
    />
  );
}
