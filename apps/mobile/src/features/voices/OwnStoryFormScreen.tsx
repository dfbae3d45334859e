import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Section } from '@/components/Card';
import { Field } from '@/components/Field';
import { useGoBack } from '@/components/navigation';
import { Page } from '@/components/Page';
import { BackButton } from '@/components/TopBar';
import { useBusy } from '@/components/useBusy';
import { useFormDraft } from '@/components/useFormDraft';
import { NOT_SAVED, useLeaveGuard } from '@/components/useLeaveGuard';
import { useApp, useStore } from '@/core/app-context';
import { type OwnStoryFields, ownStoryFieldsSchema } from '@/domain/voices/own-story';
import { AvatarChoice } from '@/features/profiles/form/AvatarChoice';

const blank: OwnStoryFields = { title: '', picture: 'moon' };

export function OwnStoryFormScreen() {
  const { shelf } = useApp().voices;
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const story = useStore(shelf.stories, (all) => all[id]);
  const form = useForm({
    defaultValues: story ?? blank,
    resolver: zodResolver(ownStoryFieldsSchema),
  });
  useFormDraft(form);
  const { control } = form;
  const title = useController({ control, name: 'title' });
  const picture = useController({ control, name: 'picture' }).field;
  const { leave, question } = useLeaveGuard(useFormState({ control }).isDirty);
  const [hasFailed, setFailed] = useState(false);
  const [isBusy, runOnce] = useBusy();
  const goBack = useGoBack();

  async function save(fields: OwnStoryFields) {
    const saved = await shelf.saveStory(fields, story && id);
    if (saved === null) setFailed(true);
    else if (story) goBack();
    else router.replace({ pathname: '/parent/voices/own/[id]', params: { id: saved } });
  }

  return (
    <Page
      title="Your own story"
      leading={<BackButton onPress={leave} />}
      footer={
        <Button
          label={story ? 'Save' : 'Continue'}
          busy={isBusy}
          onPress={() => runOnce(form.handleSubmit(save))}
        />
      }
    >
      {hasFailed && <Banner icon="alert-circle" tone="danger" message={NOT_SAVED} />}
      <Field
        label="Title"
        value={title.field.value}
        onChangeText={title.field.onChange}
        error={title.fieldState.error?.message}
      />
      <Section title="Picture">
        <AvatarChoice label="Picture" value={picture.value} onChange={picture.onChange} />
      </Section>
      {question}
    </Page>
  );
}
