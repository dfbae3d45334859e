import { useApp } from '@/core/app-context';
import { PinGate } from '@/features/pin/PinGate';
import { blankProfile } from '@/features/profiles/form/options';
import { ProfileForm } from '@/features/profiles/form/ProfileForm';

export function FirstChildScreen() {
  const { gate, profiles } = useApp();
  return (
    <PinGate hasBack={false}>
      <ProfileForm
        isFirstRun
        title="Add your child"
        initial={blankProfile([])}
        onSave={async (fields) => {
          const isSaved = await profiles.add(fields);
          if (isSaved) gate.shut();
          return isSaved;
        }}
      />
    </PinGate>
  );
}
