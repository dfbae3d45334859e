import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { useGoBack } from '@/components/navigation';
import { Row } from '@/components/Row';
import { ConfirmSheet } from '@/components/Sheet';
import { useApp, useStore } from '@/core/app-context';
import { NotFoundScreen } from '@/features/catalog/NotFoundScreen';
import { ProfileForm } from '@/features/profiles/form/ProfileForm';
import { useChildren } from '@/features/profiles/useChild';
import { isolated } from '@/lib/wording';

function PinToSwitchRow() {
  const { profiles } = useApp();
  const { pinToSwitch } = useStore(profiles.family);
  return (
    <RowCard>
      <Row
        role="checkbox"
        aria-checked={pinToSwitch}
        title="Ask for the PIN to switch child"
        detail="For all children, so that nobody borrows another’s time"
        mark={<Icon name={pinToSwitch ? 'checkbox' : 'square-outline'} size={28} tone="action" />}
        onPress={() => profiles.askPinToSwitch(!pinToSwitch)}
      />
    </RowCard>
  );
}

export function EditChildScreen() {
  const { profiles } = useApp();
  const { id } = useLocalSearchParams<{ id: string }>();
  const family = useChildren();
  const child = family.find((profile) => profile.id === id);
  const [isConfirming, setConfirming] = useState(false);
  const goBack = useGoBack();
  if (!child) return <NotFoundScreen />;

  return (
    <ProfileForm
      key={id}
      title={child.name}
      initial={child}
      onSave={(fields) => profiles.edit(id, fields)}
    >
      {family.length > 1 && <PinToSwitchRow />}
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
