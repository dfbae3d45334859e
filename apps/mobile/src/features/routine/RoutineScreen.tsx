import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { RowCard, Section } from '@/components/Card';
import { Pills } from '@/components/Choices';
import { useGoBack } from '@/components/navigation';
import { Page } from '@/components/Page';
import { SwitchRow } from '@/components/SwitchRow';
import { BackButton } from '@/components/TopBar';
import { Type } from '@/components/Type';
import { useBusy } from '@/components/useBusy';
import { NOT_SAVED, useLeaveGuard } from '@/components/useLeaveGuard';
import { useApp } from '@/core/app-context';
import type { Profile } from '@/domain/family/profile';
import { previewOf } from '@/domain/routine/plan';
import { lengthAgainstLimit } from '@/domain/routine/plan-words';
import { areSameSteps, starters } from '@/domain/routine/routine';
import { asIfOnline } from '@/domain/routine/situation';
import { NotFoundScreen } from '@/features/catalog/NotFoundScreen';
import { WhenLibraryLoaded } from '@/features/catalog/WhenLibraryLoaded';
import { useRoutine, useSituation } from '@/features/listening/useNight';
import { useChildren } from '@/features/profiles/useChild';
import { isolated } from '@/lib/wording';
import { layout } from '@/theme/scale';
import { StepList } from './StepList';
import { useRoutineDraft } from './useRoutineDraft';

function RoutineEditor({ child }: { child: Profile }) {
  const { tonight } = useApp().bedtime;
  const situation = asIfOnline(useSituation(child.id));
  const draft = useRoutineDraft(useRoutine(child.id));
  const { steps, hasLightsOut } = draft.routine;
  const plan = previewOf(steps, child, situation);
  const length = lengthAgainstLimit(plan, child);
  const options = starters(situation.library).map(({ name, steps }) => ({
    label: name,
    value: steps,
  }));
  const { leave, question } = useLeaveGuard(draft.hasChanges);
  const [hasFailed, setFailed] = useState(false);
  const [isBusy, runOnce] = useBusy();
  const goBack = useGoBack();

  async function save() {
    if (await tonight.save(child, draft.routine)) goBack();
    else setFailed(true);
  }

  return (
    <Page
      title={`${isolated(child.name)}’s bedtime`}
      leading={<BackButton onPress={leave} />}
      footer={
        <>
          {hasFailed && <Banner icon="alert-circle" tone="danger" message={NOT_SAVED} />}
          <Button label="Save" busy={isBusy} onPress={() => runOnce(save)} />
        </>
      }
    >
      <WhenLibraryLoaded>
        <Section title="Start from">
          <Pills
            label="Start from"
            options={options}
            value={options.find(({ value }) => areSameSteps(value, steps))?.value ?? steps}
            onChange={draft.startFrom}
          />
        </Section>
        <View style={layout.stack}>
          <StepList draft={draft} plan={plan} child={child} situation={situation} />
          <Type aria-live="polite" variant="caption" tone={length.isOver ? 'danger' : 'quiet'}>
            {length.text}
          </Type>
        </View>
        <RowCard>
          <SwitchRow
            title="Lights out"
            detail="The screen goes dark and ignores taps"
            isOn={hasLightsOut}
            onPress={draft.toggleLightsOut}
          />
        </RowCard>
      </WhenLibraryLoaded>
      {question}
    </Page>
  );
}

export function RoutineScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const child = useChildren().find((profile) => profile.id === id);
  return child ? <RoutineEditor key={id} child={child} /> : <NotFoundScreen />;
}
