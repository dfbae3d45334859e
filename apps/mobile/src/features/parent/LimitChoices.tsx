import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Type } from '@/components/Type';
import { useApp, useNow } from '@/core/app-context';
import type { Profile } from '@/domain/family/profile';
import { useChildren } from '@/features/profiles/useChild';
import { useHandOver } from '@/features/profiles/useHandOver';
import { isolated } from '@/lib/wording';
import { editChild } from './ChildrenSection';

/** The ways on from Limit Reached. */
export function LimitChoices({ child }: { child: Profile }) {
  const { bedtime, limit } = useApp();
  const bedtimeMinutes = useNow(() => bedtime.minutesToGrant(child));
  const siblings = useChildren().filter(({ id }) => id !== child.id);
  const handOver = useHandOver();
  return (
    <Card>
      <Type variant="heading">{isolated(child.name)} has reached today’s limit</Type>
      <Button
        label="Ten more minutes today"
        onPress={() => {
          limit.giveMoreToday(child);
          handOver(child.id);
        }}
      />
      {bedtimeMinutes !== null && (
        <Button
          kind="raised"
          size="small"
          label={`Play bedtime once · adds ${bedtimeMinutes} min`}
          onPress={() => {
            bedtime.grant(child);
            handOver(child.id, 'player');
          }}
        />
      )}
      <Button
        kind="raised"
        size="small"
        label="Change the limit"
        onPress={() => editChild(child.id)}
      />
      {siblings.map(({ id, name }) => (
        <Button
          key={id}
          kind="raised"
          size="small"
          label={`Switch to ${isolated(name)}`}
          onPress={() => handOver(id)}
        />
      ))}
    </Card>
  );
}
