import { storyCopyRecord } from '@/domain/downloads/ledger';
import { type Profile, profileRecord } from '@/domain/family/profile';
import { familyRecord } from '@/domain/family/profiles';
import { favouritesRecord } from '@/domain/finding/favourites';
import { hiddenRecord } from '@/domain/finding/hiding';
import { foldedWeeksRecord, openSessionsRecord, weekRecord } from '@/domain/listening/history';
import { learnedRecord } from '@/domain/listening/learning';
import { progressRecord } from '@/domain/listening/progress';
import { routineRecord } from '@/domain/routine/routine';
import { isolated } from '@/lib/wording';
import type { Loss } from '@/storage/losses';

const fates: Record<Loss['cause'], string> = {
  damaged: 'Damaged on this device, and lost',
  unreadable: 'Can’t be read just now',
  newer: 'Needs a newer Fanoos',
};

function whatIsLost(kind: string, child: Profile | undefined): string {
  const whose = child ? `${isolated(child.name)}’s` : 'a child’s';
  const limit = child?.dailyLimitMin ? ' A day whose time is unknown counts as used up.' : '';
  const words = {
    [familyRecord.key]: 'the family’s settings. “Ask for the PIN to switch child” is now on.',
    [profileRecord.key]:
      'a child’s name, age, bedtime and limit. They show as “Child”, with 10 minutes a day, until you set these again.',
    [weekRecord.key]: `${whose} listening time for a week.${limit}`,
    [openSessionsRecord.key]: `${whose} latest listening time.${limit}`,
    [foldedWeeksRecord.key]: `${whose} older weekly reports.`,
    [progressRecord.key]: `${whose} places in stories.`,
    [favouritesRecord.key]: `${whose} favourites.`,
    [hiddenRecord.key]: `the list of ${whose} hidden stories. Only their own age’s stories show now; hide any of those again in Library.`,
    [learnedRecord.key]: `${whose} learned du’as.`,
    [routineRecord.key]: `${whose} bedtime steps. The usual ones play until you set these again.`,
    [storyCopyRecord.key]: 'a downloaded story.',
  };
  return words[kind] ?? (child ? `one of ${whose} settings.` : 'one of the app’s own settings.');
}

export function lossSentences(losses: Loss[], children: Profile[]): string[] {
  const sentences = losses.map(({ kind, childId, cause }) => {
    const child = children.find(({ id }) => id === childId);
    return `${fates[cause]}: ${whatIsLost(kind, child)}`;
  });
  return [...new Set(sentences)];
}
