import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod/mini';
import { useApp } from '@/core/app-context';
import { pinSchema } from '@/domain/pin/pin-vault';
import { PinPad } from './PinPad';

const newPinSchema = z.object({ pin: pinSchema, again: pinSchema }).check(
  z.refine(({ pin, again }) => pin === again, {
    path: ['again'],
    error: 'Those didn’t match. Start again.',
  }),
);

interface ChoosePinProps {
  title: string;
  overline?: string;
  onSaved?: () => void;
}

export function ChoosePin({ title, overline, onSaved }: ChoosePinProps) {
  const { gate } = useApp();
  const { control, getValues, handleSubmit, reset, setValue } = useForm({
    defaultValues: { pin: '', again: '' },
    resolver: zodResolver(newPinSchema),
  });
  const isRepeating = useWatch({ control, name: 'pin' }) !== '';
  const [problem, setProblem] = useState<string>();

  const startAgain = (because: string | undefined) => {
    reset();
    setProblem(because);
  };

  async function enter(digits: string) {
    setProblem(undefined);
    if (getValues('pin') === '') return setValue('pin', digits);
    setValue('again', digits);
    await handleSubmit(
      async ({ pin }) => {
        if (await gate.setPin(pin)) onSaved?.();
        else startAgain('The PIN couldn’t be saved. Try again.');
      },
      (errors) => startAgain(errors.again?.message),
    )();
  }

  return (
    <PinPad
      overline={overline}
      title={isRepeating ? 'Enter it again' : title}
      hint={
        isRepeating
          ? 'Once more, to be sure.'
          : 'Four digits that keep settings and purchases for grown-ups.'
      }
      problem={problem}
      onEntered={enter}
    />
  );
}
