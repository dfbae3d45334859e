import { router } from 'expo-router';
import { useDeferredValue } from 'react';
import { RowCard, Section } from '@/components/Card';
import { Row } from '@/components/Row';
import type { Profile } from '@/domain/family/profile';
import { previewOf } from '@/domain/routine/plan';
import { describePlan } from '@/domain/routine/plan-words';
import { useRoutine, useSituation } from '@/features/listening/useNight';
import { useChildren } from '@/features/profiles/useChild';
import { isolated } from '@/lib/wording';

function RoutineRow({ child: { id, name }, detail }: { child: Profile; detail?: string }) {
  return (
    <Row
      icon="moon-outline"
      title={`${isolated(name)}’s bedtime`}
      detail={detail}
      onPress={() => router.navigate({ pathname: '/parent/bedtime/[id]', params: { id } })}
    />
  );
}

function PlannedRow({ child }: { child: Profile }) {
  const plan = previewOf(useRoutine(child.id).steps, child, useSituation(child.id));
  return <RoutineRow child={child} detail={describePlan(plan) || undefined} />;
}

export function BedtimeSection() {
  const family = useChildren();
  // A plan reads the whole library and a child's history, so the screen shows first.
  const ChildRow = useDeferredValue(true, false) ? PlannedRow : RoutineRow;
  if (family.length === 0) return null;
  return (
    <Section title="Bedtime">
      <RowCard>
        {family.map((child) => (
          <ChildRow key={child.id} child={child} />
        ))}
      </RowCard>
    </Section>
  );
}
