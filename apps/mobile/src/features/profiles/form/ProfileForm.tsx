import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useRef } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useGoBack } from '@/components/navigation';
import { Page } from '@/components/Page';
import { BackButton } from '@/components/TopBar';
import { useBusy } from '@/components/useBusy';
import { NOT_SAVED, useLeaveGuard } from '@/components/useLeaveGuard';
import { ParentZoneButton } from '../ParentZoneButton';
import { ProfileInputs } from './ProfileInputs';
import { useDraft } from './useDraft';
import { type FormValues, formSchema } from './values';

interface ProfileFormProps {
  title: string;
  initial: FormValues;
  /** Resolves to whether it was saved. */
  onSave: (fields: FormValues) => Promise<boolean>;
  /** With no child there is nowhere to go back to, and no Home to lead to the Parent Zone. */
  isFirstRun?: boolean;
  children?: ReactNode;
}

export function ProfileForm({ title, initial, onSave, isFirstRun, children }: ProfileFormProps) {
  const form = useForm({
    defaultValues: initial,
    resolver: zodResolver(formSchema),
  });
  useDraft(form);
  const { control, handleSubmit, setError } = form;
  const { isDirty, errors } = useFormState({ control });
  const scroll = useRef<ScrollView>(null);
  const [isBusy, runOnce] = useBusy();
  const goBack = useGoBack();
  const { leave, question } = useLeaveGuard(isDirty && !isFirstRun);

  const save = () =>
    handleSubmit(
      async (fields) => {
        if (!(await onSave(fields))) {
          setError('root', { message: NOT_SAVED });
        } else if (!isFirstRun) {
          goBack();
        }
      },
      () => scroll.current?.scrollTo({ y: 0, animated: false }),
    )();

  return (
    <Page
      title={title}
      overline={isFirstRun ? 'Step 2 of 2' : undefined}
      leading={isFirstRun ? null : <BackButton onPress={leave} />}
      trailing={isFirstRun && <ParentZoneButton />}
      scrollRef={scroll}
      footer={
        <>
          {errors.root?.message && (
            <Banner icon="alert-circle" tone="danger" message={errors.root.message} />
          )}
          <Button label="Save" busy={isBusy} onPress={() => runOnce(save)} />
        </>
      }
    >
      <ProfileInputs control={control} />
      {children}
      {question}
    </Page>
  );
}
