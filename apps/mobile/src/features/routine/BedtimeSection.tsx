import { router } from 'expo-router';
import { RowCard, Section } from '@/components/Card';
import { Row } from '@/components/Row';
import type { Profile } from '@/domain/family/profile';
import { previewOf } from '@/domain/routine/plan';
import { describePlan } from '@/domain/routine/plan-words';
import { useRoutine, useSituation } from '@/features/listening/useNight';
import { useChildren } from '@/features/profiles/useChild';
import { isolated } from '@/lib/wording';

function RoutineRow({ child }: { child: Profile }) {
  const { id, name } = child;
  const plan = previewOf(useRoutine(id).steps, child, useSituation(id));
  return (
    <Row
      icon="moon-outline"
      title={`${isolated(name)}’s bedtime`}
      detail={describePlan(plan) || undefined}
      onPress={() => router.navigate({ pathname: '/parent/bedtime/[id]', params: { id } })}
    />
  );
}

export function BedtimeSection() {
  const family = useChildren();
  if (family.length === 0) return null;
  return (
    <Section title="Bedtime">
      <RowCard>
        {family.map((child) => (
          <RoutineRow key={child.id} child={child} />
        ))}
      </RowCard>
    </Section>
  );
}
