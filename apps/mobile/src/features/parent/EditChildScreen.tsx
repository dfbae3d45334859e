import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { useGoBack } from '@/components/navigation';
import { ConfirmSheet } from '@/components/Sheet';
import { useApp, useStore } from '@/core/app-context';
import { NotFoundScreen } from '@/features/catalog/NotFoundScreen';
import { ProfileForm } from '@/features/profiles/form/ProfileForm';
import { useChildren } from '@/features/profiles/useChild';
import { isolated } from '@/lib/wording';

export function EditChildScreen() {
  const { profiles } = useApp();
  const { id } = useLocalSearchParams<{ id: string }>();
  const family = useChildren();
  const { pinToSwitch } = useStore(profiles.family);
  const child = family.find((profile) => profile.id === id);
  const [isConfirming, setConfirming] = useState(false);
  const goBack = useGoBack();
  if (!child) return <NotFoundScreen />;

  return (
    <ProfileForm
      key={id}
      title={child.name}
      initial={{ ...child, pinToSwitch: family.length > 1 ? pinToSwitch : undefined }}
      onSave={async ({ pinToSwitch: wanted = pinToSwitch, ...fields }) =>
        (await profiles.edit(id, fields)) &&
        (wanted === pinToSwitch || profiles.askPinToSwitch(wanted))
      }
    >
      <Button
        kind="plain"
        tone="danger"
        icon="trash-outline"
        label="Delete profile"
        onPress={() => setConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`Delete ${isolated(child.name)}?`}
          message="Their progress, bedtime, listening reports and learned du’as go too. This can’t be undone."
          confirmLabel="Delete"
          onConfirm={() => {
            goBack();
            void profiles.remove(id);
          }}
          onClose={() => setConfirming(false)}
        />
      )}
    </ProfileForm>
  );
}
