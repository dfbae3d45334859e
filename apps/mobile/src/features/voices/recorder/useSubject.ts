import type { Segment } from '@fanoos/catalog';
import { useEffect, useState } from 'react';
import { useApp, useStore } from '@/core/app-context';
import type { Address, Subject } from '@/domain/voices/recording';
import { offerAt, paragraphsOf } from '@/domain/voices/subjects';
import { useIsUnlocked } from '../useIsUnlocked';

/** Why there is nothing to record just now. */
export type Absence = 'gone' | 'locked' | 'loading' | 'missing';

export function useSubject(address: Address): { title?: string; subject: Subject | Absence } {
  const { loadTranscript, voices } = useApp();
  const offer = offerAt(address, useStore(voices.household));
  const isUnlocked = useIsUnlocked()(offer);
  const path = isUnlocked ? offer?.chapter?.transcriptPath : undefined;
  const [sentences, setSentences] = useState<Segment[] | 'loading' | 'missing'>('loading');
  useEffect(() => (path ? loadTranscript(path, setSentences) : undefined), [loadTranscript, path]);

  if (!offer) return { subject: 'gone' };
  const { kind, id, title, lines, chapter } = offer;
  if (!isUnlocked) return { title, subject: 'locked' };
  if (!chapter) return { title, subject: { kind, id, title, lines } };
  if (typeof sentences === 'string') return { title, subject: sentences };
  return { title, subject: { kind, id, title, lines: paragraphsOf(chapter, sentences) } };
}
