import type { Dua } from '@fanoos/catalog';
import { Card, Passages } from '@/components/Card';
import { Sheet } from '@/components/Sheet';
import { Type } from '@/components/Type';
import { arabicType } from '@/theme/fonts';
import { CreditsSection } from './CreditsSection';

export function DuaNotesSheet({ dua, onClose }: { dua: Dua; onClose: () => void }) {
  return (
    <Sheet title={dua.title} onClose={onClose}>
      <Card tabIndex={0}>
        <Type centred style={arabicType(24)}>
          {dua.arabic}
        </Type>
        <Type centred tone="done">
          {dua.transliteration}
        </Type>
        <Type centred>{dua.meaning}</Type>
      </Card>
      <Passages passages={{ Source: [dua.source] }} />
      <CreditsSection
        credits={dua}
        note="The meaning and transliteration are written by an AI model."
      />
    </Sheet>
  );
}
