import { Card, RowCard, Section } from '@/components/Card';
import { Row } from '@/components/Row';
import { Type } from '@/components/Type';
import { useLibrary } from '@/features/catalog/useLibrary';
import { useContactLinks } from '@/features/contact/useContactLinks';

/** The notice is written as a file's comment. Its words stay, and its frame goes. */
const unframed = (notice: string) =>
  notice
    .replace(/^#=* *| +$/gm, '')
    .replace(/(\S)\n(?=[a-z])/g, '$1 ')
    .trim();

export function QuranTextSection() {
  const { tanzil } = useContactLinks();
  const notice = useLibrary().recitations[0]?.notice;
  if (!notice) return null;
  return (
    <Section title="The Qur’an’s text">
      <RowCard>
        <Row
          role="link"
          icon="open-outline"
          title="Tanzil Project"
          detail={tanzil.address}
          onPress={tanzil.open}
        />
      </RowCard>
      <Card>
        <Type variant="caption" tone="quiet">
          {unframed(notice)}
        </Type>
      </Card>
    </Section>
  );
}
