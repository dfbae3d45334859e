import { useState } from 'react';
import { Page } from '@/components/Page';
import { StateView } from '@/components/StateView';
import { useApp } from '@/core/app-context';
import { MAX_PROFILES } from '@/domain/family/profile';
import { blankProfile } from '@/features/profiles/form/options';
import { ProfileForm } from '@/features/profiles/form/ProfileForm';

const TITLE = 'Add a child';

export function NewChildScreen() {
  const { profiles } = useApp();
  // As on arrival, so that saving the eighth doesn't flash the refusal.
  const [siblings] = useState(profiles.all.getState);
  if (siblings.length >= MAX_PROFILES) {
    return (
      <Page title={TITLE}>
        <StateView
          scene="empty"
          title="The nest is full"
          message={`Fanoos holds up to ${MAX_PROFILES} children. Delete a profile to add another.`}
        />
      </Page>
    );
  }
  return <ProfileForm title={TITLE} initial={blankProfile(siblings)} onSave={profiles.add} />;
}
