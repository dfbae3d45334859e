import { router } from 'expo-router';
import { RowCard, Section } from '@/components/Card';
import { Row } from '@/components/Row';
import { useApp } from '@/core/app-context';
import { bedtimeText } from '@/domain/family/bedtime';
import { MAX_PROFILES, type Profile } from '@/domain/family/profile';
import { wholeMinutes } from '@/domain/listening/report';
import { useSecondsToday } from '@/features/listening/useListening';
import { Avatar } from '@/features/profiles/Avatar';
import { useChildren } from '@/features/profiles/useChild';
import { dotted, isolated } from '@/lib/wording';

export const editChild = (id: string) =>
  router.navigate({ pathname: '/parent/child/[id]', params: { id } });

function ChildRow({ child }: { child: Profile }) {
  const bedtime = bedtimeText(child.bedtime, useApp().locale.uses24Hours());
  const minutes = wholeMinutes(useSecondsToday(child.id));
  const used = child.dailyLimitMin === null ? minutes : `${minutes} of ${child.dailyLimitMin}`;
  return (
    <Row
      leading={<Avatar name={child.avatar} size={44} />}
      title={`${isolated(child.name)}, ${child.age}`}
      detail={dotted(`Bed ${bedtime}`, `${used} min today`)}
      onPress={() => editChild(child.id)}
    />
  );
}

export function ChildrenSection() {
  const family = useChildren();
  const isFull = family.length >= MAX_PROFILES;
  return (
    <Section
      title="Children"
      note={isFull ? `Fanoos holds up to ${MAX_PROFILES} children.` : undefined}
    >
      <RowCard>
        {family.map((child) => (
          <ChildRow key={child.id} child={child} />
        ))}
        {!isFull && (
          <Row
            icon="add-circle-outline"
            title="Add a child"
            onPress={() => router.navigate('/parent/child/new')}
          />
        )}
      </RowCard>
    </Section>
  );
}
