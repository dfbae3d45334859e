import { router } from 'expo-router';
import { RowCard, Section } from '@/components/Card';
import { Page } from '@/components/Page';
import { Row } from '@/components/Row';
import { Type } from '@/components/Type';
import { useApp, useStore } from '@/core/app-context';
import { keyOf, type Recording, type Take } from '@/domain/voices/recording';
import { offerAt } from '@/domain/voices/subjects';
import { Avatar } from '@/features/profiles/Avatar';
import { isolated } from '@/lib/wording';
import { SaveCopy } from './SaveCopy';
import { useIsUnlocked } from './useIsUnlocked';
import { useRecordings, useSoundCount, useTakes } from './useVoices';
import { VoiceRow } from './VoiceRow';

function Kept({ kept, ...section }: { title: string; note?: string; kept: (Recording | Take)[] }) {
  const { titleOf } = useApp().voices;
  if (kept.length === 0) return null;
  return (
    <Section {...section}>
      <RowCard>
        {kept.map((each) => (
          <VoiceRow key={keyOf(each)} address={each} title={titleOf(each)} />
        ))}
      </RowCard>
    </Section>
  );
}

export function VoicesScreen() {
  const household = useStore(useApp().voices.household);
  const { children, library } = household;
  const isUnlocked = useIsUnlocked();
  const recordings = useRecordings();
  const duas = library.duas.filter(isUnlocked);
  return (
    <Page title="Family voices">
      <Type tone="quiet">
        Let your children fall asleep to you. Recordings stay on this phone and are never sent
        anywhere.
      </Type>
      <Kept title="Waiting to be saved" kept={useTakes()} />
      <Section title="Goodnight">
        <RowCard>
          {children.map(({ id, name, avatar }) => (
            <VoiceRow
              key={id}
              address={{ kind: 'goodnight', id }}
              title={`For ${isolated(name)}`}
              leading={<Avatar name={avatar} size={40} />}
            />
          ))}
        </RowCard>
      </Section>
      {library.recitations.length > 0 && (
        <Section title="Qur’an at bedtime">
          <RowCard>
            {library.recitations.map(({ id, title, ayat, reference }) => (
              <VoiceRow
                key={id}
                address={{ kind: 'recitation', id }}
                title={title}
                detail={ayat ? `${ayat} ayat` : reference}
              />
            ))}
          </RowCard>
        </Section>
      )}
      <Section title="In your own voice">
        <RowCard>
          <Row
            title="Du’as"
            detail={`${duas.filter((dua) => dua.familyVoice).length} of ${duas.length} recorded`}
            onPress={() => router.navigate('/parent/voices/duas')}
          />
          <Row
            title="Stories"
            detail="Read ours, or tell your own"
            onPress={() => router.navigate('/parent/voices/stories')}
          />
        </RowCard>
      </Section>
      <Kept
        title="Also yours"
        note="What these were read from is locked, or no longer published. They still play here."
        kept={recordings.filter((recording) => !isUnlocked(offerAt(recording, household)))}
      />
      {useSoundCount() > 0 && (
        <Section
          title="Keep them safe"
          note="Recordings are left out of backups, so a new phone won’t have them."
        >
          <SaveCopy />
        </Section>
      )}
    </Page>
  );
}
