import { type ReactNode, useState } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Field } from '@/components/Field';
import { Page } from '@/components/Page';
import { Type } from '@/components/Type';
import { useBusy } from '@/components/useBusy';
import { useApp } from '@/core/app-context';
import { makeQuestion } from '@/domain/pin/grown-up-question';
import { useLockMessage } from './useLockMessage';

interface AskGrownUpProps {
  title: string;
  reason: string;
  leading?: ReactNode;
  onRight: () => void;
}

export function AskGrownUp({ reason, onRight, ...bar }: AskGrownUpProps) {
  const { gate } = useApp();
  const lockMessage = useLockMessage();
  const [question, setQuestion] = useState(() => makeQuestion());
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<string>();
  const [isBusy, runOnce] = useBusy();
  const canAnswer = lockMessage === undefined && typed.trim() !== '';

  const answer = () =>
    runOnce(async () => {
      if (!canAnswer) return;
      if (await gate.tryAnswer(question, typed)) return onRight();
      setQuestion(makeQuestion());
      setTyped('');
      setProblem('Not quite. Here is another.');
    });

  return (
    <Page
      {...bar}
      footer={<Button label="Continue" busy={isBusy} disabled={!canAnswer} onPress={answer} />}
    >
      <Type tone="quiet">{reason} First, a question for a grown-up.</Type>
      <Card>
        <Type variant="title">{question.text}</Type>
      </Card>
      <Field
        label="Answer"
        keyboardType="number-pad"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={answer}
        error={lockMessage ?? problem}
      />
    </Page>
  );
}
