import { router } from 'expo-router';
import { Button } from '@/components/Button';
import { ScenePage } from '@/components/ScenePage';
import { Type } from '@/components/Type';
import { useChild } from '@/features/profiles/useChild';
import { isolated } from '@/lib/wording';

/** Limit Reached. */
export function GoodnightScreen() {
  const { name } = useChild();
  return (
    <ScenePage
      scene="goodnight"
      action={
        <Button
          kind="raised"
          icon="lock-closed-outline"
          label="Parent Zone"
          onPress={() => router.navigate('/parent')}
        />
      }
    >
      <Type variant="overline" tone="quiet">
        Limit reached
      </Type>
      <Type role="heading" variant="display" centred>
        Time to rest, {isolated(name)}
      </Type>
      <Type tone="quiet" centred>
        That’s all the listening for today. The stories will be here tomorrow,
        in&nbsp;sha’&nbsp;Allah.
      </Type>
    </ScenePage>
  );
}
