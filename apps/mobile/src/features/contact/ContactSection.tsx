import { RowCard, Section } from '@/components/Card';
import { Row } from '@/components/Row';
import { useContactLinks } from './useContactLinks';

export function ContactSection() {
  const { email, policy } = useContactLinks();
  if (!email && !policy) return null;
  return (
    <Section title="Questions">
      <RowCard>
        {email && (
          <Row
            role="link"
            icon="mail-outline"
            title="Write to us"
            detail={email.address}
            onPress={email.open}
          />
        )}
        {policy && (
          <Row
            role="link"
            icon="open-outline"
            title="Privacy policy"
            detail={policy.address}
            onPress={policy.open}
          />
        )}
      </RowCard>
    </Section>
  );
}
