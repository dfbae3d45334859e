import type { Credits } from '@fanoos/catalog';
import { RowCard, Section } from '@/components/Card';
import { Row } from '@/components/Row';
import { narratorOf, reviewerOf } from '@/domain/catalog/credits';

export function CreditsSection({ credits, note }: { credits: Credits; note: string }) {
  return (
    <Section title="Who made it" note={note}>
      <RowCard>
        <Row icon="mic-outline" title="Narrator" detail={narratorOf(credits)} />
        <Row icon="school-outline" title="Reviewer" detail={reviewerOf(credits)} />
      </RowCard>
    </Section>
  );
}
